import type { HonoRequest, MiddlewareHandler } from 'hono';
import { createMiddleware } from 'hono/factory';
import type { Dependencies } from '../dependencies.ts';
import { AppError } from '../errors.ts';
import { authenticateToken } from './access-tokens.ts';
import type { Viewer } from './viewer.ts';

interface ViewerEnv<RouteViewer> {
  Variables: { dependencies: Dependencies; viewer: RouteViewer };
}

async function findViewer(
  dependencies: Dependencies,
  request: HonoRequest
): Promise<Viewer | null> {
  const header = request.header('Authorization');
  return header ? authenticateToken(dependencies, header.replace(/^Bearer /i, '')) : null;
}

export function assertMember(viewer: Viewer): void {
  if (viewer.suspendedAt) throw new AppError(403, 'account_suspended', 'The account is suspended.');
  if (!viewer.handle) {
    throw new AppError(403, 'registration_required', 'Choose a handle and accept the terms first.');
  }
}

function assertStaff(viewer: Viewer): void {
  if (viewer.role !== 'staff') throw new AppError(403, 'forbidden', 'The staff role is required.');
  assertMember(viewer);
}

const allowGuest = createMiddleware<ViewerEnv<Viewer | null>>(async (context, next) => {
  context.set('viewer', await findViewer(context.var.dependencies, context.req));
  await next();
});

function requireViewer(
  assertAllowed?: (viewer: Viewer) => void
): MiddlewareHandler<ViewerEnv<Viewer>> {
  return createMiddleware<ViewerEnv<Viewer>>(async (context, next) => {
    const viewer = await findViewer(context.var.dependencies, context.req);
    if (!viewer) throw new AppError(401, 'unauthorized', 'The Authorization header is missing.');
    assertAllowed?.(viewer);
    context.set('viewer', viewer);
    await next();
  });
}

const bearerToken: Record<string, string[]> = { bearerToken: [] };

// Spread one of these into a route. Each sets `context.var.viewer` and documents the requirement.

/** Anyone. `viewer` is null for a guest. */
export const guestAccess = { middleware: allowGuest, security: [{}, bearerToken] };

/** Any signed-in account, even an unregistered or suspended one. For reading one's own data. */
export const accountAccess = { middleware: requireViewer(), security: [bearerToken] };

/** A registered account that is not suspended. For writes. */
export const memberAccess = { middleware: requireViewer(assertMember), security: [bearerToken] };

export const staffAccess = { middleware: requireViewer(assertStaff), security: [bearerToken] };
