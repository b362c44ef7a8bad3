import { createRoute } from '@hono/zod-openapi';
import { accountAccess } from '../../platform/http/access.ts';
import { createPageSchema } from '../../platform/http/pagination.ts';
import { createRouter, describeJsonResponses } from '../../platform/http/router.ts';
import { listWalletEntries } from './queries.ts';
import { WalletEntry, WalletHistoryQuery } from './schemas.ts';

export const walletRoutes = createRouter();

walletRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'get',
    path: '/me/wallet-entries',
    summary: 'List the wallet history, newest first',
    request: { query: WalletHistoryQuery },
    responses: describeJsonResponses(createPageSchema(WalletEntry)),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { cursor } = context.req.valid('query');
    return context.json(await listWalletEntries(dependencies, viewer.id, cursor), 200);
  }
);
