import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS);
  return () => clearInterval(timer);
}

/** Derives a primitive from the current ISO timestamp, and re-renders within a minute of its change. */
export function useNow<Value extends string | number>(select: (now: string) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => select(new Date().toISOString()));
}
