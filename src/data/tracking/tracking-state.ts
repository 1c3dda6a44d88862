import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Trip } from '@/domain/records';
import type { KeyValueStore } from '@/services/key-value-storage';
import type { UserSession } from '../session/user-session';

/**
 * What this phone does about the user's own active trip. `idle`: there is none. `no_permission`: location is denied or
 * allowed only in the foreground. `unavailable`: the system refused to start, as when its location is switched off.
 */
export type TrackingStatus = 'idle' | 'recording' | 'no_permission' | 'sharing_off' | 'unavailable';

interface TrackingState {
  store: KeyValueStore;
  statusStore: StoreApi<TrackingStatus>;
  /** Changes when a permission prompt has been answered. */
  permissionRevisionStore: StoreApi<number>;
}

function createTrackingState(session: UserSession): TrackingState {
  return {
    store: session.openStore('tracking'),
    statusStore: createStore<TrackingStatus>(() => 'idle'),
    permissionRevisionStore: createStore(() => 0),
  };
}

export function getTrackingState(session: UserSession): TrackingState {
  return session.getResource(createTrackingState);
}

/** The one started last, when two phones raced to start two. */
export function findOwnActiveTrip(session: UserSession): Trip | undefined {
  const { driverId } = session.getAccount().user;
  return session.records
    .listRecords('trip')
    .filter((trip) => trip.status === 'active' && trip.driverId === driverId)
    .sort((first, second) => Date.parse(second.startedAt ?? '') - Date.parse(first.startedAt ?? ''))[0];
}
