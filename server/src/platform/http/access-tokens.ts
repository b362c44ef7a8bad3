import { addMinutes, getUnixTime } from 'date-fns';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import type { Dependencies } from '../dependencies.ts';
import { AppError } from '../errors.ts';
import { loadViewer, type Viewer } from './viewer.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;

interface Claims {
  /** The session id. */
  sub: string;
  exp: number;
}

const verifiersBySecret = new Map<string, (token: string) => unknown>();

/** Synchronous, so that a request never waits for a thread that is resizing a photo. */
function verifySignature(secret: string, token: string): Claims | null {
  // The caller checks `exp` itself, against the injected clock.
  const verify: (token: string) => unknown =
    verifiersBySecret.get(secret) ??
    createVerifier({ key: secret, algorithms: ['HS256'], ignoreExpiration: true });
  verifiersBySecret.set(secret, verify);
  try {
    return verify(token) as Claims;
  } catch (error) {
    if (error instanceof TokenError) return null;
    throw error;
  }
}

export function signAccessToken({ authSecret, clock }: Dependencies, sessionId: string): string {
  const claims: Claims = {
    sub: sessionId,
    exp: getUnixTime(addMinutes(clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES)),
  };
  return createSigner({ key: authSecret, algorithm: 'HS256', noTimestamp: true })(claims);
}

/** Reads the account on every call, so that sign-out, suspension and role changes apply at once. */
export async function authenticateToken(
  { authSecret, clock, database }: Dependencies,
  accessToken: string
): Promise<Viewer> {
  const claims = verifySignature(authSecret, accessToken);
  const isCurrent = claims !== null && getUnixTime(clock.now()) < claims.exp;
  const viewer = isCurrent ? await loadViewer(database, claims.sub) : undefined;
  if (!viewer) throw new AppError(401, 'unauthorized', 'The access token is invalid or expired.');
  return viewer;
}
