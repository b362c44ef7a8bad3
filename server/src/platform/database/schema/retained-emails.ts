import { sql } from 'drizzle-orm';
import { check, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { giveaways } from './giveaways.ts';
import { users } from './users.ts';

/** What deleting an account and registering again must not undo. */
export const retainedEmails = pgTable(
  'retained_emails',
  {
    /** From `computeEmailHash`. */
    emailHash: text().notNull(),
    /** An open giveaway in which the account had tickets, or null for a suspension. */
    giveawayId: uuid().references(() => giveaways.id),
    /** The latest account, deleted or not, to carry the suspension. Lifting its own ends it. */
    suspendedUserId: uuid().references(() => users.id),
  },
  table => [
    unique().on(table.emailHash, table.giveawayId).nullsNotDistinct(),
    check(
      'retained_emails_one_purpose',
      sql`num_nonnulls(${table.giveawayId}, ${table.suspendedUserId}) = 1`
    ),
  ]
);
