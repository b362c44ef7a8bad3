import type { Socket } from 'node:net';
import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';

interface NetworkFault {
  /** A method and path, such as `POST /media`. */
  route: string;
  kind: 'drop-request' | 'drop-response' | 'server-error';
  /** How many requests fail before the route works again. */
  count: number;
}

/** Lets the app's tests count requests and make them fail as a bad connection would. */
export function createNetworkFaultRoutes(): Hono<{ Bindings: HttpBindings }> {
  let faults: NetworkFault[] = [];
  let requestLog: string[] = [];
  const upgradedSockets: Socket[] = [];

  return new Hono<{ Bindings: HttpBindings }>()
    .get('/test/requests', context => context.json(requestLog))
    .post('/test/faults', async context => {
      faults.push(await context.req.json<NetworkFault>());
      return context.body(null, 204);
    })
    .delete('/test/faults', context => {
      faults = [];
      requestLog = [];
      return context.body(null, 204);
    })
    .delete('/test/sockets', context => {
      for (const socket of upgradedSockets.splice(0)) socket.destroy();
      return context.body(null, 204);
    })
    .use(async (context, next) => {
      const route = `${context.req.method} ${context.req.path}`;
      requestLog.push(route);
      if (context.req.header('Upgrade')) upgradedSockets.push(context.env.incoming.socket);
      const fault = faults.find(candidate => candidate.route === route && candidate.count > 0);
      if (!fault) return next();

      fault.count--;
      if (fault.kind === 'drop-response') await next();
      if (fault.kind !== 'server-error') context.env.incoming.socket.destroy();
      return context.json({ code: 'internal_error', message: 'Injected fault.' }, 500);
    });
}
