import { randomUUID } from 'node:crypto';
import type { Transaction } from '../database/client.ts';
import { ApiError } from '../http/api-error.ts';
import { createFleetDefaults } from '../sync/fleet-defaults.ts';
import { fleets, users } from './tables.ts';

interface NewOwner {
  name: string;
  email: string;
  timeZone: string;
  passwordHash?: string;
  emailVerifiedAt?: Date;
}

/** Creates a fleet with its owner and default records, and returns the owner's user id. */
export async function createOwner(transaction: Transaction, { timeZone, ...user }: NewOwner): Promise<string> {
  const ownerId = randomUUID();
  const driverId = randomUUID();
  await transaction.insert(fleets).values({ ownerId, timeZone });
  const { rowCount } = await transaction
    .insert(users)
    .values({ ...user, id: ownerId, ownerId, driverId })
    .onConflictDoNothing({ target: users.email });
  if (rowCount === 0) throw new ApiError('email_taken', 'email: already has an account');
  await createFleetDefaults(transaction, { ownerId, driverId, name: user.name });
  return ownerId;
}
