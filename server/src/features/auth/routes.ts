import { createRoute } from '@hono/zod-openapi';
import { sendSignInCode } from '../../core/sign-in-codes/sign-in-codes.ts';
import { getClientAddress } from '../../platform/http/client-address.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { CodeRequest, CodeVerification, RefreshTokenInput, Tokens } from './schemas.ts';
import { deleteSession, refreshSession } from './sessions.ts';
import { signIn } from './sign-in.ts';

export const authRoutes = createRouter();

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/request-code',
    summary: 'Email a sign-in code',
    request: { body: describeJsonBody(CodeRequest) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies } = context.var;
    const clientAddress = getClientAddress(context, dependencies.trustedProxyCount);
    await sendSignInCode(dependencies, context.req.valid('json'), clientAddress);
    return context.body(null, 204);
  }
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for tokens',
    request: { body: describeJsonBody(CodeVerification) },
    responses: describeJsonResponses(Tokens),
  }),
  async context =>
    context.json(await signIn(context.var.dependencies, context.req.valid('json')), 200)
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Rotate the refresh token',
    request: { body: describeJsonBody(RefreshTokenInput) },
    responses: describeJsonResponses(Tokens),
  }),
  async context => {
    const { refreshToken } = context.req.valid('json');
    return context.json(await refreshSession(context.var.dependencies, refreshToken), 200);
  }
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the session of a refresh token',
    request: { body: describeJsonBody(RefreshTokenInput) },
    responses: emptyResponses,
  }),
  async context => {
    await deleteSession(context.var.dependencies, context.req.valid('json').refreshToken);
    return context.body(null, 204);
  }
);
