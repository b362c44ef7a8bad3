import { createRoute } from '@hono/zod-openapi';
import { accountAccess, guestAccess, memberAccess } from '../../platform/http/access.ts';
import { createPageSchema } from '../../platform/http/pagination.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { listBadges } from './badge-queries.ts';
import { getPendingCelebrations, recordCelebration } from './celebrations.ts';
import { listMissions } from './mission-queries.ts';
import {
  Badge,
  BadgeQuery,
  Celebration,
  CelebrationQuery,
  Mission,
  PendingCelebrations,
} from './schemas.ts';

export const achievementRoutes = createRouter();

achievementRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/missions',
    summary: 'List the missions with the viewer’s progress in the current period',
    responses: describeJsonResponses(createPageSchema(Mission)),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const items = await listMissions(dependencies, viewer?.id);
    return context.json({ items, nextCursor: null }, 200);
  }
);

achievementRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/badges',
    summary: 'List the badges with a member’s progress',
    request: { query: BadgeQuery },
    responses: describeJsonResponses(createPageSchema(Badge)),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const items = await listBadges(dependencies, viewer?.id, context.req.valid('query').userId);
    return context.json({ items, nextCursor: null }, 200);
  }
);

achievementRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'get',
    path: '/me/celebrations',
    summary: 'Get the badges and points earned since a time and not yet celebrated',
    request: { query: CelebrationQuery },
    responses: describeJsonResponses(PendingCelebrations),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { since } = context.req.valid('query');
    return context.json(await getPendingCelebrations(dependencies, viewer.id, since), 200);
  }
);

achievementRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'post',
    path: '/me/celebrations',
    summary: 'Record that a badge, or the rank title at some points, was celebrated',
    request: { body: describeJsonBody(Celebration) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await recordCelebration(dependencies, viewer.id, context.req.valid('json'));
    return context.body(null, 204);
  }
);
