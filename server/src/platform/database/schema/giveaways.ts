import {
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp, defineUuidPrimaryKey } from '../columns.ts';
import { media } from './media.ts';
import { users } from './users.ts';

export const giveaways = pgTable(
  'giveaways',
  {
    id: defineUuidPrimaryKey(),
    title: text().notNull(),
    prize: text().notNull(),
    rulesMd: text().notNull(),
    imageId: text()
      .notNull()
      .references(() => media.id),
    /** Secret until `drawnAt`. */
    seed: text().notNull(),
    seedHash: text().notNull(),
    ticketCount: integer().notNull().default(0),
    winnerTicketIndex: integer(),
    createdAt: defineTimestamp().notNull(),
    endsAt: defineTimestamp().notNull(),
    announcedAt: defineTimestamp(),
    drawnAt: defineTimestamp(),
    cancelReason: text(),
  },
  table => [index().on(table.endsAt, table.id)]
);

export const ticketSource = pgEnum('ticket_source', ['join', 'check_in', 'heart', 'setup']);

export const tickets = pgTable(
  'tickets',
  {
    giveawayId: uuid()
      .notNull()
      .references(() => giveaways.id),
    ticketIndex: integer().notNull(),
    /** Null once the account is deleted. The ticket stays, so that the draw still verifies. */
    userId: uuid().references(() => users.id),
    source: ticketSource().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.giveawayId, table.ticketIndex] }),
    unique('tickets_one_per_source').on(table.userId, table.giveawayId, table.source),
  ]
);
