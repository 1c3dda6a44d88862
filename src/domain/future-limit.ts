import { LIMITS } from '@/api/generated/limits';

/** The server refuses an entry or a payment that is dated later than this allows. */
export function exceedsFutureLimit(timestamp: string, now: string): boolean {
  return Date.parse(timestamp) - Date.parse(now) > LIMITS.maxFutureOffsetMs;
}
