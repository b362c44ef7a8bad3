import { createSecretKey, type KeyObject } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { errors, jwtVerify, SignJWT } from 'jose';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { sessions } from '../database/schema/auth.ts';
import { type User, users } from '../database/schema/users.ts';
import type { Dependencies } from '../dependencies.ts';
import { AppError } from '../errors.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;

/** The account behind a request. */
export interface Viewer extends Pick<User, 'id' | 'handle' | 'role' | 'suspendedAt'> {
  sessionId: string;
}

// jose caches the imported key per KeyObject, so each secret is wrapped once.
const keysBySecret = new Map<string, KeyObject>();

function getSigningKey(secret: string): KeyObject {
  const key = keysBySecret.get(secret) ?? createSecretKey(secret, 'utf8');
  keysBySecret.set(secret, key);
  return key;
}

const getViewerQuery = definePreparedQuery(database =>
  database
    .select({
      id: users.id,
      handle: users.handle,
      role: users.role,
      suspendedAt: users.suspendedAt,
      sessionId: sessions.id,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), isNull(users.deletedAt)))
    .prepare('viewer')
);

export function signAccessToken(
  { authSecret, clock }: Pick<Dependencies, 'authSecret' | 'clock'>,
  sessionId: string
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setExpirationTime(addMinutes(clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES))
    .sign(getSigningKey(authSecret));
}

async function readSessionId(
  { authSecret, clock }: Dependencies,
  accessToken: string
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify(accessToken, getSigningKey(authSecret), {
      algorithms: ['HS256'],
      currentDate: clock.now(),
    });
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

/** Reads the account on every call, so that sign-out, suspension and role changes apply at once. */
export async function authenticateToken(
  dependencies: Dependencies,
  accessToken: string
): Promise<Viewer> {
  const sessionId = await readSessionId(dependencies, accessToken);
  const [viewer] = sessionId
    ? await getViewerQuery(dependencies.database).execute({ sessionId })
    : [];
  if (!viewer) throw new AppError(401, 'unauthorized', 'The access token is invalid or expired.');
  return viewer;
}
