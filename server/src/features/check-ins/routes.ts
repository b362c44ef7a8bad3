import { createRoute } from '@hono/zod-openapi';
import { memberAccess } from '../../platform/http/access.ts';
import { createRouter, describeJsonResponses } from '../../platform/http/router.ts';
import { checkIn } from './check-in.ts';
import { CheckIn } from './schemas.ts';

export const checkInRoutes = createRouter();

checkInRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'post',
    path: '/check-ins',
    summary: 'Check in, once per calendar day in Vietnam',
    responses: describeJsonResponses(CheckIn),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(await checkIn(dependencies, viewer.id), 200);
  }
);
