import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createMember } from '../dev/factories/users.ts';
import { createFileForm, createImage } from './images.ts';
import { createProcessEnvironment } from './process-environment.ts';
import { startTcpProxy } from './tcp-proxy.ts';

const { dependencies, databaseUrl, mailbox, mediaDirectory, startServer } =
  await createProcessEnvironment();

const POOL_SIZE = 10;

describe('PostgreSQL outage', () => {
  it('answers 503, then recovers by itself', async () => {
    const proxy = await startTcpProxy(databaseUrl, 5432);
    const { sendRequest } = await startServer({ DATABASE_URL: proxy.url });
    await sendRequest('GET', '/contests');

    proxy.takeDown();
    expect(await sendRequest('GET', '/contests')).toMatchObject({
      status: 503,
      body: { code: 'database_unavailable' },
    });

    proxy.restore();
    expect((await sendRequest('GET', '/contests')).status).toBe(200);
  });

  it.each(['begin', 'commit'])(
    'loses no pool slot when connections drop at %s',
    async statement => {
      const proxy = await startTcpProxy(databaseUrl, 5432);
      const { sendRequest } = await startServer({ DATABASE_URL: proxy.url });
      const { refreshToken } = await createMember(dependencies);
      const refreshSession = async () =>
        (await sendRequest('POST', '/auth/refresh', { body: { refreshToken } })).status;

      proxy.cutOn(statement);
      for (let index = 0; index <= POOL_SIZE; index++) expect(await refreshSession()).toBe(503);

      proxy.restore();
      expect(await refreshSession()).toBe(200);
    }
  );
});

describe('SMTP outage', () => {
  const body = { email: 'linh@example.com' };

  it('answers 503, then recovers by itself', async () => {
    const proxy = await startTcpProxy(mailbox.smtpUrl);
    const { sendRequest } = await startServer({ SMTP_URL: proxy.url });

    proxy.takeDown();
    expect(await sendRequest('POST', '/auth/request-code', { body })).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });

    proxy.restore();
    await sendRequest('POST', '/auth/request-code', { body });
    expect(mailbox.emails).toMatchObject([{ to: body.email }]);
  });

  it('is logged as JSON without the recipient', async () => {
    const proxy = await startTcpProxy(mailbox.smtpUrl);
    const { sendRequest, logLines } = await startServer({ SMTP_URL: proxy.url });
    proxy.takeDown();

    await sendRequest('POST', '/auth/request-code', { body });

    await vi.waitFor(
      () => expect(logLines.map(line => JSON.parse(line).status)).toContain(503),
      10_000
    );
    expect(logLines.join()).not.toContain(body.email);
  });
});

describe('media store outage', () => {
  it('answers 503, then recovers by itself', async () => {
    const blockedPath = join(mediaDirectory, 'blocked');
    const { sendRequest } = await startServer({ MEDIA_DIRECTORY: blockedPath });
    const upload = {
      user: await createMember(dependencies),
      body: createFileForm(await createImage(64, 48).jpeg().toBuffer()),
    };

    // A file in place of the directory fails every write, for root too.
    await writeFile(blockedPath, '');
    expect(await sendRequest('POST', '/media', upload)).toMatchObject({
      status: 503,
      body: { code: 'storage_unavailable' },
    });

    await rm(blockedPath);
    expect((await sendRequest('POST', '/media', upload)).status).toBe(200);
  });
});
