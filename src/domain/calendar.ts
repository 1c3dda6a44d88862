// A day key is "2027-01-08" and a month key is "2027-01". Like timestamps (ISO 8601 in UTC, with milliseconds),
// they sort as strings.

export const DAY_MS = 24 * 60 * 60 * 1000;

export function addDaysToKey(dayKey: string, dayCount: number): string {
  return new Date(Date.parse(dayKey) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `toDayKey` is the earlier day. */
export function countDaysBetween(fromDayKey: string, toDayKey: string): number {
  return (Date.parse(toDayKey) - Date.parse(fromDayKey)) / DAY_MS;
}

export function addMonthsToKey(monthKey: string, monthCount: number): string {
  const date = new Date(`${monthKey}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

export function classifyDay(dayKey: string, todayKey: string): 'today' | 'yesterday' | 'tomorrow' | 'other' {
  const dayCount = countDaysBetween(todayKey, dayKey);
  if (dayCount === 0) return 'today';
  if (dayCount === -1) return 'yesterday';
  return dayCount === 1 ? 'tomorrow' : 'other';
}
