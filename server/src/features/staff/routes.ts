import { createRoute } from '@hono/zod-openapi';
import { staffAccess } from '../../platform/http/access.ts';
import { createPageSchema, SequenceCursorQuery } from '../../platform/http/pagination.ts';
import { createRouter, describeJsonResponses } from '../../platform/http/router.ts';
import { getQueueCounts, listAuditRecords } from './queries.ts';
import { AuditRecord, QueueCounts } from './schemas.ts';

export const staffRoutes = createRouter();

staffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/queue-counts',
    summary: 'Count the items in each staff queue',
    responses: describeJsonResponses(QueueCounts),
  }),
  async context => context.json(await getQueueCounts(context.var.dependencies), 200)
);

staffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/audit-log',
    summary: 'List staff actions, newest first',
    request: { query: SequenceCursorQuery },
    responses: describeJsonResponses(createPageSchema(AuditRecord)),
  }),
  async context =>
    context.json(
      await listAuditRecords(context.var.dependencies, context.req.valid('query').cursor),
      200
    )
);
