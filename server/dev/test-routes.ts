import { readdir } from 'node:fs/promises';
import { Hono } from 'hono';
import { z } from 'zod';
import { scheduledJobs } from '../src/jobs.ts';
import type { Dependencies } from '../src/platform/dependencies.ts';
import { truncateTables } from './databases.ts';
import { findLatestCode, type Mailbox } from './mailbox.ts';

type Factory = (dependencies: Dependencies, options: unknown) => Promise<unknown>;

async function loadFactories(): Promise<Map<string, Factory>> {
  const fileNames = await readdir(new URL('factories', import.meta.url));
  const modules = await Promise.all(
    fileNames.map(fileName => import(`./factories/${fileName}`) as Promise<Record<string, Factory>>)
  );
  return new Map(modules.flatMap(module => Object.entries(module)));
}

function reviveDate(_key: string, value: unknown): unknown {
  const timestamp = z.iso.datetime().safeParse(value);
  return timestamp.success ? new Date(timestamp.data) : value;
}

/** Lets the app's tests arrange data, time and jobs. Serve these on loopback only. */
export async function createTestRoutes(
  dependencies: Dependencies,
  mailbox: Mailbox,
  setTime: (time: Date) => void
): Promise<Hono> {
  const factories = await loadFactories();

  return new Hono()
    .basePath('/test')
    .post('/reset', async context => {
      await truncateTables(dependencies.database);
      setTime(new Date());
      return context.body(null, 204);
    })
    .post('/clock', async context => {
      setTime(new Date((await context.req.json<{ time: string }>()).time));
      return context.body(null, 204);
    })
    .post('/jobs', async context => {
      for (const job of scheduledJobs) await job.run(dependencies);
      return context.body(null, 204);
    })
    .post('/factories/:name', async context => {
      const factory = factories.get(context.req.param('name'));
      if (!factory) return context.notFound();
      return context.json(
        (await factory(dependencies, JSON.parse(await context.req.text(), reviveDate))) ?? null
      );
    })
    .get('/sign-in-code', context =>
      context.json({ code: findLatestCode(mailbox.emails, context.req.query('email') ?? '') })
    );
}
