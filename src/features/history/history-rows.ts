import { groupEntriesByDay } from '@/domain/history';
import type { Entry } from '@/domain/records';

export const FIRST_PAGE_ENTRY_COUNT = 100;

export type HistoryRow =
  | { type: 'day'; key: string; dayKey: string; totalCents: number }
  | { type: 'entry'; key: string; entry: Entry; isFirst: boolean; isLast: boolean };

/** A header for each day and a row for each of its entries, for the newest days that hold `entryLimit` entries. */
export function listHistoryRows(sortedEntries: readonly Entry[], timeZone: string, entryLimit: number): HistoryRow[] {
  return groupEntriesByDay(sortedEntries, timeZone, entryLimit).flatMap(({ dayKey, totalCents, entries }) => [
    { type: 'day', key: `day:${dayKey}`, dayKey, totalCents },
    ...entries.map((entry, index): HistoryRow => ({
      type: 'entry',
      key: entry.id,
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ]);
}
