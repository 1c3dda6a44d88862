import type { Logger } from 'pino';
import type { Database } from './database/client.ts';
import type { Mailer } from './mail/mailer.ts';

export interface AppSettings {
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
}
