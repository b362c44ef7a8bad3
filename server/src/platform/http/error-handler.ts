import { randomUUID } from 'node:crypto';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { isDatabaseOutage } from '../database/outage.ts';
import { AppError } from '../errors.ts';
import type { AppEnv } from './router.ts';

export function handleError(thrown: Error, context: Context<AppEnv>): Response {
  const { logger } = context.var.dependencies;
  const isOutage = !(thrown instanceof AppError) && isDatabaseOutage(thrown);
  const error = isOutage
    ? new AppError(503, 'database_unavailable', 'The database is unavailable.', { cause: thrown })
    : thrown;

  if (error instanceof AppError) {
    if (error.status >= 500) logger.error({ err: error }, 'Dependency unavailable');
    return context.json({ code: error.code, message: error.message }, error.status);
  }
  // Hono throws this for a body that it cannot parse, before the schema runs.
  if (error instanceof HTTPException && error.status < 500) {
    return context.json({ code: 'validation_failed', message: error.message }, error.status);
  }

  const requestId = randomUUID();
  logger.error({ err: error, requestId }, 'Unexpected error');
  return context.json(
    { code: 'internal_error', message: 'The server could not complete the request.', requestId },
    500
  );
}
