import { z } from 'zod';
import { LIMITS } from '../limits.ts';

/** PostgreSQL stores neither NUL nor unpaired surrogates, and one such value would fail a whole batch. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'must not contain NUL or an unpaired surrogate');
}

function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function isInSupportedYearRange(isoText: string): boolean {
  return isoText >= '1970' && isoText < '2200';
}

const YEAR_RANGE_MESSAGE = 'year must be between 1970 and 2199';

export const idSchema = z.string().regex(/^[\w.:-]{1,160}$/);
export const nameSchema = createTextSchema(LIMITS.maxNameLength).trim().min(1);
export const noteSchema = createTextSchema(LIMITS.maxNoteLength);
export const timestampSchema = z.iso.datetime().refine(isInSupportedYearRange, YEAR_RANGE_MESSAGE);
export const dateSchema = z.iso.date().refine(isInSupportedYearRange, YEAR_RANGE_MESSAGE);
export const timeZoneSchema = z.string().max(64).refine(isSupportedTimeZone, 'must be an IANA time zone');
export const languageSchema = z.enum(['pt-BR', 'en']).meta({ id: 'Language' });
export const amountCentsSchema = z.int().min(1).max(LIMITS.maxAmountCents);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema }).meta({ id: 'Coordinates' });
