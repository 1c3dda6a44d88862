import type { PendingChange } from '../records/outbox';

/** How long a screen offers Undo. */
export const UNDO_DURATION_MS = 6_000;
/** Longer than the offer, so that a tap at its last moment still works. */
export const UNDO_HOLD_MS = UNDO_DURATION_MS + 2_000;

/** 0 once the delete may be pushed. More than the whole hold means that the clock was set back, and counts as 0. */
export function getRemainingHoldMs(change: PendingChange, deviceTimeMs: number): number {
  const remainingMs = change.undo ? change.undo.expiresAtMs - deviceTimeMs : 0;
  return remainingMs > 0 && remainingMs <= UNDO_HOLD_MS ? remainingMs : 0;
}
