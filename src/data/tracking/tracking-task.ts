import { createApiClient } from '@/api/api-client';
import { ApiError, hasApiErrorCode } from '@/api/api-error';
import type { KeyValueStore } from '@/services/key-value-storage';
import type { TrackingNotification } from '@/services/location';
import type { Services } from '@/services/services';
import { openUserStore } from '../storage/user-stores';
import { uploadBatches } from './track-batches';
import { getRecordingTripId, recordFixes, stopRecording } from './track-recorder';

const UPLOAD_INTERVAL_MS = 60_000;
const USER_ID_KEY = 'userId';

/** Holds only the id of the tracked user: the background task runs without a session. */
function openTaskStore({ keyValueStorage }: Services): KeyValueStore {
  return keyValueStorage.openStore('tracking');
}

function openTrackedUserStore(services: Services): KeyValueStore | null {
  const userId = openTaskStore(services).getString(USER_ID_KEY);
  return userId === undefined ? null : openUserStore(services.keyValueStorage, userId, 'tracking');
}

export async function startTrackingTask(
  services: Services,
  userId: string,
  notification: TrackingNotification,
): Promise<void> {
  openTaskStore(services).set(USER_ID_KEY, userId);
  await services.location.startBackgroundUpdates(notification);
}

/** The recorder stops at once; unsent batches stay. */
export async function stopTrackingTask(services: Services): Promise<void> {
  const store = openTrackedUserStore(services);
  if (store) stopRecording(store);
  openTaskStore(services).remove(USER_ID_KEY);
  await services.location.stopBackgroundUpdates();
}

/** Stops tracking when the server says that the trip or the session is over, which a closed app learns only here. */
async function uploadFromTask(services: Services, store: KeyValueStore): Promise<void> {
  // A phone that was not unlocked since it started cannot read the token; the batches then wait.
  const token = await services.tokenStorage.readToken().catch(() => null);
  if (token === null) return;
  const api = createApiClient({ apiUrl: services.apiUrl, fetch: services.fetch, getToken: async () => token });
  try {
    const { endedTripIds } = await uploadBatches(store, api);
    if (endedTripIds.has(getRecordingTripId(store) ?? '')) stopRecording(store);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (hasApiErrorCode(error, 'unauthenticated', 'account_deleted', 'access_revoked')) stopRecording(store);
  }
}

/** Call it from the entry file, outside any component. */
export function defineTrackingTask(services: Services): void {
  let uploadedAtMs = -Infinity;

  services.location.setFixHandler(async (fixes) => {
    const store = openTrackedUserStore(services);
    if (!store || getRecordingTripId(store) === null) return stopTrackingTask(services);

    recordFixes(store, fixes, services.createId);
    if (Math.abs(Date.now() - uploadedAtMs) < UPLOAD_INTERVAL_MS) return;
    uploadedAtMs = Date.now();
    await uploadFromTask(services, store);
  });
}
