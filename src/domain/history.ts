import { getSignedAmountCents } from './money';
import { isInPeriod, type Period } from './periods';
import type { Entry, EntryKind } from './records';
import { compareStrings } from './text-folding';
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

/** Filtering and searching keep the order, so sort once per change of the records rather than per keystroke. */
export function sortEntriesNewestFirst(entries: readonly Entry[]): Entry[] {
  return [...entries].sort((a, b) => compareStrings(b.occurredAt, a.occurredAt) || compareStrings(a.id, b.id));
}

export function filterEntries(entries: readonly Entry[], { tripId, categoryId, kind, period }: EntryFilters): Entry[] {
  return entries.filter(
    (entry) =>
      (!tripId || entry.tripId === tripId) &&
      (!categoryId || entry.categoryId === categoryId) &&
      (!kind || entry.kind === kind) &&
      (!period || isInPeriod(entry.occurredAt, period)),
  );
}

/** `sortedEntries` are newest first. */
export function groupEntriesByDay(sortedEntries: readonly Entry[], timeZone: string): DayGroup[] {
  const groups: DayGroup[] = [];
  let group: DayGroup | undefined;
  let dayStart = '';
  for (const entry of sortedEntries) {
    if (!group || entry.occurredAt < dayStart) {
      group = { dayKey: getDayKey(entry.occurredAt, timeZone), totalCents: 0, entries: [] };
      dayStart = createTimestamp(group.dayKey, '00:00', timeZone);
      groups.push(group);
    }
    group.entries.push(entry);
    group.totalCents += getSignedAmountCents(entry);
  }
  return groups;
}
