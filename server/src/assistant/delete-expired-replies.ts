import { subDays } from 'date-fns';
import { lt } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client.ts';
import { LIMITS } from '../limits.ts';
import { assistantReplies } from './tables.ts';

/** A reply holds a transcript and a position, and serves only to answer a retry. */
export async function deleteExpiredReplies(executor: QueryExecutor, now = new Date()): Promise<void> {
  await executor
    .delete(assistantReplies)
    .where(lt(assistantReplies.createdAt, subDays(now, LIMITS.replyRetentionDays)));
}
