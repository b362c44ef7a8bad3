import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { PagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';
import type { EmptyStateProps } from '@/components/states/EmptyState';
import { PaginatedList } from '@/components/states/PaginatedList';
import { PhotoSkeleton } from '@/components/states/Skeleton';
import { SetupTile, TILE_ASPECT_CLASS_NAME } from './SetupTile';

interface SetupGridProps {
  query: PagedQuery<Schemas['SetupSummary']>;
  empty: EmptyStateProps;
  header?: ReactElement;
  onScroll?: ScrollViewProps['onScroll'];
}

export function SetupGrid(props: SetupGridProps): ReactElement {
  return (
    <PaginatedList
      {...props}
      columnCount={2}
      renderItem={setup => <SetupTile setup={setup} />}
      skeleton={<PhotoSkeleton aspectClassName={TILE_ASPECT_CLASS_NAME} />}
    />
  );
}
