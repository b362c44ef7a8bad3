import { readDatabaseUrl } from '../platform/config.ts';
import { createDatabase, type Database } from '../platform/database/client.ts';
import { createLogger } from '../platform/logger.ts';
import { runProgram } from '../platform/process.ts';

export function runDatabaseCommand(command: (database: Database) => Promise<void>): Promise<void> {
  return runProgram(async () => {
    const database = createDatabase(readDatabaseUrl(process.env), createLogger('warn'));
    await command(database);
    await database.$client.end();
  });
}
