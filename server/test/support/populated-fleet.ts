import { randomUUID } from 'node:crypto';
import { buildChange, buildDeletion, buildTrackBatch, createStamp, STARTED } from './sync-changes.ts';
import { createRecord, createTestFleet, pushApplied, pushTrackBatches } from './sync-client.ts';
import { uploadTestFile } from './test-media.ts';
import { createTestDriver } from './test-users.ts';

export const LICENCE_NUMBER = '98765432109';
export const TRACKED_LATITUDE = -18.123456;

/** A paid fleet whose driver is on a trip, with one entry and its receipt. */
export async function createFleetWithReceipt(server) {
  const { owner, createTrip } = await createTestFleet(server);
  const driver = await createTestDriver(server, owner, { licenceNumber: LICENCE_NUMBER });
  const trip = await createTrip({ driverId: driver.user.driverId, ...STARTED });
  const entry = buildChange('entry', { tripId: trip.id });
  const receiptKey = await uploadTestFile(driver);
  await pushApplied(driver, entry, buildChange('attachment', { entryId: entry.id, storageKey: receiptKey }));
  return { owner, driver, trip, entry, receiptKey };
}

/** Adds a row to every other table: records of each type, a tombstone, a track, an unattached file and a message. */
export async function createPopulatedFleet(server) {
  const fleet = await createFleetWithReceipt(server);
  const { owner, driver, trip } = fleet;
  const { driverId } = driver.user;
  await pushApplied(
    owner,
    buildChange('trailer'),
    buildChange('client'),
    buildChange('payment', { tripId: trip.id }),
    buildChange('cashAdvance', { driverId }),
    buildChange('settlement', { driverId }),
    buildDeletion(await createRecord(owner, 'entry')),
  );
  await pushTrackBatches(driver, buildTrackBatch(trip.id, { lat: TRACKED_LATITUDE }));
  await driver.api
    .post('/assistant/messages')
    .send({ id: randomUUID(), text: 'abasteci 620 reais', sentAt: createStamp() })
    .expect(200);
  return { ...fleet, unattachedKey: await uploadTestFile(driver) };
}
