import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { useApiQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';
import { usePhotoSubmission } from '@/features/photos/api/hooks';

const profileKeys = {
  detail: (userId: string) => ['profiles', userId] as const,
};

export function useProfile(userId: string): UseQueryResult<Schemas['Profile']> {
  const api = useApi();
  return useApiQuery({
    queryKey: profileKeys.detail(userId),
    queryFn: () => api.get('/members/{id}', { path: { id: userId } }),
  });
}

/** The mutation's variable is the URI of a local JPEG, or null to remove the avatar. */
export function useSetAvatar(userId: string): UseMutationResult<void, Error, string | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { saveWithPhoto } = usePhotoSubmission();
  return useMutation({
    mutationFn: uri =>
      uri
        ? saveWithPhoto(uri, photoUrl => api.put('/me/avatar', { body: { photoUrl } }))
        : api.delete('/me/avatar'),
    // The mutation stays pending until the profile shows the change.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: profileKeys.detail(userId) }),
  });
}
