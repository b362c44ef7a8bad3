import DataLoader from 'dataloader';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../database/client.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { sessions } from '../database/schema/auth.ts';
import { type User, users } from '../database/schema/users.ts';

/** The account behind a request. */
export interface Viewer extends Pick<User, 'id' | 'handle' | 'role' | 'suspendedAt'> {
  sessionId: string;
}

const getViewerLoader = definePreparedQuery(database => {
  const query = database
    .select({
      id: users.id,
      handle: users.handle,
      role: users.role,
      suspendedAt: users.suspendedAt,
      sessionId: sessions.id,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    // The subquery hides the array's length, for which PostgreSQL would plan each call anew.
    .where(
      and(
        sql`${sessions.id} = any((select ${sql.placeholder('sessionIds')}::uuid[])::uuid[])`,
        isNull(users.deletedAt)
      )
    )
    .prepare('viewers');

  return new DataLoader<string, Viewer | undefined>(
    async sessionIds => {
      const viewers = await query.execute({ sessionIds });
      return sessionIds.map(sessionId => viewers.find(viewer => viewer.sessionId === sessionId));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate }
  );
});

/** Requests that arrive in one turn of the event loop share one query. Nothing is cached. */
export function loadViewer(database: Database, sessionId: string): Promise<Viewer | undefined> {
  return getViewerLoader(database).load(sessionId);
}
