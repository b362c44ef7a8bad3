import { randomUUID } from 'node:crypto';
import { getStaffPost } from '../../src/features/feed/queries.ts';
import { createPost as savePost } from '../../src/features/feed/save-post.ts';
import type { PostInput, StaffPost } from '../../src/features/feed/schemas.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';
import { createPhoto } from './photos.ts';
import { createStaff } from './users.ts';

type PostOptions = Partial<PostInput> & { staffId?: string; demoPhoto?: string };

/** Posted now, and without an image unless `demoPhoto` names one. */
export async function createPost(
  dependencies: Dependencies,
  { staffId, demoPhoto, ...options }: PostOptions = {}
): Promise<StaffPost> {
  const ownerId = staffId ?? (await createStaff(dependencies)).id;
  const photo = demoPhoto ? await createPhoto(dependencies, { ownerId, demoPhoto }) : null;
  const { id } = await savePost(dependencies, ownerId, {
    permalink: `https://example.com/p/${randomUUID()}`,
    excerpt: 'My new desk',
    imageUrl: photo?.id ?? null,
    likes: 12,
    comments: 3,
    shares: 1,
    ...options,
  });
  return getStaffPost(dependencies, id);
}
