import { createRoute } from '@hono/zod-openapi';
import { staffAccess } from '../../platform/http/access.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { CreatedResource, IdParams, ReasonInput } from '../../platform/http/schemas.ts';
import { cancelGiveaway } from './cancel-giveaway.ts';
import { createGiveaway, updateGiveaway } from './save-giveaway.ts';
import { GiveawayInput } from './schemas.ts';

export const giveawayStaffRoutes = createRouter();

giveawayStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/giveaways',
    summary: 'Open a giveaway and publish the hash of its seed',
    request: { body: describeJsonBody(GiveawayInput) },
    responses: describeJsonResponses(CreatedResource),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const input = context.req.valid('json');
    return context.json(await createGiveaway(dependencies, viewer.id, input), 200);
  }
);

giveawayStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'put',
    path: '/staff/giveaways/{id}',
    summary: 'Edit a giveaway before its draw. A ticket fixes the deadline and the prize',
    request: { params: IdParams, body: describeJsonBody(GiveawayInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    await updateGiveaway(dependencies, viewer.id, id, context.req.valid('json'));
    return context.body(null, 204);
  }
);

giveawayStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/giveaways/{id}/cancellation',
    summary: 'Cancel a giveaway before its draw and notify the ticket owners',
    request: { params: IdParams, body: describeJsonBody(ReasonInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    await cancelGiveaway(dependencies, viewer.id, id, context.req.valid('json').reason);
    return context.body(null, 204);
  }
);
