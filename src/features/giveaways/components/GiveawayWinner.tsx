import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { GradientCard } from '@/components/GradientCard';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { ClaimPrizeButton } from '@/features/deliveries/components/ClaimPrizeButton';
import { TicketOwner } from './TicketOwner';

export function GiveawayWinner({
  giveaway: { id, winner, ownTicketIndexes },
}: {
  giveaway: Schemas['GiveawayDetail'];
}): ReactElement {
  const { t } = useTranslation('giveaways');
  if (!winner) return <Notice icon={Ticket} message={t('winner.none')} />;

  const isOwnTicket = ownTicketIndexes.includes(winner.index);
  return (
    <>
      <GradientCard gradient="prize" className="flex-row items-center gap-3 px-4 py-3.5">
        <TicketOwner
          member={winner.member}
          avatarSize={44}
          renderName={name => (
            <View className="flex-1">
              <Text variant="caption" color="onDarkMuted">
                {t(isOwnTicket ? 'winner.you' : 'winner.label')}
              </Text>
              <Text variant="subheading" color="onDark" numberOfLines={1}>
                {name}
              </Text>
            </View>
          )}
        />
        <Text
          variant="heading"
          color="primary"
          aria-label={t('winner.ticket', { index: winner.index })}
        >
          #{winner.index}
        </Text>
      </GradientCard>
      {isOwnTicket && <ClaimPrizeButton sourceId={id} />}
    </>
  );
}
