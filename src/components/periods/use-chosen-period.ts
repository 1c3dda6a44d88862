import { useMemo, useState } from 'react';
import { createCustomPeriod, createMonthPeriod, type Period } from '@/domain/periods';
import { useDates } from '../use-dates';

/** The current month until the user chooses a period. It follows the turn of a month and a change of time zone. */
export function useChosenPeriod(): [Period, (period: Period) => void] {
  const { timeZone, todayKey } = useDates();
  const currentMonthKey = todayKey.slice(0, 7);
  const [chosenPeriod, setChosenPeriod] = useState<Period | null>(null);
  const period = useMemo(
    () =>
      chosenPeriod
        ? createCustomPeriod(chosenPeriod.startDate, chosenPeriod.endDate, timeZone)
        : createMonthPeriod(currentMonthKey, timeZone),
    [chosenPeriod, currentMonthKey, timeZone],
  );
  return [period, setChosenPeriod];
}
