import { z } from '@hono/zod-openapi';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { LOCALES } from '../locale.ts';

/** The schema for all text that people type: trimmed, in NFC, and measured in code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine(text => !text.includes('\0'), 'must not contain U+0000')
    .refine(text => {
      const codePointCount = [...text].length;
      return codePointCount >= minLength && codePointCount <= maxLength;
    }, `must have ${minLength} to ${maxLength} characters`)
    .openapi({ minLength, maxLength });
}

export const Id = z.uuid().toLowerCase();

export const IdParams = z.object({ id: Id });

/** A response field. Handlers pass a `Date`, which JSON renders in ISO 8601. */
export const Timestamp = z.date();

/** A request field, parsed to a `Date` within the range that PostgreSQL and the app handle. */
export const TimestampInput = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text))
  .refine(date => date.getTime() >= 0 && date.getUTCFullYear() < 3000, 'must be from 1970 to 2999');

export const LocaleInput = z.enum(LOCALES);

export const EmailInput = z.string().trim().toLowerCase().max(254).check(z.email());

/** Accepts a number as people type it, Vietnamese by default, and yields E.164. */
export const PhoneInput = z
  .string()
  .max(40)
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(text, 'VN');
    if (phoneNumber?.isValid()) return phoneNumber.number as string;
    context.addIssue('must be a valid phone number');
    return z.NEVER;
  });

export const Reason = createTextSchema(1, 300);

export const ReasonInput = z.object({ reason: Reason }).openapi('ReasonInput');

/** The response of a route that creates a resource. */
export const CreatedResource = z.object({ id: Id }).openapi('CreatedResource');

/** `schema.nullable()` would make a named component nullable in every route that shares it. */
export function makeNullable<Schema extends z.ZodType>(
  schema: Schema
): z.ZodUnion<[Schema, z.ZodNull]> {
  return z.union([schema, z.null()]);
}
