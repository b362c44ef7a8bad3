import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Countdown } from '@/components/Countdown';
import { ScreenContent } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { BonusTaskRow } from './BonusTaskRow';
import { DrawPanel, DrawValue } from './DrawPanel';
import { GiveawayCaption } from './GiveawayCaption';
import { GiveawayReference } from './GiveawayReference';
import { JoinFooter } from './JoinFooter';
import { OwnTicketChips } from './OwnTicketChips';
import { OwnTicketSlots } from './OwnTicketSlots';
import { PrizeLine } from './PrizeLine';

interface GiveawayProps {
  giveaway: Schemas['GiveawayDetail'];
}

function DrawStatus({ giveaway: { status, endsAt, cancelReason } }: GiveawayProps): ReactElement {
  const { t } = useTranslation('giveaways');
  if (cancelReason !== null) {
    return <Notice tone="danger" icon={Ban} message={t('cancelled', { reason: cancelReason })} />;
  }
  if (status === 'open') return <Countdown deadline={endsAt} />;
  return <Notice tone="warning" icon={Hourglass} message={t('drawing')} />;
}

/** A giveaway that is open, awaits its draw or was cancelled. */
export function UndrawnGiveaway({ giveaway }: GiveawayProps): ReactElement {
  const { t } = useTranslation('giveaways');
  const { id, status, ticketCount, bonusTasks } = giveaway;
  const ownTicketCount = giveaway.ownTicketIndexes.length;
  const hasJoined = ownTicketCount > 0;

  return (
    <>
      <ScreenContent>
        <RemotePhoto photo={giveaway.image} size="full" className="aspect-[4/3] rounded-photo" />
        <View className="gap-1">
          <Text variant="heading" role="heading">
            {giveaway.title}
          </Text>
          <GiveawayCaption giveaway={giveaway} />
        </View>
        <PrizeLine prize={giveaway.prize} />
        <View className="gap-5">
          <DrawStatus giveaway={giveaway} />
          {hasJoined && (
            <Section
              title={t('ownTickets')}
              accessory={
                <Text variant="caption" color="textMuted">
                  {t('ownTicketShare', { ownTicketCount, ticketCount })}
                </Text>
              }
            >
              {status === 'open' ? (
                <OwnTicketSlots giveaway={giveaway} />
              ) : (
                <OwnTicketChips giveaway={giveaway} />
              )}
            </Section>
          )}
          {status === 'open' && (
            <Section title={t('bonus.title')}>
              {bonusTasks.map(task => (
                <BonusTaskRow key={task.source} giveawayId={id} task={task} hasJoined={hasJoined} />
              ))}
            </Section>
          )}
          {status !== 'cancelled' && (
            <DrawPanel title={t('commitment.title')}>
              <Text color="textMuted">{t('commitment.message')}</Text>
              <DrawValue label={t('verify.labels.seedHash')} value={giveaway.seedHash} />
            </DrawPanel>
          )}
        </View>
        <GiveawayReference giveaway={giveaway} />
      </ScreenContent>
      {status === 'open' && !hasJoined && <JoinFooter giveaway={giveaway} />}
    </>
  );
}
