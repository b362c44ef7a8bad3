import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { giveaways } from './giveaways.ts';

/** What deleting an account and registering again must not undo. */
export const retainedEmails = pgTable(
  'retained_emails',
  {
    /** From `computeEmailHash`. */
    emailHash: text().notNull(),
    /** An open giveaway in which the account had tickets, or null for a suspension. */
    giveawayId: uuid().references(() => giveaways.id),
  },
  table => [unique().on(table.emailHash, table.giveawayId).nullsNotDistinct()]
);
