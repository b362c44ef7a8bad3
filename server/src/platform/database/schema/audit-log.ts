import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp, defineSequencePrimaryKey } from '../columns.ts';
import { users } from './users.ts';

export const AUDIT_ACTIONS = [
  'entry_approved',
  'entry_rejected',
  'contest_created',
  'contest_updated',
  'contest_cancelled',
  'contest_results_published',
  'report_dismissed',
  'content_hidden',
  'content_restored',
  'member_suspended',
  'member_restored',
  'wallet_adjusted',
  'gift_created',
  'gift_updated',
  'monthly_prize_saved',
  'delivery_shipped',
  'delivery_cancelled',
  'giveaway_created',
  'giveaway_updated',
  'giveaway_cancelled',
  'quiz_created',
  'quiz_updated',
  'quiz_cancelled',
  'post_saved',
  'posts_imported',
] as const;

export const auditLog = pgTable(
  'audit_log',
  {
    id: defineSequencePrimaryKey(),
    staffId: uuid()
      .notNull()
      .references(() => users.id),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    targetId: uuid(),
    /** The member whom the action concerns. A reference, so that the log copies no handle. */
    memberId: uuid().references(() => users.id),
    /** The title or code of the target at the time of the action. */
    subject: text().notNull(),
    reason: text(),
    createdAt: defineTimestamp().notNull(),
  },
  table => [index().on(table.targetId), index().on(table.memberId)]
);
