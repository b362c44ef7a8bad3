import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';

const LOW_STOCK = 5;

export function StockChip({ stock }: { stock: number }): ReactElement {
  const { t } = useTranslation('gifts');
  if (stock === 0) return <Chip tone="danger" label={t('outOfStock')} />;
  return <Chip tone={stock <= LOW_STOCK ? 'warning' : 'neutral'} label={t('stock', { stock })} />;
}
