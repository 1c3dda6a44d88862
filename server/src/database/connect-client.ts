import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 10_000;

/** Opens a single connection. A failure names DATABASE_URL and its address without the password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    return client;
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    const address = `${client.user}@${client.host}:${client.port}/${client.database}`;
    throw new Error(`Cannot connect to PostgreSQL at ${address} (DATABASE_URL): ${message || code}`, { cause });
  }
}
