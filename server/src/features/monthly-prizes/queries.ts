import { and, eq, inArray } from 'drizzle-orm';
import { toMemberSummary } from '../../core/members/member-summary.ts';
import { monthlyPrizes, prizes } from '../../platform/database/schema/prizes.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createPage, type Page, PAGE_QUERY_LIMIT } from '../../platform/http/pagination.ts';
import { findMonthlyGain, GAIN_THRESHOLD, getSortKey, rankMonthlyGains } from './monthly-gains.ts';
import { getMonth } from './months.ts';
import type {
  EligibleMember,
  EligibleMemberCursor,
  MonthProgress,
  MonthSummary,
} from './schemas.ts';

export async function getMonthSummary(
  { database, clock }: Dependencies,
  month: string
): Promise<MonthSummary> {
  const { sponsor, name, quantity, closedAt } = monthlyPrizes;
  const [prize = null] = await database
    .select({ sponsor, name, quantity, closedAt })
    .from(monthlyPrizes)
    .where(eq(monthlyPrizes.month, month));
  return { month, hasEnded: month < getMonth(clock.now()), threshold: GAIN_THRESHOLD, prize };
}

export async function getMonthProgress(
  dependencies: Dependencies,
  viewerId: string | undefined
): Promise<MonthProgress> {
  const month = getMonth(dependencies.clock.now());
  const [summary, gain] = await Promise.all([
    getMonthSummary(dependencies, month),
    viewerId ? findMonthlyGain(dependencies.database, viewerId, month) : null,
  ]);
  return { ...summary, gain };
}

export async function listEligibleMembers(
  dependencies: Dependencies,
  month: string,
  cursor: EligibleMemberCursor
): Promise<Page<EligibleMember>> {
  const { database } = dependencies;
  const rows = await rankMonthlyGains(database, month, { limit: PAGE_QUERY_LIMIT, cursor });
  const { items, nextCursor } = createPage(rows, getSortKey);
  const winners = await database
    .select({ id: prizes.userId })
    .from(prizes)
    .innerJoin(monthlyPrizes, eq(monthlyPrizes.id, prizes.sourceId))
    .where(
      and(
        eq(monthlyPrizes.month, month),
        inArray(
          prizes.userId,
          items.map(row => row.id)
        )
      )
    );

  return {
    items: items.map(row => ({
      ...toMemberSummary(dependencies, row),
      gain: row.gain,
      hasWon: winners.some(winner => winner.id === row.id),
    })),
    nextCursor,
  };
}
