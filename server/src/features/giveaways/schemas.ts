import { z } from '@hono/zod-openapi';
import { Photo, PhotoUrlInput } from '../../core/media/photo.ts';
import { MemberSummary } from '../../core/members/member-summary.ts';
import { ticketSource } from '../../platform/database/schema/giveaways.ts';
import { createCursorSchema, TimeCursorQuery } from '../../platform/http/pagination.ts';
import {
  createTextSchema,
  Id,
  makeNullable,
  Timestamp,
  TimestampInput,
} from '../../platform/http/schemas.ts';
import { GIVEAWAY_STATUSES } from './giveaway-rules.ts';

const TicketSource = z.enum(ticketSource.enumValues).openapi('TicketSource');

export type TicketSource = z.infer<typeof TicketSource>;

const BonusSource = z.enum(ticketSource.enumValues).exclude(['join']).openapi('BonusSource');

export type BonusSource = z.infer<typeof BonusSource>;

export const GiveawayListQuery = TimeCursorQuery.extend({
  state: z.enum(['open', 'finished']).openapi('GiveawayListState').default('open'),
});

export type GiveawayListQuery = z.infer<typeof GiveawayListQuery>;

export const TicketListQuery = z.object({
  cursor: createCursorSchema(z.tuple([z.int32().min(0)])),
});

export const GiveawaySummary = z
  .object({
    id: Id,
    title: z.string(),
    prize: z.string(),
    image: Photo,
    status: z.enum(GIVEAWAY_STATUSES).openapi('GiveawayStatus'),
    endsAt: Timestamp,
    ticketCount: z.int(),
    ownTicketIndexes: z.array(z.int()),
    winnerTicketIndex: z
      .int()
      .nullable()
      .openapi({ description: 'Null before the draw, and after a draw without tickets' }),
  })
  .openapi('GiveawaySummary');

export type GiveawaySummary = z.infer<typeof GiveawaySummary>;

export const Ticket = z
  .object({
    index: z.int(),
    member: makeNullable(MemberSummary).openapi({
      description: 'Null when blocked, suspended or deleted',
    }),
  })
  .openapi('Ticket');

export type Ticket = z.infer<typeof Ticket>;

const BonusTask = z
  .object({ source: BonusSource, status: z.enum(['incomplete', 'claimable', 'claimed']) })
  .openapi('BonusTask');

export type BonusTask = z.infer<typeof BonusTask>;

export const GiveawayDetail = z
  .object({
    ...GiveawaySummary.shape,
    rulesMd: z.string(),
    cancelReason: z.string().nullable(),
    seedHash: z.string(),
    seed: z.string().nullable().openapi({ description: 'Null until the draw' }),
    winner: makeNullable(Ticket),
    bonusTasks: z.array(BonusTask),
  })
  .openapi('GiveawayDetail');

export type GiveawayDetail = z.infer<typeof GiveawayDetail>;

export const TicketInput = z.object({ source: TicketSource }).openapi('TicketInput');

export const IssuedTicket = z.object({ index: z.int() }).openapi('IssuedTicket');

export type IssuedTicket = z.infer<typeof IssuedTicket>;

export const GiveawayInput = z
  .object({
    title: createTextSchema(1, 80),
    prize: createTextSchema(1, 120),
    rulesMd: createTextSchema(1, 5000),
    imageUrl: PhotoUrlInput,
    endsAt: TimestampInput,
  })
  .openapi('GiveawayInput');

export type GiveawayInput = z.infer<typeof GiveawayInput>;
