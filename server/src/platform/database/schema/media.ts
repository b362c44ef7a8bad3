import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../columns.ts';
import { users } from './users.ts';

export const media = pgTable(
  'media',
  {
    /** 128 random bits in hexadecimal. Knowing the id is what grants access to the files. */
    id: text().primaryKey(),
    ownerId: uuid().references(() => users.id),
    width: integer().notNull(),
    height: integer().notNull(),
    thumbhash: text().notNull(),
    createdAt: defineTimestamp().notNull(),
    /** Set while nothing references the photo: from this instant it is gone. */
    expiresAt: defineTimestamp(),
  },
  table => [index().on(table.ownerId), index().on(table.expiresAt)]
);

/** Which content uses which photo. It decides when a photo is served and when it is deleted. */
export const mediaReferences = pgTable(
  'media_references',
  {
    /** The id of the entry, setup, contest, member or other row that shows the photo. */
    contentId: uuid().notNull(),
    mediaId: text()
      .notNull()
      .references(() => media.id),
    /** Staff publish editorial content for the community, so it outlives their own account. */
    isEditorial: boolean().notNull(),
    isHidden: boolean().notNull().default(false),
  },
  table => [primaryKey({ columns: [table.contentId, table.mediaId] }), index().on(table.mediaId)]
);
