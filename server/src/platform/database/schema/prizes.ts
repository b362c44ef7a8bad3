import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp, defineUuidPrimaryKey } from '../columns.ts';
import type { AddressCopy } from './addresses.ts';
import { users } from './users.ts';

export const prizeSource = pgEnum('prize_source', ['contest', 'giveaway', 'monthly']);

export const prizeStatus = pgEnum('prize_status', [
  'unclaimed',
  'requested',
  'shipped',
  'cancelled',
]);

export const prizes = pgTable(
  'prizes',
  {
    id: defineUuidPrimaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    source: prizeSource().notNull(),
    /** The id of the contest, giveaway or monthly prize. */
    sourceId: uuid().notNull(),
    sourceTitle: text().notNull(),
    name: text().notNull(),
    status: prizeStatus().notNull().default('unclaimed'),
    /** Null before the claim, and once the account is deleted. */
    address: jsonb().$type<AddressCopy>(),
    trackingCode: text(),
    cancelReason: text(),
    awardedAt: defineTimestamp().notNull(),
    claimDeadline: defineTimestamp().notNull(),
    claimedAt: defineTimestamp(),
  },
  table => [
    unique('prizes_awarded_once').on(table.userId, table.sourceId),
    index().on(table.status, table.claimedAt),
    index('prizes_phone_index').on(sql`(${table.address} ->> 'phone')`),
  ]
);

export const monthlyPrizes = pgTable(
  'monthly_prizes',
  {
    id: defineUuidPrimaryKey(),
    /** The calendar month in Vietnam, as YYYY-MM. */
    month: text().notNull().unique(),
    sponsor: text().notNull(),
    name: text().notNull(),
    quantity: integer().notNull(),
    /** When the winners were awarded. */
    closedAt: defineTimestamp(),
  },
  table => [check('monthly_prizes_quantity_positive', sql`${table.quantity} > 0`)]
);
