import type { Database } from './client.ts';

/** Builds a statement once per pool. For hot paths, where building and planning dominate. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return database => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
