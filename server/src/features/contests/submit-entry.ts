import { randomInt, randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { setContentPhotos } from '../../core/media/photo-references.ts';
import { recordActivity } from '../../core/missions/record-activity.ts';
import { entries } from '../../platform/database/schema/contests.ts';
import { lockParticipant } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { getContestState } from './contest-rules.ts';
import { lockContest } from './lock-contest.ts';
import type { EntryInput } from './schemas.ts';

// Without 0, O, 1, I and L, which readers confuse.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

function generateEntryCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]
  ).join('');
}

/** Creates the member's one entry, or resubmits a rejected one under the same code. */
export function submitEntry(
  { database, clock }: Dependencies,
  userId: string,
  contestId: string,
  { photoUrl: photoId, ...fields }: EntryInput
): Promise<{ id: string; code: string }> {
  return database.transaction(async transaction => {
    await lockParticipant(transaction, userId);
    const contest = await lockContest(transaction, contestId, 'share');
    const now = clock.now();
    const [existing] = await transaction
      .select()
      .from(entries)
      .where(and(eq(entries.userId, userId), eq(entries.contestId, contestId)));

    if (existing && existing.status !== 'rejected') {
      const isRetry = existing.photoId === photoId && existing.title === fields.title;
      if (isRetry) return { id: existing.id, code: existing.code };
      throw new AppError(409, 'entry_exists', `The member already entered contest ${contestId}.`);
    }
    if (getContestState(contest, now) !== 'open') {
      throw new AppError(409, 'contest_closed', `Contest ${contestId} is not open.`);
    }

    const { id, code } = existing ?? { id: randomUUID(), code: generateEntryCode() };
    const submission = {
      ...fields,
      photoId,
      status: 'pending',
      rejectReason: null,
      submittedAt: now,
    } as const;
    await setContentPhotos(
      transaction,
      { contentId: id, mediaIds: [photoId], senderId: userId },
      now
    );
    await transaction
      .insert(entries)
      .values({ id, code, contestId, userId, ...submission })
      .onConflictDoUpdate({ target: entries.id, set: submission });
    // A resubmission earns nothing, even in a later week.
    if (!existing)
      await recordActivity(
        transaction,
        { userId, type: 'contest_entered', subjectId: contestId },
        now
      );
    return { id, code };
  });
}
