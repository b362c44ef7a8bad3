import { addDays, subDays } from 'date-fns';
import { findOwnEntry } from '../../src/features/contests/own-entry-queries.ts';
import { reviewEntry } from '../../src/features/contests/review-entry.ts';
import { createContest as saveContest } from '../../src/features/contests/save-contest.ts';
import type { ContestInput, EntryInput, OwnEntry } from '../../src/features/contests/schemas.ts';
import { submitEntry } from '../../src/features/contests/submit-entry.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';
import { createPhoto } from './photos.ts';
import { createMember, createStaff } from './users.ts';

type ContestOptions = Partial<ContestInput> & { staffId?: string; demoPhoto?: string };

/** Open for another seven days, unless `options` say otherwise. */
export async function createContest(
  dependencies: Dependencies,
  { staffId, demoPhoto, ...options }: ContestOptions = {}
): Promise<ContestInput & { id: string }> {
  const now = dependencies.clock.now();
  const ownerId = staffId ?? (await createStaff(dependencies)).id;
  const input = {
    title: 'Neon Nights',
    rulesMd: 'One photo of **your own** desk.',
    prizes: 'Keyboard\nHeadphones\nDesk mat',
    coverUrl: (await createPhoto(dependencies, { ownerId, demoPhoto })).id,
    startsAt: subDays(now, 1),
    endsAt: addDays(now, 7),
    ...options,
  };
  return { ...input, ...(await saveContest(dependencies, ownerId, input)) };
}

interface EntryOptions extends Partial<EntryInput> {
  contestId: string;
  userId?: string;
  staffId?: string;
  demoPhoto?: string;
  status?: OwnEntry['status'];
  reason?: string;
}

/** Submits an entry to an open contest, and reviews it unless `status` is pending. */
export async function createEntry(
  dependencies: Dependencies,
  {
    contestId,
    userId,
    staffId,
    demoPhoto,
    status = 'pending',
    reason = 'Too dark',
    ...options
  }: EntryOptions
): Promise<OwnEntry & { userId: string }> {
  const ownerId = userId ?? (await createMember(dependencies)).id;
  await submitEntry(dependencies, ownerId, contestId, {
    photoUrl: (await createPhoto(dependencies, { ownerId, demoPhoto })).id,
    title: 'All-white corner',
    fullName: 'Nguyễn Thuỳ Linh',
    phone: '+84912345678',
    note: 'Built over a weekend',
    ...options,
  });
  const entry = await findOwnEntry(dependencies, ownerId, contestId);
  if (!entry) throw new Error(`The entry for contest ${contestId} was not stored.`);

  if (status !== 'pending') {
    const reviewerId = staffId ?? (await createStaff(dependencies)).id;
    await reviewEntry(dependencies, reviewerId, entry.id, {
      status,
      reason,
      submittedAt: entry.submittedAt,
    });
  }
  return { ...entry, status, userId: ownerId };
}
