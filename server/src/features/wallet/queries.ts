import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { memberColumns, toMemberSummary } from '../../core/members/member-summary.ts';
import { gifts, redemptions } from '../../platform/database/schema/gifts.ts';
import { notifications } from '../../platform/database/schema/notifications.ts';
import { ledgerEntries } from '../../platform/database/schema/points.ts';
import { quizzes } from '../../platform/database/schema/quizzes.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createNotFoundError } from '../../platform/errors.ts';
import {
  createKeyset,
  createPage,
  type Page,
  PAGE_QUERY_LIMIT,
} from '../../platform/http/pagination.ts';
import type { MemberWallet, WalletEntry, WalletHistoryQuery } from './schemas.ts';

const { reason, referenceKey } = ledgerEntries;

/** The key of a check-in or mission is not a UUID, and casting it would fail. */
const referenceId = sql`case when ${referenceKey} ~ '^[0-9a-f-]{36}$' then ${referenceKey}::uuid end`;

const missionKey = sql<
  WalletEntry['missionKey']
>`case when ${reason} = 'mission' then split_part(${referenceKey}, ':', 1) end`;

/** The ledger holds no text, so the reason for an adjustment comes from its notification. */
const adjustmentReason = sql`case when ${reason} = 'admin' then (
  select ${notifications.detail} from ${notifications}
  where ${notifications.userId} = ${ledgerEntries.userId} and ${notifications.type} = 'wallet_adjusted' and ${notifications.targetId} = ${referenceId}
) end`;

export async function listWalletEntries(
  { database }: Dependencies,
  userId: string,
  cursor: WalletHistoryQuery['cursor']
): Promise<Page<WalletEntry>> {
  const keyset = createKeyset([ledgerEntries.createdAt, ledgerEntries.id], 'desc', cursor);
  const rows = await database
    .select({
      id: ledgerEntries.id,
      delta: ledgerEntries.delta,
      reason,
      missionKey,
      subject: sql<string | null>`coalesce(${gifts.name}, ${quizzes.title}, ${adjustmentReason})`,
      createdAt: ledgerEntries.createdAt,
    })
    .from(ledgerEntries)
    // Clients choose redemption ids, so one can equal the key of another member's quiz reward.
    .leftJoin(
      redemptions,
      and(inArray(reason, ['redeem', 'refund']), eq(redemptions.id, referenceId))
    )
    .leftJoin(gifts, eq(gifts.id, redemptions.giftId))
    .leftJoin(quizzes, eq(quizzes.id, referenceId))
    .where(and(eq(ledgerEntries.userId, userId), keyset.condition))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(rows, entry => [entry.createdAt, entry.id]);
}

/** Includes a suspended member, whose points staff may need to take back. */
export async function getMemberWallet(
  dependencies: Dependencies,
  handle: string
): Promise<MemberWallet> {
  const [user] = await dependencies.database
    .select({ ...memberColumns, walletBalance: users.walletBalance })
    .from(users)
    .where(and(eq(users.handle, handle), isNull(users.deletedAt)));
  if (!user) throw createNotFoundError('Member', handle);
  return { member: toMemberSummary(dependencies, user), walletBalance: user.walletBalance };
}
