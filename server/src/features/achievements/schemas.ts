import { z } from '@hono/zod-openapi';
import { MISSION_KEYS } from '../../core/missions/missions.ts';
import { BADGE_KEYS } from '../../platform/database/schema/points.ts';
import { Id, Timestamp, TimestampInput } from '../../platform/http/schemas.ts';

export const Mission = z
  .object({
    key: z.enum(MISSION_KEYS),
    period: z.enum(['daily', 'weekly', 'once']),
    target: z.int(),
    reward: z.int(),
    progress: z.int(),
    resetsAt: Timestamp.nullable(),
  })
  .openapi('Mission');

export type Mission = z.infer<typeof Mission>;

const BadgeKey = z.enum(BADGE_KEYS).openapi('BadgeKey');

export const Badge = z
  .object({ key: BadgeKey, target: z.int(), progress: z.int(), earnedAt: Timestamp.nullable() })
  .openapi('Badge');

export type Badge = z.infer<typeof Badge>;

export const BadgeQuery = z.object({
  userId: Id.optional().openapi({ description: 'Defaults to the signed-in account' }),
});

export const CelebrationQuery = z.object({ since: TimestampInput });

export const PendingCelebrations = z
  .object({
    badgeKeys: z.array(BadgeKey),
    points: z.int(),
    previousPoints: z.int().openapi({
      description: 'A rank title that starts above this value, and at or below points, is new',
    }),
  })
  .openapi('PendingCelebrations');

export type PendingCelebrations = z.infer<typeof PendingCelebrations>;

export const Celebration = z
  .union([z.object({ badgeKey: BadgeKey }), z.object({ points: z.int32().min(0) })])
  .openapi('Celebration');

export type Celebration = z.infer<typeof Celebration>;
