import { lt } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client.ts';
import { LIMITS } from '../limits.ts';
import { trackBatches } from './tables.ts';

const RETENTION_MS = LIMITS.trackRetentionDays * 24 * 60 * 60 * 1000;

/** Trips keep their km, progress and last position. */
export async function deleteExpiredTrackBatches(executor: QueryExecutor): Promise<void> {
  await executor
    .delete(trackBatches)
    .where(lt(trackBatches.recordedAt, new Date(Date.now() - RETENTION_MS).toISOString()));
}
