import { lt } from 'drizzle-orm';
import type { Database } from '../database/client.ts';
import { rateLimits, sessions, signInCodes } from './tables.ts';

/** An expired session is kept this long, so that its phone still learns of a later account deletion. */
const EXPIRED_SESSION_RETENTION_MS = 365 * 24 * 60 * 60 * 1000;

export async function deleteExpiredCredentials(database: Database): Promise<void> {
  const nowMs = Date.now();
  await database.delete(sessions).where(lt(sessions.expiresAt, new Date(nowMs - EXPIRED_SESSION_RETENTION_MS)));
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date(nowMs)));
  await database.delete(rateLimits).where(lt(rateLimits.expire, nowMs));
}
