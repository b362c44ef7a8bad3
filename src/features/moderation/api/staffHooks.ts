import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';

export type Decision =
  | { action: 'dismiss'; reportId: string }
  | { action: 'hide' | 'restore'; type: Schemas['VisibilityInput']['type']; contentId: string }
  | { action: 'suspend' | 'lift'; member: Schemas['MemberSummary'] };

const restrictionPaths = {
  hidden: '/staff/hidden-content',
  suspended: '/staff/suspended-members',
} as const;

export type RestrictionKind = keyof typeof restrictionPaths;

const moderationKeys = {
  reports: () => ['staff', 'reports'] as const,
  restrictions: (kind: RestrictionKind) => ['staff', 'restrictions', kind] as const,
};

export function useReportedItems(): PagedQuery<Schemas['ReportedItem']> {
  const api = useApi();
  return usePagedQuery(moderationKeys.reports(), cursor =>
    api.get('/staff/reports', { query: { cursor } })
  );
}

export function useRestrictions(kind: RestrictionKind): PagedQuery<Schemas['Restriction']> {
  const api = useApi();
  return usePagedQuery(moderationKeys.restrictions(kind), cursor =>
    api.get(restrictionPaths[kind], { query: { cursor } })
  );
}

/** The mutation's variable is the reason. */
export function useApplyDecision(decision: Decision): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: reason => {
      switch (decision.action) {
        case 'dismiss':
          return api.post('/staff/reports/{id}/dismissal', {
            path: { id: decision.reportId },
            body: { reason },
          });
        case 'hide':
        case 'restore':
          return api.put('/staff/content/{id}/visibility', {
            path: { id: decision.contentId },
            body: { type: decision.type, isHidden: decision.action === 'hide', reason },
          });
        case 'suspend':
        case 'lift':
          return api.put('/staff/members/{id}/suspension', {
            path: { id: decision.member.id },
            body: { isSuspended: decision.action === 'suspend', reason },
          });
      }
    },
    meta: { showsOwnError: true },
  });
}
