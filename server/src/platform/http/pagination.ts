import { z } from '@hono/zod-openapi';
import { asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { Id, TimestampInput } from './schemas.ts';

const PAGE_SIZE = 20;

/** The extra row reveals whether another page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type CursorValue = string | number | Date;

export function createPageSchema<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The `cursor` query parameter: the sort key of the previous page's last row. */
export function createCursorSchema<Key>(
  key: z.ZodType<Key>
): z.ZodOptional<z.ZodType<Key, string>> {
  return z
    .string()
    .max(300)
    .transform((cursor, context) => {
      try {
        return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
      } catch {
        context.addIssue('must be a nextCursor returned by this list');
        return z.NEVER;
      }
    })
    .optional();
}

export type TimeCursor = [Date, string] | undefined;

/** For lists sorted by a timestamp, then by id. */
export const TimeCursorQuery = z.object({
  cursor: createCursorSchema(z.tuple([TimestampInput, Id])),
});

export type SequenceCursor = [number] | undefined;

/** For lists sorted by a sequence id. */
export const SequenceCursorQuery = z.object({
  cursor: createCursorSchema(z.tuple([z.int().min(0)])),
});

/** Keyset pagination: the condition and order that continue a list after `cursor`. */
export function createKeyset(
  columns: SQLWrapper[],
  direction: 'asc' | 'desc',
  cursor: CursorValue[] | undefined
): { condition: SQL | undefined; order: SQL[] } {
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    condition: cursor && sql`${columns} ${operator} ${cursor}`,
    order: columns.map(direction === 'asc' ? asc : desc),
  };
}

/** `rows` must come from a query limited to PAGE_QUERY_LIMIT. */
export function createPage<Item>(
  rows: Item[],
  getSortKey: (item: Item) => CursorValue[]
): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (rows.length <= PAGE_SIZE || !lastItem) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}
