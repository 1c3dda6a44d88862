import { z } from 'zod';
import { databaseUrlSchema, loadEnvironment, parseConfig } from '../config.ts';
import { createLogger } from '../logger.ts';
import { runCommand } from '../run-command.ts';
import { createDatabase, type Database } from './client.ts';
import { migrateDatabase } from './migrate.ts';

/** Runs an operator command on the migrated database at DATABASE_URL and prints the line that it returns. */
export function runDatabaseCommand(command: (database: Database) => Promise<string>): Promise<void> {
  return runCommand(async () => {
    const config = parseConfig(z.object({ DATABASE_URL: databaseUrlSchema }), loadEnvironment());
    await migrateDatabase(config.DATABASE_URL);
    const database = createDatabase(config.DATABASE_URL, createLogger('warn'));
    console.log(await command(database));
    await database.$client.end();
  });
}
