import { router, useLocalSearchParams } from 'expo-router';
import { parsePeriodParams } from '@/components/periods/period-params';
import { useDates } from '@/components/use-dates';
import { createMonthPeriod, type Period } from '@/domain/periods';

function setPeriod({ startDate, endDate }: Period): void {
  router.setParams({ startDate, endDate });
}

/** Kept in the URL, so that Home and Reopen can choose it. The current month without valid parameters. */
export function useSettlementPeriod(): [Period, (period: Period) => void] {
  const { timeZone, todayKey } = useDates();
  const period = parsePeriodParams(useLocalSearchParams(), timeZone);
  return [period ?? createMonthPeriod(todayKey.slice(0, 7), timeZone), setPeriod];
}
