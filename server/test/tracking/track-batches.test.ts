import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { deleteExpiredTrackBatches } from '../../src/tracking/delete-expired-track-batches.ts';
import { trackBatches } from '../../src/tracking/tables.ts';
import {
  buildDeletion,
  buildEdit,
  buildTrackBatch,
  FINISHED,
  getMinutesFromNow,
  STARTED,
} from '../support/sync-changes.ts';
import {
  createTestFleetWithDriver,
  pullAllPages,
  pullData,
  pullRecord,
  pushApplied,
  pushOne,
  pushTrackBatches,
} from '../support/sync-client.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestOwner } from '../support/test-users.ts';

const server = useTestServer();

async function listStoredBatchIds(trip) {
  const rows = await server.database.select().from(trackBatches).where(eq(trackBatches.tripId, trip.id));
  return rows.map(({ id }) => id);
}

it('copies the newest figures to the trip and the driver without touching updatedAt', async () => {
  const { owner, driver, driverKey, trip } = await createTestFleetWithDriver(server, STARTED);
  const { cursor } = await pullAllPages(owner);
  const driverUpdatedAt = (await pullRecord(owner, driverKey)).updatedAt;
  const batch = buildTrackBatch(trip.id);

  await pushTrackBatches(driver, batch);

  const position = { lastLat: -18, lastLng: -50, lastSeenAt: batch.points[0].recordedAt };
  expect((await pullAllPages(owner, cursor)).records).toMatchObject([
    { type: 'driver', updatedAt: driverUpdatedAt, data: position },
    { type: 'trip', updatedAt: trip.updatedAt, data: { ...position, drivenKm: 40, progressKm: 38 } },
  ]);
});

it('ignores the figures of an older batch', async () => {
  const { owner, driver, trip } = await createTestFleetWithDriver(server, STARTED);
  await pushTrackBatches(driver, buildTrackBatch(trip.id));

  await pushTrackBatches(
    driver,
    buildTrackBatch(trip.id, { lat: -17, recordedAt: getMinutesFromNow(-30), drivenKm: 5 }),
  );

  expect(await pullData(owner, trip)).toMatchObject({ lastLat: -18, drivenKm: 40 });
});

it('does not let a point from a fast clock outrank later ones', async () => {
  const { owner, driver, trip } = await createTestFleetWithDriver(server, STARTED);
  await pushTrackBatches(driver, buildTrackBatch(trip.id, { recordedAt: getMinutesFromNow(600) }));

  await pushTrackBatches(driver, buildTrackBatch(trip.id, { lat: -19, recordedAt: getMinutesFromNow(0) }));

  expect((await pullData(owner, trip)).lastLat).toBe(-19);
});

it('keeps the km given at Finish when a batch arrives late', async () => {
  const { owner, driver, trip } = await createTestFleetWithDriver(server, FINISHED);

  const statuses = await pushTrackBatches(driver, buildTrackBatch(trip.id, { drivenKm: 900 }));

  expect(statuses).toEqual(['applied']);
  expect((await pullData(owner, trip)).drivenKm).toBe(600);
});

it('keeps tracked km through an edit of the active trip', async () => {
  const { owner, driver, trip } = await createTestFleetWithDriver(server, STARTED);
  const edit = buildEdit(trip, { freightCents: 700_000, startedAt: '2024-03-01T07:00:00.000Z' });
  await pushTrackBatches(driver, buildTrackBatch(trip.id));

  await pushApplied(owner, edit);

  expect(await pullData(owner, trip)).toMatchObject({ freightCents: 700_000, drivenKm: 40, lastLat: -18 });
});

it('stores a repeated batch once', async () => {
  const { driver, trip } = await createTestFleetWithDriver(server, STARTED);
  const batch = buildTrackBatch(trip.id);
  await pushTrackBatches(driver, batch, batch);

  expect(await pushTrackBatches(driver, batch)).toEqual(['applied']);
  expect(await listStoredBatchIds(trip)).toEqual([batch.id]);
});

it('answers missing_parent until the Start arrives', async () => {
  const { driver, trip } = await createTestFleetWithDriver(server);

  expect(await pushTrackBatches(driver, buildTrackBatch(trip.id))).toEqual(['missing_parent']);
});

it("forbids the owner to track a driver's trip", async () => {
  const { owner, trip } = await createTestFleetWithDriver(server, STARTED);

  expect(await pushTrackBatches(owner, buildTrackBatch(trip.id))).toEqual(['forbidden']);
});

it("treats another fleet's trip as unknown", async () => {
  const { trip } = await createTestFleetWithDriver(server, STARTED);

  expect(await pushTrackBatches(await createTestOwner(server), buildTrackBatch(trip.id))).toEqual(['missing_parent']);
});

it('deletes points after 90 days', async () => {
  const { driver, trip } = await createTestFleetWithDriver(server, STARTED);
  const [expiredBatch, recentBatch] = [91, 89].map((dayCount) =>
    buildTrackBatch(trip.id, { recordedAt: getMinutesFromNow(-dayCount * 24 * 60) }),
  );
  await pushTrackBatches(driver, expiredBatch, recentBatch);

  await deleteExpiredTrackBatches(server.database);

  expect(await listStoredBatchIds(trip)).toEqual([recentBatch.id]);
});

it.each([
  ['active', STARTED, undefined],
  ['finished', FINISHED, true],
])('tells the phone whether the trip has ended (%s)', async (_status, lifecycle, expectedHasTripEnded) => {
  const { driver, trip } = await createTestFleetWithDriver(server, lifecycle);

  const response = await driver.api.post('/track-batches').send({ batches: [buildTrackBatch(trip.id)] });

  expect(response.body.results[0].hasTripEnded).toBe(expectedHasTripEnded);
});

it('lets the owner delete a trip that was tracked offline but cancelled before its Start arrived', async () => {
  const { owner, driver, trip } = await createTestFleetWithDriver(server, { status: 'cancelled' });
  await pushTrackBatches(driver, buildTrackBatch(trip.id));

  const result = await pushOne(owner, buildDeletion(trip));

  expect(result).toMatchObject({ status: 'applied', record: { deleted: true } });
});
