import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { AddressSummary } from '@/features/addresses/components/AddressSummary';
import { formatDate } from '@/i18n/format';
import { ClaimButton } from './ClaimButton';
import { CopyableRow } from './CopyableRow';
import { DeliveryStatusChip } from './DeliveryStatusChip';
import { DeliverySummary } from './DeliverySummary';

interface DeliveryCardProps {
  delivery: Schemas['Delivery'];
  onCancel: () => void;
}

export function DeliveryCard({ delivery, onCancel }: DeliveryCardProps): ReactElement {
  const { t } = useTranslation('deliveries');
  const { status, address, cost, trackingCode, cancelReason, claimDeadline } = delivery;

  return (
    <Card className="gap-2.5 p-3">
      <DeliverySummary delivery={delivery}>
        <DeliveryStatusChip status={status} />
        <Text variant="caption" color="textMuted">
          {t('createdOn', { date: formatDate(delivery.createdAt) })}
        </Text>
      </DeliverySummary>
      {address && status !== 'cancelled' && (
        <View className="flex-row border-t border-border pt-2.5">
          <AddressSummary address={address} />
        </View>
      )}
      {trackingCode !== null && (
        <CopyableRow label={t('copyTrackingCode')} text={trackingCode}>
          <Text variant="caption" color="textMuted">
            {t('trackingCode')}
          </Text>
          <Text variant="label" className="flex-1 text-right">
            {trackingCode}
          </Text>
        </CopyableRow>
      )}
      {cancelReason !== null && <Notice tone="danger" message={cancelReason} />}
      {status === 'cancelled' && cost !== null && (
        <Text variant="caption" color="textMuted">
          {t('refunded', { count: cost })}
        </Text>
      )}
      {status === 'unclaimed' && claimDeadline !== null && (
        <View className="flex-row items-center gap-3">
          <Text variant="label" color="textMuted" className="flex-1">
            {t('claim.deadline', { date: formatDate(claimDeadline) })}
          </Text>
          <ClaimButton prize={delivery} />
        </View>
      )}
      {status === 'requested' && delivery.source === 'gift' && (
        <Button
          variant="secondary"
          isCompact
          label={t('cancel.open')}
          requiresConnection
          onPress={onCancel}
        />
      )}
    </Card>
  );
}
