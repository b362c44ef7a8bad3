import { z } from '@hono/zod-openapi';
import { AUDIT_ACTIONS } from '../../platform/database/schema/audit-log.ts';
import { Timestamp } from '../../platform/http/schemas.ts';

export const AuditRecord = z
  .object({
    id: z.int(),
    action: z.enum(AUDIT_ACTIONS),
    subject: z.string(),
    reason: z.string().nullable(),
    staffHandle: z.string().nullable(),
    memberHandle: z.string().nullable(),
    createdAt: Timestamp,
  })
  .openapi('AuditRecord');

export type AuditRecord = z.infer<typeof AuditRecord>;

export const QueueCounts = z
  .object({ entryCount: z.int(), reportCount: z.int(), shippingCount: z.int() })
  .openapi('QueueCounts');

export type QueueCounts = z.infer<typeof QueueCounts>;
