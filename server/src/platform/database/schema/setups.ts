import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp, defineUuidPrimaryKey } from '../columns.ts';
import { media } from './media.ts';
import { users } from './users.ts';

export const setups = pgTable(
  'setups',
  {
    id: defineUuidPrimaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The `id` of the request that created the setup, which identifies a retry. */
    clientId: uuid(),
    title: text().notNull(),
    /** The first photo. */
    coverId: text()
      .notNull()
      .references(() => media.id),
    heartCount: integer().notNull().default(0),
    gearCount: integer().notNull().default(0),
    /** The words of the title, brands and models, normalized, each preceded by a space. */
    searchText: text().notNull(),
    createdAt: defineTimestamp().notNull(),
    updatedAt: defineTimestamp().notNull(),
    hiddenAt: defineTimestamp(),
  },
  table => [
    uniqueIndex().on(table.userId, table.clientId),
    index().on(table.coverId),
    index()
      .on(table.hiddenAt, table.id)
      .where(sql`${table.hiddenAt} is not null`),
    index().on(table.heartCount, table.id),
    index().on(table.createdAt, table.id),
    index().on(table.gearCount, table.id),
    index().using('gin', table.searchText.op('gin_trgm_ops')),
    check('setups_heart_count_not_negative', sql`${table.heartCount} >= 0`),
  ]
);

export const setupPhotos = pgTable(
  'setup_photos',
  {
    setupId: uuid()
      .notNull()
      .references(() => setups.id, { onDelete: 'cascade' }),
    sortIndex: integer().notNull(),
    mediaId: text()
      .notNull()
      .references(() => media.id),
  },
  table => [primaryKey({ columns: [table.setupId, table.sortIndex] }), index().on(table.mediaId)]
);

export const gearCategory = pgEnum('gear_category', [
  'keyboard',
  'mouse',
  'monitor',
  'audio',
  'desk',
  'chair',
  'pc',
  'laptop',
  'other',
]);

/** Lower case and without diacritics, so that spellings of one brand compare as equal. */
export function toGearKey(name: SQLWrapper | string): SQL<string> {
  return sql`lower(regexp_replace(normalize(translate(${name}, 'đĐ', 'dd'), nfd), '[\\u0300-\\u036f]', '', 'g'))`;
}

/** One column, because the planner underestimates a filter on two correlated ones. */
export function toProductKey(brand: SQLWrapper | string, model: SQLWrapper | string): SQL<string> {
  return sql`(${toGearKey(brand)} || chr(31) || ${toGearKey(model)})`;
}

export const gearItems = pgTable(
  'gear_items',
  {
    setupId: uuid()
      .notNull()
      .references(() => setups.id, { onDelete: 'cascade' }),
    sortIndex: integer().notNull(),
    category: gearCategory().notNull(),
    brand: text().notNull(),
    model: text().notNull(),
    notes: text().notNull(),
    brandKey: text()
      .notNull()
      .generatedAlwaysAs(toGearKey(sql`brand`)),
    productKey: text()
      .notNull()
      .generatedAlwaysAs(toProductKey(sql`brand`, sql`model`)),
  },
  table => [
    primaryKey({ columns: [table.setupId, table.sortIndex] }),
    index().on(table.brandKey.op('text_pattern_ops'), table.setupId),
    index().on(table.productKey.op('text_pattern_ops'), table.setupId),
  ]
);

export const hearts = pgTable(
  'hearts',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    setupId: uuid()
      .notNull()
      .references(() => setups.id, { onDelete: 'cascade' }),
    createdAt: defineTimestamp().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.setupId] }), index().on(table.setupId)]
);
