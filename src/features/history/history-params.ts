import * as z from 'zod/mini';
import { parsePeriodParams } from '@/components/periods/period-params';
import type { EntryFilters } from '@/domain/history';

const idSchema = z.catch(z.optional(z.string()), undefined);
const paramsSchema = z.object({
  tripId: idSchema,
  categoryId: idSchema,
  kind: z.catch(z.optional(z.enum(['expense', 'revenue'])), undefined),
});

/** A param that is not valid filters nothing. */
export function parseHistoryParams(params: object, timeZone: string): EntryFilters {
  return { ...paramsSchema.parse(params), period: parsePeriodParams(params, timeZone) };
}
