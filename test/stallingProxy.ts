import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Call once per test file. Forwards to `server` until `stallRequests`, then answers no request. */
export function setUpStallingProxy(server) {
  const sockets = new Set();
  let isStalled = false;
  let stalledData = '';

  const proxy = createServer(client => {
    const { hostname, port } = new URL(server.getUrl());
    const upstream = connect(Number(port), hostname);
    upstream.pipe(client);
    client.on('data', data => (isStalled ? (stalledData += data) : upstream.write(data)));
    client.on('close', () => upstream.destroy());
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => client.destroy());
    }
  });

  function resumeForwarding() {
    isStalled = false;
    stalledData = '';
  }

  beforeAll(() => once(proxy.listen(0, '127.0.0.1'), 'listening'));
  afterEach(() => {
    resumeForwarding();
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  });
  afterAll(() => once(proxy.close(), 'close'));

  return {
    getUrl: () => `http://127.0.0.1:${proxy.address().port}`,
    stallRequests: () => void (isStalled = true),
    resumeForwarding,
    /** The raw HTTP that has arrived since `stallRequests`. */
    getStalledData: () => stalledData,
  };
}
