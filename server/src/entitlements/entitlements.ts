import { eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client.ts';
import { entitlements } from './tables.ts';

/** A column for a query that left-joins `entitlements`. */
export const isProColumn = sql<boolean>`(${entitlements.ownerId} is not null and coalesce(${entitlements.expiresAt} > now(), true))`;

/** An `expiresAt` of null never expires. */
export async function grantPaidTier(executor: QueryExecutor, ownerId: string, expiresAt: Date | null): Promise<void> {
  await executor
    .insert(entitlements)
    .values({ ownerId, expiresAt })
    .onConflictDoUpdate({ target: entitlements.ownerId, set: { expiresAt } });
}

export async function revokePaidTier(executor: QueryExecutor, ownerId: string): Promise<void> {
  await executor.delete(entitlements).where(eq(entitlements.ownerId, ownerId));
}
