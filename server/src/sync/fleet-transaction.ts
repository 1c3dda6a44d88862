import { eq } from 'drizzle-orm';
import { fleets } from '../account/tables.ts';
import type { QueryExecutor } from '../database/client.ts';
import { ApiError } from '../http/api-error.ts';
import { RecordStore } from './record-store.ts';

/**
 * Runs `work` while holding the fleet's row lock. Versions are therefore committed in ascending order,
 * and a pull never skips one. Inside another transaction, the lock lasts until that one ends.
 * `work` must not call this function again for the same fleet: pass `store` on instead.
 */
export function runFleetTransaction<Result>(
  executor: QueryExecutor,
  ownerId: string,
  work: (store: RecordStore) => Promise<Result>,
): Promise<Result> {
  return executor.transaction(async (transaction) => {
    const [fleet] = await transaction
      .select({ version: fleets.version })
      .from(fleets)
      .where(eq(fleets.ownerId, ownerId))
      .for('no key update');
    if (!fleet) throw new ApiError('unauthenticated', `The fleet with ownerId ${ownerId} no longer exists`);

    const store = new RecordStore(transaction, ownerId, fleet.version);
    const result = await work(store);
    await store.flush();
    return result;
  });
}
