import { z } from 'zod';
import { attachmentDataSchema, attachmentRecordSchema, entryDataSchema, entryRecordSchema } from './entry.ts';
import {
  cashAdvanceDataSchema,
  cashAdvanceRecordSchema,
  paymentDataSchema,
  paymentRecordSchema,
  settlementDataSchema,
  settlementRecordSchema,
} from './payment.ts';
import {
  categoryDataSchema,
  categoryRecordSchema,
  clientDataSchema,
  clientRecordSchema,
  driverDataSchema,
  driverRecordSchema,
  trailerDataSchema,
  trailerRecordSchema,
  truckDataSchema,
  truckRecordSchema,
} from './registry.ts';
import { tripDataSchema, tripRecordSchema } from './trip.ts';

/** Ordered parents first. */
export const RECORD_SCHEMAS = {
  truck: { data: truckDataSchema, record: truckRecordSchema },
  trailer: { data: trailerDataSchema, record: trailerRecordSchema },
  client: { data: clientDataSchema, record: clientRecordSchema },
  driver: { data: driverDataSchema, record: driverRecordSchema },
  category: { data: categoryDataSchema, record: categoryRecordSchema },
  trip: { data: tripDataSchema, record: tripRecordSchema },
  entry: { data: entryDataSchema, record: entryRecordSchema },
  attachment: { data: attachmentDataSchema, record: attachmentRecordSchema },
  payment: { data: paymentDataSchema, record: paymentRecordSchema },
  cashAdvance: { data: cashAdvanceDataSchema, record: cashAdvanceRecordSchema },
  settlement: { data: settlementDataSchema, record: settlementRecordSchema },
} as const;

export type RecordType = keyof typeof RECORD_SCHEMAS;

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];
export const recordTypeSchema = z.enum(RECORD_TYPES).meta({ id: 'RecordType' });

/** What a phone pushes for a record type. */
export type RecordData<Type extends RecordType> = z.infer<(typeof RECORD_SCHEMAS)[Type]['data']>;
