import { inArray } from 'drizzle-orm';
import { recordStaffAction } from '../../../core/audit-log/record-staff-action.ts';
import { groupPosts } from '../../../platform/database/schema/feed.ts';
import type { Dependencies } from '../../../platform/dependencies.ts';
import { AppError } from '../../../platform/errors.ts';
import type { UploadedFile } from '../../../platform/http/file-upload.ts';
import { createExcerpt } from '../excerpt.ts';
import type { ImportPreview, ImportResult } from '../schemas.ts';
import { upsertPosts } from '../upsert-posts.ts';
import { parsePostFile } from './parse-post-file.ts';

/** Describes what `importPostFile` would do, and stores nothing. */
export async function previewPostFile(
  { database }: Dependencies,
  file: UploadedFile
): Promise<ImportPreview> {
  const { rows, errors, missingColumns } = await parsePostFile(file.content);
  const externalIds = rows.map(row => row.post.externalId);
  const existingPosts = await database
    .select({ externalId: groupPosts.externalId })
    .from(groupPosts)
    .where(inArray(groupPosts.externalId, externalIds));
  const existingIds = new Set(existingPosts.map(post => post.externalId));

  const posts = rows.map(({ rowNumber, post: { externalId, ...content } }) => ({
    rowNumber,
    ...content,
    isNew: !existingIds.has(externalId),
  }));
  return { posts, errors, missingColumns };
}

/** Stores the valid rows in one transaction. An import never removes a post. */
export async function importPostFile(
  { database, clock }: Dependencies,
  staffId: string,
  file: UploadedFile
): Promise<ImportResult> {
  const { rows } = await parsePostFile(file.content);
  if (rows.length === 0) throw new AppError(422, 'import_empty', 'Every row has an error.');

  await database.transaction(async transaction => {
    const now = clock.now();
    await upsertPosts(
      transaction,
      rows.map(({ post }) => ({ ...post, postedAt: now }))
    );
    await recordStaffAction(
      transaction,
      { staffId, action: 'posts_imported', subject: createExcerpt(file.name) },
      now
    );
  });
  return { postCount: rows.length };
}
