import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { getOnlyRow, isConstraintViolation } from '../../platform/database/results.ts';
import { groupPosts } from '../../platform/database/schema/feed.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { lockPost, setPostImage, type StoredPost } from './stored-post.ts';
import { parsePostLink } from './post-link.ts';
import type { PostInput } from './schemas.ts';

const CLOCK_TOLERANCE_MINUTES = 1;

type PostValues = Omit<typeof groupPosts.$inferInsert, 'postedAt'> & { postedAt?: Date };

function toPostValues(input: PostInput, now: Date): PostValues {
  const { excerpt, likes, comments, shares, postedAt } = input;
  const link = parsePostLink(input.permalink);
  if (!link) throw new AppError(422, 'invalid_post_link', 'permalink must be an HTTPS URL.');
  if (postedAt && postedAt > addMinutes(now, CLOCK_TOLERANCE_MINUTES)) {
    throw new AppError(422, 'post_in_future', `postedAt must not be after ${now.toISOString()}.`);
  }
  return { ...link, excerpt, likes, comments, shares, postedAt, isEditedByStaff: true };
}

async function savePost(
  { database, clock }: Dependencies,
  staffId: string,
  input: PostInput,
  writeRow: (transaction: Transaction, values: PostValues, now: Date) => Promise<StoredPost[]>
): Promise<{ id: string }> {
  const now = clock.now();
  const values = toPostValues(input, now);
  try {
    return await database.transaction(async transaction => {
      const post = getOnlyRow(await writeRow(transaction, values, now));
      await setPostImage(transaction, post, { imageId: input.imageUrl, senderId: staffId }, now);
      await recordStaffAction(
        transaction,
        { staffId, action: 'post_saved', targetId: post.id, subject: post.permalink },
        now
      );
      return { id: post.id };
    });
  } catch (error) {
    if (!isConstraintViolation(error, 'group_posts_externalId_unique')) throw error;
    throw new AppError(409, 'post_exists', `A post already links to ${values.permalink}.`);
  }
}

export function createPost(
  dependencies: Dependencies,
  staffId: string,
  input: PostInput
): Promise<{ id: string }> {
  return savePost(dependencies, staffId, input, (transaction, values, now) =>
    transaction
      .insert(groupPosts)
      .values({ ...values, postedAt: values.postedAt ?? now })
      .returning()
  );
}

export async function updatePost(
  dependencies: Dependencies,
  staffId: string,
  id: string,
  input: PostInput
): Promise<void> {
  await savePost(dependencies, staffId, input, async (transaction, values) => {
    const post = await lockPost(transaction, id);
    // A Page post's externalId comes from the Graph API, and its link need not contain it.
    const isSameLink = parsePostLink(post.permalink)?.externalId === values.externalId;
    return transaction
      .update(groupPosts)
      .set({ ...values, externalId: isSameLink ? post.externalId : values.externalId })
      .where(eq(groupPosts.id, id))
      .returning();
  });
}
