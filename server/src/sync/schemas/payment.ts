import { z } from 'zod';
import { amountCentsSchema, dateSchema, idSchema, noteSchema, timestampSchema } from '../../http/field-schemas.ts';
import { createdByShape, receiptKeySchema } from './entry.ts';

const MAX_SETTLEMENT_ITEM_COUNT = 5_000;

export const paymentTypeSchema = z.enum(['advance', 'balance']).meta({ id: 'PaymentType' });

/** Money received against a trip's freight. It never changes profit. */
export const paymentDataSchema = z
  .object({
    tripId: idSchema,
    paymentType: paymentTypeSchema,
    amountCents: amountCentsSchema,
    paidAt: timestampSchema,
    note: noteSchema,
    receiptKey: receiptKeySchema.optional(),
  })
  .meta({ id: 'PaymentData' });

/** Money that the owner gave a driver ahead of a settlement. */
export const cashAdvanceDataSchema = z
  .object({ driverId: idSchema, amountCents: amountCentsSchema, paidAt: timestampSchema, note: noteSchema })
  .meta({ id: 'CashAdvanceData' });

const settlementItemSchema = z
  .object({
    type: z.enum(['commission', 'expense', 'cashAdvance']),
    sourceId: idSchema.describe('The id of the trip, entry or cash advance.'),
    amountCents: amountCentsSchema,
  })
  .meta({ id: 'SettlementItem' });

/** While `status` is closed, the server keeps the entry `commission-<tripId>` for each commission item. */
export const settlementDataSchema = z
  .object({
    driverId: idSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    status: z.enum(['open', 'closed']),
    closedAt: timestampSchema.nullable(),
    items: z.array(settlementItemSchema).max(MAX_SETTLEMENT_ITEM_COUNT),
  })
  .meta({ id: 'SettlementData' });

export const paymentRecordSchema = paymentDataSchema.required().extend(createdByShape).meta({ id: 'PaymentRecord' });
export const cashAdvanceRecordSchema = cashAdvanceDataSchema.required().meta({ id: 'CashAdvanceRecord' });
export const settlementRecordSchema = settlementDataSchema.required().meta({ id: 'SettlementRecord' });
