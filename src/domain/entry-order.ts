import type { Period } from './periods';
import type { Entry } from './records';

// `sortedEntries`, here and elsewhere, are newest first, as the record store lists them.

/** How many entries occurred at or after `timestamp`, by binary search. */
export function countEntriesSince(sortedEntries: readonly Entry[], timestamp: string): number {
  let low = 0;
  let high = sortedEntries.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedEntries[middle]?.occurredAt ?? '') >= timestamp) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function sliceEntriesByPeriod(sortedEntries: readonly Entry[], period: Period): Entry[] {
  return sortedEntries.slice(
    countEntriesSince(sortedEntries, period.end),
    countEntriesSince(sortedEntries, period.start),
  );
}
