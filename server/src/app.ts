import type { Dependencies } from './platform/dependencies.ts';
import { limitBodySize } from './platform/http/body-limit.ts';
import { handleError } from './platform/http/error-handler.ts';
import { logRequest } from './platform/http/request-log.ts';
import { createRouter, type Router } from './platform/http/router.ts';
import { routes } from './routes.ts';

const MAX_JSON_BYTES = 256 * 1024;

const limitJsonSize = limitBodySize(MAX_JSON_BYTES);

export function createApp(dependencies: Dependencies): Router {
  const app = createRouter();

  app.use(async (context, next) => {
    context.set('dependencies', dependencies);
    // The app's countdowns follow this time instead of the device clock.
    context.header('X-Server-Time', String(dependencies.clock.now().getTime()));
    context.header('X-Content-Type-Options', 'nosniff');
    await next();
  });
  app.use(logRequest);
  app.use((context, next) => {
    // `readUploadedFile` applies its own, larger limit. No other API route reads a multipart body.
    const isMultipart = context.req.header('Content-Type')?.startsWith('multipart/form-data');
    return context.req.method === 'GET' || isMultipart ? next() : limitJsonSize(context, next);
  });
  app.route('/', routes);

  app.notFound(context =>
    context.json({ code: 'not_found', message: 'No route matches the path.' }, 404)
  );
  app.onError(handleError);
  return app;
}
