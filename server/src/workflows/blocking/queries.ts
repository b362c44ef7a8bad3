import { and, eq } from 'drizzle-orm';
import { memberColumns, toMemberSummary } from '../../core/members/member-summary.ts';
import { isActiveMember } from '../../core/visibility/predicates.ts';
import { blocks, users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import {
  createKeyset,
  createPage,
  type Page,
  PAGE_QUERY_LIMIT,
  type TimeCursor,
} from '../../platform/http/pagination.ts';
import type { BlockedMember } from './schemas.ts';

export async function listBlockedMembers(
  dependencies: Dependencies,
  blockerId: string,
  cursor: TimeCursor
): Promise<Page<BlockedMember>> {
  const keyset = createKeyset([blocks.createdAt, blocks.blockedId], 'desc', cursor);
  const rows = await dependencies.database
    .select({ ...memberColumns, blockedAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, blockerId), isActiveMember, keyset.condition))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(
    rows.map(row => ({ ...toMemberSummary(dependencies, row), blockedAt: row.blockedAt })),
    member => [member.blockedAt, member.id]
  );
}
