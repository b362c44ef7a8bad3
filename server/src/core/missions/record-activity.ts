import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { missionEvents } from '../../platform/database/schema/points.ts';
import { createLedgerEntry } from '../ledger/create-ledger-entry.ts';
import {
  type ActivityType,
  getMissionPeriod,
  getMissionReferenceKey,
  type Mission,
  MISSIONS,
} from './missions.ts';

interface Activity {
  userId: string;
  type: ActivityType;
  /** The setup, contest, quiz or giveaway. Repeating it within a period earns nothing. */
  subjectId: string;
}

async function advanceMission(
  transaction: Transaction,
  mission: Mission,
  { userId, subjectId }: Activity,
  now: Date
): Promise<void> {
  const periodStart = getMissionPeriod(mission, now).startDate;
  const progress = await transaction.$count(
    missionEvents,
    and(
      eq(missionEvents.userId, userId),
      eq(missionEvents.missionKey, mission.key),
      eq(missionEvents.periodStart, periodStart)
    )
  );
  if (progress >= mission.target) return;

  const inserted = await transaction
    .insert(missionEvents)
    .values({ userId, missionKey: mission.key, periodStart, subjectId })
    .onConflictDoNothing()
    .returning();
  if (progress + inserted.length < mission.target) return;

  await createLedgerEntry(
    transaction,
    {
      userId,
      delta: mission.reward,
      reason: 'mission',
      referenceKey: getMissionReferenceKey(mission.key, periodStart),
    },
    now
  );
}

/** Scores and pays missions in the transaction of the action. The caller holds the member's lock. */
export async function recordActivity(
  transaction: Transaction,
  activity: Activity,
  now: Date
): Promise<void> {
  for (const mission of MISSIONS) {
    if (mission.activity === activity.type)
      await advanceMission(transaction, mission, activity, now);
  }
}
