import { eq, ne, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client.ts';
import { DEFAULT_CATEGORY_IDS, ensureBuiltInCategory } from './built-in-categories.ts';
import { runFleetTransaction } from './fleet-transaction.ts';
import { RECORD_TYPES, type RecordType } from './schemas/record-types.ts';
import { categories, drivers } from './tables.ts';

interface FleetOwner {
  ownerId: string;
  /** The id of the owner's own driver record. */
  driverId: string;
}

/** Creates the owner's own driver record and the built-in categories. The `fleets` row must exist. */
export function createFleetDefaults(
  executor: QueryExecutor,
  { ownerId, driverId, name }: FleetOwner & { name: string },
): Promise<void> {
  return runFleetTransaction(executor, ownerId, async (store) => {
    store.save('driver', { id: driverId, name, userId: ownerId, updatedAt: new Date().toISOString() });
    await store.preload('category', DEFAULT_CATEGORY_IDS);
    for (const id of DEFAULT_CATEGORY_IDS) await ensureBuiltInCategory(store, id);
  });
}

/** Whether the fleet has no live record beyond those of `createFleetDefaults`. Locks the fleet. */
export function hasOnlyFleetDefaults(executor: QueryExecutor, { ownerId, driverId }: FleetOwner): Promise<boolean> {
  const nonDefaultConditions: Partial<Record<RecordType, SQL>> = {
    driver: ne(drivers.id, driverId),
    category: eq(categories.builtIn, false),
  };
  return runFleetTransaction(executor, ownerId, async (store) => {
    for (const type of RECORD_TYPES) {
      if ((await store.count(type, nonDefaultConditions[type])) > 0) return false;
    }
    return true;
  });
}
