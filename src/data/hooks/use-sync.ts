import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { SyncStatus } from '../sync/sync-status';
import { useUserSession } from './use-session';

/** The whole status changes twice per cycle, so a screen selects the field that it shows. */
export function useSyncStatus(): SyncStatus;
export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value;
export function useSyncStatus(select = (status: SyncStatus): unknown => status): unknown {
  return useStore(useUserSession().sync.statusStore, select);
}

/** Syncs at least every `intervalMs` while mounted; null leaves the usual interval. */
export function useSyncPolling(intervalMs: number | null): void {
  const { sync } = useUserSession();
  useEffect(() => (intervalMs === null ? undefined : sync.requestPolling(intervalMs)), [sync, intervalMs]);
}
