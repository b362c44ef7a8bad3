import { createRoute } from '@hono/zod-openapi';
import { guestAccess, memberAccess } from '../../platform/http/access.ts';
import { createPageSchema } from '../../platform/http/pagination.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { IdParams } from '../../platform/http/schemas.ts';
import { getGift, listGifts } from './queries.ts';
import { redeemGift } from './redeem-gift.ts';
import { Gift, GiftListQuery, Redemption, RedemptionInput } from './schemas.ts';

export const giftRoutes = createRouter();

giftRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/gifts',
    summary: 'List the active gifts',
    request: { query: GiftListQuery },
    responses: describeJsonResponses(createPageSchema(Gift)),
  }),
  async context => {
    const { cursor } = context.req.valid('query');
    return context.json(await listGifts(context.var.dependencies, 'active', cursor), 200);
  }
);

giftRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/gifts/{id}',
    summary: 'Get an active gift',
    request: { params: IdParams },
    responses: describeJsonResponses(Gift),
  }),
  async context => {
    const { id } = context.req.valid('param');
    return context.json(await getGift(context.var.dependencies, 'active', id), 200);
  }
);

giftRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'post',
    path: '/redemptions',
    summary: 'Redeem a gift',
    request: { body: describeJsonBody(RedemptionInput) },
    responses: describeJsonResponses(Redemption),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(await redeemGift(dependencies, viewer.id, context.req.valid('json')), 200);
  }
);
