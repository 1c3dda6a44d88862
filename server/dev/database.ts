import pg from 'pg';
import { connectClient } from '../src/database/connect-client.ts';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/trecho_dev';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` in the `postgres` maintenance database of the server that `databaseUrl` names. */
export async function runMaintenanceQuery(databaseUrl: string, statement: string): Promise<pg.QueryResult> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    `select from pg_database where datname = ${pg.escapeLiteral(databaseName)}`,
  );
  if (rowCount === 0) await runMaintenanceQuery(databaseUrl, `create database ${pg.escapeIdentifier(databaseName)}`);
}
