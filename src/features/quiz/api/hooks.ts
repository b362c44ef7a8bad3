import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, useApiQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';

/** Keeps the player count and the live state current. */
const NEXT_QUIZ_REFETCH_INTERVAL_MS = 30_000;

const quizKeys = {
  all: ['quizzes'] as const,
  next: () => [...quizKeys.all, 'next'] as const,
  past: () => [...quizKeys.all, 'past'] as const,
  detail: (quizId: string) => [...quizKeys.all, 'detail', quizId] as const,
};

export function useNextQuiz(): UseQueryResult<Schemas['NextQuiz']> {
  const api = useApi();
  return useApiQuery({
    queryKey: quizKeys.next(),
    queryFn: () => api.get('/quiz/next'),
    staleTime: 0,
    refetchInterval: NEXT_QUIZ_REFETCH_INTERVAL_MS,
  });
}

export function usePastQuizzes(): PagedQuery<Schemas['QuizSummary']> {
  const api = useApi();
  return usePagedQuery(quizKeys.past(), cursor => api.get('/quizzes', { query: { cursor } }));
}

export function useQuiz(id: string): UseQueryResult<Schemas['QuizDetail']> {
  const api = useApi();
  return useApiQuery({
    queryKey: quizKeys.detail(id),
    queryFn: () => api.get('/quizzes/{id}', { path: { id } }),
  });
}

export function useJoinQuiz(id: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.post('/quizzes/{id}/players', { path: { id } }) });
}
