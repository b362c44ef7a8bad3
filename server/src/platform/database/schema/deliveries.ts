import { sql } from 'drizzle-orm';
import { boolean, integer, jsonb, pgView, text, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../columns.ts';
import type { AddressCopy } from './addresses.ts';
import { prizeSource, prizeStatus } from './prizes.ts';

export const DELIVERY_SOURCES = ['gift', ...prizeSource.enumValues] as const;

/** Prizes and redemptions in one shape. PostgreSQL pushes a condition into both branches. */
export const deliveries = pgView('deliveries', {
  id: uuid().notNull(),
  userId: uuid().notNull(),
  source: text({ enum: DELIVERY_SOURCES }).notNull(),
  sourceId: uuid(),
  sourceTitle: text(),
  name: text().notNull(),
  imageId: text(),
  cost: integer(),
  status: text({ enum: prizeStatus.enumValues }).notNull(),
  /** Unlike a condition on the cast `status`, one on this column can use the status indexes. */
  isPending: boolean().notNull(),
  address: jsonb().$type<AddressCopy>(),
  trackingCode: text(),
  cancelReason: text(),
  claimDeadline: defineTimestamp(),
  createdAt: defineTimestamp().notNull(),
  /** For a prize, the time of its claim, or of its award until then. */
  requestedAt: defineTimestamp().notNull(),
}).as(sql`
  select id, user_id, source::text, source_id, source_title, name, null::text as image_id,
    null::integer as cost, status::text, status = 'requested' as is_pending, address, tracking_code,
    cancel_reason, claim_deadline, awarded_at as created_at,
    coalesce(claimed_at, awarded_at) as requested_at
  from prizes
  union all
  select redemptions.id, user_id, 'gift', null, null, gifts.name, gifts.image_id,
    redemptions.cost, status::text, status = 'requested', address, tracking_code,
    cancel_reason, null, created_at, created_at
  from redemptions join gifts on gifts.id = redemptions.gift_id
`);
