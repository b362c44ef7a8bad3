import { afterAll, beforeEach, onTestFinished } from 'vitest';
import { truncateTables } from '../dev/databases.ts';
import { createScratchEnvironment } from '../dev/local-dependencies.ts';
import { startProductionServer } from '../dev/server-process.ts';
import { encodeBody } from './test-app.ts';

/** Like `createTestApp`, for tests that run the production entry point in real processes. */
export async function createProcessEnvironment() {
  const environment = await createScratchEnvironment();
  beforeEach(async () => {
    await truncateTables(environment.dependencies.database);
    environment.mailbox.emails.length = 0;
  });
  afterAll(() => environment.close());

  async function startServer(variables) {
    const logLines = [];
    const server = await startProductionServer(environment, {
      entryPoint: 'source',
      variables,
      onLogLine: line => logLines.push(line),
    });
    onTestFinished(() => server.stop('SIGKILL'));

    async function sendRequest(method, path, { user, body, headers } = {}) {
      const encoded = encodeBody(body);
      const authorization = user && { Authorization: `Bearer ${user.accessToken}` };
      const response = await fetch(server.url + path, {
        method,
        body: encoded.body,
        headers: { ...encoded.headers, ...authorization, ...headers },
      });
      return {
        status: response.status,
        body: response.status === 204 ? null : await response.json(),
      };
    }
    return { ...server, logLines, sendRequest };
  }

  return { ...environment, database: environment.dependencies.database, startServer };
}
