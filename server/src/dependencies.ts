import type { Logger } from 'pino';
import type { DocumentReader } from './assistant/documents/document-reader.ts';
import type { Transcriber } from './assistant/transcription/transcriber.ts';
import type { Database } from './database/client.ts';
import type { Mailer } from './mail/mailer.ts';
import type { MediaStore } from './media/media-store.ts';
import type { RouteCalculator } from './routing/route-calculator.ts';

interface AppSettings {
  /** Keys the HMACs of one-time codes and rate-limit keys. */
  hmacSecret: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  signUpsPerIpPerHour: number;
}

/** Everything that differs between production, development and tests. Each entry point builds it once. */
export interface Dependencies {
  settings: AppSettings;
  logger: Logger;
  database: Database;
  mailer: Mailer;
  mediaStore: MediaStore;
  calculateRoute: RouteCalculator;
  transcribe: Transcriber;
  documentReader: DocumentReader;
}
