import { eq } from 'drizzle-orm';
import { countMonthlyMessages } from '../assistant/usage.ts';
import type { Actor } from '../auth/actor.ts';
import type { Database } from '../database/client.ts';
import { isProColumn } from '../entitlements/entitlements.ts';
import { entitlements } from '../entitlements/tables.ts';
import { ApiError } from '../http/api-error.ts';
import { LIMITS } from '../limits.ts';
import type { Account } from './schemas.ts';
import { users } from './tables.ts';
import { loadUser } from './users.ts';

const PAID_LIMITS: Account['limits'] = { truckCount: null, driverCount: null, assistantMessageCount: null };
const FREE_LIMITS: Account['limits'] = {
  truckCount: LIMITS.freeTruckCount,
  driverCount: LIMITS.freeDriverCount,
  assistantMessageCount: LIMITS.freeAssistantMessageCount,
};

export async function loadAccount(database: Database, { userId }: Actor): Promise<Account> {
  const user = await loadUser(database, userId);
  const ownerId = user.ownerId ?? user.id;
  const [owner] = await database
    .select({ name: users.name, pro: isProColumn, expiresAt: entitlements.expiresAt })
    .from(users)
    .leftJoin(entitlements, eq(entitlements.ownerId, users.id))
    .where(eq(users.id, ownerId));
  if (!owner) throw new ApiError('account_deleted', 'The account was deleted');
  return {
    user,
    ownerName: owner.name,
    entitlement: { pro: owner.pro, expiresAt: owner.expiresAt?.toISOString() ?? null },
    limits: owner.pro ? PAID_LIMITS : FREE_LIMITS,
    assistantUsage: { messageCount: await countMonthlyMessages(database, { ownerId, timeZone: user.timeZone }) },
  };
}
