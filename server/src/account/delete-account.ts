import { eq, type SQL } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import { deletedAccountTokens, sessions } from '../auth/tables.ts';
import type { Transaction } from '../database/client.ts';
import type { Dependencies } from '../dependencies.ts';
import { deleteUnusedMedia } from '../media/delete-unused-media.ts';
import { detachDriver } from '../sync/driver-updates.ts';
import { runFleetTransaction } from '../sync/fleet-transaction.ts';
import { fleets, users } from './tables.ts';

async function retainTokenHashes(transaction: Transaction, userCondition: SQL): Promise<void> {
  // The lock keeps a concurrent sign-in from adding a session after the copy.
  await transaction.select({ id: users.id }).from(users).where(userCondition).for('update');
  await transaction
    .insert(deletedAccountTokens)
    .select(
      transaction
        .select({ tokenHash: sessions.tokenHash })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(userCondition),
    );
}

async function deleteFleet(transaction: Transaction, { ownerId }: Actor): Promise<void> {
  await retainTokenHashes(transaction, eq(users.ownerId, ownerId));
  await transaction.delete(fleets).where(eq(fleets.ownerId, ownerId));
}

async function deleteDriverLogin(transaction: Transaction, actor: Actor): Promise<void> {
  await retainTokenHashes(transaction, eq(users.id, actor.userId));
  await detachDriver(transaction, actor);
  await transaction.delete(users).where(eq(users.id, actor.userId));
}

/** An owner takes the whole fleet along, its drivers' logins included. A driver's entries stay in the owner's books. */
export async function deleteAccount(dependencies: Dependencies, actor: Actor): Promise<void> {
  await runFleetTransaction(dependencies.database, actor.ownerId, ({ transaction }) =>
    actor.role === 'owner' ? deleteFleet(transaction, actor) : deleteDriverLogin(transaction, actor),
  );
  await deleteUnusedMedia(dependencies, actor.ownerId);
}
