import { createRoute } from '@hono/zod-openapi';
import { guestAccess } from '../../platform/http/access.ts';
import { createPageSchema } from '../../platform/http/pagination.ts';
import { createRouter, describeJsonResponses } from '../../platform/http/router.ts';
import { listFeed } from './queries.ts';
import { FeedQuery, GroupPost } from './schemas.ts';

export const feedRoutes = createRouter();

feedRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/feed',
    summary: "List the group's latest posts, or those of the last 7 days by engagement",
    request: { query: FeedQuery },
    responses: describeJsonResponses(createPageSchema(GroupPost)),
  }),
  async context =>
    context.json(await listFeed(context.var.dependencies, context.req.valid('query')), 200)
);
