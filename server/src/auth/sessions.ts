import { createHash, randomBytes } from 'node:crypto';
import type { QueryExecutor } from '../database/client.ts';
import { sessions } from './tables.ts';

/** A session ends after this long without a request. */
const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function calculateSessionExpiry(): Date {
  return new Date(Date.now() + SESSION_IDLE_TIMEOUT_MS);
}

/** Returns the bearer token; only its hash is stored. */
export async function createSession(
  executor: QueryExecutor,
  session: { userId: string; codeVerifiedAt?: Date },
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await executor
    .insert(sessions)
    .values({ ...session, tokenHash: hashToken(token), expiresAt: calculateSessionExpiry() });
  return token;
}
