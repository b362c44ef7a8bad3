import { z } from '@hono/zod-openapi';
import { Photo, PhotoUrlInput } from '../../core/media/photo.ts';
import { MemberSummary } from '../../core/members/member-summary.ts';
import { makeNullable, Timestamp } from '../../platform/http/schemas.ts';

export const Profile = z
  .object({
    ...MemberSummary.shape,
    cover: makeNullable(Photo).openapi({
      description: 'The first photo of the most hearted setup',
    }),
    isStaff: z.boolean(),
    points: z.int(),
    receivedHeartCount: z.int(),
    setupCount: z.int(),
    createdAt: Timestamp,
  })
  .openapi('Profile');

export type Profile = z.infer<typeof Profile>;

export const AvatarInput = z.object({ photoUrl: PhotoUrlInput }).openapi('AvatarInput');
