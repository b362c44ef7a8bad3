import { createRoute } from '@hono/zod-openapi';
import { staffAccess } from '../../platform/http/access.ts';
import { createPageSchema } from '../../platform/http/pagination.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { CreatedResource, IdParams } from '../../platform/http/schemas.ts';
import { getGift, listGifts } from './queries.ts';
import { createGift, updateGift } from './save-gift.ts';
import { Gift, GiftInput, GiftListQuery, GiftUpdate } from './schemas.ts';

export const giftStaffRoutes = createRouter();

giftStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/gifts',
    summary: 'List all gifts, inactive ones included',
    request: { query: GiftListQuery },
    responses: describeJsonResponses(createPageSchema(Gift)),
  }),
  async context => {
    const { cursor } = context.req.valid('query');
    return context.json(await listGifts(context.var.dependencies, 'all', cursor), 200);
  }
);

giftStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/gifts/{id}',
    summary: 'Get a gift, active or not',
    request: { params: IdParams },
    responses: describeJsonResponses(Gift),
  }),
  async context => {
    const { id } = context.req.valid('param');
    return context.json(await getGift(context.var.dependencies, 'all', id), 200);
  }
);

giftStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/gifts',
    summary: 'Create a gift',
    request: { body: describeJsonBody(GiftInput) },
    responses: describeJsonResponses(CreatedResource),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(await createGift(dependencies, viewer.id, context.req.valid('json')), 200);
  }
);

giftStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'put',
    path: '/staff/gifts/{id}',
    summary: 'Edit a gift',
    request: { params: IdParams, body: describeJsonBody(GiftUpdate) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    await updateGift(dependencies, viewer.id, id, context.req.valid('json'));
    return context.body(null, 204);
  }
);
