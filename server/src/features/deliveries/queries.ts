import { and, eq, type SQL, sql } from 'drizzle-orm';
import { photoColumns, type PhotoRow, toPhoto } from '../../core/media/photo.ts';
import { memberColumns, toMemberSummary } from '../../core/members/member-summary.ts';
import { addresses } from '../../platform/database/schema/addresses.ts';
import { deliveries } from '../../platform/database/schema/deliveries.ts';
import { redemptions } from '../../platform/database/schema/gifts.ts';
import { media } from '../../platform/database/schema/media.ts';
import { prizes } from '../../platform/database/schema/prizes.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import {
  createKeyset,
  createPage,
  type Page,
  PAGE_QUERY_LIMIT,
  type TimeCursor,
} from '../../platform/http/pagination.ts';
import type { Delivery, PendingDelivery } from './schemas.ts';

const deliveryColumns = {
  id: deliveries.id,
  source: deliveries.source,
  sourceTitle: deliveries.sourceTitle,
  name: deliveries.name,
  image: photoColumns,
  cost: deliveries.cost,
  status: deliveries.status,
  address: deliveries.address,
  trackingCode: deliveries.trackingCode,
  cancelReason: deliveries.cancelReason,
  claimDeadline: deliveries.claimDeadline,
  createdAt: deliveries.createdAt,
};

const phone = sql`${deliveries.address} ->> 'phone'`;

/** The copies count too, so that deleting an address does not clear the flag. */
const isPhoneShared = sql<boolean>`exists (
  select from ${addresses} where ${addresses.phone} = ${phone} and ${addresses.userId} <> ${users.id}
  union all
  select from ${redemptions} where ${redemptions.address} ->> 'phone' = ${phone} and ${redemptions.userId} <> ${users.id}
  union all
  select from ${prizes} where ${prizes.address} ->> 'phone' = ${phone} and ${prizes.userId} <> ${users.id}
)`;

function toDelivery(
  dependencies: Dependencies,
  row: Omit<Delivery, 'image'> & { image: PhotoRow | null }
): Delivery {
  const isPastDeadline =
    row.claimDeadline !== null && row.claimDeadline <= dependencies.clock.now();
  return {
    ...row,
    image: row.image && toPhoto(dependencies, row.image),
    status: row.status === 'unclaimed' && isPastDeadline ? 'expired' : row.status,
  };
}

async function selectOwnDeliveries(
  dependencies: Dependencies,
  userId: string,
  { condition, order }: { condition: SQL | undefined; order: SQL[] }
): Promise<Delivery[]> {
  const rows = await dependencies.database
    .select(deliveryColumns)
    .from(deliveries)
    .leftJoin(media, eq(media.id, deliveries.imageId))
    .where(and(eq(deliveries.userId, userId), condition))
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);
  return rows.map(row => toDelivery(dependencies, row));
}

/** Newest first. An unclaimed prize sorts by its deadline, so it stays on top until it expires. */
export async function listOwnDeliveries(
  dependencies: Dependencies,
  userId: string,
  cursor: TimeCursor
): Promise<Page<Delivery>> {
  const sortTime = sql`case ${deliveries.status} when 'unclaimed' then ${deliveries.claimDeadline} else ${deliveries.createdAt} end`;
  const keyset = createKeyset([sortTime, deliveries.id], 'desc', cursor);
  const items = await selectOwnDeliveries(dependencies, userId, keyset);
  return createPage(items, ({ id, status, claimDeadline, createdAt }) => {
    const isUnclaimed = status === 'unclaimed' || status === 'expired';
    return [isUnclaimed && claimDeadline ? claimDeadline : createdAt, id];
  });
}

export async function findOwnPrize(
  dependencies: Dependencies,
  userId: string,
  sourceId: string
): Promise<Delivery | null> {
  const [prize] = await selectOwnDeliveries(dependencies, userId, {
    condition: eq(deliveries.sourceId, sourceId),
    order: [],
  });
  return prize ?? null;
}

/** The shipping list, oldest request first. */
export async function listPendingDeliveries(
  dependencies: Dependencies,
  cursor: TimeCursor
): Promise<Page<PendingDelivery>> {
  const keyset = createKeyset([deliveries.requestedAt, deliveries.id], 'asc', cursor);
  const rows = await dependencies.database
    .select({
      ...deliveryColumns,
      requestedAt: deliveries.requestedAt,
      member: memberColumns,
      isMemberSuspended: sql<boolean>`${users.suspendedAt} is not null`,
      isPhoneShared,
    })
    .from(deliveries)
    .innerJoin(users, eq(users.id, deliveries.userId))
    .leftJoin(media, eq(media.id, deliveries.imageId))
    .where(and(sql`${deliveries.isPending}`, keyset.condition))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);

  const items = rows.map(row => ({
    ...row,
    ...toDelivery(dependencies, row),
    member: toMemberSummary(dependencies, row.member),
  }));
  return createPage(items, delivery => [delivery.requestedAt, delivery.id]);
}
