import { and, eq, gte } from 'drizzle-orm';
import { memberColumns, toMemberSummary } from '../../core/members/member-summary.ts';
import { isMemberVisible } from '../../core/visibility/predicates.ts';
import { tickets } from '../../platform/database/schema/giveaways.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createPage, type Page, PAGE_QUERY_LIMIT } from '../../platform/http/pagination.ts';
import type { Ticket } from './schemas.ts';

interface TicketRange {
  giveawayId: string;
  firstIndex: number;
  maxCount: number;
}

/** Visibility is part of the join: every viewer gets every index, but not every owner. */
export async function selectTickets(
  dependencies: Dependencies,
  viewerId: string | undefined,
  { giveawayId, firstIndex, maxCount }: TicketRange
): Promise<Ticket[]> {
  const rows = await dependencies.database
    .select({ index: tickets.ticketIndex, member: memberColumns })
    .from(tickets)
    .leftJoin(users, and(eq(users.id, tickets.userId), isMemberVisible(viewerId)))
    .where(and(eq(tickets.giveawayId, giveawayId), gte(tickets.ticketIndex, firstIndex)))
    .orderBy(tickets.ticketIndex)
    .limit(maxCount);
  return rows.map(({ index, member }) => ({
    index,
    member: member && toMemberSummary(dependencies, member),
  }));
}

export async function listTickets(
  dependencies: Dependencies,
  viewerId: string | undefined,
  giveawayId: string,
  cursor: [number] | undefined
): Promise<Page<Ticket>> {
  const range = { giveawayId, firstIndex: cursor?.[0] ?? 0, maxCount: PAGE_QUERY_LIMIT };
  // Indexes have no gaps, so the cursor is the first index of the next page.
  return createPage(await selectTickets(dependencies, viewerId, range), ({ index }) => [index + 1]);
}
