import { type SQL, sql } from 'drizzle-orm';
import { contestResults, entries } from '../../platform/database/schema/contests.ts';
import type { BadgeKey } from '../../platform/database/schema/points.ts';
import { quizzes } from '../../platform/database/schema/quizzes.ts';
import { gearItems, setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import { getPreviousDate } from '../streaks/streak.ts';

const COMPLETE_SETUP_CATEGORIES = ['keyboard', 'mouse', 'monitor', 'audio', 'desk', 'chair'];
const LAST_PODIUM_RANK = 3;

interface BadgeRule {
  target: number;
  /** A scalar query. Its result may be null, which means no progress. */
  selectProgress: (userId: string, now: Date) => SQL;
}

const createOwnGearSource = (userId: string): SQL =>
  sql`from ${gearItems} join ${setups} on ${setups.id} = ${gearItems.setupId} where ${setups.userId} = ${userId} and ${setups.hiddenAt} is null`;

export const badgeRules: Record<BadgeKey, BadgeRule> = {
  // Decided once, at registration: see `awardFoundingBadge`.
  founding_member: { target: 1, selectProgress: () => sql`select 0` },
  complete_setup: {
    target: COMPLETE_SETUP_CATEGORIES.length,
    selectProgress: userId =>
      sql`select count(distinct ${gearItems.category}) ${createOwnGearSource(userId)} and ${gearItems.category} in ${COMPLETE_SETUP_CATEGORIES} group by ${setups.id} order by 1 desc limit 1`,
  },
  multi_brand: {
    target: 5,
    selectProgress: userId =>
      sql`select count(distinct lower(${gearItems.brand})) ${createOwnGearSource(userId)}`,
  },
  dedicated: {
    target: 30,
    selectProgress: (userId, now) =>
      sql`select ${users.streak} from ${users} where ${users.id} = ${userId} and ${users.lastCheckInDate} >= ${getPreviousDate(now)}`,
  },
  arena_champion: {
    target: 1,
    selectProgress: userId =>
      sql`select count(*) from ${quizzes} where ${quizzes.championId} = ${userId}`,
  },
  crowd_favourite: {
    target: 100,
    selectProgress: userId =>
      sql`select ${users.receivedHeartCount} from ${users} where ${users.id} = ${userId}`,
  },
  contender: {
    target: 5,
    selectProgress: userId =>
      sql`select count(*) from ${entries} where ${entries.userId} = ${userId} and ${entries.status} = 'approved'`,
  },
  podium: {
    target: 1,
    selectProgress: userId =>
      sql`select count(*) from ${contestResults} join ${entries} on ${entries.id} = ${contestResults.entryId} where ${entries.userId} = ${userId} and ${contestResults.rank} <= ${LAST_PODIUM_RANK}`,
  },
  collector: {
    target: 20,
    selectProgress: userId => sql`select count(*) ${createOwnGearSource(userId)}`,
  },
};
