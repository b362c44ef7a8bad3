import { createRoute } from '@hono/zod-openapi';
import { guestAccess, memberAccess } from '../../platform/http/access.ts';
import { createPageSchema } from '../../platform/http/pagination.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { IdParams } from '../../platform/http/schemas.ts';
import { getGiveaway, listGiveaways } from './giveaway-queries.ts';
import { issueTicket } from './issue-ticket.ts';
import {
  GiveawayDetail,
  GiveawayListQuery,
  GiveawaySummary,
  IssuedTicket,
  Ticket,
  TicketInput,
  TicketListQuery,
} from './schemas.ts';
import { listTickets } from './ticket-queries.ts';

export const giveawayRoutes = createRouter();

giveawayRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/giveaways',
    summary: 'List the open or the finished giveaways',
    request: { query: GiveawayListQuery },
    responses: describeJsonResponses(createPageSchema(GiveawaySummary)),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const query = context.req.valid('query');
    return context.json(await listGiveaways(dependencies, viewer?.id, query), 200);
  }
);

giveawayRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/giveaways/{id}',
    summary: "Get a giveaway with its draw and the viewer's tickets and bonus tasks",
    request: { params: IdParams },
    responses: describeJsonResponses(GiveawayDetail),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getGiveaway(dependencies, viewer?.id, id), 200);
  }
);

giveawayRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/giveaways/{id}/tickets',
    summary: 'List the tickets of a giveaway by index',
    request: { params: IdParams, query: TicketListQuery },
    responses: describeJsonResponses(createPageSchema(Ticket)),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { cursor } = context.req.valid('query');
    return context.json(await listTickets(dependencies, viewer?.id, id, cursor), 200);
  }
);

giveawayRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'post',
    path: '/giveaways/{id}/tickets',
    summary: 'Join a giveaway or claim a bonus ticket. A repeat returns the same ticket',
    request: { params: IdParams, body: describeJsonBody(TicketInput) },
    responses: describeJsonResponses(IssuedTicket),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    const { source } = context.req.valid('json');
    return context.json(await issueTicket(dependencies, viewer.id, id, source), 200);
  }
);
