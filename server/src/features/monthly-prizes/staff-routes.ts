import { createRoute } from '@hono/zod-openapi';
import { staffAccess } from '../../platform/http/access.ts';
import { createPageSchema } from '../../platform/http/pagination.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { getMonthSummary, listEligibleMembers } from './queries.ts';
import { saveMonthlyPrize } from './save-monthly-prize.ts';
import {
  EligibleMember,
  EligibleMemberQuery,
  MonthlyPrizeInput,
  MonthParams,
  MonthSummary,
} from './schemas.ts';

export const monthlyPrizeStaffRoutes = createRouter();

monthlyPrizeStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/monthly-prizes/{month}',
    summary: "Get a month's prize",
    request: { params: MonthParams },
    responses: describeJsonResponses(MonthSummary),
  }),
  async context => {
    const { month } = context.req.valid('param');
    return context.json(await getMonthSummary(context.var.dependencies, month), 200);
  }
);

monthlyPrizeStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'put',
    path: '/staff/monthly-prizes/{month}',
    summary: 'Set the prize of a month that has not ended',
    request: { params: MonthParams, body: describeJsonBody(MonthlyPrizeInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { month } = context.req.valid('param');
    await saveMonthlyPrize(dependencies, viewer.id, month, context.req.valid('json'));
    return context.body(null, 204);
  }
);

monthlyPrizeStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/monthly-prizes/{month}/eligible-members',
    summary: 'List the members who reached the threshold, in winning order',
    request: { params: MonthParams, query: EligibleMemberQuery },
    responses: describeJsonResponses(createPageSchema(EligibleMember)),
  }),
  async context => {
    const { month } = context.req.valid('param');
    const { cursor } = context.req.valid('query');
    return context.json(await listEligibleMembers(context.var.dependencies, month, cursor), 200);
  }
);
