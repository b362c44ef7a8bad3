import { sql } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { missionEvents } from '../../platform/database/schema/points.ts';
import { createLedgerEntries } from '../ledger/create-ledger-entry.ts';
import {
  type ActivityType,
  getMissionPeriod,
  getMissionReferenceKey,
  type Mission,
  MISSIONS,
} from './missions.ts';

interface Activity {
  type: ActivityType;
  /** The setup, contest, quiz or giveaway. Repeating it within a period earns nothing. */
  subjectId: string;
}

interface GroupActivity extends Activity {
  userIds: string[];
  /** Selects the mission period. */
  occurredAt: Date;
}

async function advanceMission(
  transaction: Transaction,
  mission: Mission,
  { userIds, subjectId, occurredAt }: GroupActivity,
  now: Date
): Promise<void> {
  const periodStart = getMissionPeriod(mission, occurredAt).startDate;
  // The subquery reads the statement's snapshot, so it never counts the row being inserted.
  const previousProgress = sql`(
    select count(*) from ${missionEvents} previous
    where previous.user_id = member.user_id and previous.mission_key = ${mission.key}
      and previous.period_start = ${periodStart}
  )`;
  const { rows: completions } = await transaction.execute<{ userId: string }>(sql`
    with inserted as (
      insert into ${missionEvents} (user_id, mission_key, period_start, subject_id)
      select member.user_id, ${mission.key}, ${periodStart}, ${subjectId}
      from unnest(${sql.param(userIds)}::uuid[]) member (user_id)
      where ${previousProgress} < ${mission.target}
      on conflict do nothing
      returning user_id
    )
    select user_id as "userId" from inserted member
    where ${previousProgress} + 1 = ${mission.target}
  `);

  const referenceKey = getMissionReferenceKey(mission.key, periodStart);
  await createLedgerEntries(
    transaction,
    completions.map(completion => completion.userId),
    { delta: mission.reward, reason: 'mission', referenceKey },
    now
  );
}

/** Scores and pays missions in the transaction of the action. The caller holds each member's lock. */
export async function recordGroupActivity(
  transaction: Transaction,
  activity: GroupActivity,
  now: Date
): Promise<void> {
  for (const mission of MISSIONS) {
    if (mission.activity === activity.type)
      await advanceMission(transaction, mission, activity, now);
  }
}

export function recordActivity(
  transaction: Transaction,
  { userId, ...activity }: Activity & { userId: string },
  now: Date
): Promise<void> {
  return recordGroupActivity(transaction, { ...activity, userIds: [userId], occurredAt: now }, now);
}
