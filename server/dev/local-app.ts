import { Hono } from 'hono';
import { contextStorage } from 'hono/context-storage';
import { cors } from 'hono/cors';
import { createApp } from '../src/app.ts';
import type { Dependencies } from '../src/platform/dependencies.ts';

/** The real app, plus an entry point's own routes and the CORS that the browser preview needs. */
export function createLocalApp(dependencies: Dependencies, localRoutes: Hono): Hono {
  const app = createApp(dependencies);
  return new Hono()
    .use(contextStorage(), cors({ exposeHeaders: ['X-Server-Time'] }))
    .route('/', localRoutes)
    .all('*', context => app.fetch(context.req.raw, context.env));
}
