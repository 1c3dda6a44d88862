import { getLocalDateTime } from './time-zone';

/** Morning starts at 05:00, afternoon at 12:00 and evening at 18:00, in `timeZone`. */
export function getDayPart(timestamp: string, timeZone: string): 'morning' | 'afternoon' | 'evening' {
  const hour = Number(getLocalDateTime(timestamp, timeZone).slice(11, 13));
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}
