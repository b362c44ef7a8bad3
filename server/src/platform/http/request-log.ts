import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { AppEnv } from './router.ts';

/** Logs the route pattern instead of the URL, which can contain search text and photo ids. */
export const logRequest = createMiddleware<AppEnv>(async (context, next) => {
  const startTime = performance.now();
  await next();
  context.var.dependencies.logger.info(
    {
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
    },
    'Request completed'
  );
});
