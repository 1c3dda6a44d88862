import { and, eq, sql } from 'drizzle-orm';
import { fleets, users } from '../account/tables.ts';
import type { Database } from '../database/client.ts';
import { isProColumn } from '../entitlements/entitlements.ts';
import { entitlements } from '../entitlements/tables.ts';
import { ApiError } from '../http/api-error.ts';
import { drivers } from '../sync/tables.ts';
import type { Actor } from './actor.ts';
import { calculateSessionExpiry, hashToken, isSessionActive } from './sessions.ts';
import { deletedAccountTokens, sessions } from './tables.ts';

/** Resolves an Authorization header to its caller, or rejects with `unauthenticated` or `account_deleted`. */
export type Authenticator = (authorizationHeader: string | undefined) => Promise<Actor>;

/** A session's expiry is moved at most this often, so that most requests write nothing. */
const SESSION_RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

export function readBearerToken(authorizationHeader: string | undefined): string | undefined {
  return authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
}

async function createRefusal(database: Database, tokenHash: string): Promise<ApiError> {
  const deletedTokenCount = await database.$count(deletedAccountTokens, eq(deletedAccountTokens.tokenHash, tokenHash));
  return deletedTokenCount > 0
    ? new ApiError('account_deleted', 'The account of this token was deleted')
    : new ApiError('unauthenticated', 'The bearer token is unknown or expired');
}

async function renewSession(database: Database, tokenHash: string, currentExpiry: Date): Promise<void> {
  const expiresAt = calculateSessionExpiry();
  if (expiresAt.getTime() - currentExpiry.getTime() < SESSION_RENEWAL_INTERVAL_MS) return;
  await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
}

export function createAuthenticator(database: Database): Authenticator {
  const sessionQuery = database
    .select({
      expiresAt: sessions.expiresAt,
      userId: users.id,
      ownerId: users.ownerId,
      driverId: users.driverId,
      timeZone: fleets.timeZone,
      pro: isProColumn,
      archivedAt: drivers.archivedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(fleets, eq(fleets.ownerId, users.ownerId))
    .leftJoin(drivers, and(eq(drivers.ownerId, users.ownerId), eq(drivers.id, users.driverId)))
    .leftJoin(entitlements, eq(entitlements.ownerId, users.ownerId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isSessionActive))
    .prepare('authenticate');

  return async (authorizationHeader) => {
    const token = readBearerToken(authorizationHeader);
    if (!token) throw new ApiError('unauthenticated', 'The Authorization header must hold a bearer token');
    const tokenHash = hashToken(token);
    const [session] = await sessionQuery.execute({ tokenHash });
    if (!session) throw await createRefusal(database, tokenHash);

    const { expiresAt, archivedAt, ...caller } = session;
    await renewSession(database, tokenHash, expiresAt);
    const isOwner = caller.userId === caller.ownerId;
    return {
      ...caller,
      tokenHash,
      role: isOwner ? 'owner' : 'driver',
      archivedAt: !isOwner && archivedAt ? new Date(archivedAt) : null,
    };
  };
}
