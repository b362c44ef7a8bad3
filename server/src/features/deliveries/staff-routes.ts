import { createRoute } from '@hono/zod-openapi';
import { staffAccess } from '../../platform/http/access.ts';
import { createPageSchema, TimeCursorQuery } from '../../platform/http/pagination.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { IdParams, ReasonInput } from '../../platform/http/schemas.ts';
import { listPendingDeliveries } from './queries.ts';
import { cancelDelivery, shipDelivery } from './resolve-delivery.ts';
import { PendingDelivery, ShipmentInput } from './schemas.ts';

export const deliveryStaffRoutes = createRouter();

deliveryStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/deliveries',
    summary: 'List the redemptions and claimed prizes that await shipping',
    request: { query: TimeCursorQuery },
    responses: describeJsonResponses(createPageSchema(PendingDelivery)),
  }),
  async context => {
    const { cursor } = context.req.valid('query');
    return context.json(await listPendingDeliveries(context.var.dependencies, cursor), 200);
  }
);

deliveryStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/deliveries/{id}/shipment',
    summary: 'Mark a delivery as shipped',
    request: { params: IdParams, body: describeJsonBody(ShipmentInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    await shipDelivery(dependencies, viewer.id, id, context.req.valid('json').trackingCode || null);
    return context.body(null, 204);
  }
);

deliveryStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/deliveries/{id}/cancellation',
    summary: 'Cancel a redemption or refuse a claimed prize',
    request: { params: IdParams, body: describeJsonBody(ReasonInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    await cancelDelivery(dependencies, viewer.id, id, context.req.valid('json').reason);
    return context.body(null, 204);
  }
);
