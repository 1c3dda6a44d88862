import { z } from 'zod';
import {
  amountCentsSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  noteSchema,
  timestampSchema,
} from '../../http/field-schemas.ts';
import { LIMITS } from '../../limits.ts';
import { entryKindSchema, odometerKmSchema } from './registry.ts';

export const createdByShape = {
  createdBy: idSchema.nullable().describe("null once the creator's account is deleted."),
};

export const receiptKeySchema = createTextSchema(80)
  .nullable()
  .describe('Identifies the source document, such as by its access key, so that a second reading is recognized.');

export const entryDataSchema = z
  .object({
    tripId: idSchema.nullable(),
    categoryId: idSchema,
    kind: entryKindSchema,
    amountCents: amountCentsSchema,
    currency: z.literal('BRL'),
    occurredAt: timestampSchema,
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    placeName: createTextSchema(LIMITS.maxNameLength).nullable(),
    note: noteSchema,
    source: z.enum(['manual', 'photo', 'voice', 'text', 'pdf']),
    liters: z.number().positive().max(LIMITS.maxLiters).nullable().optional(),
    odometerKm: odometerKmSchema.nullable().optional(),
    fullTank: z.boolean().optional(),
    truckId: idSchema.nullable().optional().describe('The truck that was refuelled, for a fuel entry without a trip.'),
    paidByDriverId: idSchema.nullable().optional().describe("Set when the expense came out of this driver's pocket."),
    receiptKey: receiptKeySchema.optional(),
  })
  .meta({ id: 'EntryData' });

export const attachmentDataSchema = z
  .object({
    entryId: idSchema,
    mime: z.enum(['image/jpeg', 'application/pdf']),
    storageKey: idSchema,
    sizeBytes: z.int().min(1).max(LIMITS.maxMediaBytes),
  })
  .meta({ id: 'AttachmentData' });

export const entryRecordSchema = entryDataSchema.required().extend(createdByShape).meta({ id: 'EntryRecord' });
export const attachmentRecordSchema = attachmentDataSchema.required().meta({ id: 'AttachmentRecord' });
