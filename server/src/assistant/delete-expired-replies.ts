import { subDays } from 'date-fns';
import { lt } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client.ts';
import { assistantReplies } from './tables.ts';

/** A reply holds a transcript and a position, and serves only to answer a retry. */
const REPLY_RETENTION_DAYS = 30;

export async function deleteExpiredReplies(executor: QueryExecutor, now = new Date()): Promise<void> {
  await executor.delete(assistantReplies).where(lt(assistantReplies.createdAt, subDays(now, REPLY_RETENTION_DAYS)));
}
