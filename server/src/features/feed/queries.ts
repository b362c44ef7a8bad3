import { subHours } from 'date-fns';
import { and, eq, gte, type SQL, sql } from 'drizzle-orm';
import { photoColumns, toPhoto } from '../../core/media/photo.ts';
import { isPostVisible } from '../../core/visibility/predicates.ts';
import { groupPosts } from '../../platform/database/schema/feed.ts';
import { media } from '../../platform/database/schema/media.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createNotFoundError } from '../../platform/errors.ts';
import {
  createKeyset,
  createPage,
  type Page,
  PAGE_QUERY_LIMIT,
  type TimeCursor,
} from '../../platform/http/pagination.ts';
import type { FeedQuery, GroupPost, StaffPost } from './schemas.ts';

const HOT_WINDOW_HOURS = 7 * 24;

const hotScore = sql`(coalesce(${groupPosts.likes}, 0)::bigint
  + 2 * coalesce(${groupPosts.comments}, 0)
  + 3 * coalesce(${groupPosts.shares}, 0))`.mapWith(Number);

interface PostRow {
  post: GroupPost;
  score: number;
  isHidden: boolean;
}

async function selectPosts(
  dependencies: Dependencies,
  condition: SQL | undefined,
  order: SQL[] = []
): Promise<PostRow[]> {
  const rows = await dependencies.database
    .select({ post: groupPosts, photo: photoColumns, score: hotScore })
    .from(groupPosts)
    .leftJoin(media, eq(media.id, groupPosts.imageId))
    .where(condition)
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);

  return rows.map(({ post, photo, score }) => {
    const { id, excerpt, likes, comments, shares, permalink, postedAt } = post;
    const image = photo && toPhoto(dependencies, photo);
    const imageUrl = image?.url ?? null;
    return {
      post: { id, excerpt, imageUrl, image, likes, comments, shares, permalink, postedAt },
      score,
      isHidden: post.hiddenAt !== null,
    };
  });
}

function toStaffPost({ post, isHidden }: PostRow): StaffPost {
  return { ...post, isHidden };
}

export async function listFeed(
  dependencies: Dependencies,
  { tab, cursor }: FeedQuery
): Promise<Page<GroupPost>> {
  const isHot = tab === 'hot';
  const keyset = isHot
    ? createKeyset([hotScore, groupPosts.id], 'desc', cursor)
    : createKeyset(
        [groupPosts.postedAt, groupPosts.id],
        'desc',
        cursor && [new Date(cursor[0]), cursor[1]]
      );
  const isRecent = gte(groupPosts.postedAt, subHours(dependencies.clock.now(), HOT_WINDOW_HOURS));
  const condition = and(isPostVisible, isHot ? isRecent : undefined, keyset.condition);

  const { items, nextCursor } = createPage(
    await selectPosts(dependencies, condition, keyset.order),
    ({ post, score }) => [isHot ? score : post.postedAt.getTime(), post.id]
  );
  return { items: items.map(row => row.post), nextCursor };
}

export async function listStaffPosts(
  dependencies: Dependencies,
  cursor: TimeCursor
): Promise<Page<StaffPost>> {
  const keyset = createKeyset([groupPosts.postedAt, groupPosts.id], 'desc', cursor);
  const rows = await selectPosts(dependencies, keyset.condition, keyset.order);
  return createPage(rows.map(toStaffPost), post => [post.postedAt, post.id]);
}

export async function getStaffPost(dependencies: Dependencies, id: string): Promise<StaffPost> {
  const [row] = await selectPosts(dependencies, eq(groupPosts.id, id));
  if (!row) throw createNotFoundError('Post', id);
  return toStaffPost(row);
}
