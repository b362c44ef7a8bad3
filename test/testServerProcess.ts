import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

/** Starts the real server on a scratch database. See `server/dev/test-main.ts`. */
export async function startTestServerProcess(serverArguments = []) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/test-main.ts', ...serverArguments],
    {
      cwd: resolve(__dirname, '../server'),
      stdio: ['pipe', 'pipe', 'inherit'],
    }
  );
  const exit = once(child, 'exit');
  const lines = createInterface(child.stdout);
  const [url] = await Promise.race([once(lines, 'line'), exit]);
  if (typeof url !== 'string') throw new Error(`The test server exited with code ${url}.`);
  lines.on('line', line => process.stderr.write(`${line}\n`));

  return {
    url,
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
