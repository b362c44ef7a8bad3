import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, useApiQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';

const staffKeys = {
  queueCounts: () => ['staff', 'queueCounts'] as const,
  auditLog: () => ['staff', 'auditLog'] as const,
};

export function useQueueCounts(): UseQueryResult<Schemas['QueueCounts']> {
  const api = useApi();
  return useApiQuery({
    queryKey: staffKeys.queueCounts(),
    queryFn: () => api.get('/staff/queue-counts'),
  });
}

export function useAuditLog(): PagedQuery<Schemas['AuditRecord']> {
  const api = useApi();
  return usePagedQuery(staffKeys.auditLog(), cursor =>
    api.get('/staff/audit-log', { query: { cursor } })
  );
}
