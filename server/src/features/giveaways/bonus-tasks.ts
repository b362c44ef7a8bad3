import { and, eq, gte, isNull } from 'drizzle-orm';
import { hasCheckedInToday } from '../../core/streaks/streak.ts';
import type { Queryable } from '../../platform/database/client.ts';
import { getOnlyRow } from '../../platform/database/results.ts';
import { tickets } from '../../platform/database/schema/giveaways.ts';
import { hearts, setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { BonusSource, BonusTask } from './schemas.ts';

const BONUS_SOURCES: BonusSource[] = ['check_in', 'heart', 'setup'];

/** The tasks of a viewer who has not joined. */
export const INCOMPLETE_TASKS: BonusTask[] = BONUS_SOURCES.map(source => ({
  source,
  status: 'incomplete',
}));

type OwnTicket = typeof tickets.$inferSelect;

export function listOwnTickets(
  database: Queryable,
  userId: string,
  giveawayId: string
): Promise<OwnTicket[]> {
  return database
    .select()
    .from(tickets)
    .where(and(eq(tickets.userId, userId), eq(tickets.giveawayId, giveawayId)));
}

/** Serves both the detail response and the check of a claim, so that the two agree. */
export async function listBonusTasks(
  database: Queryable,
  userId: string,
  ownTickets: OwnTicket[],
  now: Date
): Promise<BonusTask[]> {
  const joinedAt = ownTickets.find(ticket => ticket.source === 'join')?.createdAt;
  if (!joinedAt) return INCOMPLETE_TASKS;

  const progress = getOnlyRow(
    await database
      .select({
        streak: users.streak,
        lastCheckInDate: users.lastCheckInDate,
        heartCount: database.$count(
          hearts,
          and(eq(hearts.userId, userId), gte(hearts.createdAt, joinedAt))
        ),
        setupCount: database.$count(
          setups,
          and(eq(setups.userId, userId), isNull(setups.hiddenAt))
        ),
      })
      .from(users)
      .where(eq(users.id, userId))
  );
  const isComplete: Record<BonusSource, boolean> = {
    check_in: hasCheckedInToday(progress, now),
    heart: progress.heartCount > 0,
    setup: progress.setupCount > 0,
  };

  return BONUS_SOURCES.map(source => {
    if (ownTickets.some(ticket => ticket.source === source)) return { source, status: 'claimed' };
    return { source, status: isComplete[source] ? 'claimable' : 'incomplete' };
  });
}
