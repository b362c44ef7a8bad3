import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage, isTransientError } from '@/api/ApiError';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { BottomSheet, type SheetProps } from '@/components/sheets/BottomSheet';
import { Text } from '@/components/Text';
import { formatNumber } from '@/i18n/format';
import { formatDelta } from '../formatDelta';

interface AdjustmentSheetProps extends SheetProps {
  wallet: Schemas['MemberWallet'];
  delta: number;
  error: Error | null;
  isSubmitting: boolean;
  onConfirm: () => void;
}

/** Shows whose wallet will change, and to what: a ledger entry cannot be edited afterwards. */
export function AdjustmentSheet({
  wallet: { member, walletBalance },
  delta,
  error,
  isSubmitting,
  onConfirm,
  onClose,
}: AdjustmentSheetProps): ReactElement {
  const { t } = useTranslation(['rewards', 'common']);
  return (
    <BottomSheet title={t('adjustment.confirmTitle')} onClose={onClose}>
      <Card className="flex-row items-center gap-3 p-3">
        <Avatar member={member} size={44} />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={1}>
            @{member.handle}
          </Text>
          <View className="flex-row flex-wrap items-center gap-1.5">
            <Text color="textMuted">{formatNumber(walletBalance)}</Text>
            <Icon icon={ArrowRight} size={14} color="textMuted" />
            <Text>{formatNumber(walletBalance + delta)}</Text>
          </View>
        </View>
        <Text variant="heading" color={delta > 0 ? 'accent' : 'danger'}>
          {formatDelta(delta)}
        </Text>
      </Card>
      {error && <Notice tone="danger" icon={CircleAlert} message={getErrorMessage(error)} />}
      <Button
        variant={delta > 0 ? 'primary' : 'danger'}
        label={isTransientError(error) ? t('common:actions.retry') : t('adjustment.confirm')}
        isLoading={isSubmitting}
        requiresConnection
        onPress={onConfirm}
      />
      <Button variant="secondary" label={t('common:actions.notNow')} onPress={onClose} />
    </BottomSheet>
  );
}
