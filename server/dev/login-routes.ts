import { Hono } from 'hono';
import { rateLimits } from '../src/platform/database/schema/auth.ts';
import type { Database } from '../src/platform/database/client.ts';
import { findLatestCode, type Mailbox } from './mailbox.ts';
import { isSeededEmail } from './seed/members.ts';

/** Serves the emailed codes of the seeded accounts, for the app's one-tap sign-in. */
export function createLoginRoutes(database: Database, mailbox: Mailbox): Hono {
  return new Hono().get('/dev/sign-in-code', async context => {
    const email = context.req.query('email') ?? '';
    if (!isSeededEmail(email)) return context.notFound();
    // Switching accounts all day would otherwise reach the per-email limit.
    await database.delete(rateLimits);
    return context.json({ code: findLatestCode(mailbox.emails, email) });
  });
}
