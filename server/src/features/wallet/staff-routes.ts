import { createRoute } from '@hono/zod-openapi';
import { staffAccess } from '../../platform/http/access.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { adjustWallet } from './adjust-wallet.ts';
import { getMemberWallet } from './queries.ts';
import { MemberWallet, MemberWalletQuery, WalletAdjustmentInput } from './schemas.ts';

export const walletStaffRoutes = createRouter();

walletStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/wallet',
    summary: 'Find a member’s wallet by handle',
    request: { query: MemberWalletQuery },
    responses: describeJsonResponses(MemberWallet),
  }),
  async context => {
    const { handle } = context.req.valid('query');
    return context.json(await getMemberWallet(context.var.dependencies, handle), 200);
  }
);

walletStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/wallet-adjustments',
    summary: 'Add points to a wallet or deduct them, without changing rank points',
    request: { body: describeJsonBody(WalletAdjustmentInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await adjustWallet(dependencies, viewer.id, context.req.valid('json'));
    return context.body(null, 204);
  }
);
