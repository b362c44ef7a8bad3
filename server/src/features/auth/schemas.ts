import { z } from '@hono/zod-openapi';
import { EmailInput, LocaleInput } from '../../platform/http/schemas.ts';

export const CodeRequest = z
  .object({ email: EmailInput, locale: LocaleInput.default('vi') })
  .openapi('CodeRequest');

export type CodeRequest = z.infer<typeof CodeRequest>;

export const CodeVerification = z
  .object({
    email: EmailInput,
    code: z
      .string()
      .trim()
      .regex(/^\d{6}$/, 'must be 6 digits'),
  })
  .openapi('CodeVerification');

export type CodeVerification = z.infer<typeof CodeVerification>;

export const RefreshTokenInput = z
  .object({ refreshToken: z.string().max(200) })
  .openapi('RefreshTokenInput');

export const Tokens = z
  .object({ userId: z.uuid(), accessToken: z.string(), refreshToken: z.string() })
  .openapi('Tokens');

export type Tokens = z.infer<typeof Tokens>;
