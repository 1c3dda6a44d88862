import { and, desc, eq, gte, lte, or, sql } from 'drizzle-orm';
import type { Actor } from '../../auth/actor.ts';
import type { QueryExecutor } from '../../database/client.ts';
import { trips } from '../../sync/tables.ts';

export interface ActiveTrip {
  id: string;
  startedAt: Date;
}

/** Finds the actor's own trip that was active at `instant`, even if it has ended since. */
export async function findTripActiveAt(
  executor: QueryExecutor,
  actor: Actor,
  instant: Date,
): Promise<ActiveTrip | undefined> {
  // A cancelled trip has no finishedAt.
  const endedAt = sql`coalesce(${trips.finishedAt}, ${trips.lifecycleUpdatedAt})`;
  const [trip] = await executor
    .select({ id: trips.id, startedAt: trips.startedAt })
    .from(trips)
    .where(
      and(
        eq(trips.ownerId, actor.ownerId),
        eq(trips.driverId, actor.driverId),
        lte(trips.startedAt, instant.toISOString()),
        or(eq(trips.status, 'active'), gte(endedAt, instant.toISOString())),
      ),
    )
    .orderBy(desc(trips.startedAt))
    .limit(1);
  return trip?.startedAt ? { id: trip.id, startedAt: new Date(trip.startedAt) } : undefined;
}
