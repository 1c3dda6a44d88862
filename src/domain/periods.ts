import { addDaysToKey, addMonthsToKey, countDaysBetween } from './calendar';
import { createTimestamp } from './time-zone';

export interface Period {
  /** The first and the last day, both included, as day keys. */
  startDate: string;
  endDate: string;
  /** The same days as timestamps: `start` is included and `end` is not. */
  start: string;
  end: string;
  /** Set when the period is exactly one calendar month. */
  monthKey: string | null;
}

function getLastDayKey(monthKey: string): string {
  return addDaysToKey(`${addMonthsToKey(monthKey, 1)}-01`, -1);
}

/** The two days may come in either order. */
export function createCustomPeriod(firstDayKey: string, lastDayKey: string, timeZone: string): Period {
  const [startDate, endDate] = firstDayKey <= lastDayKey ? [firstDayKey, lastDayKey] : [lastDayKey, firstDayKey];
  const monthKey = startDate.slice(0, 7);
  return {
    startDate,
    endDate,
    start: createTimestamp(startDate, '00:00', timeZone),
    end: createTimestamp(addDaysToKey(endDate, 1), '00:00', timeZone),
    monthKey: startDate === `${monthKey}-01` && endDate === getLastDayKey(monthKey) ? monthKey : null,
  };
}

export function createMonthPeriod(monthKey: string, timeZone: string): Period {
  return createCustomPeriod(`${monthKey}-01`, getLastDayKey(monthKey), timeZone);
}

export function isCalendarYear({ startDate, endDate }: Period): boolean {
  const year = startDate.slice(0, 4);
  return startDate === `${year}-01-01` && endDate === `${year}-12-31`;
}

/** The previous month for a month and year for a year; otherwise as many days, ending on the day before `period`. */
export function getPreviousPeriod(period: Period, timeZone: string): Period {
  if (period.monthKey) return createMonthPeriod(addMonthsToKey(period.monthKey, -1), timeZone);
  const endDate = addDaysToKey(period.startDate, -1);
  if (isCalendarYear(period)) return createCustomPeriod(`${endDate.slice(0, 4)}-01-01`, endDate, timeZone);
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  return createCustomPeriod(addDaysToKey(period.startDate, -dayCount), endDate, timeZone);
}

/** The previous period. While `period` is not over, only as many of its days as have passed, today included. */
export function getComparisonPeriod(period: Period, todayKey: string, timeZone: string): Period {
  const previousPeriod = getPreviousPeriod(period, timeZone);
  if (todayKey < period.startDate || todayKey > period.endDate) return previousPeriod;
  const sameDayKey = addDaysToKey(previousPeriod.startDate, countDaysBetween(period.startDate, todayKey));
  return sameDayKey < previousPeriod.endDate
    ? createCustomPeriod(previousPeriod.startDate, sameDayKey, timeZone)
    : previousPeriod;
}

export function isInPeriod(timestamp: string | null, period: Period): boolean {
  return timestamp !== null && timestamp >= period.start && timestamp < period.end;
}
