import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { useApiQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';
import { useUserId } from '@/store/session';

const addressKeys = {
  list: (userId: string | null) => ['addresses', userId] as const,
  provinces: () => ['provinces'] as const,
  wards: (province: string, search: string) => ['wards', province, search] as const,
};

/** The default comes first. `data` is undefined for a guest. */
export function useAddresses(): UseQueryResult<Schemas['Address'][]> {
  const api = useApi();
  const userId = useUserId();
  return useApiQuery({
    queryKey: addressKeys.list(userId),
    queryFn: async () => (await api.get('/me/addresses')).items,
    enabled: userId !== null,
  });
}

export function useProvinces(): UseQueryResult<string[]> {
  const api = useApi();
  return useApiQuery({
    queryKey: addressKeys.provinces(),
    queryFn: async () => (await api.get('/provinces')).items,
  });
}

/** Not `useApiQuery`: this runs in a sheet, which belongs to no screen. */
export function useWards(province: string, search: string): UseQueryResult<string[]> {
  const api = useApi();
  return useQuery({
    queryKey: addressKeys.wards(province, search),
    queryFn: async () => (await api.get('/wards', { query: { province, search } })).items,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useSaveAddress(
  id: string
): UseMutationResult<void, Error, Schemas['AddressInput']> {
  const api = useApi();
  return useMutation({
    mutationFn: body => api.put('/me/addresses/{id}', { path: { id }, body }),
    meta: { showsOwnError: true },
  });
}

export function useSetDefaultAddress(): UseMutationResult<void, Error, Schemas['Address']> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, district, ...fields }) =>
      api.put('/me/addresses/{id}', {
        path: { id },
        body: { ...fields, district: district ?? '', isDefault: true },
      }),
  });
}

export function useDeleteAddress(id: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.delete('/me/addresses/{id}', { path: { id } }) });
}
