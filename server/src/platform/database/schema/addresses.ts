import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp, defineUuidPrimaryKey } from '../columns.ts';
import { users } from './users.ts';

export const addresses = pgTable(
  'addresses',
  {
    id: defineUuidPrimaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    recipient: text().notNull(),
    phone: text().notNull(),
    line: text().notNull(),
    ward: text().notNull(),
    /** Optional: Vietnam abolished districts in July 2025. */
    district: text(),
    province: text().notNull(),
    isDefault: boolean().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    index().on(table.userId),
    index().on(table.phone),
    uniqueIndex('addresses_one_default_index')
      .on(table.userId)
      .where(sql`${table.isDefault}`),
  ]
);

/** What a redemption or prize keeps, so that editing the address book redirects no parcel. */
export type AddressCopy = Pick<
  typeof addresses.$inferSelect,
  'recipient' | 'phone' | 'line' | 'ward' | 'district' | 'province'
>;
