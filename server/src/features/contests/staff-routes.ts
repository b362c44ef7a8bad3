import { createRoute } from '@hono/zod-openapi';
import { staffAccess } from '../../platform/http/access.ts';
import { createPageSchema, TimeCursorQuery } from '../../platform/http/pagination.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { CreatedResource, IdParams, ReasonInput } from '../../platform/http/schemas.ts';
import { cancelContest } from './cancel-contest.ts';
import { listPendingEntries } from './pending-entry-queries.ts';
import { listCandidates } from './public-entry-queries.ts';
import { publishResults } from './publish-results.ts';
import { reviewEntry } from './review-entry.ts';
import { createContest, updateContest } from './save-contest.ts';
import { ContestInput, EntryReview, PendingEntry, PublicEntry, ResultsInput } from './schemas.ts';

export const contestStaffRoutes = createRouter();

contestStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/entries',
    summary: 'List the entries that await review',
    request: { query: TimeCursorQuery },
    responses: describeJsonResponses(createPageSchema(PendingEntry)),
  }),
  async context =>
    context.json(
      await listPendingEntries(context.var.dependencies, context.req.valid('query').cursor),
      200
    )
);

contestStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/entries/{id}/review',
    summary: 'Approve or reject an entry',
    request: { params: IdParams, body: describeJsonBody(EntryReview) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await reviewEntry(
      dependencies,
      viewer.id,
      context.req.valid('param').id,
      context.req.valid('json')
    );
    return context.body(null, 204);
  }
);

contestStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/contests',
    summary: 'Create a contest',
    request: { body: describeJsonBody(ContestInput) },
    responses: describeJsonResponses(CreatedResource),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(
      await createContest(dependencies, viewer.id, context.req.valid('json')),
      200
    );
  }
);

contestStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'put',
    path: '/staff/contests/{id}',
    summary: 'Edit a contest that has no results',
    request: { params: IdParams, body: describeJsonBody(ContestInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await updateContest(
      dependencies,
      viewer.id,
      context.req.valid('param').id,
      context.req.valid('json')
    );
    return context.body(null, 204);
  }
);

contestStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/contests/{id}/cancellation',
    summary: 'Cancel a contest and notify its entrants',
    request: { params: IdParams, body: describeJsonBody(ReasonInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await cancelContest(
      dependencies,
      viewer.id,
      context.req.valid('param').id,
      context.req.valid('json').reason
    );
    return context.body(null, 204);
  }
);

contestStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/contests/{id}/candidates',
    summary: 'List the entries that can win a contest',
    request: { params: IdParams, query: TimeCursorQuery },
    responses: describeJsonResponses(createPageSchema(PublicEntry)),
  }),
  async context => {
    const { id } = context.req.valid('param');
    const { cursor } = context.req.valid('query');
    return context.json(await listCandidates(context.var.dependencies, id, cursor), 200);
  }
);

contestStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/contests/{id}/results',
    summary: 'Publish the results of a contest',
    request: { params: IdParams, body: describeJsonBody(ResultsInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await publishResults(
      dependencies,
      viewer.id,
      context.req.valid('param').id,
      context.req.valid('json').entryIds
    );
    return context.body(null, 204);
  }
);
