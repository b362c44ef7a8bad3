import { createRoute } from '@hono/zod-openapi';
import { accountAccess } from '../../platform/http/access.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { getAccount, getAccountCounts } from './queries.ts';
import { registerMember } from './register-member.ts';
import { Account, AccountCounts, LocaleUpdate, Registration } from './schemas.ts';
import { setLocale } from './set-locale.ts';

export const accountRoutes = createRouter();

accountRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in account',
    responses: describeJsonResponses(Account),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(await getAccount(dependencies, viewer.id), 200);
  }
);

accountRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'get',
    path: '/me/counts',
    summary: 'Count the entries, setups, deliveries, addresses and badges of the account',
    responses: describeJsonResponses(AccountCounts),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(await getAccountCounts(dependencies, viewer.id), 200);
  }
);

accountRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'post',
    path: '/me/registration',
    summary: 'Choose a handle and accept the terms',
    request: { body: describeJsonBody(Registration) },
    responses: describeJsonResponses(Account),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await registerMember(dependencies, viewer.id, context.req.valid('json').handle);
    return context.json(await getAccount(dependencies, viewer.id), 200);
  }
);

accountRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'put',
    path: '/me/locale',
    summary: 'Set the language of emails',
    request: { body: describeJsonBody(LocaleUpdate) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await setLocale(dependencies, viewer.id, context.req.valid('json').locale);
    return context.body(null, 204);
  }
);
