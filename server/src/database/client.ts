import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS } from './connect-client.ts';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Accepted by queries that run either alone or inside a transaction. */
export type QueryExecutor = Database | Transaction;

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/**
 * Drizzle's transaction on a pool never releases a client whose BEGIN fails, so database outages would exhaust the pool.
 * This one checks the client out itself.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (work, config) => {
    const client = await pool.connect();
    const database = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
    databasesByClient.set(client, database);
    try {
      return await database.transaction(work, config);
    } finally {
      client.release();
    }
  };
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // An unhandled 'error' event ends the process. The pool listens only to idle clients, so each client needs a listener.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost')),
  );
  pool.on('error', () => undefined);
  return Object.assign(drizzle(pool, DRIZZLE_CONFIG), { transaction: createTransactionRunner(pool) });
}
