import type { ApiClient } from '@/api/api-client';
import { LIMITS } from '@/api/generated/limits';
import type { components } from '@/api/generated/schema';
import type { KeyValueStore } from '@/services/key-value-storage';
import { readJson, writeJson } from '../storage/json-values';

type TrackBatch = components['schemas']['TrackBatch'];

const BATCH_KEY_PREFIX = 'batch.';
/** Names the one batch that still takes points. A batch is sealed before its first upload, and never changes again. */
const OPEN_BATCH_KEY = 'openBatchKey';

/** Oldest first: a key holds the time of the batch's first point. */
function listBatchKeys(store: KeyValueStore): string[] {
  return store
    .getAllKeys()
    .filter((key) => key.startsWith(BATCH_KEY_PREFIX))
    .sort();
}

/** Adds the one point of `addition`, with its figures, to the open batch, or opens a new batch. */
export function appendToBatch(store: KeyValueStore, addition: Omit<TrackBatch, 'id'>, createId: () => string): void {
  const openKey = store.getString(OPEN_BATCH_KEY);
  const openBatch = openKey === undefined ? undefined : readJson<TrackBatch>(store, openKey);
  if (openKey && openBatch?.tripId === addition.tripId && openBatch.points.length < LIMITS.maxPointsPerTrackBatch) {
    writeJson(store, openKey, { ...addition, id: openBatch.id, points: [...openBatch.points, ...addition.points] });
    return;
  }
  const id = createId();
  const key = `${BATCH_KEY_PREFIX}${addition.points[0]?.recordedAt}.${id}`;
  writeJson(store, key, { ...addition, id });
  store.set(OPEN_BATCH_KEY, key);
}

export function discardBatches(store: KeyValueStore, shouldDiscard: (tripId: string) => boolean = () => true): void {
  for (const key of listBatchKeys(store)) {
    const batch = readJson<TrackBatch>(store, key);
    if (batch && shouldDiscard(batch.tripId)) store.remove(key);
  }
}

interface UploadOutcome {
  /** Trips whose Start has not reached the server. Their batches stay on the phone. */
  waitingTripIds: Set<string>;
  /** Trips that the server knows to be over, or no longer this driver's. */
  endedTripIds: Set<string>;
}

async function uploadKeys(store: KeyValueStore, api: ApiClient, keys: string[], outcome: UploadOutcome): Promise<void> {
  const uploads = keys.flatMap((key) => {
    const batch = readJson<TrackBatch>(store, key);
    return batch && !outcome.waitingTripIds.has(batch.tripId) ? [{ key, batch }] : [];
  });
  if (uploads.length === 0) return;
  if (uploads.some(({ key }) => key === store.getString(OPEN_BATCH_KEY))) store.remove(OPEN_BATCH_KEY);

  const { results } = await api.pushTrackBatches({ batches: uploads.map(({ batch }) => batch) });
  for (const { key, batch } of uploads) {
    const result = results.find(({ id }) => id === batch.id);
    if (!result || result.status === 'missing_parent') outcome.waitingTripIds.add(batch.tripId);
    else store.remove(key);
    if (result?.hasTripEnded || result?.status === 'forbidden') outcome.endedTripIds.add(batch.tripId);
  }
}

/** The open batch goes last, so that it keeps filling while uploads fail. Rejects with an `ApiError`. */
export async function uploadBatches(store: KeyValueStore, api: ApiClient): Promise<UploadOutcome> {
  const outcome: UploadOutcome = { waitingTripIds: new Set(), endedTripIds: new Set() };
  const openKey = store.getString(OPEN_BATCH_KEY);
  const sealedKeys = listBatchKeys(store).filter((key) => key !== openKey);
  for (let index = 0; index < sealedKeys.length; index += LIMITS.maxTrackBatchesPerPush) {
    await uploadKeys(store, api, sealedKeys.slice(index, index + LIMITS.maxTrackBatchesPerPush), outcome);
  }
  if (openKey !== undefined) await uploadKeys(store, api, [openKey], outcome);
  return outcome;
}
