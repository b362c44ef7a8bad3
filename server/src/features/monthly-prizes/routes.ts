import { createRoute } from '@hono/zod-openapi';
import { guestAccess } from '../../platform/http/access.ts';
import { createRouter, describeJsonResponses } from '../../platform/http/router.ts';
import { getMonthProgress } from './queries.ts';
import { MonthProgress } from './schemas.ts';

export const monthlyPrizeRoutes = createRouter();

monthlyPrizeRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/monthly-prize',
    summary: "Get this month's prize and the viewer's gain",
    responses: describeJsonResponses(MonthProgress),
  }),
  async context =>
    context.json(await getMonthProgress(context.var.dependencies, context.var.viewer?.id), 200)
);
