import { DAY_MS } from './calendar';

// @date-fns/tz needs `timeZoneName: 'longOffset'`, which Hermes does not implement alike on both platforms.
// The offset is therefore derived from numeric date fields.

const WEEK_MS = 7 * DAY_MS;
const NUMERIC_FIELDS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
} as const;

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  offsetMsByWeek: Map<number, number>;
}

const cacheByTimeZone = new Map<string, ZoneCache>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...NUMERIC_FIELDS, timeZone });
  } catch {
    // Hermes on iOS rejects valid aliases such as "Brazil/East". The phone's own zone is the closest substitute.
    return new Intl.DateTimeFormat('en-US', NUMERIC_FIELDS);
  }
}

function getZoneCache(timeZone: string): ZoneCache {
  let cache = cacheByTimeZone.get(timeZone);
  if (!cache) {
    cache = { formatter: createFormatter(timeZone), offsetMsByWeek: new Map() };
    cacheByTimeZone.set(timeZone, cache);
  }
  return cache;
}

function readOffsetMs({ formatter }: ZoneCache, epochMs: number): number {
  const fields = formatter.format(epochMs).split(/\D+/).map(Number);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = fields;
  // With `hour12: false`, some engines print midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(epochMs / 60_000) * 60_000;
}

function getWeekOffsetMs(cache: ZoneCache, weekIndex: number): number {
  const offsetMs = cache.offsetMsByWeek.get(weekIndex) ?? readOffsetMs(cache, weekIndex * WEEK_MS);
  cache.offsetMsByWeek.set(weekIndex, offsetMs);
  return offsetMs;
}

/** Intl is slow on a phone, so it is called once per week of dates, except in a week whose offset changes. */
function getOffsetMs(epochMs: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const weekIndex = Math.floor(epochMs / WEEK_MS);
  const offsetMs = getWeekOffsetMs(cache, weekIndex);
  return offsetMs === getWeekOffsetMs(cache, weekIndex + 1) ? offsetMs : readOffsetMs(cache, epochMs);
}

/** The local time in `timeZone`: "2027-01-31T22:30". */
export function getLocalDateTime(timestamp: string, timeZone: string): string {
  const epochMs = Date.parse(timestamp);
  return new Date(epochMs + getOffsetMs(epochMs, timeZone)).toISOString().slice(0, 16);
}

export function getDayKey(timestamp: string, timeZone: string): string {
  return getLocalDateTime(timestamp, timeZone).slice(0, 10);
}

export function getMonthKey(timestamp: string, timeZone: string): string {
  return getLocalDateTime(timestamp, timeZone).slice(0, 7);
}

/** `time` is "HH:mm". Around a clock change, a repeated time is its first occurrence and a skipped time moves forward. */
export function createTimestamp(dayKey: string, time: string, timeZone: string): string {
  const localMs = Date.parse(`${dayKey}T${time}:00Z`);
  const offsetBeforeMs = getOffsetMs(localMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(localMs + DAY_MS, timeZone);
  const offsetMs =
    [offsetBeforeMs, offsetAfterMs].find((candidate) => getOffsetMs(localMs - candidate, timeZone) === candidate) ??
    offsetBeforeMs;
  return new Date(localMs - offsetMs).toISOString();
}
