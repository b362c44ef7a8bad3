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
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp, defineSequencePrimaryKey } from '../columns.ts';
import { users } from './users.ts';

export const ledgerReason = pgEnum('ledger_reason', [
  'checkin',
  'mission',
  'quiz',
  'redeem',
  'refund',
  'admin',
]);

/** Append-only: a trigger rejects UPDATE and DELETE. It therefore holds no personal text. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: defineSequencePrimaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    delta: integer().notNull(),
    reason: ledgerReason().notNull(),
    /** The date, mission period, quiz, redemption or adjustment that this entry settles. */
    referenceKey: text().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    unique('ledger_entries_settled_once').on(table.userId, table.reason, table.referenceKey),
    index().on(table.userId, table.createdAt, table.id),
    check(
      'ledger_entries_delta_sign',
      sql`case ${table.reason} when 'admin' then ${table.delta} <> 0 when 'redeem' then ${table.delta} < 0 else ${table.delta} > 0 end`
    ),
  ]
);

/** One row per action that counted toward a mission. Progress is the row count of a period. */
export const missionEvents = pgTable(
  'mission_events',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    missionKey: text().notNull(),
    periodStart: date().notNull(),
    /** The setup, contest, quiz or giveaway, which counts once per period. */
    subjectId: uuid().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.missionKey, table.periodStart, table.subjectId] }),
  ]
);

export const BADGE_KEYS = [
  'founding_member',
  'complete_setup',
  'multi_brand',
  'dedicated',
  'arena_champion',
  'crowd_favourite',
  'contender',
  'podium',
  'collector',
] as const;

export type BadgeKey = (typeof BADGE_KEYS)[number];

export const userBadges = pgTable(
  'user_badges',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    badgeKey: text({ enum: BADGE_KEYS }).notNull(),
    earnedAt: defineTimestamp().notNull(),
    celebratedAt: defineTimestamp(),
  },
  table => [primaryKey({ columns: [table.userId, table.badgeKey] })]
);

export const BOARDS = ['points', 'hearts'] as const;

export type Board = (typeof BOARDS)[number];

/**
 * A histogram of the ranked members' positive scores, written only by a trigger on `users`. One
 * score may have several rows, because a writer never waits for a locked one: read their sum.
 */
export const scoreCounts = pgTable(
  'score_counts',
  {
    id: defineSequencePrimaryKey(),
    board: text({ enum: BOARDS }).notNull(),
    score: integer().notNull(),
    memberCount: integer().notNull(),
  },
  table => [index().on(table.board, table.score)]
);
