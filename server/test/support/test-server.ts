import { once } from 'node:events';
import supertest from 'supertest';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { transcribeSimulated } from '../../dev/simulated-transcriber.ts';
import { createApp } from '../../src/app.ts';
import { createDocumentReader } from '../../src/assistant/documents/document-reader.ts';
import { createDatabase } from '../../src/database/client.ts';
import { createLogger } from '../../src/logger.ts';
import { estimateRoute } from '../../src/routing/estimate-route.ts';
import { createMemoryMediaStore } from './memory-media-store.ts';
import { createTestDatabase } from './test-database.ts';

/**
 * Serves the app on a loopback port over a new database. `overrides` replaces dependencies;
 * its `databaseUrl` attaches the server to an existing database. Set LOG_LEVEL=error to see the cause of a 500.
 */
export async function startTestServer({ databaseUrl: existingDatabaseUrl, settings, ...overrides } = {}) {
  const databaseUrl = existingDatabaseUrl ?? (await createTestDatabase());
  const logger = overrides.logger ?? createLogger(process.env.LOG_LEVEL ?? 'silent');
  const database = createDatabase(databaseUrl, logger);
  const sentMails = [];
  const dependencies = {
    settings: { hmacSecret: 'test-secret', trustedProxyCount: 0, signUpsPerIpPerHour: 100_000, ...settings },
    logger,
    database,
    mailer: { sendMail: async (message) => void sentMails.push(message) },
    mediaStore: createMemoryMediaStore(),
    calculateRoute: estimateRoute,
    transcribe: transcribeSimulated,
    documentReader: createDocumentReader(),
    ...overrides,
  };
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  return {
    url,
    databaseUrl,
    database,
    dependencies,
    sentMails,
    /** A supertest client with no token. */
    api: supertest(url),
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await dependencies.documentReader.close();
      await database.$client.end();
    },
  };
}

/** A server that stops when the current test ends. */
export async function startServerForTest(overrides = {}) {
  const server = await startTestServer(overrides);
  onTestFinished(() => server.stop());
  return server;
}

/** One server for all tests of a file. The returned object is filled before the first test. */
export function useTestServer(overrides = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides));
  });
  afterAll(() => server.stop());
  return server;
}
