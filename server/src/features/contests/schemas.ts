import { z } from '@hono/zod-openapi';
import { Photo, PhotoUrlInput } from '../../core/media/photo.ts';
import { MemberSummary } from '../../core/members/member-summary.ts';
import { splitPrizes } from '../../core/prizes/split-prizes.ts';
import { entryStatus } from '../../platform/database/schema/contests.ts';
import { TimeCursorQuery } from '../../platform/http/pagination.ts';
import {
  createTextSchema,
  Id,
  makeNullable,
  PhoneInput,
  Reason,
  Timestamp,
  TimestampInput,
} from '../../platform/http/schemas.ts';
import { CONTEST_STATES } from './contest-rules.ts';

const MAX_PRIZE_COUNT = 10;

const ContestState = z.enum(CONTEST_STATES).openapi('ContestState');
const EntryStatus = z.enum(entryStatus.enumValues).openapi('EntryStatus');

export const ContestListQuery = TimeCursorQuery.extend({ state: ContestState.default('open') });

export type ContestListQuery = z.infer<typeof ContestListQuery>;

export const ContestSummary = z
  .object({
    id: Id,
    title: z.string(),
    cover: Photo,
    prizes: z.array(z.string()),
    state: ContestState,
    startsAt: Timestamp,
    endsAt: Timestamp,
    resultsAt: Timestamp.nullable(),
    cancelReason: z.string().nullable(),
    entryCount: z.int(),
  })
  .openapi('ContestSummary');

export type ContestSummary = z.infer<typeof ContestSummary>;

export const PublicEntry = z
  .object({
    id: Id,
    title: z.string(),
    photo: Photo,
    member: MemberSummary,
    submittedAt: Timestamp,
  })
  .openapi('PublicEntry');

export type PublicEntry = z.infer<typeof PublicEntry>;

const entryDetailShape = {
  id: Id,
  code: z.string(),
  title: z.string(),
  photo: Photo,
  fullName: z.string(),
  phone: z.string(),
  note: z.string(),
  submittedAt: Timestamp,
};

export const OwnEntry = z
  .object({
    ...entryDetailShape,
    status: EntryStatus,
    rejectReason: z.string().nullable(),
    isHidden: z.boolean(),
    rank: z.int().nullable(),
    contest: z.object({ id: Id, title: z.string(), state: ContestState }),
  })
  .openapi('OwnEntry');

export type OwnEntry = z.infer<typeof OwnEntry>;

export const PendingEntry = z
  .object({ ...entryDetailShape, member: MemberSummary, contestTitle: z.string() })
  .openapi('PendingEntry');

export type PendingEntry = z.infer<typeof PendingEntry>;

const ContestWinner = z
  .object({
    rank: z.int(),
    entry: makeNullable(PublicEntry).openapi({
      description: 'Null when blocked, hidden or deleted',
    }),
  })
  .openapi('ContestWinner');

export type ContestWinner = z.infer<typeof ContestWinner>;

export const ContestDetail = z
  .object({
    ...ContestSummary.shape,
    rulesMd: z.string(),
    winners: z.array(ContestWinner),
    ownEntry: makeNullable(OwnEntry),
  })
  .openapi('ContestDetail');

export type ContestDetail = z.infer<typeof ContestDetail>;

export const EntryInput = z
  .object({
    photoUrl: PhotoUrlInput,
    title: createTextSchema(1, 80),
    fullName: createTextSchema(1, 80),
    phone: PhoneInput,
    note: createTextSchema(0, 300).default(''),
  })
  .openapi('EntryInput');

export type EntryInput = z.infer<typeof EntryInput>;

export const ContestInput = z
  .object({
    title: createTextSchema(1, 80),
    rulesMd: createTextSchema(1, 5000),
    prizes: createTextSchema(1, 1000).refine(
      prizes => splitPrizes(prizes).length <= MAX_PRIZE_COUNT,
      `must have at most ${MAX_PRIZE_COUNT} lines`
    ),
    coverUrl: PhotoUrlInput,
    startsAt: TimestampInput,
    endsAt: TimestampInput,
  })
  .openapi('ContestInput');

export type ContestInput = z.infer<typeof ContestInput>;

const ReviewedSubmission = TimestampInput.openapi({
  description:
    'The submittedAt that the reviewer saw, so that a newer submission is not decided unseen',
});

export const EntryReview = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('approved'), submittedAt: ReviewedSubmission }),
    z.object({ status: z.literal('rejected'), submittedAt: ReviewedSubmission, reason: Reason }),
  ])
  .openapi('EntryReview');

export type EntryReview = z.infer<typeof EntryReview>;

export const ResultsInput = z
  .object({
    entryIds: z
      .array(Id)
      .max(MAX_PRIZE_COUNT)
      .refine(ids => new Set(ids).size === ids.length, 'must not repeat an entry')
      .openapi({ description: 'The winning entries, first place first' }),
  })
  .openapi('ResultsInput');
