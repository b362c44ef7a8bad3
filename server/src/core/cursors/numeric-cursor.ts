import { z } from '@hono/zod-openapi';
import { createCursorSchema } from '../../platform/http/pagination.ts';
import { Id } from '../../platform/http/schemas.ts';

/** Above every count and every timestamp in milliseconds. */
export const MAX_SORT_VALUE = Date.UTC(3000, 0);

/** For a list that sorts by a count or by a time in milliseconds, then by id. */
export const NumericCursor = createCursorSchema(z.tuple([z.int().min(0).max(MAX_SORT_VALUE), Id]));
