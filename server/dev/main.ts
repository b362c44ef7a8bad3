import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { scheduledJobs } from '../src/jobs.ts';
import { startHttpServer } from '../src/platform/http/server.ts';
import { startJobRunner } from '../src/platform/job-runner.ts';
import { runProgram, waitForShutdownSignal } from '../src/platform/process.ts';
import { developmentDatabaseName, developmentDatabaseUrl, prepareDatabase } from './databases.ts';
import { restoreDemoPhotos } from './demo-photos.ts';
import { createLocalApp } from './local-app.ts';
import { createLocalDependencies } from './local-dependencies.ts';
import { createLoginRoutes } from './login-routes.ts';
import { startMailbox } from './mailbox.ts';
import { createQuizStartRoutes } from './quiz-start-routes.ts';
import { seedEmptyDatabase } from './seed/seed-database.ts';

await runProgram(async () => {
  await prepareDatabase(developmentDatabaseName);
  const mailbox = await startMailbox(email =>
    console.log(`Email to ${email.to}: ${email.subject}`)
  );
  const dependencies = createLocalDependencies({
    databaseUrl: developmentDatabaseUrl,
    mediaDirectory: join(tmpdir(), `${developmentDatabaseName}-media`),
    mailbox,
  });
  await seedEmptyDatabase(dependencies);
  await restoreDemoPhotos(dependencies);

  const localRoutes = createLoginRoutes(dependencies.database, mailbox).route(
    '/',
    createQuizStartRoutes(dependencies)
  );
  const app = createLocalApp(dependencies, localRoutes);
  const jobRunner = await startJobRunner(scheduledJobs, dependencies);
  const server = await startHttpServer({
    fetch: app.fetch,
    port: Number(process.env.PORT ?? 3000),
  });
  console.log(`The development server is listening on http://localhost:${server.port}`);
  console.log(`Start a live quiz with: curl -X POST http://localhost:${server.port}/dev/quizzes`);

  await waitForShutdownSignal();
  await Promise.all([server.close(), jobRunner.stop(), mailbox.close()]);
  await dependencies.database.$client.end();
});
