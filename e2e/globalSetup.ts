import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { startTestServerProcess } from '../test/testServerProcess';

/** Serves the exported browser preview and a seeded server, both on free loopback ports. */
export default async function startServers() {
  const [apiServer] = await Promise.all([
    startTestServerProcess(['--seed']),
    promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
      cwd: 'dev',
    }),
  ]);
  const previewServer = createServer(sirv('dev/dist', { single: true })).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');

  process.env.E2E_API_URL = apiServer.url;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${previewServer.address().port}`;

  return async () => {
    previewServer.close();
    await apiServer.stop();
  };
}
