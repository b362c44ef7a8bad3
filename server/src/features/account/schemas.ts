import { z } from '@hono/zod-openapi';
import { userRole } from '../../platform/database/schema/users.ts';
import { Id, LocaleInput, Timestamp } from '../../platform/http/schemas.ts';

export const Account = z
  .object({
    id: Id,
    email: z.string().nullable(),
    handle: z.string().nullable().openapi({ description: 'Null until registration' }),
    avatarUrl: z.string().nullable(),
    role: z.enum(userRole.enumValues),
    locale: LocaleInput,
    points: z.int(),
    walletBalance: z.int(),
    streak: z.int(),
    hasCheckedInToday: z.boolean(),
    dayEndsAt: Timestamp.openapi({ description: 'The next midnight in Vietnam' }),
    isSuspended: z.boolean(),
  })
  .openapi('Account');

export type Account = z.infer<typeof Account>;

export const AccountCounts = z
  .object({
    entryCount: z.int(),
    setupCount: z.int(),
    deliveryCount: z.int().openapi({ description: 'Redemptions and prizes' }),
    addressCount: z.int(),
    badgeCount: z.int(),
  })
  .openapi('AccountCounts');

export type AccountCounts = z.infer<typeof AccountCounts>;

const HandleInput = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^@?[a-z0-9_]{3,20}$/, 'must have 3 to 20 characters from a-z, 0-9 and _')
  .transform(handle => handle.replace('@', ''));

export const Registration = z
  .object({ handle: HandleInput, acceptedTerms: z.literal(true) })
  .openapi('Registration');

export const LocaleUpdate = z.object({ locale: LocaleInput }).openapi('LocaleUpdate');
