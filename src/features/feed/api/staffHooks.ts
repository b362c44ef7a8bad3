import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, useApiQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';
import type { LocalFile } from '@/services/photos';

const staffPostKeys = {
  list: () => ['staff', 'posts', 'list'] as const,
  detail: (postId: string) => ['staff', 'posts', 'detail', postId] as const,
};

export function useStaffPosts(): PagedQuery<Schemas['StaffPost']> {
  const api = useApi();
  return usePagedQuery(staffPostKeys.list(), cursor =>
    api.get('/staff/posts', { query: { cursor } })
  );
}

export function useStaffPost(id: string): UseQueryResult<Schemas['StaffPost']> {
  const api = useApi();
  return useApiQuery({
    queryKey: staffPostKeys.detail(id),
    queryFn: () => api.get('/staff/posts/{id}', { path: { id } }),
  });
}

/** Creates a post when `id` is undefined. */
export function useSavePost(
  id: string | undefined
): UseMutationResult<unknown, Error, Schemas['PostInput']> {
  const api = useApi();
  return useMutation({
    mutationFn: async body =>
      id
        ? api.put('/staff/posts/{id}', { path: { id }, body })
        : api.post('/staff/posts', { body }),
    meta: { showsOwnError: true },
  });
}

export function usePreviewImport(): UseMutationResult<Schemas['ImportPreview'], Error, LocalFile> {
  const api = useApi();
  return useMutation({
    mutationFn: file => api.upload('/staff/post-imports/preview', file),
    meta: { showsOwnError: true, skipsInvalidation: true },
  });
}

export function useImportPosts(): UseMutationResult<Schemas['ImportResult'], Error, LocalFile> {
  const api = useApi();
  return useMutation({ mutationFn: file => api.upload('/staff/post-imports', file) });
}
