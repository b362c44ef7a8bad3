import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import { setEditorialPhoto } from '../../core/media/photo-references.ts';
import { contests } from '../../platform/database/schema/contests.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { lockUndecidedContest } from './lock-contest.ts';
import type { ContestInput } from './schemas.ts';

function assertEndsAfter(endsAt: Date, earliest: Date): void {
  if (endsAt <= earliest) {
    throw new AppError(422, 'invalid_deadline', `endsAt must be after ${earliest.toISOString()}.`);
  }
}

export function createContest(
  { database, clock }: Dependencies,
  staffId: string,
  { coverUrl: coverId, ...fields }: ContestInput
): Promise<{ id: string }> {
  return database.transaction(async transaction => {
    const now = clock.now();
    assertEndsAfter(fields.endsAt, fields.startsAt);
    assertEndsAfter(fields.endsAt, now);

    const id = randomUUID();
    await setEditorialPhoto(transaction, { contentId: id, mediaId: coverId, staffId }, now);
    await transaction.insert(contests).values({ id, coverId, ...fields });
    await recordStaffAction(
      transaction,
      { staffId, action: 'contest_created', targetId: id, subject: fields.title },
      now
    );
    return { id };
  });
}

export function updateContest(
  { database, clock }: Dependencies,
  staffId: string,
  id: string,
  { coverUrl: coverId, ...fields }: ContestInput
): Promise<void> {
  return database.transaction(async transaction => {
    const contest = await lockUndecidedContest(transaction, id);
    const now = clock.now();
    assertEndsAfter(fields.endsAt, fields.startsAt);
    // A contest in judging keeps its past deadline, but a new one cannot be in the past.
    if (fields.endsAt.getTime() !== contest.endsAt.getTime()) assertEndsAfter(fields.endsAt, now);

    await setEditorialPhoto(transaction, { contentId: id, mediaId: coverId, staffId }, now);
    await transaction
      .update(contests)
      .set({ coverId, ...fields })
      .where(eq(contests.id, id));
    await recordStaffAction(
      transaction,
      { staffId, action: 'contest_updated', targetId: id, subject: fields.title },
      now
    );
  });
}
