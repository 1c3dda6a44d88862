import { and, eq, gt, inArray, isNull } from 'drizzle-orm';
import type { User } from '../account/schemas.ts';
import { fleets, users } from '../account/tables.ts';
import { loadUser, lockUser } from '../account/users.ts';
import type { Database, Transaction } from '../database/client.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { updateDriver } from '../sync/driver-updates.ts';
import { hasOnlyFleetDefaults } from '../sync/fleet-defaults.ts';
import { runFleetTransaction } from '../sync/fleet-transaction.ts';
import { drivers } from '../sync/tables.ts';
import type { Actor } from './actor.ts';
import { calculateInviteExpiry, createInviteCode, normalizeInviteCode } from './invite-code.ts';
import { createRateLimiter } from './rate-limiter.ts';

interface InvitedDriver {
  ownerId: string;
  driverId: string;
  name: string;
}

async function findInvitedDriver(transaction: Transaction, inviteCode: string): Promise<InvitedDriver | undefined> {
  const [driver] = await transaction
    .select({ ownerId: drivers.ownerId, driverId: drivers.id, name: drivers.name })
    .from(drivers)
    .where(
      and(
        eq(drivers.inviteCode, inviteCode),
        gt(drivers.inviteExpiresAt, new Date().toISOString()),
        isNull(drivers.userId),
        eq(drivers.archived, false),
      ),
    );
  return driver;
}

/** Locks in id order, so that two owners who accept each other's codes cannot deadlock. */
async function lockFleets(transaction: Transaction, ownerIds: string[]): Promise<void> {
  await transaction
    .select()
    .from(fleets)
    .where(inArray(fleets.ownerId, ownerIds))
    .orderBy(fleets.ownerId)
    .for('no key update');
}

async function joinFleet(transaction: Transaction, actor: Actor, inviteCode: string): Promise<void> {
  const unlockedDriver = await findInvitedDriver(transaction, inviteCode);
  await lockFleets(transaction, unlockedDriver ? [actor.ownerId, unlockedDriver.ownerId] : [actor.ownerId]);

  // Both are read under the locks: a concurrent request may have consumed the code or moved the user.
  const driver = await findInvitedDriver(transaction, inviteCode);
  const user = await lockUser(transaction, actor.userId);
  if (!user) throw new ApiError('account_deleted', 'The account was deleted');
  if (user.acceptedInviteCode === inviteCode) return;
  if (!driver) throw new ApiError('invalid_invite', 'inviteCode is unknown, expired or already used');
  if (user.ownerId !== user.id || actor.pro || !(await hasOnlyFleetDefaults(transaction, actor))) {
    throw new ApiError('account_not_empty', 'The account has records, has the paid tier or belongs to a fleet');
  }

  const { ownerId, driverId } = driver;
  await updateDriver(transaction, driver, { userId: user.id, inviteCode: null, inviteExpiresAt: null });
  await transaction
    .update(users)
    .set({ ownerId, driverId, name: user.name || driver.name, acceptedInviteCode: inviteCode })
    .where(eq(users.id, user.id));
  await transaction.delete(fleets).where(eq(fleets.ownerId, user.id));
}

export async function acceptInvite(
  dependencies: Dependencies,
  actor: Actor,
  { typedCode, ipAddress }: { typedCode: string; ipAddress: string | undefined },
): Promise<User> {
  const rateLimiter = createRateLimiter(dependencies);
  await rateLimiter.consume('inviteAttempts', actor.userId);
  await rateLimiter.consume('ipSignInAttempts', ipAddress);
  return dependencies.database.transaction(async (transaction) => {
    await joinFleet(transaction, actor, normalizeInviteCode(typedCode));
    return loadUser(transaction, actor.userId);
  });
}

export function regenerateInvite(
  database: Database,
  ownerId: string,
  driverId: string,
): Promise<{ inviteCode: string; inviteExpiresAt: string }> {
  return runFleetTransaction(database, ownerId, async (store) => {
    const driver = await store.get('driver', driverId);
    if (!driver || driver.userId || driver.archived) {
      throw new ApiError('not_found', `driverId ${driverId} names no active driver without a login`);
    }
    const invite = { inviteCode: createInviteCode(), inviteExpiresAt: calculateInviteExpiry(new Date()).toISOString() };
    store.update('driver', driverId, invite);
    return invite;
  });
}
