import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp, defineSequencePrimaryKey } from '../columns.ts';
import { sessions } from './auth.ts';
import { users } from './users.ts';

export const NOTIFICATION_TYPES = [
  'entry_approved',
  'entry_rejected',
  'contest_opened',
  'contest_cancelled',
  'contest_won',
  'giveaway_opened',
  'giveaway_cancelled',
  'giveaway_won',
  'quiz_cancelled',
  'quiz_won',
  'monthly_won',
  'delivery_shipped',
  'delivery_cancelled',
  'wallet_adjusted',
  'setup_hidden',
  'setup_restored',
  'entry_hidden',
  'entry_restored',
  'account_suspended',
  'account_restored',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const ALERT_CATEGORIES = [
  'entry_reviews',
  'new_contests',
  'new_giveaways',
  'wins',
  'deliveries',
] as const;

export type AlertCategory = (typeof ALERT_CATEGORIES)[number];

export const notifications = pgTable(
  'notifications',
  {
    id: defineSequencePrimaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    /** The id of what a tap opens. */
    targetId: uuid(),
    /** The title of the contest, gift or other target of the notification. */
    subject: text().notNull(),
    /** A reason, prize or tracking code, depending on `type`. */
    detail: text(),
    isEmailPending: boolean().notNull().default(false),
    createdAt: defineTimestamp().notNull(),
    readAt: defineTimestamp(),
  },
  table => [
    index().on(table.userId, table.id),
    index('notifications_email_pending_index')
      .on(table.id)
      .where(sql`${table.isEmailPending}`),
  ]
);

export const notificationSettings = pgTable('notification_settings', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  mutedCategories: text({ enum: ALERT_CATEGORIES }).array().notNull(),
});

/** One per session, so that signing out also unregisters the device. */
export const deviceTokens = pgTable('device_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  pushId: text().notNull().unique(),
  platform: text({ enum: ['ios', 'android'] }).notNull(),
});
