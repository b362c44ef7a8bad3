import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { SegmentedControl } from '@/components/SegmentedControl';
import { PaginatedList } from '@/components/states/PaginatedList';
import { PhotoSkeleton } from '@/components/states/Skeleton';
import { useContests } from '../api/hooks';

const STATES: Schemas['ContestState'][] = ['open', 'upcoming', 'finished'];

interface ContestListProps {
  renderContest: (contest: Schemas['ContestSummary']) => ReactElement;
}

/** Open, Upcoming and Finished, for both members and staff. */
export function ContestList({ renderContest }: ContestListProps): ReactElement {
  const { t } = useTranslation('contests');
  const [state, setState] = useState<Schemas['ContestState']>('open');
  const otherState = state === 'open' ? 'upcoming' : 'open';

  return (
    <>
      <SegmentedControl
        values={STATES}
        selectedValue={state}
        getLabel={value => t(`phases.${value}`)}
        onSelect={setState}
      />
      <PaginatedList
        key={state}
        query={useContests(state)}
        renderItem={renderContest}
        skeleton={<PhotoSkeleton aspectClassName="aspect-[2/1]" />}
        empty={{
          icon: Trophy,
          title: t(`empty.${state}`),
          message: t('empty.message'),
          action: { label: t(`empty.see.${otherState}`), onPress: () => setState(otherState) },
        }}
      />
    </>
  );
}
