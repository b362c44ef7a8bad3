import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { serve } from '@hono/node-server';

type ServeOptions = Pick<Parameters<typeof serve>[0], 'fetch' | 'port' | 'hostname'>;

export interface HttpServer {
  port: number;
  /** Resolves once the requests in progress have completed. */
  close(): Promise<void>;
}

export async function startHttpServer(options: ServeOptions): Promise<HttpServer> {
  const server = serve(options);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: promisify(server.close.bind(server)),
  };
}
