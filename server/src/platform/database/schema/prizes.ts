import { index, jsonb, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, uuidPrimaryKey } from '../columns.ts';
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
    id: uuidPrimaryKey(),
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
    awardedAt: instant().notNull(),
    claimDeadline: instant().notNull(),
    claimedAt: instant(),
  },
  table => [
    unique('prizes_awarded_once').on(table.userId, table.sourceId),
    index().on(table.status, table.claimedAt),
  ]
);
