import { createRoute } from '@hono/zod-openapi';
import { guestAccess, memberAccess } from '../../platform/http/access.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { IdParams } from '../../platform/http/schemas.ts';
import { getProfile } from './queries.ts';
import { AvatarInput, Profile } from './schemas.ts';
import { setAvatar } from './set-avatar.ts';

export const profileRoutes = createRouter();

profileRoutes.openapi(
  createRoute({
    ...guestAccess,
    method: 'get',
    path: '/members/{id}',
    summary: "Get a member's public profile",
    request: { params: IdParams },
    responses: describeJsonResponses(Profile),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(await getProfile(dependencies, viewer, context.req.valid('param').id), 200);
  }
);

profileRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'put',
    path: '/me/avatar',
    summary: 'Set the avatar to an uploaded photo',
    request: { body: describeJsonBody(AvatarInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await setAvatar(dependencies, viewer.id, context.req.valid('json').photoUrl);
    return context.body(null, 204);
  }
);

profileRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'delete',
    path: '/me/avatar',
    summary: 'Remove the avatar',
    responses: emptyResponses,
  }),
  async context => {
    await setAvatar(context.var.dependencies, context.var.viewer.id, null);
    return context.body(null, 204);
  }
);
