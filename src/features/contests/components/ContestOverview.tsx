import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Countdown } from '@/components/Countdown';
import { Hero } from '@/components/layout/HeroScreen';
import { Notice } from '@/components/Notice';
import { RankCoin } from '@/components/RankCoin';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Rules } from '@/components/Rules';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { getContestPhase } from '../contestPhase';
import { ContestDates } from './ContestDates';
import { ContestPhaseChip } from './ContestPhaseChip';
import { WinnerCard } from './WinnerCard';

interface ContestProps {
  contest: Schemas['ContestDetail'];
}

function ContestStatus({ contest }: ContestProps): ReactElement | null {
  const { t } = useTranslation('contests');
  switch (getContestPhase(contest)) {
    case 'upcoming':
      return (
        <View className="gap-1.5">
          <Text variant="label" color="textMuted">
            {t('detail.opensIn')}
          </Text>
          <Countdown deadline={contest.startsAt} />
        </View>
      );
    case 'open':
      return <Countdown deadline={contest.endsAt} />;
    case 'judging':
      return <Notice tone="warning" icon={Hourglass} message={t('detail.judging')} />;
    case 'cancelled':
      return (
        <Notice
          tone="danger"
          icon={Ban}
          message={t('detail.cancelled', { reason: contest.cancelReason })}
        />
      );
    case 'finished':
      return null;
  }
}

/** Everything above the grid of entries. */
export function ContestOverview({ contest }: ContestProps): ReactElement {
  const { t } = useTranslation('contests');
  return (
    <Hero photo={<RemotePhoto photo={contest.cover} size="full" className="aspect-[4/3]" />}>
      <View className="gap-3">
        <View className="flex-row items-center justify-between gap-3">
          <ContestPhaseChip phase={getContestPhase(contest)} />
          <ContestDates contest={contest} />
        </View>
        <Text variant="heading" role="heading">
          {contest.title}
        </Text>
        <ContestStatus contest={contest} />
      </View>
      {contest.winners.length > 0 && (
        <Section title={t('detail.winners')}>
          {contest.winners.map(winner => (
            <WinnerCard key={winner.rank} {...winner} />
          ))}
        </Section>
      )}
      <Section title={t('detail.prizes')}>
        <Card className="gap-2 p-3">
          {contest.prizes.map((prize, index) => (
            <View key={index} className="flex-row items-center gap-3">
              <RankCoin rank={index + 1} />
              <Text
                variant="bodyStrong"
                className="flex-1"
                aria-label={`${t('rank', { count: index + 1, ordinal: true })}, ${prize}`}
              >
                {prize}
              </Text>
            </View>
          ))}
        </Card>
      </Section>
      <Rules markdown={contest.rulesMd} />
      <Section
        title={t('detail.entries')}
        accessory={
          <Text variant="caption" color="textMuted">
            {t('entryCount', { count: contest.entryCount })}
          </Text>
        }
      />
    </Hero>
  );
}
