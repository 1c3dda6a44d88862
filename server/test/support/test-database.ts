import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import { replaceDatabaseName, runMaintenanceQuery } from '../../dev/database.ts';

/** Returns the URL of a new database, which the global teardown drops. */
export async function createTestDatabase({ isMigrated = true } = {}) {
  const { serverUrl, templateName } = inject('databaseTemplate');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await runMaintenanceQuery(
    serverUrl,
    `create database ${databaseName} ${isMigrated ? `template ${templateName}` : ''}`,
  );
  return replaceDatabaseName(serverUrl, databaseName);
}
