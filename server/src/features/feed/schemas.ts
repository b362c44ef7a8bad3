import { z } from '@hono/zod-openapi';
import { NumericCursor } from '../../core/cursors/numeric-cursor.ts';
import { Photo, PhotoUrlInput } from '../../core/media/photo.ts';
import {
  createTextSchema,
  Id,
  makeNullable,
  Timestamp,
  TimestampInput,
} from '../../platform/http/schemas.ts';
import { MAX_EXCERPT_LENGTH } from './excerpt.ts';

export const MAX_COUNT = 100_000_000;

export const FeedQuery = z.object({
  tab: z.enum(['latest', 'hot']).openapi('FeedTab').default('latest'),
  /** The time in milliseconds for `latest` and the score for `hot`, then the id. */
  cursor: NumericCursor,
});

export type FeedQuery = z.infer<typeof FeedQuery>;

const Count = z
  .int()
  .nullable()
  .openapi({ description: 'Null when the source does not report it' });

const postContentShape = {
  excerpt: z.string(),
  likes: Count,
  comments: Count,
  shares: Count,
  permalink: z.string(),
};

export const GroupPost = z
  .object({
    id: Id,
    ...postContentShape,
    imageUrl: z.string().nullable(),
    image: makeNullable(Photo).openapi({ description: 'The sizes and placeholder of imageUrl' }),
    postedAt: Timestamp,
  })
  .openapi('GroupPost');

export type GroupPost = z.infer<typeof GroupPost>;

export const StaffPost = z
  .object({ ...GroupPost.shape, isHidden: z.boolean() })
  .openapi('StaffPost');

export type StaffPost = z.infer<typeof StaffPost>;

const CountInput = z.int().min(0).max(MAX_COUNT).nullable().default(null);

export const PostInput = z
  .object({
    permalink: createTextSchema(1, 2000),
    excerpt: createTextSchema(1, MAX_EXCERPT_LENGTH),
    imageUrl: PhotoUrlInput.nullable().default(null),
    likes: CountInput,
    comments: CountInput,
    shares: CountInput,
    postedAt: TimestampInput.optional(),
  })
  .openapi('PostInput');

export type PostInput = z.infer<typeof PostInput>;

const ImportRowError = z
  .object({
    rowNumber: z.int(),
    code: z.enum([
      'missing_link',
      'invalid_link',
      'repeated_link',
      'missing_text',
      'invalid_count',
      'extra_cells',
    ]),
    value: z.string().openapi({ description: 'The start of the cell that caused the error' }),
  })
  .openapi('ImportRowError');

export type ImportRowError = z.infer<typeof ImportRowError>;

const PreviewPost = z
  .object({ rowNumber: z.int(), ...postContentShape, isNew: z.boolean() })
  .openapi('PreviewPost');

export const ImportPreview = z
  .object({
    posts: z.array(PreviewPost),
    errors: z.array(ImportRowError),
    missingColumns: z.array(z.enum(['likes', 'comments', 'shares'])),
  })
  .openapi('ImportPreview');

export type ImportPreview = z.infer<typeof ImportPreview>;

export const ImportResult = z.object({ postCount: z.int() }).openapi('ImportResult');

export type ImportResult = z.infer<typeof ImportResult>;
