import { z } from 'zod';
import type { Endpoint } from '../http/endpoint.ts';
import { idSchema, timestampSchema } from '../http/field-schemas.ts';
import { LIMITS } from '../limits.ts';
import { RECORD_SCHEMAS, RECORD_TYPES, recordTypeSchema } from './schemas/record-types.ts';

export const changeSchema = z
  .object({
    type: recordTypeSchema,
    id: idSchema,
    updatedAt: timestampSchema,
    deleted: z.boolean(),
    data: z.unknown().optional().describe("The type's `...Data` schema; ignored when deleted."),
    restored: z
      .object({
        createdBy: idSchema.nullable().optional().describe('The creator of an entry or payment.'),
        odometerReadAt: timestampSchema.optional().describe("A truck's odometerKm includes the trips finished before."),
      })
      .optional()
      .describe("After a restore from a backup: what the owner's phone knows of the record's server-owned state."),
  })
  .meta({ id: 'Change' });

const syncRecordSchema = z
  .object({
    type: recordTypeSchema,
    id: idSchema,
    updatedAt: timestampSchema,
    deleted: z.boolean(),
    data: z
      .union(RECORD_TYPES.map((type) => RECORD_SCHEMAS[type].record))
      .nullable()
      .describe('null when deleted.'),
  })
  .meta({ id: 'SyncRecord' });

const changeResultSchema = z
  .object({
    type: z.string(),
    id: z.string(),
    status: z.enum(['applied', 'superseded', 'rejected']),
    code: z
      .enum(['missing_parent', 'clock_skew', 'plan_limit', 'invalid', 'forbidden'])
      .meta({ id: 'RejectionCode' })
      .nullable(),
    field: z.string().optional().describe('The field that caused the rejection.'),
    message: z.string().optional(),
    record: syncRecordSchema.nullable().describe('The stored record; null when rejected or not visible to the caller.'),
  })
  .meta({ id: 'ChangeResult' });

export type Change = z.infer<typeof changeSchema>;
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type ChangeResult = z.infer<typeof changeResultSchema>;

export const syncEndpoints = {
  pushChanges: {
    method: 'post',
    path: '/sync',
    summary: 'Applies changes, parents first; an invalid change is rejected alone',
    access: 'user',
    allowsArchivedDriver: true,
    maxBodyBytes: 32 * 1024 * 1024,
    body: z.object({
      changes: z.array(z.unknown().describe('A `Change`, validated on its own.')).max(LIMITS.maxChangesPerPush),
    }),
    status: 200,
    response: z.object({ serverTime: timestampSchema, results: z.array(changeResultSchema) }),
    errorCodes: ['access_revoked'],
  },
  pullRecords: {
    method: 'get',
    path: '/sync',
    summary: 'Gives the records that changed after a cursor',
    access: 'user',
    query: z.object({ since: z.string().max(200).optional() }),
    status: 200,
    response: z.object({
      records: z.array(syncRecordSchema),
      cursor: z.string(),
      hasMore: z.boolean(),
      reset: z
        .boolean()
        .describe("The cursor is void: this page starts from the beginning and replaces the phone's records."),
      epoch: z.string().describe('Changes when the database is restored from a backup.'),
      serverTime: timestampSchema,
    }),
    errorCodes: ['access_revoked'],
  },
} as const satisfies Record<string, Endpoint>;
