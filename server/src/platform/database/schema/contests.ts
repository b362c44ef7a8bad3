import { sql } from 'drizzle-orm';
import {
  check,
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

export const contests = pgTable(
  'contests',
  {
    id: defineUuidPrimaryKey(),
    title: text().notNull(),
    rulesMd: text().notNull(),
    /** One prize per line: rank n wins line n. */
    prizes: text().notNull(),
    coverId: text()
      .notNull()
      .references(() => media.id),
    startsAt: defineTimestamp().notNull(),
    endsAt: defineTimestamp().notNull(),
    announcedAt: defineTimestamp(),
    resultsAt: defineTimestamp(),
    /** Set with `resultsAt`, so that a page of finished contests counts no entries. */
    finalEntryCount: integer(),
    cancelReason: text(),
  },
  table => [
    index().on(table.startsAt, table.id),
    index().on(table.endsAt, table.id),
    check('contests_period', sql`${table.startsAt} < ${table.endsAt}`),
    check(
      'contests_single_outcome',
      sql`${table.resultsAt} is null or ${table.cancelReason} is null`
    ),
  ]
);

export const entryStatus = pgEnum('entry_status', ['pending', 'approved', 'rejected']);

export const entries = pgTable(
  'entries',
  {
    id: defineUuidPrimaryKey(),
    contestId: uuid()
      .notNull()
      .references(() => contests.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    code: text().notNull().unique(),
    title: text().notNull(),
    photoId: text()
      .notNull()
      .references(() => media.id),
    fullName: text().notNull(),
    phone: text().notNull(),
    note: text().notNull(),
    status: entryStatus().notNull(),
    rejectReason: text(),
    /** The latest submission; a resubmission moves it. */
    submittedAt: defineTimestamp().notNull(),
    hiddenAt: defineTimestamp(),
  },
  table => [
    unique().on(table.userId, table.contestId),
    index().on(table.photoId),
    index()
      .on(table.hiddenAt, table.id)
      .where(sql`${table.hiddenAt} is not null`),
    index('entries_public_index')
      .on(table.contestId, table.submittedAt, table.id)
      .where(sql`${table.status} = 'approved' and ${table.hiddenAt} is null`),
    index('entries_pending_index')
      .on(table.submittedAt, table.id)
      .where(sql`${table.status} = 'pending'`),
    check(
      'entries_reject_reason',
      sql`(${table.status} = 'rejected') = (${table.rejectReason} is not null)`
    ),
  ]
);

/** Separate from `entries`, so that a rank survives the deletion of its entry. */
export const contestResults = pgTable(
  'contest_results',
  {
    contestId: uuid()
      .notNull()
      .references(() => contests.id),
    rank: integer().notNull(),
    entryId: uuid()
      .unique()
      .references(() => entries.id, { onDelete: 'set null' }),
  },
  table => [
    primaryKey({ columns: [table.contestId, table.rank] }),
    check('contest_results_rank_positive', sql`${table.rank} >= 1`),
  ]
);
