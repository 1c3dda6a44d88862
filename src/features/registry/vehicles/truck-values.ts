import { z } from 'zod/mini';
import { LIMITS } from '@/api/generated/limits';
import {
  createCheckedTextSchema,
  createNumberSchema,
  createTextSchema,
  type SchemaContext,
} from '@/components/form/field-schemas';
import type { RecordInput } from '@/data/commands/record-input';
import { formatNumber, parseDecimal } from '@/domain/numbers';
import { normalizePlate } from '@/domain/plates';
import type { Language, Truck } from '@/domain/records';

interface TruckValues {
  plate: string;
  model: string;
  year: string;
  odometerKm: string;
}

export function createTruckValues(truck: Truck | undefined, language: Language): TruckValues {
  return {
    plate: truck?.plate ?? '',
    model: truck?.model ?? '',
    year: String(truck?.year ?? ''),
    odometerKm: truck?.odometerKm ? formatNumber(truck.odometerKm, language) : '',
  };
}

export function createTruckSchema(
  context: SchemaContext,
  plateSchema: z.ZodMiniString<string>,
  todayKey: string,
): z.ZodMiniType<TruckValues, TruckValues> {
  // Next year's models are sold this year.
  const yearRange = { min: LIMITS.minTruckYear, max: Number(todayKey.slice(0, 4)) + 1 };
  return z.object({
    plate: plateSchema,
    model: createTextSchema(context),
    year: createCheckedTextSchema((text) => {
      const isInRange = Number(text) >= yearRange.min && Number(text) <= yearRange.max;
      return text === '' || isInRange ? undefined : context.t('registry.truck.yearRange', yearRange);
    }),
    odometerKm: createNumberSchema(context, { min: 0, max: LIMITS.maxOdometerKm }),
  });
}

export function parseTruckValues({ plate, model, year, odometerKm }: TruckValues): RecordInput<'truck'> {
  return {
    plate: normalizePlate(plate),
    model: model.trim(),
    year: year === '' ? null : Number(year),
    odometerKm: Math.round(parseDecimal(odometerKm, LIMITS.maxOdometerKm) ?? 0),
  };
}
