import { and, count, eq, or } from 'drizzle-orm';
import { getMissionPeriod, MISSIONS } from '../../core/missions/missions.ts';
import { missionEvents } from '../../platform/database/schema/points.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import type { Mission } from './schemas.ts';

/** A guest gets the missions without progress. */
export async function listMissions(
  { database, clock }: Dependencies,
  userId: string | undefined
): Promise<Mission[]> {
  const now = clock.now();
  const missions = MISSIONS.map(mission => ({ ...mission, ...getMissionPeriod(mission, now) }));
  const isInCurrentPeriod = or(
    ...missions.map(({ key, startDate }) =>
      and(eq(missionEvents.missionKey, key), eq(missionEvents.periodStart, startDate))
    )
  );
  const eventCounts = userId
    ? await database
        .select({ key: missionEvents.missionKey, count: count() })
        .from(missionEvents)
        .where(and(eq(missionEvents.userId, userId), isInCurrentPeriod))
        .groupBy(missionEvents.missionKey)
    : [];

  return missions.map(({ key, period, target, reward, endsAt }) => ({
    key,
    period,
    target,
    reward,
    progress: eventCounts.find(row => row.key === key)?.count ?? 0,
    resetsAt: endsAt,
  }));
}
