import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { photoColumns, toPhoto } from '../../core/media/photo.ts';
import { gifts } from '../../platform/database/schema/gifts.ts';
import { media } from '../../platform/database/schema/media.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createNotFoundError } from '../../platform/errors.ts';
import {
  createKeyset,
  createPage,
  type Page,
  PAGE_QUERY_LIMIT,
} from '../../platform/http/pagination.ts';
import type { Gift, GiftCursor } from './schemas.ts';

const conditionByScope = { active: eq(gifts.isActive, true), all: undefined };

type GiftScope = keyof typeof conditionByScope;

async function selectGifts(
  dependencies: Dependencies,
  condition: SQL | undefined,
  order: SQL[] = []
): Promise<Gift[]> {
  const { id, name, description, cost, stock, isActive } = getTableColumns(gifts);
  const rows = await dependencies.database
    .select({ id, name, description, cost, stock, isActive, image: photoColumns })
    .from(gifts)
    .innerJoin(media, eq(media.id, gifts.imageId))
    .where(condition)
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);
  return rows.map(row => ({ ...row, image: toPhoto(dependencies, row.image) }));
}

/** Cheapest first. */
export async function listGifts(
  dependencies: Dependencies,
  scope: GiftScope,
  cursor: GiftCursor
): Promise<Page<Gift>> {
  const keyset = createKeyset([gifts.cost, gifts.id], 'asc', cursor);
  const items = await selectGifts(
    dependencies,
    and(conditionByScope[scope], keyset.condition),
    keyset.order
  );
  return createPage(items, gift => [gift.cost, gift.id]);
}

export async function getGift(
  dependencies: Dependencies,
  scope: GiftScope,
  id: string
): Promise<Gift> {
  const [gift] = await selectGifts(dependencies, and(conditionByScope[scope], eq(gifts.id, id)));
  if (!gift) throw createNotFoundError('Gift', id);
  return gift;
}
