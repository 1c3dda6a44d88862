import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client.ts';
import { syncEpochs } from './tables.ts';

/** The epoch is the time of the last restore from a backup, or 1970 if there was none. */
export const epochColumn = sql`(select coalesce(max(restored_at), 'epoch') from ${syncEpochs})`.mapWith(
  syncEpochs.restoredAt,
);

/** Voids every cursor, which makes each phone push the records that it holds. Returns the new epoch. */
export async function startNewEpoch(executor: QueryExecutor): Promise<string> {
  const restoredAt = new Date().toISOString();
  await executor.insert(syncEpochs).values({ restoredAt });
  return restoredAt;
}
