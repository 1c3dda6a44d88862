import { randomBytes } from 'node:crypto';
import { DEFAULT_DATABASE_URL, replaceDatabaseName, runMaintenanceQuery } from '../../dev/database.ts';
import { loadEnvironment } from '../../src/config.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';

/** Migrates one template database per run. Test databases share its name as a prefix and are dropped with it. */
export default async function setUpTemplateDatabase(project) {
  const serverUrl = loadEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL;
  const templateName = `trecho_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(serverUrl, `create database ${templateName}`);
  await migrateDatabase(replaceDatabaseName(serverUrl, templateName));
  project.provide('databaseTemplate', { serverUrl, templateName });

  return async () => {
    const { rows } = await runMaintenanceQuery(
      serverUrl,
      `select datname from pg_database where starts_with(datname, '${templateName}')`,
    );
    await Promise.all(
      rows.map(({ datname }) => runMaintenanceQuery(serverUrl, `drop database ${datname} with (force)`)),
    );
  };
}
