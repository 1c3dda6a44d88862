import { randomBytes } from 'node:crypto';
import { chunk } from 'es-toolkit';
import { DEFAULT_DATABASE_URL, replaceDatabaseName, runMaintenanceQuery } from '../../dev/database.ts';
import { loadEnvironment } from '../../src/config.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';

/** Each drop takes a connection; concurrent drops share PostgreSQL's checkpoint. */
const MAX_CONCURRENT_DROP_COUNT = 20;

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
    const dropDatabase = ({ datname }) => runMaintenanceQuery(serverUrl, `drop database ${datname} with (force)`);
    for (const batch of chunk(rows, MAX_CONCURRENT_DROP_COUNT)) await Promise.all(batch.map(dropDatabase));
  };
}
