import { once } from 'node:events';
import { startHttpServer } from '../src/platform/http/server.ts';
import { runProgram, waitForShutdownSignal } from '../src/platform/process.ts';
import { createLocalApp } from './local-app.ts';
import { createScratchEnvironment } from './local-dependencies.ts';
import { createLoginRoutes } from './login-routes.ts';
import { createNetworkFaultRoutes } from './network-faults.ts';
import { seedEmptyDatabase } from './seed/seed-database.ts';
import { createTestRoutes } from './test-routes.ts';

// The server behind the app's tests. It prints its URL, and stops when its stdin closes.
await runProgram(async () => {
  const environment = await createScratchEnvironment();
  let clockOffsetMs = 0;
  const dependencies = {
    ...environment.dependencies,
    clock: { now: () => new Date(Date.now() + clockOffsetMs) },
  };
  if (process.argv.includes('--seed')) await seedEmptyDatabase(dependencies);

  const setTime = (time: Date): void => {
    clockOffsetMs = time.getTime() - Date.now();
  };
  const localRoutes = createLoginRoutes(dependencies.database, environment.mailbox)
    .route('/', await createTestRoutes(dependencies, environment.mailbox, setTime))
    .route('/', createNetworkFaultRoutes());
  const server = await startHttpServer({
    fetch: createLocalApp(dependencies, localRoutes).fetch,
    hostname: '127.0.0.1',
    port: 0,
  });
  console.log(`http://127.0.0.1:${server.port}`);

  await Promise.race([once(process.stdin.resume(), 'end'), waitForShutdownSignal()]);
  await server.close();
  await environment.close();
  process.stdin.destroy();
});
