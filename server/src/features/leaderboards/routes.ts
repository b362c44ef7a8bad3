import { createRoute } from '@hono/zod-openapi';
import { guestAccess } from '../../platform/http/access.ts';
import { createRouter, describeJsonResponses } from '../../platform/http/router.ts';
import { getLeaderboardPage } from './queries.ts';
import { LeaderboardPage, LeaderboardQuery } from './schemas.ts';

export const leaderboardRoutes = createRouter();

leaderboardRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/leaderboard',
    summary: 'List a board from the highest score, with the viewer’s own row',
    request: { query: LeaderboardQuery },
    responses: describeJsonResponses(LeaderboardPage),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const query = context.req.valid('query');
    return context.json(await getLeaderboardPage(dependencies, viewer?.id ?? null, query), 200);
  }
);
