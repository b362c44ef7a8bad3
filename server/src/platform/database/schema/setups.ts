import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, uuidPrimaryKey } from '../columns.ts';
import { media } from './media.ts';
import { users } from './users.ts';

export const setups = pgTable(
  'setups',
  {
    id: uuidPrimaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    /** The first photo. */
    coverId: text()
      .notNull()
      .references(() => media.id),
    heartCount: integer().notNull().default(0),
    gearCount: integer().notNull().default(0),
    /** The title, brands and models, in lower case and without diacritics. */
    searchText: text().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    hiddenAt: instant(),
  },
  table => [
    index().on(table.userId),
    index().on(table.coverId),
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
  },
  table => [primaryKey({ columns: [table.setupId, table.sortIndex] })]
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
    createdAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.setupId] }), index().on(table.setupId)]
);
