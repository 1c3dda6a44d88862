import { eq } from 'drizzle-orm';
import { fleets } from '../../account/tables.ts';
import type { Actor } from '../../auth/actor.ts';
import { ApiError } from '../../http/api-error.ts';
import { epochColumn } from '../epoch.ts';
import type { RecordStore } from '../record-store.ts';

const ARCHIVED_DRIVER_GRACE_MS = 30 * 24 * 60 * 60 * 1000;

export interface PushContext {
  store: RecordStore;
  actor: Actor;
  isActorArchived: boolean;
  /** A change stamped before this time may be one that a restored backup lacks. */
  restoredAt: string;
  /** The drivers who have a login, without the owner. */
  driverIdsByUserId: Map<string, string>;
}

/** Reads the actor's standing again, since it may have changed between authentication and the fleet's lock. */
export async function createPushContext(store: RecordStore, actor: Actor): Promise<PushContext> {
  const drivers = await store.findAll('driver', undefined);
  const ownDriver = drivers.find(({ userId }) => userId === actor.userId);
  const [fleet] = await store.transaction
    .select({ epoch: epochColumn })
    .from(fleets)
    .where(eq(fleets.ownerId, actor.ownerId));
  if (!fleet || !ownDriver) throw new ApiError('unauthenticated', `The user ${actor.userId} has left the fleet`);
  if (ownDriver.archivedAt && Date.now() - Date.parse(ownDriver.archivedAt) > ARCHIVED_DRIVER_GRACE_MS) {
    throw new ApiError('access_revoked', 'The owner archived this driver more than 30 days ago');
  }

  return {
    store,
    actor,
    isActorArchived: ownDriver.archived,
    restoredAt: fleet.epoch,
    driverIdsByUserId: new Map(
      drivers.flatMap(({ id, userId }) => (userId && userId !== actor.ownerId ? [[userId, id]] : [])),
    ),
  };
}
