import * as z from 'zod/mini';
import { createCustomPeriod, type Period } from '@/domain/periods';

const dayKeySchema = z.iso.date().check(z.regex(/^(19|20)/));
const periodParamsSchema = z.object({ startDate: dayKeySchema, endDate: dayKeySchema });

/** Reads a route's `startDate` and `endDate`; null when either is missing or is not a day. */
export function parsePeriodParams(params: unknown, timeZone: string): Period | null {
  const { data } = periodParamsSchema.safeParse(params);
  return data ? createCustomPeriod(data.startDate, data.endDate, timeZone) : null;
}
