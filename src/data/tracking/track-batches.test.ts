import { randomUUID } from 'node:crypto';
import { buildSample, offsetPosition } from '@test/drive-simulation';
import { createMemoryStorage } from '@test/memory-storage';
import { appendToBatch, uploadBatches } from './track-batches';

function createQueue() {
  const store = createMemoryStorage().openStore('tracking');
  let second = 0;
  const pushTrackBatches = jest.fn(async ({ batches }) => ({
    results: batches.map(({ id, tripId }) => ({ id, status: tripId === 'unsynced' ? 'missing_parent' : 'applied' })),
  }));

  function appendPoints(pointCount, tripId = 'trip-1') {
    for (let index = 0; index < pointCount; index += 1) {
      second += 1;
      const points = [buildSample(second, offsetPosition(0, 0))];
      appendToBatch(store, { tripId, points, drivenKm: second, progressKm: null }, randomUUID);
    }
  }

  return {
    store,
    pushTrackBatches,
    appendPoints,
    upload: () => uploadBatches(store, { pushTrackBatches }),
    listSentBatches: () => pushTrackBatches.mock.calls.flatMap(([{ batches }]) => batches),
  };
}

it('sends batches of at most 200 points, oldest first, each with its km', async () => {
  const { appendPoints, upload, listSentBatches } = createQueue();
  appendPoints(450);

  await upload();

  expect(listSentBatches().map(({ points, drivenKm }) => [points.length, drivenKm])).toEqual([
    [200, 200],
    [200, 400],
    [50, 450],
  ]);
});

it('sends at most 50 batches in a request', async () => {
  const { appendPoints, upload, pushTrackBatches } = createQueue();
  for (let index = 0; index < 60; index += 1) appendPoints(1, `trip-${index}`);

  await upload();

  expect(pushTrackBatches.mock.calls.map(([{ batches }]) => batches.length)).toEqual([50, 9, 1]);
});

it('leaves nothing in storage once uploaded', async () => {
  const { store, appendPoints, upload } = createQueue();
  appendPoints(450);

  await upload();

  expect(store.getAllKeys()).toEqual([]);
});

it('repeats a batch unchanged after a lost response', async () => {
  const { appendPoints, upload, pushTrackBatches, listSentBatches } = createQueue();
  appendPoints(2);
  pushTrackBatches.mockRejectedValueOnce(new Error('connection lost'));
  await upload().catch(() => {});

  appendPoints(1);
  await upload();

  const [firstAttempt, secondAttempt] = listSentBatches();
  expect(secondAttempt).toEqual(firstAttempt);
});

it('keeps a point that is recorded during an upload', async () => {
  const { appendPoints, upload, listSentBatches } = createQueue();
  appendPoints(1);

  const firstUpload = upload();
  appendPoints(1);
  await firstUpload;
  await upload();

  expect(listSentBatches().map(({ drivenKm }) => drivenKm)).toEqual([1, 2]);
});

it('keeps only the batches of a trip that the server does not know yet', async () => {
  const { appendPoints, upload, pushTrackBatches, listSentBatches } = createQueue();
  appendPoints(1, 'unsynced');
  appendPoints(1, 'trip-1');
  await upload();
  pushTrackBatches.mockClear();

  await upload();

  expect(listSentBatches().map(({ tripId }) => tripId)).toEqual(['unsynced']);
});
