import { createRoute } from '@hono/zod-openapi';
import { memberAccess } from '../../platform/http/access.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/http/rate-limit.ts';
import { createRouter, emptyResponses, describeJsonBody } from '../../platform/http/router.ts';
import { ReportInput } from './schemas.ts';
import { submitReport } from './submit-report.ts';

const REPORT_LIMIT: RateLimit = { name: 'report', maxRequestCount: 20, windowSeconds: 3600 };

export const moderationRoutes = createRouter();

moderationRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'post',
    path: '/reports',
    summary: 'Report a setup, entry, feed post or member',
    request: { body: describeJsonBody(ReportInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await consumeRateLimit(dependencies, REPORT_LIMIT, viewer.id);
    await submitReport(dependencies, viewer.id, context.req.valid('json'));
    return context.body(null, 204);
  }
);
