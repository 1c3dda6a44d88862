import { eq } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../database/client.ts';
import { ApiError } from '../http/api-error.ts';
import type { User } from './schemas.ts';
import { fleets, users } from './tables.ts';

export type UserRow = typeof users.$inferSelect;

export async function findUserByEmail(executor: QueryExecutor, email: string): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}

/** Serializes changes to the user's password and sessions. Take the fleet's lock first when both are needed. */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow | undefined> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
  return user;
}

/** Gives the user as the API shows it. */
export async function loadUser(executor: QueryExecutor, userId: string): Promise<User> {
  const [row] = await executor
    .select({ user: users, timeZone: fleets.timeZone })
    .from(users)
    .innerJoin(fleets, eq(fleets.ownerId, users.ownerId))
    .where(eq(users.id, userId));
  if (!row) throw new ApiError('account_deleted', 'The account was deleted');
  const { user, timeZone } = row;
  const isOwner = user.id === user.ownerId;
  return {
    id: user.id,
    email: user.email,
    name: user.name,
    role: isOwner ? 'owner' : 'driver',
    ownerId: isOwner ? null : user.ownerId,
    driverId: user.driverId,
    timeZone,
    hasPassword: user.passwordHash !== null,
    createdAt: user.createdAt.toISOString(),
  };
}
