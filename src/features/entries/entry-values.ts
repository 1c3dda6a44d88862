import * as z from 'zod/mini';
import { LIMITS } from '@/api/generated/limits';
import {
  createAmountSchema,
  createCheckedTextSchema,
  createNumberSchema,
  createTextSchema,
  type SchemaContext,
} from '@/components/form/field-schemas';
import type { ReceiptChanges } from '@/data/media/receipt-changes';
import { exceedsFutureLimit } from '@/domain/future-limit';
import { parseAmountCents } from '@/domain/money';
import { formatDecimalInput, parseDecimal } from '@/domain/numbers';
import type { EntryLocation } from '@/domain/places';
import type { Entry, EntryKind, Language } from '@/domain/records';
import { formatAmountText } from './amount-text';

/** The fields of an entry that the form edits. */
export type EntryFields = EntryLocation &
  Pick<Entry, 'kind' | 'categoryId' | 'amountCents' | 'occurredAt' | 'tripId' | 'note' | 'paidByDriverId'> &
  Pick<Entry, 'liters' | 'odometerKm' | 'fullTank' | 'truckId'>;

export type InitialFields = Pick<EntryFields, 'kind' | 'categoryId' | 'occurredAt' | 'tripId'> &
  Partial<Omit<EntryFields, 'amountCents'>> & { amountCents?: number | null };

export interface EntryValues extends Pick<
  EntryFields,
  'kind' | 'categoryId' | 'occurredAt' | 'tripId' | 'note' | 'paidByDriverId' | 'fullTank' | 'truckId'
> {
  amount: string;
  liters: string;
  odometer: string;
  /** `current` is resolved at Save, or when the position arrives after it. */
  location: EntryLocation | 'current';
  receipts: ReceiptChanges;
}

export const NO_LOCATION: EntryLocation = { lat: null, lng: null, placeName: null };
export const DEFAULT_CATEGORY_IDS: Record<EntryKind, string> = { expense: 'fuel', revenue: 'freight' };

export function createEntryValues(fields: InitialFields, language: Language): EntryValues {
  const { lat = null, lng = null, placeName = null } = fields;
  return {
    kind: fields.kind,
    categoryId: fields.categoryId,
    amount: formatAmountText(fields.amountCents ?? null, language),
    liters: formatDecimalInput(fields.liters ?? null, language),
    odometer: formatDecimalInput(fields.odometerKm ?? null, language),
    fullTank: fields.fullTank ?? false,
    truckId: fields.truckId ?? null,
    occurredAt: fields.occurredAt,
    tripId: fields.tripId,
    location: { lat, lng, placeName },
    note: fields.note ?? '',
    paidByDriverId: fields.paidByDriverId ?? null,
    receipts: { addedFiles: [], removedIds: [] },
  };
}

/** Tells `withForm` the type of the values; the screen supplies the real ones. */
export const ENTRY_FORM_OPTIONS = {
  defaultValues: createEntryValues({ kind: 'expense', categoryId: 'fuel', occurredAt: '', tripId: null }, 'en'),
};

/** The fuel fields are checked only while they show. */
export function createEntrySchema(
  context: SchemaContext,
  getTimestamp: () => string,
): z.ZodMiniType<unknown, EntryValues> {
  const commonSchema = z.object({
    amount: createAmountSchema(context),
    note: createTextSchema(context, { maxLength: LIMITS.maxNoteLength }),
    occurredAt: createCheckedTextSchema((occurredAt) =>
      exceedsFutureLimit(occurredAt, getTimestamp()) ? context.t('entries.dateTooLate') : undefined,
    ),
  });
  const fuelSchema = z.extend(commonSchema, {
    liters: createNumberSchema(context, { min: 0.1, max: LIMITS.maxLiters }),
    odometer: createNumberSchema(context, { min: 0, max: LIMITS.maxOdometerKm }),
  });
  return z.custom<EntryValues>().check(
    z.superRefine((values, refinement) => {
      const { error } = (values.categoryId === 'fuel' ? fuelSchema : commonSchema).safeParse(values);
      for (const { message, path } of error?.issues ?? []) refinement.addIssue({ code: 'custom', message, path });
    }),
  );
}

export function parseLiters(text: string): number | null {
  return parseDecimal(text, LIMITS.maxLiters);
}

/** `values` must be valid. What the form hides for this category, kind or trip is cleared. */
export function readEntryFields(values: EntryValues, currentLocation: EntryLocation | null): EntryFields {
  const { kind, categoryId, occurredAt, tripId } = values;
  const isFuel = categoryId === 'fuel';
  const odometerKm = isFuel ? parseDecimal(values.odometer, LIMITS.maxOdometerKm) : null;
  return {
    kind,
    categoryId,
    occurredAt,
    tripId,
    amountCents: parseAmountCents(values.amount) ?? 0,
    ...(values.location === 'current' ? (currentLocation ?? NO_LOCATION) : values.location),
    note: values.note.trim(),
    paidByDriverId: kind === 'expense' ? values.paidByDriverId : null,
    liters: isFuel ? parseLiters(values.liters) : null,
    odometerKm: odometerKm === null ? null : Math.round(odometerKm),
    fullTank: isFuel && values.fullTank,
    truckId: isFuel && tripId === null ? values.truckId : null,
  };
}

/** An edit writes only these, so that it keeps what another phone changed in the other fields meanwhile. */
export function pickChangedFields(initialFields: EntryFields, fields: EntryFields): Partial<EntryFields> {
  const changedFields = Object.entries(fields).filter(
    ([name, value]) => value !== initialFields[name as keyof EntryFields],
  );
  // The server refuses a category of the other kind, so the two travel together.
  const isRecategorized = fields.categoryId !== initialFields.categoryId;
  return { ...Object.fromEntries(changedFields), ...(isRecategorized && { kind: fields.kind }) };
}
