import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, useApiQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';

const staffMonthlyPrizeKeys = {
  summary: (month: string) => ['staff', 'monthlyPrizes', month, 'summary'] as const,
  eligibleMembers: (month: string) => ['staff', 'monthlyPrizes', month, 'eligibleMembers'] as const,
};

export function useMonthSummary(month: string): UseQueryResult<Schemas['MonthSummary']> {
  const api = useApi();
  return useApiQuery({
    queryKey: staffMonthlyPrizeKeys.summary(month),
    queryFn: () => api.get('/staff/monthly-prizes/{month}', { path: { month } }),
  });
}

export function useEligibleMembers(month: string): PagedQuery<Schemas['EligibleMember']> {
  const api = useApi();
  return usePagedQuery(staffMonthlyPrizeKeys.eligibleMembers(month), cursor =>
    api.get('/staff/monthly-prizes/{month}/eligible-members', {
      path: { month },
      query: { cursor },
    })
  );
}

export function useSaveMonthlyPrize(
  month: string
): UseMutationResult<void, Error, Schemas['MonthlyPrizeInput']> {
  const api = useApi();
  return useMutation({
    mutationFn: body => api.put('/staff/monthly-prizes/{month}', { path: { month }, body }),
    meta: { showsOwnError: true },
  });
}
