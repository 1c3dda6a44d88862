import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import type { User } from '../account/schemas.ts';
import { loadUser } from '../account/users.ts';
import type { QueryExecutor } from '../database/client.ts';
import { sessions } from './tables.ts';

/** A session ends after this long without a request. */
const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;

export interface SignedInSession {
  token: string;
  user: User;
}

export const isSessionActive = and(eq(sessions.isRevoked, false), gt(sessions.expiresAt, sql`now()`));

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function calculateSessionExpiry(): Date {
  return new Date(Date.now() + SESSION_IDLE_TIMEOUT_MS);
}

/** Only the token's hash is stored. */
export async function createSession(
  executor: QueryExecutor,
  session: { userId: string; codeVerifiedAt?: Date },
): Promise<SignedInSession> {
  const token = randomBytes(32).toString('base64url');
  await executor
    .insert(sessions)
    .values({ ...session, tokenHash: hashToken(token), expiresAt: calculateSessionExpiry() });
  return { token, user: await loadUser(executor, session.userId) };
}

export async function findActiveSession(
  executor: QueryExecutor,
  tokenHash: string,
): Promise<typeof sessions.$inferSelect | undefined> {
  const [session] = await executor
    .select()
    .from(sessions)
    .where(and(eq(sessions.tokenHash, tokenHash), isSessionActive));
  return session;
}

export async function deleteSession(executor: QueryExecutor, tokenHash: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function revokeSessions(executor: QueryExecutor, userId: string, keptTokenHash?: string): Promise<void> {
  await executor
    .update(sessions)
    .set({ isRevoked: true })
    .where(and(eq(sessions.userId, userId), keptTokenHash ? ne(sessions.tokenHash, keptTokenHash) : undefined));
}
