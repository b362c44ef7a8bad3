import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { signInCodes } from '../../platform/database/schema/auth.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { computeHmac } from '../../platform/hashing.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/http/rate-limit.ts';
import type { Locale } from '../../platform/locale.ts';
import type { Email } from '../../platform/mail/mailer.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const EMAIL_LIMIT: RateLimit = { name: 'code_email', maxRequestCount: 10, windowSeconds: 3600 };
// Mobile carriers put many subscribers behind one address.
const ADDRESS_LIMIT: RateLimit = { name: 'code_address', maxRequestCount: 300, windowSeconds: 600 };

function writeCodeEmail(locale: Locale, code: string): Omit<Email, 'to'> {
  if (locale === 'vi') {
    return {
      subject: `${code} là mã Deskglow của bạn`,
      text: `Mã của bạn là ${code}, có hiệu lực trong ${CODE_LIFETIME_MINUTES} phút.\n\nĐừng chia sẻ mã này với ai. Nếu bạn không yêu cầu mã, hãy bỏ qua email này.`,
    };
  }
  return {
    subject: `${code} is your Deskglow code`,
    text: `Your code is ${code}. It works for ${CODE_LIFETIME_MINUTES} minutes.\n\nNever share it. If you did not ask for a code, ignore this email.`,
  };
}

/** Never reads `users`, so neither the response nor its timing reveals whether an account exists. */
export async function sendSignInCode(
  dependencies: Dependencies,
  { email, locale }: { email: string; locale: Locale },
  clientAddress: string
): Promise<void> {
  const { database, clock, mailer, authSecret } = dependencies;
  await consumeRateLimit(dependencies, ADDRESS_LIMIT, clientAddress);
  await consumeRateLimit(dependencies, EMAIL_LIMIT, email);

  const code = randomInt(1_000_000).toString().padStart(6, '0');
  const values = {
    codeHash: computeHmac(authSecret, `${email}:${code}`),
    locale,
    attemptCount: 0,
    expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
  };
  await database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });

  await mailer.send({ to: email, ...writeCodeEmail(locale, code) }).catch((cause: unknown) => {
    throw new AppError(503, 'mail_unavailable', 'The email could not be sent.', { cause });
  });
}

/** Uses up the code, and returns the locale in which it was requested. */
export async function consumeSignInCode(
  { database, clock, authSecret }: Dependencies,
  { email, code }: { email: string; code: string }
): Promise<Locale> {
  // The attempt commits before the comparison, so that concurrent guesses are all counted.
  const attempts = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, clock.now())
      )
    )
    .returning();
  if (attempts.length === 0) {
    throw new AppError(400, 'code_expired', 'The code is expired, used or out of attempts.');
  }

  const [consumed] = await database
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.email, email),
        eq(signInCodes.codeHash, computeHmac(authSecret, `${email}:${code}`))
      )
    )
    .returning();
  if (!consumed) throw new AppError(400, 'code_incorrect', 'The code is incorrect.');
  return consumed.locale;
}

export async function deleteExpiredSignInCodes({ database, clock }: Dependencies): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
}
