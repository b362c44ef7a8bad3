import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../platform/database/prepared-query.ts';
import { media, mediaReferences } from '../../platform/database/schema/media.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createNotFoundError } from '../../platform/errors.ts';
import type { Viewer } from '../../platform/http/viewer.ts';
import { MEDIA_ID_LENGTH } from './photo.ts';

const getPhotoStateQuery = definePreparedQuery(database =>
  database
    .select({
      isHidden: sql<boolean | null>`${mediaReferences.isHidden}
        or (${users.suspendedAt} is not null and ${mediaReferences.isEditorial} is not true)`,
      isEditorial: mediaReferences.isEditorial,
      ownerHandle: users.handle,
    })
    .from(media)
    .leftJoin(mediaReferences, eq(mediaReferences.mediaId, media.id))
    .leftJoin(users, eq(users.id, media.ownerId))
    .where(
      and(
        eq(media.id, sql.placeholder('mediaId')),
        or(isNull(media.expiresAt), gt(media.expiresAt, sql.placeholder('now')))
      )
    )
    .prepare('photo_state')
);

interface PhotoFile {
  content: Buffer;
  /** Null for an imported or editorial photo, which the uploader did not take. */
  authorHandle: string | null;
}

/** Photos of deleted content are not found, and those of hidden content only by staff. */
export async function readPhotoFile(
  { database, mediaStore, clock }: Dependencies,
  viewer: Viewer | null,
  fileName: string
): Promise<PhotoFile> {
  const states = await getPhotoStateQuery(database).execute({
    mediaId: fileName.slice(0, MEDIA_ID_LENGTH),
    now: clock.now(),
  });
  const isHidden = states.some(state => state.isHidden);
  const isReadable = states.length > 0 && (!isHidden || viewer?.role === 'staff');
  const content = isReadable ? await mediaStore.read(fileName) : null;
  if (!content) throw createNotFoundError('Photo', fileName);
  return { content, authorHandle: states.find(state => !state.isEditorial)?.ownerHandle ?? null };
}
