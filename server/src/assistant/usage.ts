import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import { and, eq, sql } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import type { QueryExecutor, Transaction } from '../database/client.ts';
import { ApiError } from '../http/api-error.ts';
import { LIMITS } from '../limits.ts';
import { assistantUsage } from './tables.ts';

type Fleet = Pick<Actor, 'ownerId' | 'timeZone'>;

function getCurrentMonth({ timeZone }: Fleet): string {
  return format(Date.now(), 'yyyy-MM', { in: tz(timeZone) });
}

/** Counts the messages that were answered for the whole fleet in its current month. */
export async function countMonthlyMessages(executor: QueryExecutor, fleet: Fleet): Promise<number> {
  const [usage] = await executor
    .select({ messageCount: assistantUsage.messageCount })
    .from(assistantUsage)
    .where(and(eq(assistantUsage.ownerId, fleet.ownerId), eq(assistantUsage.month, getCurrentMonth(fleet))));
  return usage?.messageCount ?? 0;
}

export function checkQuota(actor: Actor, messageCount: number): void {
  if (actor.pro || messageCount <= LIMITS.freeAssistantMessageCount) return;
  throw new ApiError(
    'plan_limit',
    `The free tier allows ${LIMITS.freeAssistantMessageCount} assistant messages a month`,
  );
}

/** Past the quota it rejects, which rolls the increment back. The row lock orders concurrent messages. */
export async function recordMessageUsage(transaction: Transaction, actor: Actor): Promise<void> {
  const [usage] = await transaction
    .insert(assistantUsage)
    .values({ ownerId: actor.ownerId, month: getCurrentMonth(actor), messageCount: 1 })
    .onConflictDoUpdate({
      target: [assistantUsage.ownerId, assistantUsage.month],
      set: { messageCount: sql`${assistantUsage.messageCount} + 1` },
    })
    .returning();
  checkQuota(actor, usage!.messageCount);
}
