import { sql } from 'drizzle-orm';
import type { Queryable } from '../../platform/database/client.ts';
import { groupPosts } from '../../platform/database/schema/feed.ts';
import type { StoredPost } from './stored-post.ts';

export type ImportedPost = Pick<
  StoredPost,
  'externalId' | 'permalink' | 'excerpt' | 'likes' | 'comments' | 'shares'
>;

/**
 * `posts` must have distinct externalIds. An existing post keeps its date, its hidden state and
 * every count that the source does not report.
 */
export async function upsertPosts(
  database: Queryable,
  posts: (ImportedPost & { postedAt: Date })[]
): Promise<StoredPost[]> {
  if (posts.length === 0) return [];
  return (
    database
      .insert(groupPosts)
      // One row order for every import, so that two concurrent ones cannot deadlock.
      .values(posts.toSorted((first, second) => (first.externalId < second.externalId ? -1 : 1)))
      .onConflictDoUpdate({
        target: groupPosts.externalId,
        set: {
          excerpt: sql`case when ${groupPosts.isEditedByStaff} then ${groupPosts.excerpt} else excluded.excerpt end`,
          likes: sql`coalesce(excluded.likes, ${groupPosts.likes})`,
          comments: sql`coalesce(excluded.comments, ${groupPosts.comments})`,
          shares: sql`coalesce(excluded.shares, ${groupPosts.shares})`,
        },
      })
      .returning()
  );
}
