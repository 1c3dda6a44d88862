import { tz } from '@date-fns/tz';
import { format, parse } from 'date-fns';
import { timestampSchema } from '../../http/field-schemas.ts';
import { LIMITS } from '../../limits.ts';
import type { ExtractedEntry } from '../extracted-entry.ts';

const DEFAULT_TIME = '12:00';

/** Gives yyyy-MM-dd. */
export function formatLocalDate(instant: Date, timeZone: string): string {
  return format(instant, 'yyyy-MM-dd', { in: tz(timeZone) });
}

/** Whether sync would accept `instant` as an entry's time at `now`. */
export function isValidEntryTime(instant: Date, now: Date): boolean {
  const isWithinLimit = instant.getTime() <= now.getTime() + LIMITS.maxFutureOffsetMs;
  return isWithinLimit && timestampSchema.safeParse(instant.toISOString()).success;
}

/** Falls back to `sentAt` when the entry states no date, or one that cannot be right. */
export function resolveOccurredAt(entry: Pick<ExtractedEntry, 'date' | 'time'>, sentAt: Date, timeZone: string): Date {
  const today = formatLocalDate(sentAt, timeZone);
  const date = entry.date ?? today;
  if (date === today && entry.time === null) return sentAt;

  const localText = `${date} ${entry.time ?? DEFAULT_TIME}`;
  const statedAt = new Date(parse(localText, 'yyyy-MM-dd HH:mm', sentAt, { in: tz(timeZone) }).getTime());
  // A receipt printed a moment ago east of the account's time zone shows a later hour.
  if (date === today && statedAt > sentAt) return sentAt;
  return isValidEntryTime(statedAt, sentAt) ? statedAt : sentAt;
}
