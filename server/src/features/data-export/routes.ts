import { createRoute } from '@hono/zod-openapi';
import { accountAccess } from '../../platform/http/access.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/http/rate-limit.ts';
import { createRouter, describeJsonResponses } from '../../platform/http/router.ts';
import { exportMemberData } from './export-member-data.ts';
import { DataExport } from './schemas.ts';

const EXPORT_LIMIT: RateLimit = { name: 'export', maxRequestCount: 10, windowSeconds: 3600 };

export const dataExportRoutes = createRouter();

dataExportRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'get',
    path: '/me/export',
    summary: 'Export everything that is stored about the account',
    responses: describeJsonResponses(DataExport),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await consumeRateLimit(dependencies, EXPORT_LIMIT, viewer.id);
    return context.json(await exportMemberData(dependencies, viewer.id), 200, {
      'Cache-Control': 'no-store',
    });
  }
);
