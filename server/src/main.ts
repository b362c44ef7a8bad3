import pino from 'pino';
import { createApp } from './app.ts';
import { scheduledJobs } from './jobs.ts';
import { systemClock } from './platform/clock.ts';
import { readConfig } from './platform/config.ts';
import { createDatabase } from './platform/database/client.ts';
import type { Dependencies } from './platform/dependencies.ts';
import { startHttpServer } from './platform/http/server.ts';
import { startJobRunner } from './platform/job-runner.ts';
import { createLogger } from './platform/logger.ts';
import { createSmtpMailer } from './platform/mail/mailer.ts';
import { runProgram, waitForShutdownSignal } from './platform/process.ts';
import { createDirectoryMediaStore } from './platform/storage/directory-media-store.ts';
import { createS3MediaStore } from './platform/storage/s3-media-store.ts';

await runProgram(async () => {
  const config = readConfig(process.env);
  // Buffered, so that a request does not wait for its log line. pino flushes on exit.
  const logger = createLogger('info', pino.destination({ sync: false }));
  const dependencies: Dependencies = {
    database: createDatabase(config.DATABASE_URL, logger),
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStore:
      'bucket' in config.media
        ? createS3MediaStore(config.media.bucket)
        : createDirectoryMediaStore(config.media.directory),
    logger,
    authSecret: config.AUTH_SECRET,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    contactEmail: config.contactEmail,
    facebookPage: config.facebookPage,
    getPublicUrl: () => config.PUBLIC_URL,
  };

  const jobRunner = await startJobRunner(scheduledJobs, dependencies);
  const server = await startHttpServer({ fetch: createApp(dependencies).fetch, port: config.PORT });
  logger.info({ port: server.port }, 'Server listening');

  await waitForShutdownSignal();
  await Promise.all([server.close(), jobRunner.stop()]);
  await dependencies.database.$client.end();
  logger.info('Server stopped');
});
