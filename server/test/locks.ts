import { sql } from 'drizzle-orm';
import { expect, vi } from 'vitest';

/** Resolves once exactly `count` queries of this database are waiting for a lock. */
export function waitForBlockedQueries(database, count) {
  return vi.waitFor(
    async () => {
      const { rowCount } = await database.execute(
        sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
      );
      expect(rowCount).toBe(count);
    },
    { timeout: 30_000 }
  );
}
