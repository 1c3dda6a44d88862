import type { Dependencies } from '../dependencies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { deleteUnusedMedia } from '../media/delete-unused-media.ts';
import { syncEndpoints } from './endpoints.ts';
import { pullRecords } from './pull/pull-records.ts';
import { pushChanges } from './push/push-changes.ts';

export function createSyncRoutes(dependencies: Dependencies): Route[] {
  const { database } = dependencies;
  return [
    defineRoute(syncEndpoints.pushChanges, async ({ actor, body }) => {
      const results = await pushChanges(database, actor, body.changes);
      if (results.some(({ record }) => record?.deleted)) await deleteUnusedMedia(dependencies, actor.ownerId);
      return { serverTime: new Date().toISOString(), results };
    }),
    defineRoute(syncEndpoints.pullRecords, ({ actor, query }) => pullRecords(database, actor, query.since)),
  ];
}
