import { randomBytes } from 'node:crypto';
import { addDays, addSeconds, subDays } from 'date-fns';
import { eq, inArray, lte } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { getOnlyRow } from '../../platform/database/results.ts';
import { refreshTokens, sessions } from '../../platform/database/schema/auth.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { computeSha256 } from '../../platform/hashing.ts';
import { signAccessToken } from '../../platform/http/access-tokens.ts';
import type { Tokens } from './schemas.ts';

const IDLE_LIFETIME_DAYS = 90;
/** A rotated token works this much longer, so that a lost response signs nobody out. */
const REUSE_INTERVAL_SECONDS = 120;
/** How long a rotated token is kept in order to detect its replay. */
const ROTATED_TOKEN_RETENTION_DAYS = 7;

async function issueTokens(
  dependencies: Dependencies,
  transaction: Transaction,
  session: typeof sessions.$inferSelect
): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  await transaction
    .insert(refreshTokens)
    .values({ tokenHash: computeSha256(refreshToken), sessionId: session.id });
  return {
    userId: session.userId,
    accessToken: signAccessToken(dependencies, session.id),
    refreshToken,
  };
}

export async function createSession(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string
): Promise<Tokens> {
  const expiresAt = addDays(dependencies.clock.now(), IDLE_LIFETIME_DAYS);
  const session = getOnlyRow(
    await transaction.insert(sessions).values({ userId, expiresAt }).returning()
  );
  return issueTokens(dependencies, transaction, session);
}

export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string
): Promise<Tokens> {
  const now = dependencies.clock.now();
  const isPresentedToken = eq(refreshTokens.tokenHash, computeSha256(refreshToken));

  const tokens = await dependencies.database.transaction(async transaction => {
    const [found] = await transaction
      .select({ session: sessions, rotatedAt: refreshTokens.rotatedAt })
      .from(sessions)
      .innerJoin(refreshTokens, eq(refreshTokens.sessionId, sessions.id))
      .where(isPresentedToken)
      .for('update', { of: sessions });
    if (!found) return null;

    const { session, rotatedAt } = found;
    const isReplay = rotatedAt !== null && now >= addSeconds(rotatedAt, REUSE_INTERVAL_SECONDS);
    if (isReplay || now >= session.expiresAt) {
      // A replay suggests a stolen token, so the whole session ends.
      await transaction.delete(sessions).where(eq(sessions.id, session.id));
      return null;
    }

    await transaction
      .update(refreshTokens)
      .set({ rotatedAt: rotatedAt ?? now })
      .where(isPresentedToken);
    await transaction
      .update(sessions)
      .set({ expiresAt: addDays(now, IDLE_LIFETIME_DAYS) })
      .where(eq(sessions.id, session.id));
    return issueTokens(dependencies, transaction, session);
  });

  // Thrown outside the transaction, which must commit the deletion.
  if (!tokens) throw new AppError(401, 'unauthorized', 'The refresh token is invalid or expired.');
  return tokens;
}

export async function deleteSession(
  { database }: Dependencies,
  refreshToken: string
): Promise<void> {
  const sessionIds = database
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, computeSha256(refreshToken)));
  await database.delete(sessions).where(inArray(sessions.id, sessionIds));
}

export async function deleteExpiredSessions({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await database.delete(sessions).where(lte(sessions.expiresAt, now));
  await database
    .delete(refreshTokens)
    .where(lte(refreshTokens.rotatedAt, subDays(now, ROTATED_TOKEN_RETENTION_DAYS)));
}
