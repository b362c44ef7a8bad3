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
import { dismissReport } from './close-reports.ts';
import { listReportedItems } from './report-queries.ts';
import { listHiddenContent, listSuspendedMembers } from './restriction-queries.ts';
import { ReportedItem, Restriction, SuspensionInput, VisibilityInput } from './schemas.ts';
import { setContentVisibility } from './set-content-visibility.ts';
import { setSuspension } from './set-suspension.ts';

export const moderationStaffRoutes = createRouter();

moderationStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/reports',
    summary: 'List the targets that have open reports, oldest first',
    request: { query: TimeCursorQuery },
    responses: describeJsonResponses(createPageSchema(ReportedItem)),
  }),
  async context => {
    const { cursor } = context.req.valid('query');
    return context.json(await listReportedItems(context.var.dependencies, cursor), 200);
  }
);

moderationStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/reports/{id}/dismissal',
    summary: 'Dismiss a report and the other open reports on its target',
    request: { params: IdParams, body: describeJsonBody(ReasonInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    await dismissReport(dependencies, viewer.id, id, context.req.valid('json').reason);
    return context.body(null, 204);
  }
);

moderationStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/hidden-content',
    summary: 'List hidden setups, entries and posts, most recently hidden first',
    request: { query: TimeCursorQuery },
    responses: describeJsonResponses(createPageSchema(Restriction)),
  }),
  async context => {
    const { cursor } = context.req.valid('query');
    return context.json(await listHiddenContent(context.var.dependencies, cursor), 200);
  }
);

moderationStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'put',
    path: '/staff/content/{id}/visibility',
    summary: 'Hide or restore a setup, entry or post',
    request: { params: IdParams, body: describeJsonBody(VisibilityInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    await setContentVisibility(dependencies, viewer.id, id, context.req.valid('json'));
    return context.body(null, 204);
  }
);

moderationStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/suspended-members',
    summary: 'List suspended members, most recently suspended first',
    request: { query: TimeCursorQuery },
    responses: describeJsonResponses(createPageSchema(Restriction)),
  }),
  async context => {
    const { cursor } = context.req.valid('query');
    return context.json(await listSuspendedMembers(context.var.dependencies, cursor), 200);
  }
);

moderationStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'put',
    path: '/staff/members/{id}/suspension',
    summary: 'Suspend a member or lift the suspension',
    request: { params: IdParams, body: describeJsonBody(SuspensionInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    await setSuspension(dependencies, viewer.id, id, context.req.valid('json'));
    return context.body(null, 204);
  }
);
