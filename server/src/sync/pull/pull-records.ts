import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { fleets } from '../../account/tables.ts';
import type { Actor } from '../../auth/actor.ts';
import type { Database } from '../../database/client.ts';
import { ApiError } from '../../http/api-error.ts';
import type { syncEndpoints } from '../endpoints.ts';
import { epochColumn } from '../epoch.ts';
import { drivers } from '../tables.ts';
import { readPage } from './read-page.ts';

type PullResponse = z.infer<typeof syncEndpoints.pullRecords.response>;

/** A cursor is `<scope>_<version>`. Returns undefined if it was issued for another scope, or is malformed. */
function parseCursorVersion(cursor: string, scope: string): number | undefined {
  const [, cursorScope, version] = /^(.+)_(\d{1,15})$/.exec(cursor) ?? [];
  return cursorScope === scope ? Number(version) : undefined;
}

export async function pullRecords(database: Database, actor: Actor, cursor?: string): Promise<PullResponse> {
  const [fleet] = await database
    .select({ version: fleets.version, epoch: epochColumn, accessRevision: drivers.accessRevision })
    .from(fleets)
    .innerJoin(drivers, and(eq(drivers.ownerId, fleets.ownerId), eq(drivers.id, actor.driverId)))
    .where(eq(fleets.ownerId, actor.ownerId));
  if (!fleet) throw new ApiError('unauthenticated', `The fleet with ownerId ${actor.ownerId} no longer exists`);

  const scope = [Date.parse(fleet.epoch), actor.ownerId, actor.userId, fleet.accessRevision].join('_');
  const cursorVersion = cursor ? parseCursorVersion(cursor, scope) : 0;
  const { records, lastVersion } = await readPage(database, actor, {
    sinceVersion: cursorVersion ?? 0,
    fleetVersion: fleet.version,
  });

  return {
    records,
    cursor: `${scope}_${lastVersion}`,
    hasMore: lastVersion < fleet.version,
    reset: cursorVersion === undefined,
    epoch: fleet.epoch,
    serverTime: new Date().toISOString(),
  };
}
