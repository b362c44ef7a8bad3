import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaginatedList } from '@/components/states/PaginatedList';
import { PhotoSkeleton } from '@/components/states/Skeleton';
import { useGifts } from '../api/hooks';
import { GiftTile } from './GiftTile';

/** `header` scrolls with the gifts, and includes their section title. */
export function GiftCatalog({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation(['gifts', 'common']);
  const gifts = useGifts();
  return (
    <PaginatedList
      query={gifts}
      header={header}
      columnCount={2}
      renderItem={gift => <GiftTile gift={gift} />}
      skeleton={<PhotoSkeleton aspectClassName="aspect-[5/4]" />}
      empty={{
        icon: Gift,
        title: t('catalog.emptyTitle'),
        message: t('catalog.emptyMessage'),
        action: {
          label: t('common:actions.refresh'),
          variant: 'secondary',
          onPress: () => void gifts.refetch(),
        },
      }}
    />
  );
}
