import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { contests, entries } from '../../platform/database/schema/contests.ts';
import { groupPosts } from '../../platform/database/schema/feed.ts';
import { setups } from '../../platform/database/schema/setups.ts';
import { blocks, users } from '../../platform/database/schema/users.ts';

// Every read of members' content applies these in SQL, before pagination.
// Those about members expect the query to join the content's owner as `users`.

/** Undefined for a guest. */
export type ViewerId = string | Placeholder | undefined;

/** Registered, and neither suspended nor deleted. */
export const isActiveMember = sql<boolean>`(${users.registeredAt} is not null and ${users.suspendedAt} is null and ${users.deletedAt} is null)`;

/** May win prizes and appear on the boards. */
export const isEligibleMember = sql<boolean>`${users.isRanked}`;

/** Neither of the two has blocked the other. */
export function isUnblocked(viewerId: ViewerId, memberId: SQLWrapper): SQL<boolean> {
  if (!viewerId) return sql`true`;
  return sql`${memberId} not in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewerId}
    union all
    select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewerId}
  )`;
}

export function isMemberVisible(viewerId: ViewerId): SQL<boolean> {
  return sql`(${isActiveMember} and ${isUnblocked(viewerId, users.id)})`;
}

/** Literals instead of parameters, so that the planner can match `entries_public_index`. */
export const isEntryPublished = sql<boolean>`(${entries.status} = 'approved' and ${entries.hiddenAt} is null)`;

export function isEntryVisible(viewerId: ViewerId): SQL<boolean> {
  return sql`(${isEntryPublished} and ${isMemberVisible(viewerId)})`;
}

/** In the staff queue. Expects a join on `contests`: a cancelled contest needs no review. */
export const isEntryAwaitingReview = sql<boolean>`(${entries.status} = 'pending' and ${contests.cancelReason} is null)`;

export function isSetupVisible(viewerId: ViewerId): SQL<boolean> {
  return sql`(${setups.hiddenAt} is null and ${isMemberVisible(viewerId)})`;
}

export const isPostVisible = sql<boolean>`${groupPosts.hiddenAt} is null`;
