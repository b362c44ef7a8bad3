import { createRoute } from '@hono/zod-openapi';
import { accountAccess, memberAccess } from '../../platform/http/access.ts';
import { createPageSchema, TimeCursorQuery } from '../../platform/http/pagination.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { IdParams } from '../../platform/http/schemas.ts';
import { cancelOwnRedemption } from './cancel-own-redemption.ts';
import { claimPrize } from './claim-prize.ts';
import { findOwnPrize, listOwnDeliveries } from './queries.ts';
import { ClaimInput, Delivery, OwnPrize, SourceParams } from './schemas.ts';

export const deliveryRoutes = createRouter();

deliveryRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'get',
    path: '/me/deliveries',
    summary: "List the member's redemptions and prizes",
    request: { query: TimeCursorQuery },
    responses: describeJsonResponses(createPageSchema(Delivery)),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { cursor } = context.req.valid('query');
    return context.json(await listOwnDeliveries(dependencies, viewer.id, cursor), 200);
  }
);

deliveryRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'get',
    path: '/me/prizes/{sourceId}',
    summary: "Get the member's prize from a contest, giveaway or monthly prize",
    request: { params: SourceParams },
    responses: describeJsonResponses(OwnPrize),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { sourceId } = context.req.valid('param');
    return context.json({ prize: await findOwnPrize(dependencies, viewer.id, sourceId) }, 200);
  }
);

deliveryRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'post',
    path: '/prizes/{id}/claim',
    summary: 'Claim a prize with a delivery address',
    request: { params: IdParams, body: describeJsonBody(ClaimInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    await claimPrize(dependencies, viewer.id, id, context.req.valid('json').addressId);
    return context.body(null, 204);
  }
);

deliveryRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'post',
    path: '/redemptions/{id}/cancellation',
    summary: 'Cancel an own redemption before it is shipped',
    request: { params: IdParams },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await cancelOwnRedemption(dependencies, viewer.id, context.req.valid('param').id);
    return context.body(null, 204);
  }
);
