import { runDatabaseCommand } from '../database/run-database-command.ts';
import { setEntitlement } from './set-entitlement.ts';

await runDatabaseCommand((database) => setEntitlement(database, process.argv.slice(2)));
