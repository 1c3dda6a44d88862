import { z } from 'zod';
import {
  amountCentsSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  timestampSchema,
} from '../../http/field-schemas.ts';
import { LIMITS } from '../../limits.ts';
import { routeGeometrySchema, routeSourceSchema } from '../../routing/endpoints.ts';
import { lastPositionShape } from './registry.ts';

export const tripKmSchema = z.number().min(0).max(LIMITS.maxTripKm);
const freightCentsSchema = z.int().min(0).max(LIMITS.maxAmountCents);

/** The owner's fields. The latest `planUpdatedAt` wins. */
export const tripPlanShape = {
  driverId: idSchema,
  truckId: idSchema,
  trailerId: idSchema.nullable(),
  clientId: idSchema.nullable(),
  originName: nameSchema,
  originLat: latitudeSchema,
  originLng: longitudeSchema,
  destName: nameSchema,
  destLat: latitudeSchema,
  destLng: longitudeSchema,
  routeGeometry: routeGeometrySchema.nullable(),
  routeKm: tripKmSchema,
  routeSource: routeSourceSchema.nullable().optional(),
  freightCents: freightCentsSchema,
  plannedStartAt: timestampSchema.nullable().optional(),
  paymentDueDate: dateSchema.nullable().optional(),
  cargoTonnes: z.number().positive().max(LIMITS.maxCargoTonnes).nullable().optional(),
  ratePerTonneCents: amountCentsSchema.nullable().optional(),
  planUpdatedAt: timestampSchema
    .optional()
    .describe("When a plan field last changed; the change's updatedAt if omitted."),
};

/** Merged apart from the plan: a later status always applies; at equal status the latest `lifecycleUpdatedAt` wins. */
export const tripLifecycleShape = {
  status: z.enum(['planned', 'active', 'cancelled', 'finished']).meta({ id: 'TripStatus' }),
  startedAt: timestampSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
  drivenKm: tripKmSchema,
  cancelledFreightCents: freightCentsSchema.optional(),
  lifecycleUpdatedAt: timestampSchema
    .optional()
    .describe("When a lifecycle field last changed; the change's updatedAt if omitted."),
};

export const tripDataSchema = z.object({ ...tripPlanShape, ...tripLifecycleShape }).meta({ id: 'TripData' });

export const tripRecordSchema = tripDataSchema
  .required()
  .extend({ progressKm: tripKmSchema.nullable(), ...lastPositionShape })
  .meta({ id: 'TripRecord' });
