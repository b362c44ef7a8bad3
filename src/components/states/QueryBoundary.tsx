import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, hasErrorCode } from '@/api/ApiError';
import { EmptyState } from './EmptyState';
import { SkeletonGroup } from './Skeleton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch: () => unknown };
  skeleton: ReactNode;
}

/** What a screen shows while it has no data: a skeleton, or why there is none. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('states.notFoundTitle')}
        message={t('errors.not_found')}
      />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    const action = { label: t('actions.retry'), onPress: () => void query.refetch() };
    return (
      <EmptyState
        icon={TriangleAlert}
        title={t('states.errorTitle')}
        message={getErrorMessage(query.error)}
        action={action}
      />
    );
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

/** Cached data survives a failed refetch, unless the server says that it is gone. */
export function getVisibleData<Data>(query: UseQueryResult<Data>): Data | undefined {
  return hasErrorCode(query.error, 'not_found') ? undefined : query.data;
}

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  /** For a form, which reads its initial values once and must not start from stale ones. */
  waitsForFreshData?: boolean;
  children: (data: Data) => ReactNode;
}

/** The loading, error and offline states of a detail screen. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  waitsForFreshData,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const [hasSettled, setHasSettled] = useState(!waitsForFreshData);
  if (!hasSettled && !query.isFetching) setHasSettled(true);

  const data = hasSettled ? getVisibleData(query) : undefined;
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}
