import { z } from '@hono/zod-openapi';

export const CheckIn = z.object({ streak: z.int(), reward: z.int() }).openapi('CheckIn');

export type CheckIn = z.infer<typeof CheckIn>;
