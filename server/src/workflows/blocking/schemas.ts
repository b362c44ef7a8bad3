import { z } from '@hono/zod-openapi';
import { MemberSummary } from '../../core/members/member-summary.ts';
import { Id, Timestamp } from '../../platform/http/schemas.ts';

export const BlockParams = z.object({ userId: Id });

export const BlockedMember = z
  .object({ ...MemberSummary.shape, blockedAt: Timestamp })
  .openapi('BlockedMember');

export type BlockedMember = z.infer<typeof BlockedMember>;
