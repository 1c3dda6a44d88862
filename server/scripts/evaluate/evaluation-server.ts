import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabaseIfMissing, replaceDatabaseName, runMaintenanceQuery } from '../../dev/database.ts';
import { createDevDependencies, devVariablesSchema } from '../../dev/dev-dependencies.ts';
import { createDirectoryMediaStore } from '../../dev/directory-media-store.ts';
import { createMailOutbox } from '../../dev/mail-outbox.ts';
import { createApp } from '../../src/app.ts';
import { signUp } from '../../src/auth/password-sign-in.ts';
import { loadEnvironment, parseConfig } from '../../src/config.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { grantPaidTier } from '../../src/entitlements/entitlements.ts';
import { EVALUATION_TIME_ZONE } from './scoring.ts';

export interface EvaluationServer {
  url: string;
  /** Of a paid-tier owner, who has no message quota. */
  token: string;
  stop(): Promise<void>;
}

/** Serves the API on loopback over a temporary database and media directory, which `stop` removes. */
export async function startEvaluationServer(): Promise<EvaluationServer> {
  const config = parseConfig(devVariablesSchema, loadEnvironment());
  const databaseName = `trecho_evaluation_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(config.DATABASE_URL, databaseName);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  const mediaDirectory = await mkdtemp(join(tmpdir(), 'trecho-evaluation-'));
  const dependencies = {
    ...createDevDependencies({ ...config, DATABASE_URL: databaseUrl }, createMailOutbox(console.log)),
    mediaStore: createDirectoryMediaStore(mediaDirectory),
  };
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  const { token, user } = await signUp(dependencies, {
    name: 'Evaluation',
    email: 'evaluation@trecho.test',
    password: randomBytes(16).toString('hex'),
    timeZone: EVALUATION_TIME_ZONE,
    ipAddress: undefined,
  });
  await grantPaidTier(dependencies.database, user.id, null);

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    token,
    async stop() {
      httpServer.close().closeAllConnections();
      await dependencies.documentReader.close();
      await dependencies.database.$client.end();
      await runMaintenanceQuery(databaseUrl, `drop database ${databaseName}`);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
