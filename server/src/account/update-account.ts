import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Actor } from '../auth/actor.ts';
import { hashPassword, verifyPassword } from '../auth/passwords.ts';
import { createRateLimiter } from '../auth/rate-limiter.ts';
import { findActiveSession, revokeSessions } from '../auth/sessions.ts';
import type { Transaction } from '../database/client.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { updateDriver } from '../sync/driver-updates.ts';
import { runFleetTransaction } from '../sync/fleet-transaction.ts';
import type { accountEndpoints } from './endpoints.ts';
import { fleets, users } from './tables.ts';
import { lockUser } from './users.ts';

type AccountChanges = z.output<typeof accountEndpoints.updateAccount.body>;

/** For this long after a code sign-in, a user who forgot the password may set a new one. */
const PASSWORD_RESET_WINDOW_MS = 30 * 60 * 1000;

async function changePassword(
  transaction: Transaction,
  { userId, tokenHash }: Actor,
  { password, currentPassword = '' }: { password: string; currentPassword?: string },
): Promise<void> {
  const user = await lockUser(transaction, userId);
  // Read again under the lock: a concurrent password change or address verification revokes this session.
  const session = await findActiveSession(transaction, tokenHash);
  if (!user || !session) throw new ApiError('unauthenticated', 'The session was revoked');

  const isInResetWindow = Date.now() - (session.codeVerifiedAt?.getTime() ?? 0) < PASSWORD_RESET_WINDOW_MS;
  if (user.passwordHash && !isInResetWindow && !(await verifyPassword(user.passwordHash, currentPassword))) {
    throw new ApiError('invalid_credentials', 'currentPassword is missing or incorrect');
  }
  await transaction
    .update(users)
    .set({ passwordHash: await hashPassword(password) })
    .where(eq(users.id, userId));
  await revokeSessions(transaction, userId, tokenHash);
}

async function renameUser(transaction: Transaction, actor: Actor, name: string): Promise<void> {
  await transaction.update(users).set({ name }).where(eq(users.id, actor.userId));
  // An archived driver no longer writes to the fleet's records.
  if (!actor.archivedAt) await updateDriver(transaction, actor, { name });
}

/** Applies all of the changes or none. */
export async function updateAccount(
  dependencies: Dependencies,
  actor: Actor,
  { name, timeZone, password, currentPassword }: AccountChanges,
): Promise<void> {
  if (timeZone && timeZone !== actor.timeZone && actor.role !== 'owner') {
    throw new ApiError('forbidden', 'timeZone can be changed only by the owner');
  }
  if (password) await createRateLimiter(dependencies).consume('passwordAttempts', actor.userId);

  await runFleetTransaction(dependencies.database, actor.ownerId, async ({ transaction }) => {
    if (password) await changePassword(transaction, actor, { password, currentPassword });
    if (name) await renameUser(transaction, actor, name);
    if (timeZone && actor.role === 'owner') {
      await transaction.update(fleets).set({ timeZone }).where(eq(fleets.ownerId, actor.ownerId));
    }
  });
}
