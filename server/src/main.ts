import { createApp } from './app.ts';
import { createDocumentReader } from './assistant/documents/document-reader.ts';
import { createTranscriptionClient } from './assistant/transcription/transcription-client.ts';
import { loadEnvironment, parseConfig, productionVariablesSchema, type ProductionConfig } from './config.ts';
import { createDatabase } from './database/client.ts';
import { migrateDatabase } from './database/migrate.ts';
import type { Dependencies } from './dependencies.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';
import { createS3MediaStore } from './media/s3-media-store.ts';
import { estimateRoute } from './routing/estimate-route.ts';
import { createValhallaClient } from './routing/valhalla-client.ts';
import { runCommand } from './run-command.ts';
import { startServer } from './server.ts';

function createProductionDependencies(config: ProductionConfig): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    settings: {
      hmacSecret: config.HMAC_SECRET,
      trustedProxyCount: config.TRUSTED_PROXY_COUNT,
      signUpsPerIpPerHour: config.SIGN_UPS_PER_IP_PER_HOUR,
    },
    logger,
    database: createDatabase(config.DATABASE_URL, logger),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStore: createS3MediaStore({
      endpoint: config.S3_ENDPOINT,
      region: config.S3_REGION,
      bucket: config.S3_BUCKET,
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    }),
    calculateRoute: config.ROUTING_URL ? createValhallaClient(config.ROUTING_URL) : estimateRoute,
    transcribe: createTranscriptionClient({ baseUrl: config.TRANSCRIPTION_URL, model: config.TRANSCRIPTION_MODEL }),
    documentReader: createDocumentReader(),
  };
}

await runCommand(async () => {
  const config = parseConfig(productionVariablesSchema, loadEnvironment());
  await migrateDatabase(config.DATABASE_URL);
  const dependencies = createProductionDependencies(config);
  const url = await startServer(createApp(dependencies), dependencies, { host: config.HOST, port: config.PORT });
  dependencies.logger.info({ url }, 'Listening');
});
