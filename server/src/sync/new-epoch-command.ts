import { runDatabaseCommand } from '../database/run-database-command.ts';
import { startNewEpoch } from './epoch.ts';

await runDatabaseCommand(async (database) => `Started the sync epoch ${await startNewEpoch(database)}`);
