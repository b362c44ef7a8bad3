import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../database/schema/auth.ts';
import type { Dependencies } from '../dependencies.ts';
import { AppError } from '../errors.ts';
import { computeHmac } from '../hashing.ts';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/** Counts in PostgreSQL, so that processes share the limit. `key` is stored only as an HMAC. */
export async function consumeRateLimit(
  { database, authSecret }: Dependencies,
  limit: RateLimit,
  key: string
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(computeHmac(authSecret, key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const waitSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new AppError(429, 'rate_limited', `Too many requests. Retry in ${waitSeconds} s.`);
  }
}

export async function deleteExpiredRateLimits({ database }: Dependencies): Promise<void> {
  // The limiter writes `expire` from the system time, not from the injected clock.
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
