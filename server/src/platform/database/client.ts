import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Accepted by functions that work both inside and outside a transaction. */
export type Queryable = Database | Transaction;

const CONNECTION_TIMEOUT_MS = 5_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Starting a parallel worker or the JIT compiler takes longer than any query of a request.
    options: '-c max_parallel_workers_per_gather=0 -c jit=off',
  });
  // An 'error' event without a listener terminates the process. The pool emits it for idle
  // connections; a checked-out connection emits its own, and also rejects its query.
  pool.on('error', error => logger.warn({ err: error }, 'Idle database connection closed'));
  pool.on('connect', client => client.on('error', () => undefined));

  const database = drizzle(pool, DRIZZLE_OPTIONS);
  // One instance per connection, because a new one starts with empty name caches.
  const instancesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // Drizzle never releases a pooled connection whose BEGIN fails, so an outage would drain the pool.
  database.transaction = async (runStatements, config) => {
    const client = await pool.connect();
    try {
      const instance = instancesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
      instancesByClient.set(client, instance);
      return await instance.transaction(runStatements, config);
    } finally {
      client.release();
    }
  };
  return database;
}
