import { z } from 'zod';
import type { Endpoint } from '../http/endpoint.ts';
import {
  amountCentsSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../http/field-schemas.ts';
import { LIMITS } from '../limits.ts';
import { receiptKeySchema } from '../sync/schemas/entry.ts';
import { paymentTypeSchema } from '../sync/schemas/payment.ts';
import { entryKindSchema, licenceCategorySchema } from '../sync/schemas/registry.ts';

const draftSchema = z
  .object({
    kind: entryKindSchema,
    categoryId: idSchema,
    amountCents: amountCentsSchema.nullable().describe('null when unread or doubtful.'),
    occurredAt: timestampSchema,
    placeName: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    tripId: idSchema.nullable(),
    liters: z.number().nullable(),
    note: z.string(),
    odometerKm: z.int().optional(),
    fullTank: z.boolean().optional(),
    paymentType: paymentTypeSchema.optional(),
    receiptKey: receiptKeySchema.optional(),
  })
  .meta({ id: 'Draft' });

const assistantReplySchema = z
  .object({
    transcript: z.string().nullable(),
    simulated: z.boolean().optional().describe("The transcript is a development stand-in's, not the user's speech."),
    drafts: z.array(draftSchema),
  })
  .meta({ id: 'AssistantReply' });

const licenceFieldsSchema = z
  .object({
    name: z.string().nullable(),
    licenceNumber: z.string().nullable(),
    licenceCategory: licenceCategorySchema.nullable(),
    licenceExpiry: dateSchema.nullable(),
  })
  .meta({ id: 'LicenceFields' });

export type Draft = z.infer<typeof draftSchema>;
export type AssistantReply = z.infer<typeof assistantReplySchema>;
export type LicenceFields = z.infer<typeof licenceFieldsSchema>;

const READING_ERROR_CODES = [
  'not_found',
  'plan_limit',
  'damaged_file',
  'password_protected_pdf',
  'too_many_pages',
  'image_too_large',
  'no_text_found',
  'processing_failed',
  'queue_full',
  'service_unavailable',
] as const;

export const assistantEndpoints = {
  sendMessage: {
    method: 'post',
    path: '/assistant/messages',
    summary: 'Turns text, a photo, a PDF or a voice note into drafts; idempotent by id',
    access: 'user',
    body: z.object({
      id: idSchema,
      text: createTextSchema(LIMITS.maxMessageLength).nullish(),
      mediaKey: idSchema.nullish(),
      language: languageSchema.default('pt-BR'),
      sentAt: timestampSchema,
      lat: latitudeSchema.nullish(),
      lng: longitudeSchema.nullish(),
    }),
    status: 200,
    response: assistantReplySchema,
    errorCodes: [...READING_ERROR_CODES, 'no_speech_found'],
  },
  readLicence: {
    method: 'post',
    path: '/assistant/licence',
    summary: "Reads a driver's licence (CNH) and deletes its photo",
    access: 'owner',
    body: z.object({ mediaKey: idSchema }),
    status: 200,
    response: licenceFieldsSchema,
    errorCodes: READING_ERROR_CODES,
  },
} as const satisfies Record<string, Endpoint>;
