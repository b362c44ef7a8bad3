import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { photoColumns, toPhoto } from '../../core/media/photo.ts';
import { giveaways, tickets } from '../../platform/database/schema/giveaways.ts';
import { media } from '../../platform/database/schema/media.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createNotFoundError } from '../../platform/errors.ts';
import {
  createKeyset,
  createPage,
  type Page,
  PAGE_QUERY_LIMIT,
} from '../../platform/http/pagination.ts';
import { INCOMPLETE_TASKS, listBonusTasks, listOwnTickets } from './bonus-tasks.ts';
import { getGiveawayStatus, type Giveaway } from './giveaway-rules.ts';
import { isGiveawayUndecided } from './lock-giveaway.ts';
import type { GiveawayDetail, GiveawayListQuery, GiveawaySummary } from './schemas.ts';
import { selectTickets } from './ticket-queries.ts';

/** The SQL counterpart of the `open` status. */
export function isGiveawayOpen(now: Date): SQL {
  return sql`(${isGiveawayUndecided} and ${gt(giveaways.endsAt, now)})`;
}

async function selectGiveaways(
  dependencies: Dependencies,
  viewerId: string | undefined,
  condition: SQL | undefined,
  order: SQL[] = []
): Promise<{ giveaway: Giveaway; summary: GiveawaySummary }[]> {
  const rows = await dependencies.database
    .select({
      giveaway: giveaways,
      image: photoColumns,
      ownTicketIndexes: sql<number[]>`array(
        select ${tickets.ticketIndex} from ${tickets}
        where ${tickets.userId} = ${viewerId ?? null} and ${tickets.giveawayId} = ${giveaways.id}
        order by 1
      )`,
    })
    .from(giveaways)
    .innerJoin(media, eq(media.id, giveaways.imageId))
    .where(condition)
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);

  return rows.map(({ giveaway, image, ownTicketIndexes }) => ({
    giveaway,
    // Field by field, because spreading the row would include the secret seed.
    summary: {
      id: giveaway.id,
      title: giveaway.title,
      prize: giveaway.prize,
      image: toPhoto(dependencies, image),
      status: getGiveawayStatus(giveaway, dependencies.clock.now()),
      endsAt: giveaway.endsAt,
      ticketCount: giveaway.ticketCount,
      ownTicketIndexes,
      winnerTicketIndex: giveaway.winnerTicketIndex,
    },
  }));
}

/** Each list starts with the giveaway whose deadline is closest to now. */
export async function listGiveaways(
  dependencies: Dependencies,
  viewerId: string | undefined,
  { state, cursor }: GiveawayListQuery
): Promise<Page<GiveawaySummary>> {
  const isOpen = isGiveawayOpen(dependencies.clock.now());
  const keyset = createKeyset(
    [giveaways.endsAt, giveaways.id],
    state === 'open' ? 'asc' : 'desc',
    cursor
  );
  const condition = and(state === 'open' ? isOpen : sql`not ${isOpen}`, keyset.condition);
  const rows = await selectGiveaways(dependencies, viewerId, condition, keyset.order);
  return createPage(
    rows.map(row => row.summary),
    ({ endsAt, id }) => [endsAt, id]
  );
}

export async function getGiveaway(
  dependencies: Dependencies,
  viewerId: string | undefined,
  giveawayId: string
): Promise<GiveawayDetail> {
  const { database, clock } = dependencies;
  const [row] = await selectGiveaways(dependencies, viewerId, eq(giveaways.id, giveawayId));
  if (!row) throw createNotFoundError('Giveaway', giveawayId);

  const { rulesMd, cancelReason, seedHash, seed, drawnAt, winnerTicketIndex } = row.giveaway;
  const [winner = null] =
    winnerTicketIndex === null
      ? []
      : await selectTickets(dependencies, viewerId, {
          giveawayId,
          firstIndex: winnerTicketIndex,
          maxCount: 1,
        });
  const bonusTasks = viewerId
    ? await listBonusTasks(
        database,
        viewerId,
        await listOwnTickets(database, viewerId, giveawayId),
        clock.now()
      )
    : INCOMPLETE_TASKS;

  return {
    ...row.summary,
    rulesMd,
    cancelReason,
    seedHash,
    seed: drawnAt ? seed : null,
    winner,
    bonusTasks,
  };
}
