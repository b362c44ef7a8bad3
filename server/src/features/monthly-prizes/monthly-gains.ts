import { and, between, eq, gte, inArray, lt, type SQL, sql } from 'drizzle-orm';
import { EARNING_REASONS } from '../../core/ledger/create-ledger-entry.ts';
import { memberColumns } from '../../core/members/member-summary.ts';
import { isEligibleMember } from '../../core/visibility/predicates.ts';
import type { Queryable } from '../../platform/database/client.ts';
import { ledgerEntries } from '../../platform/database/schema/points.ts';
import { users } from '../../platform/database/schema/users.ts';
import { createKeyset } from '../../platform/http/pagination.ts';
import { getMonthPeriod } from './months.ts';
import type { EligibleMemberCursor } from './schemas.ts';

export const GAIN_THRESHOLD = 1000;
/** The limit of the integer column. */
const MAX_POINTS = 2 ** 31 - 1;

const gain = sql<number>`coalesce(sum(${ledgerEntries.delta}), 0)::integer`;

/** The entry with which the member reached the gain. Entry ids are chronological. */
const lastEntryId = sql`max(${ledgerEntries.id})`.mapWith(Number);

function isEarnedInMonth(month: string): SQL | undefined {
  const { startsAt, endsAt } = getMonthPeriod(month);
  return and(
    eq(ledgerEntries.userId, users.id),
    inArray(ledgerEntries.reason, EARNING_REASONS),
    gte(ledgerEntries.createdAt, startsAt),
    lt(ledgerEntries.createdAt, endsAt)
  );
}

/** Null for an account that cannot win. */
export async function findMonthlyGain(
  database: Queryable,
  userId: string,
  month: string
): Promise<number | null> {
  const [row] = await database
    .select({ gain })
    .from(users)
    .leftJoin(ledgerEntries, isEarnedInMonth(month))
    .where(and(eq(users.id, userId), isEligibleMember))
    .groupBy(users.id);
  return row?.gain ?? null;
}

interface RankedGain {
  id: string;
  handle: string;
  avatarId: string | null;
  gain: number;
  lastEntryId: number;
}

/** The members at or above the threshold: highest gain first, then the first to reach it. */
export function rankMonthlyGains(
  database: Queryable,
  month: string,
  { limit, cursor }: { limit: number; cursor?: EligibleMemberCursor }
): Promise<RankedGain[]> {
  const earnings = database
    .select({ gain: gain.as('gain'), lastEntryId: lastEntryId.as('last_entry_id') })
    .from(ledgerEntries)
    .where(isEarnedInMonth(month))
    .as('earnings');
  // A gain never exceeds the lifetime points, so most members' entries need not be summed.
  // PostgreSQL uses `users_points_board_index` only for a closed range of the negated points.
  const hasEnoughPoints = between(sql`-${users.points}`, -MAX_POINTS, -GAIN_THRESHOLD);
  const keyset = createKeyset(
    [sql`${earnings.gain}`, sql`-${earnings.lastEntryId}`],
    'desc',
    cursor
  );
  return database
    .select({ ...memberColumns, gain: earnings.gain, lastEntryId: earnings.lastEntryId })
    .from(users)
    .crossJoinLateral(earnings)
    .where(
      and(isEligibleMember, hasEnoughPoints, gte(earnings.gain, GAIN_THRESHOLD), keyset.condition)
    )
    .orderBy(...keyset.order)
    .limit(limit);
}

/** The cursor that continues `rankMonthlyGains` after `row`. */
export function getSortKey(row: RankedGain): number[] {
  return [row.gain, -row.lastEntryId];
}
