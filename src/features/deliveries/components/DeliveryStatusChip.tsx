import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import Trophy from 'lucide-react-native/icons/trophy';
import Truck from 'lucide-react-native/icons/truck';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Chip } from '@/components/Chip';

const chipByStatus = {
  unclaimed: { tone: 'rank', icon: Trophy },
  expired: { tone: 'neutral', icon: Clock },
  requested: { tone: 'warning', icon: Package },
  shipped: { tone: 'success', icon: Truck },
  cancelled: { tone: 'danger', icon: X },
} as const;

export function DeliveryStatusChip({ status }: Pick<Schemas['Delivery'], 'status'>): ReactElement {
  const { t } = useTranslation('deliveries');
  return <Chip {...chipByStatus[status]} label={t(`statuses.${status}`)} />;
}
