import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getServerTime } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { AddressSummary } from '@/features/addresses/components/AddressSummary';
import { formatAddress } from '@/features/addresses/formatAddress';
import { formatTimeAgo } from '@/i18n/format';
import { CopyableRow } from './CopyableRow';
import { DeliverySummary } from './DeliverySummary';

interface PendingDeliveryCardProps {
  delivery: Schemas['PendingDelivery'];
  onShip: () => void;
  onCancel: () => void;
}

export function PendingDeliveryCard({
  delivery,
  onShip,
  onCancel,
}: PendingDeliveryCardProps): ReactElement {
  const { t } = useTranslation('deliveries');
  const { member, address, isPhoneShared, isMemberSuspended } = delivery;

  return (
    <Card className="gap-2.5 p-3">
      <DeliverySummary delivery={delivery}>
        <Avatar member={member} size={22} />
        <Text variant="caption" color="textMuted" className="flex-1">
          @{member.handle} · {formatTimeAgo(delivery.requestedAt, getServerTime())}
        </Text>
      </DeliverySummary>
      {address && (
        <CopyableRow label={t('queue.copyAddress')} text={formatAddress(address)}>
          <AddressSummary address={address} />
        </CopyableRow>
      )}
      {isPhoneShared && (
        <Notice tone="warning" icon={TriangleAlert} message={t('queue.sharedPhone')} />
      )}
      {isMemberSuspended && (
        <Notice tone="danger" icon={Ban} message={t('errors.recipient_suspended')} />
      )}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          isCompact
          className="flex-1"
          label={t(delivery.source === 'gift' ? 'queue.gift.open' : 'queue.prize.open')}
          requiresConnection
          onPress={onCancel}
        />
        <Button
          isCompact
          className="flex-1"
          label={t('statuses.shipped')}
          isDisabled={isMemberSuspended}
          requiresConnection
          onPress={onShip}
        />
      </View>
    </Card>
  );
}
