import { createRoute } from '@hono/zod-openapi';
import { accountAccess, guestAccess, memberAccess } from '../../platform/http/access.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { IdParams } from '../../platform/http/schemas.ts';
import { deleteAddress, listAddresses, saveAddress } from './address-book.ts';
import { provinceNames, searchWardNames } from './provinces.ts';
import { AddressBook, AddressInput, NameList, WardQuery } from './schemas.ts';

export const addressRoutes = createRouter();

addressRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/provinces',
    summary: 'List the 34 provinces of Vietnam',
    responses: describeJsonResponses(NameList),
  }),
  context => context.json({ items: provinceNames }, 200)
);

addressRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/wards',
    summary: 'Search the wards of a province',
    request: { query: WardQuery },
    responses: describeJsonResponses(NameList),
  }),
  context => {
    const { province, search } = context.req.valid('query');
    return context.json({ items: searchWardNames(province, search) }, 200);
  }
);

addressRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'get',
    path: '/me/addresses',
    summary: "List the member's addresses",
    responses: describeJsonResponses(AddressBook),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json({ items: await listAddresses(dependencies.database, viewer.id) }, 200);
  }
);

addressRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'put',
    path: '/me/addresses/{id}',
    summary: 'Create or replace an address',
    request: { params: IdParams, body: describeJsonBody(AddressInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    await saveAddress(dependencies, viewer.id, id, context.req.valid('json'));
    return context.body(null, 204);
  }
);

addressRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'delete',
    path: '/me/addresses/{id}',
    summary: 'Delete an address',
    request: { params: IdParams },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await deleteAddress(dependencies, viewer.id, context.req.valid('param').id);
    return context.body(null, 204);
  }
);
