import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { createRouter, describeJsonResponses } from '../../platform/http/router.ts';

export const healthRoutes = createRouter();

healthRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server reaches its database',
    responses: describeJsonResponses(z.object({ status: z.literal('ok') })),
  }),
  async context => {
    await context.var.dependencies.database.execute(sql`select 1`);
    return context.json({ status: 'ok' as const }, 200);
  }
);
