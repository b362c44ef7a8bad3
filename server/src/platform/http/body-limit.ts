import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { AppError } from '../errors.ts';
import type { AppEnv } from './router.ts';

export function limitBodySize(maxByteCount: number): MiddlewareHandler<AppEnv> {
  const rejectBody = (): never => {
    throw new AppError(413, 'payload_too_large', `The request body exceeds ${maxByteCount} bytes.`);
  };
  const limitStream = bodyLimit({ maxSize: maxByteCount, onError: rejectBody });

  // bodyLimit always wraps the body in a stream, which costs more than most handlers.
  return (context, next) => {
    const contentLength = context.req.header('Content-Length');
    if (contentLength === undefined) return limitStream(context, next);
    return Number(contentLength) > maxByteCount ? rejectBody() : next();
  };
}
