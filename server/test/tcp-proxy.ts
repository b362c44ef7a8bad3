import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback proxy to the service at `targetUrl`, which a test can take down and bring back. */
export async function startTcpProxy(targetUrl, defaultPort) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  let isUp = true;
  let cutPattern = null;

  const server = createServer(client => {
    if (!isUp) return client.resetAndDestroy();
    const upstream = connect(target.port || defaultPort, target.hostname);
    client.on('data', chunk =>
      cutPattern && chunk.includes(cutPattern) ? client.destroy() : upstream.write(chunk)
    );
    upstream.pipe(client);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy()).on('close', () => peer.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    takeDown() {
      isUp = false;
      for (const socket of sockets) socket.destroy();
    },
    /** Drops each connection at the moment it sends `text`. */
    cutOn(text) {
      cutPattern = text;
    },
    restore() {
      isUp = true;
      cutPattern = null;
    },
  };
}
