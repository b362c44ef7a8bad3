import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { useApiQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';
import { useUserId } from '@/store/session';

const monthlyPrizeKeys = {
  progress: (userId: string | null) => ['monthlyPrize', userId] as const,
};

export function useMonthProgress(): UseQueryResult<Schemas['MonthProgress']> {
  const api = useApi();
  return useApiQuery({
    queryKey: monthlyPrizeKeys.progress(useUserId()),
    queryFn: () => api.get('/monthly-prize'),
  });
}
