import type { Dependencies } from '../dependencies.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { trackingEndpoints } from './endpoints.ts';
import { pushTrackBatches } from './push-track-batches.ts';

export function createTrackingRoutes({ database }: Dependencies): Route[] {
  return [
    defineRoute(trackingEndpoints.pushTrackBatches, async ({ actor, body }) => ({
      results: await pushTrackBatches(database, actor, body.batches),
    })),
  ];
}
