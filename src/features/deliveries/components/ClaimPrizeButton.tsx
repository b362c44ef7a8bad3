import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/Touchable';
import { useOwnPrize } from '../api/hooks';
import { ClaimButton } from './ClaimButton';
import { DeliveryStatusChip } from './DeliveryStatusChip';

/** The claim action or the status of the member's prize from a contest or giveaway, if any. */
export function ClaimPrizeButton({ sourceId }: { sourceId: string }): ReactElement | null {
  const { t } = useTranslation('deliveries');
  const navigation = useNavigation();
  const { data: prize } = useOwnPrize(sourceId);

  if (!prize) return null;
  if (prize.status === 'unclaimed') return <ClaimButton prize={prize} />;
  return (
    <Touchable
      label={`${prize.name}, ${t(`statuses.${prize.status}`)}`}
      onPress={() => navigation.navigate('MyDeliveries')}
      className="min-h-11 flex-row items-center justify-center"
    >
      <DeliveryStatusChip status={prize.status} />
    </Touchable>
  );
}
