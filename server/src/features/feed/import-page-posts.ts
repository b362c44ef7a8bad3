import { processImage } from '../../core/media/process-image.ts';
import { storePhoto } from '../../core/media/store-photo.ts';
import type { Dependencies, FacebookPage } from '../../platform/dependencies.ts';
import { createExcerpt } from './excerpt.ts';
import { downloadPicture, fetchPagePosts, type PagePost } from './graph-api.ts';
import { lockPost, setPostImage, type StoredPost } from './stored-post.ts';
import { getFacebookExternalId, parsePostLink } from './post-link.ts';
import { type ImportedPost, upsertPosts } from './upsert-posts.ts';

interface PageImport {
  post: ImportedPost & { postedAt: Date };
  pictureUrl: string | undefined;
}

/** Keyed by externalId: a post published during paging shifts another onto two pages. */
function collectImports(pagePosts: PagePost[]): Map<string, PageImport> {
  const imports = new Map<string, PageImport>();
  for (const pagePost of pagePosts) {
    const link = parsePostLink(pagePost.permalink_url);
    const excerpt = createExcerpt(pagePost.message);
    if (!link || (excerpt === '' && !pagePost.full_picture)) continue;

    // A permalink can contain an opaque id that changes over time, so the API's id is used.
    const externalId = getFacebookExternalId(pagePost.id.replace(/^\d+_/, ''));
    const post = {
      externalId,
      permalink: link.permalink,
      excerpt,
      likes: pagePost.reactions?.summary?.total_count ?? null,
      comments: pagePost.comments?.summary?.total_count ?? null,
      shares: pagePost.shares?.count ?? null,
      postedAt: pagePost.created_time,
    };
    imports.set(externalId, { post, pictureUrl: pagePost.full_picture });
  }
  return imports;
}

function needsImage(post: StoredPost): boolean {
  return !post.imageId && !post.isEditedByStaff && !post.hiddenAt;
}

/** Meta's image URLs expire, so the feed serves its own copy. */
async function copyPicture(
  dependencies: Dependencies,
  page: FacebookPage,
  postId: string,
  pictureUrl: string
): Promise<void> {
  const image = await processImage(await downloadPicture(page, pictureUrl));
  const { id: imageId } = await storePhoto(dependencies, null, image);
  await dependencies.database.transaction(async transaction => {
    const post = await lockPost(transaction, postId);
    if (!needsImage(post)) return;
    await setPostImage(transaction, post, { imageId, senderId: null }, dependencies.clock.now());
  });
}

/** Stores nothing unless every request for posts succeeds. The next run retries a failed image. */
export async function importPagePosts(dependencies: Dependencies): Promise<void> {
  const { database, facebookPage, logger } = dependencies;
  if (!facebookPage) return;

  const imports = collectImports(await fetchPagePosts(facebookPage));
  const posts = await upsertPosts(
    database,
    [...imports.values()].map(({ post }) => post)
  );

  for (const { id, externalId } of posts.filter(needsImage)) {
    const pictureUrl = imports.get(externalId)?.pictureUrl;
    if (!pictureUrl) continue;
    await copyPicture(dependencies, facebookPage, id, pictureUrl).catch((error: unknown) =>
      logger.warn({ err: error, postId: id }, 'Post image was not copied')
    );
  }
}
