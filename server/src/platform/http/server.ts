import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import { type WebSocket, WebSocketServer } from 'ws';

const MAX_FRAME_BYTES = 1024;
const PING_INTERVAL_MS = 20_000;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 1_000;
const GOING_AWAY_CODE = 1001;

type ServeOptions = Pick<Parameters<typeof serve>[0], 'fetch' | 'port' | 'hostname'> & {
  pingIntervalMs?: number;
};

interface HttpServer {
  port: number;
  /** Closes every WebSocket, and resolves once the requests in progress have completed. */
  close(): Promise<void>;
}

/** Each socket has its own timer, so that thousands of pings are not sent in one burst. */
function terminateWhenUnresponsive(socket: WebSocket, pingIntervalMs: number): void {
  let isPongPending = false;
  const timer = setInterval(() => {
    if (isPongPending) return socket.terminate();
    isPongPending = true;
    socket.ping();
  }, pingIntervalMs);
  socket.on('pong', () => (isPongPending = false));
  socket.on('close', () => clearInterval(timer));
}

async function closeWebSockets(webSocketServer: WebSocketServer): Promise<void> {
  const { clients } = webSocketServer;
  const timer = setTimeout(() => {
    for (const socket of clients) socket.terminate();
  }, CLOSE_HANDSHAKE_TIMEOUT_MS);
  for (const socket of clients) socket.close(GOING_AWAY_CODE);
  await promisify(webSocketServer.close.bind(webSocketServer))();
  clearTimeout(timer);
}

export async function startHttpServer({
  pingIntervalMs = PING_INTERVAL_MS,
  ...options
}: ServeOptions): Promise<HttpServer> {
  const webSocketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  webSocketServer.on('connection', socket => terminateWhenUnresponsive(socket, pingIntervalMs));

  const server = serve({ ...options, websocket: { server: webSocketServer } });
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // A busy keep-alive connection would otherwise be served indefinitely.
      server.prependListener('request', (_request: IncomingMessage, response: ServerResponse) =>
        response.setHeader('Connection', 'close')
      );
      await Promise.all([closeWebSockets(webSocketServer), promisify(server.close.bind(server))()]);
    },
  };
}
