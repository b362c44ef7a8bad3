import { bigint, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { LOCALES } from '../../locale.ts';
import { defineTimestamp, defineUuidPrimaryKey } from '../columns.ts';
import { users } from './users.ts';

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  locale: text({ enum: LOCALES }).notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineTimestamp().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: defineUuidPrimaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: defineTimestamp().notNull(),
  },
  table => [index().on(table.userId)]
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    rotatedAt: defineTimestamp(),
  },
  table => [index().on(table.sessionId)]
);

/** The layout, column order included, that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
