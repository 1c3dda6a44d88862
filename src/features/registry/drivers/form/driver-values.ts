import { isExists } from 'date-fns/isExists';
import { z } from 'zod/mini';
import type { ResponseBody } from '@/api/api-client';
import {
  createCheckedTextSchema,
  createNumberSchema,
  createTextSchema,
  type SchemaContext,
} from '@/components/form/field-schemas';
import type { RecordInput } from '@/data/commands/record-input';
import { formatNumericDate } from '@/domain/date-format';
import { normalizeLicenceNumber } from '@/domain/licences';
import { formatDecimalInput, parseDecimal } from '@/domain/numbers';
import type { Driver, Language } from '@/domain/records';

export type LicenceFields = ResponseBody<'readLicence'>;

export interface DriverValues extends Pick<Driver, 'name' | 'licenceCategory' | 'commissionBase'> {
  licenceNumber: string;
  /** "15/05/2035" in both languages, as the licence prints it. */
  licenceExpiry: string;
  commissionPercent: string;
}

const MAX_PERCENT = 100;
const BASIS_POINTS_PER_PERCENT = 100;
const EXPIRY_PATTERN = /^(\d{2})\/(\d{2})\/((?:19|20)\d{2})$/;

export function formatExpiry(dayKey: string): string {
  return formatNumericDate(dayKey, 'pt-BR');
}

/** The day key; null when `text` is incomplete or names no day of the calendar. */
export function parseExpiry(text: string): string | null {
  const [, day, month, year] = EXPIRY_PATTERN.exec(text) ?? [];
  return isExists(Number(year), Number(month) - 1, Number(day)) ? `${year}-${month}-${day}` : null;
}

export function createDriverValues(driver: Driver | undefined, language: Language): DriverValues {
  const basisPoints = driver?.commissionBasisPoints;
  return {
    name: driver?.name ?? '',
    licenceNumber: driver?.licenceNumber ?? '',
    licenceCategory: driver?.licenceCategory ?? null,
    licenceExpiry: driver?.licenceExpiry ? formatExpiry(driver.licenceExpiry) : '',
    commissionPercent: formatDecimalInput(basisPoints ? basisPoints / BASIS_POINTS_PER_PERCENT : null, language),
    commissionBase: driver?.commissionBase ?? 'gross',
  };
}

export function createDriverSchema(context: SchemaContext): z.ZodMiniType<DriverValues, DriverValues> {
  return z.object({
    name: createTextSchema(context, { isRequired: true }),
    licenceNumber: z.string(),
    licenceCategory: z.custom<DriverValues['licenceCategory']>(),
    licenceExpiry: createCheckedTextSchema((text) =>
      text === '' || parseExpiry(text) ? undefined : context.t('registry.licence.expiryInvalid'),
    ),
    commissionPercent: createNumberSchema(context, { min: 0, max: MAX_PERCENT }),
    commissionBase: z.custom<DriverValues['commissionBase']>(),
  });
}

export function parseDriverValues(values: DriverValues): RecordInput<'driver'> {
  const percent = parseDecimal(values.commissionPercent, MAX_PERCENT) ?? 0;
  return {
    name: values.name.trim(),
    licenceNumber: normalizeLicenceNumber(values.licenceNumber) || null,
    licenceCategory: values.licenceCategory,
    licenceExpiry: parseExpiry(values.licenceExpiry),
    commissionBasisPoints: Math.round(percent * BASIS_POINTS_PER_PERCENT) || null,
    commissionBase: values.commissionBase,
  };
}
