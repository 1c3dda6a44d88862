import type { Trip } from '@/domain/records';
import type { TrackingNotification } from '@/services/location';
import type { Services } from '@/services/services';
import type { UserSession } from '../session/user-session';
import { discardBatches, uploadBatches } from './track-batches';
import { getRecordingTripId, startRecording, stopRecording } from './track-recorder';
import { findOwnActiveTrip, getTrackingState, type TrackingStatus } from './tracking-state';
import { startTrackingTask, stopTrackingTask } from './tracking-task';

/**
 * Keeps the tracking task in step with the user's own trip, the permission and the sharing preference, and uploads
 * its batches in every sync. The returned function detaches it and leaves the task running, as a closed app must.
 */
export function attachTrackingController(
  session: UserSession,
  services: Services,
  notification: TrackingNotification,
): () => void {
  const { store, statusStore, permissionRevisionStore } = getTrackingState(session);
  const isSharingEnabled = (): boolean => session.preferenceStore.getState().isLocationSharingEnabled;
  let trip: Trip | undefined;
  let lastUpdate = Promise.resolve();
  let isDetached = false;

  async function getExpectedStatus(): Promise<TrackingStatus> {
    const permission = await services.permissions.checkPermission('backgroundLocation');
    if (!trip) return 'idle';
    if (!isSharingEnabled()) return 'sharing_off';
    return permission === 'granted' ? 'recording' : 'no_permission';
  }

  async function updateTask(shouldRestart: boolean): Promise<void> {
    const status = await getExpectedStatus();
    if (isDetached) return;
    if (trip && status === 'recording') {
      const isRunning = statusStore.getState() === 'recording' && getRecordingTripId(store) !== null;
      startRecording(store, trip);
      if (shouldRestart || !isRunning) await startTrackingTask(services, session.userId, notification);
    } else {
      await stopTrackingTask(services);
    }
    statusStore.setState(status);
  }

  /** The system can end the task unnoticed, so `shouldRestart` starts it even when it seems to run. */
  function refreshTracking(shouldRestart: boolean): void {
    trip = findOwnActiveTrip(session);
    // At once, without waiting for the system: no point is recorded or sent after the user's action.
    if (!trip || !isSharingEnabled()) stopRecording(store);
    if (!isSharingEnabled()) discardBatches(store);
    lastUpdate = lastUpdate
      .then(() => updateTask(shouldRestart))
      .catch(() => statusStore.setState(trip ? 'unavailable' : 'idle'));
  }

  async function uploadTrack(): Promise<void> {
    const { waitingTripIds } = await uploadBatches(store, session.api);
    // A trip that was discarded before it reached the server never will.
    const isOrphan = (tripId: string): boolean =>
      waitingTripIds.has(tripId) && !session.records.getRecord('trip', tripId);
    if (waitingTripIds.size > 0) discardBatches(store, isOrphan);
  }

  refreshTracking(true);
  const unsubscribers = [
    session.sync.addStep('track', uploadTrack),
    session.records.revisionStore.subscribe(() => {
      if (findOwnActiveTrip(session) !== trip) refreshTracking(false);
    }),
    session.preferenceStore.subscribe((current, previous) => {
      if (current.isLocationSharingEnabled !== previous.isLocationSharingEnabled) refreshTracking(false);
    }),
    permissionRevisionStore.subscribe(() => refreshTracking(false)),
    services.connectivity.subscribeToForeground((isForeground) => {
      if (isForeground) refreshTracking(true);
    }),
  ];

  return () => {
    isDetached = true;
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
