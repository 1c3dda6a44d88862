import * as z from 'zod/mini';
import { LIMITS } from '@/api/generated/limits';
import { createAmountSchema, createNumberSchema, type SchemaContext } from '@/components/form/field-schemas';
import type { RecordStore } from '@/data/records/record-store';
import { formatMoney } from '@/domain/money';
import { parseFreight, type TripFormValues } from './trip-form-values';

const MIN_CARGO_TONNES = 0.001;

type FieldErrors = Partial<Record<keyof TripFormValues, string>>;

function findTextError(schema: z.ZodMiniString<string>, text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0]?.message;
}

/** Only the fields of the chosen mode count. */
function findFreightErrors(context: SchemaContext, values: TripFormValues): FieldErrors {
  const { t, language } = context;
  if (values.freightMode === 'total') {
    if (values.freight.trim() === '') return { freight: t('trips.form.errors.freight') };
    return { freight: findTextError(createAmountSchema(context, { allowsZero: true }), values.freight) };
  }
  const cargoSchema = createNumberSchema(context, {
    min: MIN_CARGO_TONNES,
    max: LIMITS.maxCargoTonnes,
    isRequired: true,
  });
  const isOverLimit = (parseFreight(values)?.freightCents ?? 0) > LIMITS.maxAmountCents;
  return {
    cargoTonnes: findTextError(cargoSchema, values.cargoTonnes),
    ratePerTonne: isOverLimit
      ? t('trips.form.errors.freightMax', { max: formatMoney(LIMITS.maxAmountCents, language) })
      : findTextError(createAmountSchema(context), values.ratePerTonne),
  };
}

/** Looks the truck and the driver up in `records`, since either can be deleted while the form is open. */
export function createTripSchema(
  context: SchemaContext,
  records: RecordStore,
): z.ZodMiniType<TripFormValues, TripFormValues> {
  const { t } = context;
  return z.custom<TripFormValues>().check(
    z.superRefine((values, refinement) => {
      const errors: FieldErrors = findFreightErrors(context, values);
      if (!values.origin) errors.origin = t('trips.form.errors.origin');
      if (!values.destination) errors.destination = t('trips.form.errors.destination');
      if (!records.getRecord('truck', values.truckId ?? '')) errors.truckId = t('trips.form.errors.truck');
      if (!records.getRecord('driver', values.driverId ?? '')) errors.driverId = t('trips.form.errors.driver');
      for (const [name, message] of Object.entries(errors)) {
        if (message !== undefined) refinement.addIssue({ code: 'custom', path: [name], message });
      }
    }),
  );
}
