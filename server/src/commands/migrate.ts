import { migrateDatabase } from '../platform/database/migrations.ts';
import { runDatabaseCommand } from './run-database-command.ts';

await runDatabaseCommand(async database => {
  await migrateDatabase(database);
  console.log('The database schema is up to date.');
});
