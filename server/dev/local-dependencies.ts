import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tryGetContext } from 'hono/context-storage';
import { systemClock } from '../src/platform/clock.ts';
import { createDatabase } from '../src/platform/database/client.ts';
import type { Dependencies } from '../src/platform/dependencies.ts';
import { createLogger } from '../src/platform/logger.ts';
import { createSmtpMailer } from '../src/platform/mail/mailer.ts';
import { createDirectoryMediaStore } from '../src/platform/storage/directory-media-store.ts';
import { createScratchDatabase } from './databases.ts';
import { type Mailbox, startMailbox } from './mailbox.ts';

interface LocalResources {
  databaseUrl: string;
  mediaDirectory: string;
  mailbox: Mailbox;
}

export function createLocalDependencies({
  databaseUrl,
  mediaDirectory,
  mailbox,
}: LocalResources): Dependencies {
  const logger = createLogger('error');
  return {
    database: createDatabase(databaseUrl, logger),
    clock: systemClock,
    mailer: createSmtpMailer(mailbox.smtpUrl, 'Deskglow <hello@deskglow.example>'),
    mediaStore: createDirectoryMediaStore(mediaDirectory),
    logger,
    authSecret: 'development-secret-not-for-production',
    trustedProxyCount: 0,
    contactEmail: 'hello@deskglow.example',
    // A phone and a browser reach this machine at different addresses.
    getPublicUrl: () => new URL(tryGetContext()?.req.url ?? 'http://localhost').origin,
  };
}

export interface ScratchEnvironment extends LocalResources {
  dependencies: Dependencies;
  close(): Promise<void>;
}

/** An empty database, media directory and mailbox, all removed by `close`. */
export async function createScratchEnvironment(): Promise<ScratchEnvironment> {
  const scratchDatabase = await createScratchDatabase();
  const resources = {
    databaseUrl: scratchDatabase.url,
    mediaDirectory: await mkdtemp(join(tmpdir(), 'deskglow-scratch-')),
    mailbox: await startMailbox(),
  };
  const dependencies = createLocalDependencies(resources);

  return {
    ...resources,
    dependencies,
    async close() {
      await dependencies.database.$client.end();
      await Promise.all([
        scratchDatabase.drop(),
        resources.mailbox.close(),
        rm(resources.mediaDirectory, { recursive: true }),
      ]);
    },
  };
}
