import PackageCheck from 'lucide-react-native/icons/package-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import type { SheetProps } from '@/components/sheets/BottomSheet';
import { PaginatedList } from '@/components/states/PaginatedList';
import { Skeleton } from '@/components/states/Skeleton';
import { showSuccessToast } from '@/components/toasts';
import { useCancelDelivery, usePendingDeliveries } from '../api/staffHooks';
import { PendingDeliveryCard } from './PendingDeliveryCard';
import { ShipmentSheet } from './ShipmentSheet';

type PendingDelivery = Schemas['PendingDelivery'];

function CancelDeliverySheet({
  delivery,
  onClose,
}: SheetProps & { delivery: PendingDelivery }): ReactElement {
  const { t } = useTranslation('deliveries');
  const cancelDelivery = useCancelDelivery(delivery.id);
  const kind = delivery.source === 'gift' ? 'gift' : 'prize';
  return (
    <ReasonSheet
      title={t(`queue.${kind}.title`)}
      message={t(`queue.${kind}.message`, { handle: delivery.member.handle })}
      submitLabel={t(`queue.${kind}.confirm`)}
      onSubmit={reason =>
        cancelDelivery.mutateAsync(reason).then(() => showSuccessToast(t(`queue.${kind}.done`)))
      }
      onClose={onClose}
    />
  );
}

export function ShippingQueue(): ReactElement {
  const { t } = useTranslation(['deliveries', 'common']);
  const deliveries = usePendingDeliveries();
  const [deliveryToShip, setDeliveryToShip] = useState<PendingDelivery | null>(null);
  const [deliveryToCancel, setDeliveryToCancel] = useState<PendingDelivery | null>(null);

  return (
    <>
      <PaginatedList
        query={deliveries}
        renderItem={delivery => (
          <PendingDeliveryCard
            delivery={delivery}
            onShip={() => setDeliveryToShip(delivery)}
            onCancel={() => setDeliveryToCancel(delivery)}
          />
        )}
        skeleton={<Skeleton className="h-[220px] rounded-card" />}
        empty={{
          icon: PackageCheck,
          title: t('queue.emptyTitle'),
          message: t('queue.emptyMessage'),
          action: {
            label: t('common:actions.refresh'),
            variant: 'secondary',
            onPress: () => void deliveries.refetch(),
          },
        }}
      />
      {deliveryToShip && (
        <ShipmentSheet delivery={deliveryToShip} onClose={() => setDeliveryToShip(null)} />
      )}
      {deliveryToCancel && (
        <CancelDeliverySheet
          delivery={deliveryToCancel}
          onClose={() => setDeliveryToCancel(null)}
        />
      )}
    </>
  );
}
