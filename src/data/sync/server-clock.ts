import type { KeyValueStore } from '@/services/key-value-storage';
import { readJson, writeJson } from '../storage/json-values';

const OFFSET_KEY = 'serverOffsetMs';
/** Smaller differences are network latency, and not worth a write. */
const OFFSET_TOLERANCE_MS = 1_000;

/** The server's time, estimated from the phone's clock and the last response. */
export class ServerClock {
  private offsetMs: number;

  constructor(
    private readonly settings: KeyValueStore,
    readonly getDeviceTimeMs: () => number,
  ) {
    this.offsetMs = readJson<number>(settings, OFFSET_KEY) ?? 0;
  }

  observeServerTime(serverTime: string): void {
    const offsetMs = Date.parse(serverTime) - this.getDeviceTimeMs();
    if (Math.abs(offsetMs - this.offsetMs) < OFFSET_TOLERANCE_MS) return;
    this.offsetMs = offsetMs;
    writeJson(this.settings, OFFSET_KEY, offsetMs);
  }

  getTimestamp(): string {
    return new Date(this.getDeviceTimeMs() + this.offsetMs).toISOString();
  }

  /** Now, but at least `minStepMs` after `previousStamp`: an edit beats the version it was made on, on any clock. */
  createStamp(previousStamp: string | undefined, minStepMs = 1): string {
    const now = this.getTimestamp();
    return previousStamp === undefined ? now : getLaterStamp(now, addMilliseconds(previousStamp, minStepMs));
  }
}

export function addMilliseconds(stamp: string, durationMs: number): string {
  return new Date(Date.parse(stamp) + durationMs).toISOString();
}

export function getLaterStamp(first: string, second: string): string {
  return first > second ? first : second;
}
