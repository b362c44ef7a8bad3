import { z } from '@hono/zod-openapi';
import { MemberSummary } from '../../core/members/member-summary.ts';
import { createCursorSchema } from '../../platform/http/pagination.ts';
import { createTextSchema, makeNullable, Timestamp } from '../../platform/http/schemas.ts';

export const MonthParams = z.object({
  month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'must be YYYY-MM'),
});

export const MonthlyPrizeInput = z
  .object({
    sponsor: createTextSchema(1, 60),
    name: createTextSchema(1, 80),
    quantity: z.int().min(1).max(100),
  })
  .openapi('MonthlyPrizeInput');

export type MonthlyPrizeInput = z.infer<typeof MonthlyPrizeInput>;

const MonthlyPrize = z
  .object({
    sponsor: z.string(),
    name: z.string(),
    quantity: z.int(),
    closedAt: Timestamp.nullable(),
  })
  .openapi('MonthlyPrize');

export const MonthSummary = z
  .object({
    month: z.string().openapi({ description: 'YYYY-MM in Vietnam' }),
    hasEnded: z.boolean(),
    threshold: z.int(),
    prize: makeNullable(MonthlyPrize),
  })
  .openapi('MonthSummary');

export type MonthSummary = z.infer<typeof MonthSummary>;

export const MonthProgress = z
  .object({
    ...MonthSummary.shape,
    gain: z.int().nullable().openapi({ description: 'Null for a viewer who cannot win' }),
  })
  .openapi('MonthProgress');

export type MonthProgress = z.infer<typeof MonthProgress>;

export const EligibleMemberQuery = z.object({
  cursor: createCursorSchema(z.tuple([z.int32(), z.int()])),
});

export type EligibleMemberCursor = z.infer<typeof EligibleMemberQuery>['cursor'];

export const EligibleMember = z
  .object({ ...MemberSummary.shape, gain: z.int(), hasWon: z.boolean() })
  .openapi('EligibleMember');

export type EligibleMember = z.infer<typeof EligibleMember>;
