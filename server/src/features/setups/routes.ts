import { createRoute } from '@hono/zod-openapi';
import { guestAccess, memberAccess } from '../../platform/http/access.ts';
import { createPageSchema } from '../../platform/http/pagination.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { CreatedResource, IdParams } from '../../platform/http/schemas.ts';
import { deleteSetup } from './delete-setup.ts';
import { getSetup } from './get-setup.ts';
import { listGearSuggestions } from './list-gear-suggestions.ts';
import { listSetups } from './list-setups.ts';
import { createSetup, updateSetup } from './save-setup.ts';
import {
  GearSuggestionQuery,
  GearSuggestions,
  HeartState,
  NewSetupInput,
  SetupDetail,
  SetupInput,
  SetupListQuery,
  SetupSummary,
} from './schemas.ts';
import { addHeart, removeHeart } from './set-heart.ts';

export const setupRoutes = createRouter();

setupRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/setups',
    summary: 'List setups, optionally by search text, owner or gear item',
    request: { query: SetupListQuery },
    responses: describeJsonResponses(createPageSchema(SetupSummary)),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(
      await listSetups(dependencies, viewer?.id, context.req.valid('query')),
      200
    );
  }
);

setupRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/setups/{id}',
    summary: 'Get a setup with its photos and gear',
    request: { params: IdParams },
    responses: describeJsonResponses(SetupDetail),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(
      await getSetup(dependencies, viewer?.id, context.req.valid('param').id),
      200
    );
  }
);

setupRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'post',
    path: '/setups',
    summary: 'Create a setup',
    request: { body: describeJsonBody(NewSetupInput) },
    responses: describeJsonResponses(CreatedResource),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(await createSetup(dependencies, viewer.id, context.req.valid('json')), 200);
  }
);

setupRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'put',
    path: '/setups/{id}',
    summary: "Replace the title, photos and gear of the member's own setup",
    request: { params: IdParams, body: describeJsonBody(SetupInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    await updateSetup(dependencies, viewer.id, id, context.req.valid('json'));
    return context.body(null, 204);
  }
);

setupRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'delete',
    path: '/setups/{id}',
    summary: "Delete the member's own setup",
    request: { params: IdParams },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await deleteSetup(dependencies, viewer.id, context.req.valid('param').id);
    return context.body(null, 204);
  }
);

for (const [method, summary, setHeart] of [
  ['put', 'Heart a setup', addHeart],
  ['delete', "Remove the member's heart from a setup", removeHeart],
] as const) {
  setupRoutes.openapi(
    createRoute({
      ...memberAccess,
      method,
      path: '/setups/{id}/heart',
      summary,
      request: { params: IdParams },
      responses: describeJsonResponses(HeartState),
    }),
    async context => {
      const { dependencies, viewer } = context.var;
      return context.json(
        await setHeart(dependencies, viewer.id, context.req.valid('param').id),
        200
      );
    }
  );
}

setupRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/gear-suggestions',
    summary: 'Suggest brands, or the models of one brand, that members have entered',
    request: { query: GearSuggestionQuery },
    responses: describeJsonResponses(GearSuggestions),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const names = await listGearSuggestions(dependencies, viewer?.id, context.req.valid('query'));
    return context.json({ names }, 200);
  }
);
