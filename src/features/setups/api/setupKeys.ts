import type { Schemas } from '@/api/types';

export interface SetupFilter {
  sort: Schemas['SetupSort'];
  search?: string;
  userId?: string;
  brand?: string;
  model?: string;
}

export const setupKeys = {
  all: ['setups'] as const,
  list: (filter: SetupFilter) => [...setupKeys.all, 'list', filter] as const,
  detail: (setupId: string) => [...setupKeys.all, 'detail', setupId] as const,
  suggestions: (prefix: string, brand: string | undefined) =>
    [...setupKeys.all, 'suggestions', prefix, brand] as const,
};
