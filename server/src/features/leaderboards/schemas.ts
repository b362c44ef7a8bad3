import { z } from '@hono/zod-openapi';
import { MemberSummary } from '../../core/members/member-summary.ts';
import { BOARDS } from '../../platform/database/schema/points.ts';
import { createCursorSchema, createPageSchema } from '../../platform/http/pagination.ts';
import { makeNullable } from '../../platform/http/schemas.ts';

export const LeaderboardQuery = z.object({
  board: z.enum(BOARDS).default('points'),
  cursor: createCursorSchema(z.tuple([z.int32().min(0), z.int().min(0)])),
});

export type LeaderboardQuery = z.infer<typeof LeaderboardQuery>;

export const LeaderboardRow = z
  .object({
    id: z.int().openapi({ description: 'Identifies the row across pages. Not a user id' }),
    rank: z.int(),
    score: z.int(),
    member: makeNullable(z.object({ ...MemberSummary.shape, points: z.int() })).openapi({
      description: 'Null when the viewer and the member are blocked from each other',
    }),
  })
  .openapi('LeaderboardRow');

export type LeaderboardRow = z.infer<typeof LeaderboardRow>;

export const LeaderboardPage = createPageSchema(LeaderboardRow)
  .extend({ ownRow: makeNullable(LeaderboardRow) })
  .openapi('LeaderboardPage');

export type LeaderboardPage = z.infer<typeof LeaderboardPage>;
