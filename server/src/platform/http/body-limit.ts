import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { AppError } from '../errors.ts';
import type { AppEnv } from './router.ts';

export function limitBodySize(maxByteCount: number): MiddlewareHandler<AppEnv> {
  return bodyLimit({
    maxSize: maxByteCount,
    onError: () => {
      throw new AppError(
        413,
        'payload_too_large',
        `The request body exceeds ${maxByteCount} bytes.`
      );
    },
  });
}
