import { z } from '@hono/zod-openapi';
import { NumericCursor } from '../../core/cursors/numeric-cursor.ts';
import { Photo, PhotoUrlInput } from '../../core/media/photo.ts';
import { MemberSummary } from '../../core/members/member-summary.ts';
import { gearCategory } from '../../platform/database/schema/setups.ts';
import { createTextSchema, Id, Timestamp } from '../../platform/http/schemas.ts';

const MAX_PHOTO_COUNT = 10;
const MAX_GEAR_COUNT = 50;
const MAX_BRAND_LENGTH = 40;
const MAX_MODEL_LENGTH = 80;

const SetupSort = z.enum(['hearts', 'newest', 'gear']).openapi('SetupSort');

export type SetupSort = z.infer<typeof SetupSort>;

const GearCategory = z.enum(gearCategory.enumValues).openapi('GearCategory');

export const SetupListQuery = z
  .object({
    sort: SetupSort.default('hearts'),
    search: createTextSchema(0, 80).optional(),
    userId: Id.optional(),
    brand: createTextSchema(1, MAX_BRAND_LENGTH).optional(),
    model: createTextSchema(0, MAX_MODEL_LENGTH).optional(),
    cursor: NumericCursor,
  })
  .refine(({ brand, model }) => !model || brand, { path: ['model'], error: 'requires brand' });

export type SetupListQuery = z.infer<typeof SetupListQuery>;

export const HeartState = z
  .object({ heartCount: z.int(), isHearted: z.boolean() })
  .openapi('HeartState');

export type HeartState = z.infer<typeof HeartState>;

const setupShape = {
  ...HeartState.shape,
  id: Id,
  title: z.string(),
  cover: Photo,
  gearCount: z.int(),
  createdAt: Timestamp,
};

export const SetupSummary = z
  .object({ ...setupShape, member: MemberSummary })
  .openapi('SetupSummary');

export type SetupSummary = z.infer<typeof SetupSummary>;

const GearItem = z
  .object({ category: GearCategory, brand: z.string(), model: z.string(), notes: z.string() })
  .openapi('GearItem');

export const SetupDetail = z
  .object({
    ...setupShape,
    member: z.object({ ...MemberSummary.shape, points: z.int() }),
    photos: z.array(Photo),
    gearItems: z.array(GearItem),
  })
  .openapi('SetupDetail');

export type SetupDetail = z.infer<typeof SetupDetail>;

const GearItemInput = z
  .object({
    category: GearCategory,
    brand: createTextSchema(1, MAX_BRAND_LENGTH),
    model: createTextSchema(0, MAX_MODEL_LENGTH).default(''),
    notes: createTextSchema(0, 200).default(''),
  })
  .openapi('GearItemInput');

export type GearItemInput = z.infer<typeof GearItemInput>;

export const SetupInput = z
  .object({
    title: createTextSchema(1, 80),
    photoUrls: z
      .array(PhotoUrlInput)
      .min(1)
      .max(MAX_PHOTO_COUNT)
      .refine(mediaIds => new Set(mediaIds).size === mediaIds.length, 'must not repeat a photo'),
    gearItems: z.array(GearItemInput).max(MAX_GEAR_COUNT),
  })
  .openapi('SetupInput');

export type SetupInput = z.infer<typeof SetupInput>;

export const NewSetupInput = z
  .object({
    ...SetupInput.shape,
    id: Id.optional().openapi({
      description:
        "Client-generated. Repeating it updates the setup that it created. The response has the setup's own id.",
    }),
  })
  .openapi('NewSetupInput');

export type NewSetupInput = z.infer<typeof NewSetupInput>;

export const GearSuggestionQuery = z.object({
  prefix: createTextSchema(0, MAX_MODEL_LENGTH).default(''),
  brand: createTextSchema(1, MAX_BRAND_LENGTH).optional(),
});

export type GearSuggestionQuery = z.infer<typeof GearSuggestionQuery>;

export const GearSuggestions = z.object({ names: z.array(z.string()) }).openapi('GearSuggestions');
