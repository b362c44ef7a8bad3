import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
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
import { defineTimestamp, defineUuidPrimaryKey } from '../columns.ts';

export const userRole = pgEnum('user_role', ['member', 'staff']);

export const users = pgTable(
  'users',
  {
    id: defineUuidPrimaryKey(),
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
    /** The member has been congratulated on every rank title up to this many points. */
    celebratedPoints: integer().notNull().default(0),
    /** Orders equal scores on the boards, so that a cursor need not reveal `id`. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    /** On the boards. A column, so that their indexes, trigger and queries cannot disagree. */
    isRanked: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql`role = 'member' and registered_at is not null and suspended_at is null and deleted_at is null`
      ),
    createdAt: defineTimestamp().notNull(),
    /** When the member chose a handle and accepted the terms. */
    registeredAt: defineTimestamp(),
    suspendedAt: defineTimestamp(),
    deletedAt: defineTimestamp(),
  },
  table => [
    index()
      .on(table.suspendedAt, table.id)
      .where(sql`${table.suspendedAt} is not null`),
    // Negated, so that one row comparison continues "highest score, then oldest account".
    index('users_points_board_index')
      .on(sql`(-${table.points})`, table.sequenceNumber)
      .where(sql`${table.isRanked}`),
    index('users_hearts_board_index')
      .on(sql`(-${table.receivedHeartCount})`, table.sequenceNumber)
      .where(sql`${table.isRanked}`),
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
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
    check('blocks_distinct_members', sql`${table.blockerId} <> ${table.blockedId}`),
  ]
);
