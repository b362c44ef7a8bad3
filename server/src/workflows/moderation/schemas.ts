import { z } from '@hono/zod-openapi';
import { Photo } from '../../core/media/photo.ts';
import { MemberSummary } from '../../core/members/member-summary.ts';
import { reportCategory, reportTargetType } from '../../platform/database/schema/reports.ts';
import {
  createTextSchema,
  Id,
  makeNullable,
  Reason,
  Timestamp,
} from '../../platform/http/schemas.ts';

const ReportTargetType = z.enum(reportTargetType.enumValues).openapi('ReportTargetType');
const ReportCategory = z.enum(reportCategory.enumValues);

export const ReportInput = z
  .object({
    targetType: ReportTargetType,
    targetId: Id,
    category: ReportCategory.default('other'),
    reason: createTextSchema(0, 300).default(''),
  })
  .refine(report => report.category !== 'other' || report.reason !== '', {
    path: ['reason'],
    message: 'must not be empty when category is other',
  })
  .openapi('ReportInput');

export type ReportInput = z.infer<typeof ReportInput>;

const TargetOwner = z
  .object({ ...MemberSummary.shape, isStaff: z.boolean(), isSuspended: z.boolean() })
  .openapi('TargetOwner');

export const ModerationTarget = z
  .object({
    type: ReportTargetType,
    id: Id,
    title: z.string().openapi({ description: "A post's excerpt, and empty for a member" }),
    details: z.array(z.string()).openapi({ description: "A setup's gear or an entry's contest" }),
    photos: z.array(Photo),
    owner: makeNullable(TargetOwner).openapi({ description: 'Null for a post' }),
    isHidden: z.boolean(),
  })
  .openapi('ModerationTarget');

export type ModerationTarget = z.infer<typeof ModerationTarget>;

const ReportDetail = z
  .object({
    id: Id,
    category: ReportCategory,
    reason: z.string(),
    reporterHandle: z.string().nullable(),
    createdAt: Timestamp,
  })
  .openapi('ReportDetail');

export const ReportedItem = z
  .object({
    id: Id.openapi({ description: "The id of the target's oldest open report" }),
    createdAt: Timestamp,
    target: ModerationTarget,
    reportCount: z.int(),
    latestReports: z.array(ReportDetail),
  })
  .openapi('ReportedItem');

export type ReportedItem = z.infer<typeof ReportedItem>;

/** Hidden content or a suspended member. */
export const Restriction = z
  .object({
    id: Id,
    createdAt: Timestamp,
    target: ModerationTarget,
    reason: z.string().nullable(),
  })
  .openapi('Restriction');

export type Restriction = z.infer<typeof Restriction>;

export const VisibilityInput = z
  .object({ type: z.enum(['setup', 'entry', 'post']), isHidden: z.boolean(), reason: Reason })
  .openapi('VisibilityInput');

export type VisibilityInput = z.infer<typeof VisibilityInput>;

export const SuspensionInput = z
  .object({ isSuspended: z.boolean(), reason: Reason })
  .openapi('SuspensionInput');

export type SuspensionInput = z.infer<typeof SuspensionInput>;
