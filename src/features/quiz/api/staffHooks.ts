import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, useApiQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';

const staffQuizKeys = {
  list: () => ['staff', 'quizzes', 'list'] as const,
  detail: (quizId: string) => ['staff', 'quizzes', 'detail', quizId] as const,
};

export function useStaffQuizzes(): PagedQuery<Schemas['QuizSummary']> {
  const api = useApi();
  return usePagedQuery(staffQuizKeys.list(), cursor =>
    api.get('/staff/quizzes', { query: { cursor } })
  );
}

export function useStaffQuiz(id: string): UseQueryResult<Schemas['StaffQuiz']> {
  const api = useApi();
  return useApiQuery({
    queryKey: staffQuizKeys.detail(id),
    queryFn: () => api.get('/staff/quizzes/{id}', { path: { id } }),
  });
}

/** Creates a quiz when `id` is undefined. */
export function useSaveQuiz(
  id: string | undefined
): UseMutationResult<unknown, Error, Schemas['QuizInput']> {
  const api = useApi();
  return useMutation({
    mutationFn: async body =>
      id
        ? api.put('/staff/quizzes/{id}', { path: { id }, body })
        : api.post('/staff/quizzes', { body }),
    meta: { showsOwnError: true },
  });
}

export function useCancelQuiz(id: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: reason =>
      api.post('/staff/quizzes/{id}/cancellation', { path: { id }, body: { reason } }),
    meta: { showsOwnError: true },
  });
}
