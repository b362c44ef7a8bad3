import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { SegmentedControl } from '@/components/SegmentedControl';
import { PaginatedList } from '@/components/states/PaginatedList';
import { PhotoSkeleton, RowSkeleton } from '@/components/states/Skeleton';
import { useGiveaways } from '../api/hooks';

const LIST_STATES: Schemas['GiveawayListState'][] = ['open', 'finished'];

interface GiveawayListProps {
  renderGiveaway: (giveaway: Schemas['GiveawaySummary']) => ReactElement;
}

/** Open and Finished, for both members and staff. */
export function GiveawayList({ renderGiveaway }: GiveawayListProps): ReactElement {
  const { t } = useTranslation('giveaways');
  const [listState, setListState] = useState<Schemas['GiveawayListState']>('open');
  const isOpenList = listState === 'open';

  return (
    <>
      <SegmentedControl
        values={LIST_STATES}
        selectedValue={listState}
        getLabel={value => t(`lists.${value}.label`)}
        onSelect={setListState}
      />
      <PaginatedList
        key={listState}
        query={useGiveaways(listState)}
        renderItem={renderGiveaway}
        skeleton={isOpenList ? <PhotoSkeleton aspectClassName="aspect-[3/2]" /> : <RowSkeleton />}
        empty={{
          icon: Ticket,
          title: t(`lists.${listState}.emptyTitle`),
          message: t(`lists.${listState}.emptyMessage`),
          action: {
            label: t(`lists.${listState}.emptyAction`),
            onPress: () => setListState(isOpenList ? 'finished' : 'open'),
          },
        }}
      />
    </>
  );
}
