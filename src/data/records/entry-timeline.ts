import type { Period } from '@/domain/periods';
import type { Entry } from '@/domain/records';
import { GroupIndex } from './group-index';

const MAX_CACHED_RANGE_COUNT = 64;
const ALL_TIME = { start: '0000', end: '9999' };

type TimeRange = Pick<Period, 'start' | 'end'>;

export function compareEntriesNewestFirst(first: Entry, second: Entry): number {
  if (first.occurredAt !== second.occurredAt) return first.occurredAt < second.occurredAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

function getUtcMonth(timestamp: string): string {
  return timestamp.slice(0, 7);
}

/** Entries newest first, indexed by UTC month so that the index does not depend on the account's time zone. */
export class EntryTimeline {
  private readonly entriesByMonth = new GroupIndex<Entry>(
    (entry) => getUtcMonth(entry.occurredAt),
    compareEntriesNewestFirst,
  );
  private readonly cachedRanges = new Map<string, TimeRange & { entries: readonly Entry[] }>();

  add(entry: Entry): void {
    this.entriesByMonth.add(entry);
    this.invalidateRanges(entry.occurredAt);
  }

  remove(entry: Entry): void {
    this.entriesByMonth.remove(entry);
    this.invalidateRanges(entry.occurredAt);
  }

  /** The array keeps its identity until an entry in the range changes. */
  listEntries({ start, end }: TimeRange = ALL_TIME): readonly Entry[] {
    const cacheKey = `${start}/${end}`;
    const entries = this.cachedRanges.get(cacheKey)?.entries ?? this.collectEntries({ start, end });
    // Re-inserting keeps the map in order of use, so the first key is the one to evict.
    this.cachedRanges.delete(cacheKey);
    this.cachedRanges.set(cacheKey, { start, end, entries });
    const [oldestKey = ''] = this.cachedRanges.keys();
    if (this.cachedRanges.size > MAX_CACHED_RANGE_COUNT) this.cachedRanges.delete(oldestKey);
    return entries;
  }

  listLatestEntries(entryCount: number): Entry[] {
    const entries: Entry[] = [];
    for (const month of this.listMonthsNewestFirst()) {
      if (entries.length === entryCount) break;
      entries.push(...this.entriesByMonth.get(month).slice(0, entryCount - entries.length));
    }
    return entries;
  }

  private collectEntries({ start, end }: TimeRange): Entry[] {
    const [firstMonth, lastMonth] = [getUtcMonth(start), getUtcMonth(end)];
    const monthlyEntries = this.listMonthsNewestFirst()
      .filter((month) => month >= firstMonth && month <= lastMonth)
      .map((month) => {
        const entries = this.entriesByMonth.get(month);
        const isBoundary = month === firstMonth || month === lastMonth;
        return isBoundary ? entries.filter(({ occurredAt }) => occurredAt >= start && occurredAt < end) : entries;
      });
    return ([] as Entry[]).concat(...monthlyEntries);
  }

  private listMonthsNewestFirst(): string[] {
    return this.entriesByMonth.listKeys().sort().reverse();
  }

  private invalidateRanges(timestamp: string): void {
    if (this.cachedRanges.size === 0) return;
    for (const [cacheKey, { start, end }] of this.cachedRanges) {
      if (timestamp >= start && timestamp < end) this.cachedRanges.delete(cacheKey);
    }
  }
}
