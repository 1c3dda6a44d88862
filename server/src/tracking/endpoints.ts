import { z } from 'zod';
import type { Endpoint } from '../http/endpoint.ts';
import { idSchema, latitudeSchema, longitudeSchema, timestampSchema } from '../http/field-schemas.ts';
import { LIMITS } from '../limits.ts';
import { tripKmSchema } from '../sync/schemas/trip.ts';

const trackPointSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema, recordedAt: timestampSchema })
  .meta({ id: 'TrackPoint' });

const trackBatchSchema = z
  .object({
    id: idSchema,
    tripId: idSchema,
    points: z.array(trackPointSchema).min(1).max(LIMITS.maxPointsPerTrackBatch),
    drivenKm: tripKmSchema.describe("The trip's distance up to the last point."),
    progressKm: tripKmSchema
      .nullable()
      .describe('The distance along the route at the last point; null without a route.'),
  })
  .meta({ id: 'TrackBatch' });

export type TrackBatch = z.infer<typeof trackBatchSchema>;

export const trackingEndpoints = {
  pushTrackBatches: {
    method: 'post',
    path: '/track-batches',
    summary: "Stores immutable batches of track points of the caller's own trips",
    access: 'user',
    maxBodyBytes: 2 * 1024 * 1024,
    body: z.object({ batches: z.array(trackBatchSchema).max(LIMITS.maxTrackBatchesPerPush) }),
    status: 200,
    response: z.object({
      results: z.array(
        z.object({
          id: idSchema,
          status: z.enum(['applied', 'missing_parent', 'forbidden']),
          hasTripEnded: z
            .literal(true)
            .optional()
            .describe('Present once the trip is finished or cancelled: the phone stops tracking.'),
        }),
      ),
    }),
  },
} as const satisfies Record<string, Endpoint>;
