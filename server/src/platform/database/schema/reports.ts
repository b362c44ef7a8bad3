import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp, defineUuidPrimaryKey } from '../columns.ts';
import { users } from './users.ts';

export const reportTargetType = pgEnum('report_target_type', ['setup', 'entry', 'post', 'user']);

export type ReportTargetType = (typeof reportTargetType.enumValues)[number];

export const reportCategory = pgEnum('report_category', [
  'spam',
  'offensive',
  'harassment',
  'stolen',
  'other',
]);

export const reportStatus = pgEnum('report_status', ['open', 'actioned', 'dismissed']);

export const reports = pgTable(
  'reports',
  {
    id: defineUuidPrimaryKey(),
    /** Null once the reporter's account is deleted. */
    reporterId: uuid().references(() => users.id),
    targetType: reportTargetType().notNull(),
    targetId: uuid().notNull(),
    category: reportCategory().notNull().default('other'),
    /** The reporter's own words. Required only for the category `other`. */
    reason: text().notNull(),
    status: reportStatus().notNull().default('open'),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    uniqueIndex('reports_one_open_index')
      .on(table.reporterId, table.targetId)
      .where(sql`${table.status} = 'open'`),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.targetId, table.status, table.createdAt, table.id),
  ]
);
