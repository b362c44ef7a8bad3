import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { defineTimestamp, defineUuidPrimaryKey } from '../columns.ts';
import { media } from './media.ts';

export const groupPosts = pgTable(
  'group_posts',
  {
    id: defineUuidPrimaryKey(),
    externalId: text().notNull().unique(),
    excerpt: text().notNull(),
    imageId: text().references(() => media.id),
    // A count is null when its source does not report it.
    likes: integer(),
    comments: integer(),
    shares: integer(),
    permalink: text().notNull(),
    postedAt: defineTimestamp().notNull(),
    hiddenAt: defineTimestamp(),
    /** Once set, imports refresh only the counts, and keep the text and image that staff chose. */
    isEditedByStaff: boolean().notNull().default(false),
  },
  table => [
    index()
      .on(table.hiddenAt, table.id)
      .where(sql`${table.hiddenAt} is not null`),
    index().on(table.postedAt, table.id),
  ]
);
