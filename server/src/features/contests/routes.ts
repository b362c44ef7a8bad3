import { createRoute, z } from '@hono/zod-openapi';
import { accountAccess, guestAccess, memberAccess } from '../../platform/http/access.ts';
import { createPageSchema, TimeCursorQuery } from '../../platform/http/pagination.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { Id, IdParams } from '../../platform/http/schemas.ts';
import { getContest, listContests } from './contest-queries.ts';
import { listOwnEntries } from './own-entry-queries.ts';
import { listPublicEntries } from './public-entry-queries.ts';
import {
  ContestDetail,
  ContestListQuery,
  ContestSummary,
  EntryInput,
  OwnEntry,
  PublicEntry,
} from './schemas.ts';
import { submitEntry } from './submit-entry.ts';

export const contestRoutes = createRouter();

contestRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/contests',
    summary: 'List the contests in one state',
    request: { query: ContestListQuery },
    responses: describeJsonResponses(createPageSchema(ContestSummary)),
  }),
  async context =>
    context.json(await listContests(context.var.dependencies, context.req.valid('query')), 200)
);

contestRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/contests/{id}',
    summary: "Get a contest with its winners and the viewer's entry",
    request: { params: IdParams },
    responses: describeJsonResponses(ContestDetail),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(
      await getContest(dependencies, viewer?.id, context.req.valid('param').id),
      200
    );
  }
);

contestRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/contests/{id}/entries',
    summary: 'List the approved entries of a contest',
    request: { params: IdParams, query: TimeCursorQuery },
    responses: describeJsonResponses(createPageSchema(PublicEntry)),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { cursor } = context.req.valid('query');
    return context.json(await listPublicEntries(dependencies, viewer?.id, id, cursor), 200);
  }
);

contestRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'post',
    path: '/contests/{id}/entries',
    summary: 'Enter a contest, or resubmit a rejected entry',
    request: { params: IdParams, body: describeJsonBody(EntryInput) },
    responses: describeJsonResponses(z.object({ id: Id, code: z.string() })),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(
      await submitEntry(dependencies, viewer.id, id, context.req.valid('json')),
      200
    );
  }
);

contestRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'get',
    path: '/me/entries',
    summary: "List the member's own entries",
    request: { query: TimeCursorQuery },
    responses: describeJsonResponses(createPageSchema(OwnEntry)),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(
      await listOwnEntries(dependencies, viewer.id, context.req.valid('query').cursor),
      200
    );
  }
);
