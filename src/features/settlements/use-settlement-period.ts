import { router, useLocalSearchParams } from 'expo-router';
import * as z from 'zod/mini';
import { useDates } from '@/components/use-dates';
import { createCustomPeriod, createMonthPeriod, type Period } from '@/domain/periods';

const paramsSchema = z.object({ startDate: z.iso.date(), endDate: z.iso.date() });

function setPeriod({ startDate, endDate }: Period): void {
  router.setParams({ startDate, endDate });
}

/** Kept in the URL, so that Home and Reopen can choose it. The current month without valid parameters. */
export function useSettlementPeriod(): [Period, (period: Period) => void] {
  const { timeZone, todayKey } = useDates();
  const { data: days } = paramsSchema.safeParse(useLocalSearchParams());
  const period = days
    ? createCustomPeriod(days.startDate, days.endDate, timeZone)
    : createMonthPeriod(todayKey.slice(0, 7), timeZone);
  return [period, setPeriod];
}
