import { sql } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { missionEvents } from '../../platform/database/schema/points.ts';
import { createLedgerEntries } from '../ledger/create-ledger-entries.ts';
import {
  type ActivityType,
  getMissionPeriod,
  getMissionReferenceKey,
  MISSIONS,
} from './missions.ts';

interface GroupActivity {
  userIds: string[];
  type: ActivityType;
  subjectId: string;
  /** Selects the mission period. */
  occurredAt: Date;
}

/** `recordActivity` for many members in a fixed number of statements. The caller holds their locks. */
export async function recordGroupActivity(
  transaction: Transaction,
  { userIds, type, subjectId, occurredAt }: GroupActivity,
  now: Date
): Promise<void> {
  for (const mission of MISSIONS.filter(({ activity }) => activity === type)) {
    const periodStart = getMissionPeriod(mission, occurredAt).startDate;
    // The subquery reads the statement's snapshot, so it never counts the row being inserted.
    const previousProgress = sql`(
      select count(*) from ${missionEvents} previous
      where previous.user_id = member.user_id
        and previous.mission_key = ${mission.key} and previous.period_start = ${periodStart}
    )`;
    const { rows } = await transaction.execute<{ userId: string }>(sql`
      with inserted as (
        insert into ${missionEvents} (user_id, mission_key, period_start, subject_id)
        select member.user_id, ${mission.key}, ${periodStart}, ${subjectId}
        from unnest(${sql.param(userIds)}::uuid[]) member (user_id)
        where ${previousProgress} < ${mission.target}
        on conflict do nothing
        returning user_id
      )
      select user_id as "userId" from inserted member where ${previousProgress} + 1 = ${mission.target}
    `);
    await createLedgerEntries(
      transaction,
      rows.map(row => row.userId),
      {
        delta: mission.reward,
        reason: 'mission',
        referenceKey: getMissionReferenceKey(mission.key, periodStart),
      },
      now
    );
  }
}
