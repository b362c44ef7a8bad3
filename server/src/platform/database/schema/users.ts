import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { LOCALES } from '../../locale.ts';
import { instant, uuidPrimaryKey } from '../columns.ts';

export const userRole = pgEnum('user_role', ['member', 'staff']);

export const users = pgTable(
  'users',
  {
    id: uuidPrimaryKey(),
    /** Null once the account is deleted. */
    email: text().unique(),
    /** Null until registration. */
    handle: text().unique(),
    avatarId: text(),
    role: userRole().notNull().default('member'),
    locale: text({ enum: LOCALES }).notNull(),
    points: integer().notNull().default(0),
    walletBalance: integer().notNull().default(0),
    /** As of `lastCheckInDate`. It reads 0 once a day is missed. */
    streak: integer().notNull().default(0),
    lastCheckInDate: date(),
    /** The hearts on the member's setups that are not hidden. */
    receivedHeartCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
    /** When the member chose a handle and accepted the terms. */
    registeredAt: instant(),
    suspendedAt: instant(),
    deletedAt: instant(),
  },
  table => [
    check('users_handle_format', sql`${table.handle} ~ '^[a-z0-9_]{3,20}$'`),
    check('users_points_not_negative', sql`${table.points} >= 0`),
    check('users_wallet_balance_not_negative', sql`${table.walletBalance} >= 0`),
  ]
);

export type User = typeof users.$inferSelect;

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id),
    blockedId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
    check('blocks_distinct_members', sql`${table.blockerId} <> ${table.blockedId}`),
  ]
);
