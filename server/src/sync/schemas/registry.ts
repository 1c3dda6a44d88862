import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, nameSchema, timestampSchema } from '../../http/field-schemas.ts';
import { LIMITS } from '../../limits.ts';

// In this directory, a `...DataSchema` is what a phone pushes and a `...RecordSchema` is what it pulls.
// An omitted optional field keeps its stored value.

const plateSchema = z.string().regex(new RegExp(LIMITS.platePattern));
const shortTextSchema = createTextSchema(LIMITS.maxNameLength);

export const odometerKmSchema = z.int().min(0).max(LIMITS.maxOdometerKm);
export const entryKindSchema = z.enum(['expense', 'revenue']).meta({ id: 'EntryKind' });
export const licenceCategorySchema = z
  .enum(['A', 'B', 'C', 'D', 'E', 'AB', 'AC', 'AD', 'AE'])
  .meta({ id: 'LicenceCategory' });

export const truckDataSchema = z
  .object({
    plate: plateSchema,
    model: shortTextSchema,
    year: z.int().min(LIMITS.minTruckYear).max(LIMITS.maxTruckYear).nullable(),
    odometerKm: odometerKmSchema.optional().describe('Sent only when the user set it: finished trips add to it.'),
    archived: z.boolean(),
  })
  .meta({ id: 'TruckData' });

export const trailerDataSchema = z
  .object({ plate: plateSchema, type: shortTextSchema, archived: z.boolean() })
  .meta({ id: 'TrailerData' });

export const clientDataSchema = z
  .object({
    name: nameSchema,
    taxId: createTextSchema(20).nullable(),
    phone: createTextSchema(20).nullable(),
    archived: z.boolean(),
  })
  .meta({ id: 'ClientData' });

export const driverDataSchema = z
  .object({
    name: shortTextSchema,
    licenceNumber: createTextSchema(20).nullable(),
    licenceCategory: licenceCategorySchema.nullable(),
    licenceExpiry: dateSchema.nullable(),
    archived: z.boolean().optional(),
    commissionBasisPoints: z.int().min(1).max(10_000).nullable().optional().describe('900 is 9%.'),
    commissionBase: z.enum(['gross', 'net_of_fuel']).optional(),
  })
  .meta({ id: 'DriverData' });

export const categoryDataSchema = z
  .object({ name: nameSchema, kind: entryKindSchema, archived: z.boolean().optional() })
  .meta({ id: 'CategoryData' });

export const lastPositionShape = {
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  lastSeenAt: timestampSchema.nullable(),
};

export const truckRecordSchema = truckDataSchema.required().meta({ id: 'TruckRecord' });
export const trailerRecordSchema = trailerDataSchema.required().meta({ id: 'TrailerRecord' });
export const clientRecordSchema = clientDataSchema.required().meta({ id: 'ClientRecord' });
export const categoryRecordSchema = categoryDataSchema
  .required()
  .extend({ builtIn: z.boolean() })
  .meta({ id: 'CategoryRecord' });
export const driverRecordSchema = driverDataSchema
  .required()
  .extend({
    userId: idSchema.nullable(),
    inviteCode: z.string().nullable(),
    inviteExpiresAt: timestampSchema.nullable(),
    ...lastPositionShape,
  })
  .meta({ id: 'DriverRecord' });
