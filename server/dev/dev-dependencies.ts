import { fileURLToPath } from 'node:url';
import type { z } from 'zod';
import { createDocumentReader } from '../src/assistant/documents/document-reader.ts';
import { createTranscriptionClient } from '../src/assistant/transcription/transcription-client.ts';
import { databaseUrlSchema, sharedVariablesSchema } from '../src/config.ts';
import { createDatabase } from '../src/database/client.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';
import type { Mailer } from '../src/mail/mailer.ts';
import { estimateRoute } from '../src/routing/estimate-route.ts';
import { createValhallaClient } from '../src/routing/valhalla-client.ts';
import { DEFAULT_DATABASE_URL, getDatabaseName } from './database.ts';
import { createDirectoryMediaStore } from './directory-media-store.ts';
import { transcribeSimulated } from './simulated-transcriber.ts';

const { LOG_LEVEL, SIGN_UPS_PER_IP_PER_HOUR } = sharedVariablesSchema.shape;

export const devVariablesSchema = sharedVariablesSchema.extend({
  DATABASE_URL: databaseUrlSchema.default(DEFAULT_DATABASE_URL),
  LOG_LEVEL: LOG_LEVEL.unwrap().default('warn'),
  // Browser flows sign up hundreds of accounts from one address.
  SIGN_UPS_PER_IP_PER_HOUR: SIGN_UPS_PER_IP_PER_HOUR.unwrap().default(100_000),
});

export function getMediaDirectory(databaseUrl: string): string {
  return fileURLToPath(new URL(`../.data/media/${getDatabaseName(databaseUrl)}`, import.meta.url));
}

export function createDevDependencies(config: z.infer<typeof devVariablesSchema>, mailer: Mailer): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    settings: {
      hmacSecret: 'development',
      trustedProxyCount: 0,
      signUpsPerIpPerHour: config.SIGN_UPS_PER_IP_PER_HOUR,
    },
    logger,
    database: createDatabase(config.DATABASE_URL, logger),
    mailer,
    mediaStore: createDirectoryMediaStore(getMediaDirectory(config.DATABASE_URL)),
    calculateRoute: config.ROUTING_URL ? createValhallaClient(config.ROUTING_URL) : estimateRoute,
    transcribe: config.TRANSCRIPTION_URL
      ? createTranscriptionClient({ baseUrl: config.TRANSCRIPTION_URL, model: config.TRANSCRIPTION_MODEL })
      : transcribeSimulated,
    documentReader: createDocumentReader(),
  };
}
