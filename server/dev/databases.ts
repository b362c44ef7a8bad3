import { randomBytes } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { readDatabaseUrl } from '../src/platform/config.ts';
import { createDatabase, type Database } from '../src/platform/database/client.ts';
import { migrateDatabase, migrationsFolder } from '../src/platform/database/migrations.ts';
import { computeSha256 } from '../src/platform/hashing.ts';
import { createLogger } from '../src/platform/logger.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/deskglow_development';

export const developmentDatabaseUrl = readDatabaseUrl({
  DATABASE_URL: DEFAULT_DATABASE_URL,
  ...process.env,
});

export const developmentDatabaseName = new URL(developmentDatabaseUrl).pathname.slice(1);

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(developmentDatabaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runWithAdminClient(action: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((cause: unknown) => {
    const { host, username } = new URL(developmentDatabaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as ${username}. Start it, or set DATABASE_URL.`,
      { cause }
    );
  });
  try {
    await action(client);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, and applies the pending migrations. */
export function prepareDatabase(databaseName: string): Promise<void> {
  return runWithAdminClient(async client => {
    // Parallel test files prepare the same template. The lock ends with the connection.
    await client.query('select pg_advisory_lock(hashtext($1))', [databaseName]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);

    const database = createDatabase(getDatabaseUrl(databaseName), createLogger('silent'));
    await migrateDatabase(database);
    await database.$client.end();
  });
}

/** The name contains a hash of the migrations, so that a stale template is never cloned. */
function getTemplateName(): string {
  const migrations = readMigrationFiles({ migrationsFolder });
  return `deskglow_template_${computeSha256(JSON.stringify(migrations)).slice(0, 12)}`;
}

interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const templateName = getTemplateName();
  const name = `deskglow_scratch_${randomBytes(6).toString('hex')}`;
  await prepareDatabase(templateName);
  await runWithAdminClient(async client => {
    // PostgreSQL refuses to clone a database while `prepareDatabase` is connected to it.
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    await client.query(`create database ${name} template ${templateName}`);
  });
  return {
    url: getDatabaseUrl(name),
    drop: () => runWithAdminClient(client => client.query(`drop database ${name} with (force)`)),
  };
}

export async function truncateTables({ $client }: Database): Promise<void> {
  const { rows } = await $client.query<{ name: string }>(
    "select quote_ident(tablename) as name from pg_tables where schemaname = 'public'"
  );
  await $client.query(`truncate ${rows.map(row => row.name).join()}`);
}
