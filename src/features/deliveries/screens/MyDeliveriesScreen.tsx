import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import type { SheetProps } from '@/components/sheets/BottomSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { PaginatedList } from '@/components/states/PaginatedList';
import { Skeleton } from '@/components/states/Skeleton';
import { showSuccessToast } from '@/components/toasts';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { useCancelRedemption, useOwnDeliveries } from '../api/hooks';
import { DeliveryCard } from '../components/DeliveryCard';

function CancelRedemptionSheet({
  redemption,
  onClose,
}: SheetProps & { redemption: Schemas['Delivery'] }): ReactElement {
  const { t } = useTranslation('deliveries');
  const cancelRedemption = useCancelRedemption(redemption.id);
  const count = redemption.cost ?? 0;

  return (
    <ConfirmSheet
      title={t('cancel.title')}
      message={t('cancel.message', { name: redemption.name, count })}
      action={{
        label: t('cancel.confirm'),
        variant: 'danger',
        isLoading: cancelRedemption.isPending,
        requiresConnection: true,
        onPress: () =>
          cancelRedemption.mutate(undefined, {
            onSuccess: () => showSuccessToast(t('cancel.done')),
            onSettled: onClose,
          }),
      }}
      onClose={onClose}
    />
  );
}

export function MyDeliveriesScreen(): ReactElement {
  const { t } = useTranslation('deliveries');
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const [redemptionToCancel, setRedemptionToCancel] = useState<Schemas['Delivery'] | null>(null);

  return (
    <Screen>
      <Header title={t('title')} />
      <PaginatedList
        query={useOwnDeliveries()}
        renderItem={delivery => (
          <DeliveryCard
            delivery={delivery}
            onCancel={() => runAsMember(() => setRedemptionToCancel(delivery))}
          />
        )}
        skeleton={<Skeleton className="h-[150px] rounded-card" />}
        empty={{
          icon: Gift,
          title: t('emptyTitle'),
          message: t('emptyMessage'),
          action: {
            label: t('browseGifts'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Rewards' }, { pop: true }),
          },
        }}
      />
      {redemptionToCancel && (
        <CancelRedemptionSheet
          redemption={redemptionToCancel}
          onClose={() => setRedemptionToCancel(null)}
        />
      )}
    </Screen>
  );
}
