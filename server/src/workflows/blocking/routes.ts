import { createRoute } from '@hono/zod-openapi';
import { accountAccess, memberAccess } from '../../platform/http/access.ts';
import { createPageSchema, TimeCursorQuery } from '../../platform/http/pagination.ts';
import { createRouter, emptyResponses, describeJsonResponses } from '../../platform/http/router.ts';
import { blockMember, unblockMember } from './block-member.ts';
import { listBlockedMembers } from './queries.ts';
import { BlockedMember, BlockParams } from './schemas.ts';

export const blockRoutes = createRouter();

blockRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'put',
    path: '/blocks/{userId}',
    summary: 'Block a member and remove the hearts in both directions',
    request: { params: BlockParams },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await blockMember(dependencies, viewer.id, context.req.valid('param').userId);
    return context.body(null, 204);
  }
);

blockRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'delete',
    path: '/blocks/{userId}',
    summary: 'Unblock a member',
    request: { params: BlockParams },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await unblockMember(dependencies, viewer.id, context.req.valid('param').userId);
    return context.body(null, 204);
  }
);

blockRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'get',
    path: '/me/blocks',
    summary: 'List the members whom the account has blocked, newest first',
    request: { query: TimeCursorQuery },
    responses: describeJsonResponses(createPageSchema(BlockedMember)),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { cursor } = context.req.valid('query');
    return context.json(await listBlockedMembers(dependencies, viewer.id, cursor), 200);
  }
);
