import { createRoute } from '@hono/zod-openapi';
import { accountAccess } from '../../platform/http/access.ts';
import { createRouter, emptyResponses } from '../../platform/http/router.ts';
import { deleteAccount } from './delete-account.ts';
import { deletionPageRoutes } from './web-page/routes.ts';

export const accountDeletionRoutes = createRouter();

accountDeletionRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and its personal data',
    responses: emptyResponses,
  }),
  async context => {
    await deleteAccount(context.var.dependencies, context.var.viewer.id);
    return context.body(null, 204);
  }
);

accountDeletionRoutes.route('/', deletionPageRoutes);
