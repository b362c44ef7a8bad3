import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerTime } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenContent } from '@/components/layout/Screen';
import { Section } from '@/components/Section';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { Text } from '@/components/Text';
import { formatDuration } from '@/i18n/format';
import { useMissions } from '../api/hooks';
import { MissionListSkeleton, MissionRow } from '../components/MissionRow';
import { useRefetchAtMidnight } from '../hooks/useRefetchAtMidnight';

const PERIODS = ['daily', 'weekly', 'once'] as const;
const TICK_INTERVAL_MS = 10_000;

function ResetChip({ resetsAt }: { resetsAt: string }): ReactElement | null {
  const { t } = useTranslation('rewards');
  const nowMs = useServerTime(TICK_INTERVAL_MS);
  // A saved list that is read offline can be from an earlier period.
  if (nowMs >= Date.parse(resetsAt)) return null;
  return (
    <Chip
      icon={Clock}
      label={t('missions.resetsIn', { duration: formatDuration(nowMs, resetsAt) })}
    />
  );
}

function MissionGroup({
  title,
  missions,
}: {
  title: string;
  missions: Schemas['Mission'][];
}): ReactElement {
  const resetsAt = missions[0]?.resetsAt;
  return (
    <Section title={title} accessory={resetsAt ? <ResetChip resetsAt={resetsAt} /> : null}>
      <Card className="gap-4 p-3">
        {missions.map(mission => (
          <MissionRow key={mission.key} mission={mission} />
        ))}
      </Card>
    </Section>
  );
}

export function MissionsScreen(): ReactElement {
  const { t } = useTranslation('rewards');
  const query = useMissions();
  useRefetchAtMidnight();

  return (
    <Screen>
      <Header title={t('missions.title')} />
      <ScreenContent>
        <QueryBoundary query={query} skeleton={<MissionListSkeleton rowCount={6} />}>
          {missions => (
            <View className="gap-5">
              {PERIODS.map(period => (
                <MissionGroup
                  key={period}
                  title={t(`missions.periods.${period}`)}
                  missions={missions.filter(mission => mission.period === period)}
                />
              ))}
              <Text variant="caption" color="textMuted">
                {t('missions.explanation')}
              </Text>
            </View>
          )}
        </QueryBoundary>
      </ScreenContent>
    </Screen>
  );
}
