import { countEntriesSince } from './entry-order';
import { sumEntries } from './period-totals';
import { isInPeriod, type Period } from './periods';
import type { Entry, EntryKind } from './records';
import { createTimestamp, getDayKey } from './time-zone';

/** An absent or null field filters nothing. */
export interface EntryFilters {
  tripId?: string | null;
  categoryId?: string | null;
  kind?: EntryKind | null;
  period?: Period | null;
}

export interface DayGroup {
  dayKey: string;
  /** Revenue minus expenses. */
  totalCents: number;
  entries: Entry[];
}

export function filterEntries(
  entries: readonly Entry[],
  { tripId, categoryId, kind, period }: EntryFilters,
): readonly Entry[] {
  if (!tripId && !categoryId && !kind && !period) return entries;
  return entries.filter(
    (entry) =>
      (!tripId || entry.tripId === tripId) &&
      (!categoryId || entry.categoryId === categoryId) &&
      (!kind || entry.kind === kind) &&
      (!period || isInPeriod(entry.occurredAt, period)),
  );
}

/** `sortedEntries` are newest first. Stops after the day that reaches `entryLimit`, so every day's total is whole. */
export function groupEntriesByDay(
  sortedEntries: readonly Entry[],
  timeZone: string,
  entryLimit = Infinity,
): DayGroup[] {
  const groups: DayGroup[] = [];
  let startIndex = 0;
  for (let entry = sortedEntries[0]; entry && startIndex < entryLimit; entry = sortedEntries[startIndex]) {
    const dayKey = getDayKey(entry.occurredAt, timeZone);
    const dayStart = createTimestamp(dayKey, '00:00', timeZone);
    // The lower limit ends the loop even for a list that is out of order.
    const endIndex = Math.max(countEntriesSince(sortedEntries, dayStart), startIndex + 1);
    const entries = sortedEntries.slice(startIndex, endIndex);
    groups.push({ dayKey, totalCents: sumEntries(entries).profitCents, entries });
    startIndex = endIndex;
  }
  return groups;
}
