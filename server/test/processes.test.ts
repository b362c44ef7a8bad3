import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { createContest } from '../dev/factories/contests.ts';
import { createMember } from '../dev/factories/users.ts';
import { lockUsers } from '../src/platform/database/user-locks.ts';
import { waitForBlockedQueries } from './locks.ts';
import { createProcessEnvironment } from './process-environment.ts';

const { dependencies, database, startServer } = await createProcessEnvironment();

const countRows = async query => (await database.execute(query)).rowCount;

describe('two processes', () => {
  it('share a rate limit', async () => {
    const servers = await Promise.all([startServer(), startServer()]);
    const requestCode = index =>
      servers[index % 2].sendRequest('POST', '/auth/request-code', {
        body: { email: 'linh@example.com' },
      });

    const responses = await Promise.all(
      Array.from({ length: 12 }, (_, index) => requestCode(index))
    );

    expect(responses.filter(response => response.status === 204)).toHaveLength(10);
  });

  it('announce a contest once, however often the job is queued', async () => {
    const [server] = await Promise.all([startServer(), startServer()]);
    const user = await createMember(dependencies);
    await createContest(dependencies);

    await database.execute(
      sql`select graphile_worker.add_job('announce_opened_contests', priority := 7) from generate_series(1, 8)`
    );
    await vi.waitFor(
      async () =>
        expect(await countRows(sql`select from graphile_worker.jobs where priority = 7`)).toBe(0),
      30_000
    );

    expect((await server.sendRequest('GET', '/notifications', { user })).body.items).toHaveLength(
      1
    );
  });
});

describe('client address', () => {
  it.each([
    ['ignores X-Forwarded-For without a trusted proxy', '0', ['192.0.2.1', '192.0.2.2'], 1],
    ['reads X-Forwarded-For behind a trusted proxy', '1', ['192.0.2.1', '192.0.2.2'], 2],
    [
      'ignores the entries that a client prepends',
      '1',
      ['192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9'],
      1,
    ],
  ])('%s', async (_name, proxyCount, headerValues, expectedAddressCount) => {
    const { sendRequest } = await startServer({ TRUSTED_PROXY_COUNT: proxyCount });

    for (const headerValue of headerValues) {
      await sendRequest('POST', '/auth/request-code', {
        body: { email: 'linh@example.com' },
        headers: { 'X-Forwarded-For': headerValue },
      });
    }

    expect(await countRows(sql`select from rate_limits where key like 'code_address:%'`)).toBe(
      expectedAddressCount
    );
  });
});

describe('shutdown', () => {
  it('completes a request in progress, then exits with 0', async () => {
    const server = await startServer();
    const user = await createMember(dependencies);

    const [response, exitCode] = await Promise.all(
      // The request waits for this lock until the server has stopped accepting connections.
      await database.transaction(async transaction => {
        await lockUsers(transaction, [user.id]);
        const pendingResponse = server.sendRequest('PUT', '/me/locale', {
          user,
          body: { locale: 'vi' },
        });
        await waitForBlockedQueries(database, 1);
        const pendingExit = server.stop();
        await vi.waitFor(
          () => expect(server.sendRequest('GET', '/health')).rejects.toThrow(),
          30_000
        );
        return [pendingResponse, pendingExit];
      })
    );

    expect([response.status, exitCode]).toEqual([204, 0]);
  });
});
