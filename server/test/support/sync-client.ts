import { expect } from 'vitest';
import { buildChange } from './sync-changes.ts';
import { createTestDriver, createTestOwner } from './test-users.ts';

export async function pushBatch(user, changes) {
  const { body } = await user.api.post('/sync').send({ changes }).expect(200);
  return body.results;
}

export async function pushOne(user, change) {
  const [result] = await pushBatch(user, [change]);
  return result;
}

/** For arranging: fails the test unless every change is applied. */
export async function pushApplied(user, ...changes) {
  const results = await pushBatch(user, changes);
  expect(results.filter(({ status }) => status !== 'applied')).toEqual([]);
}

/** Pushes a new record and returns its change. */
export async function createRecord(user, type, fields, options) {
  const change = buildChange(type, fields, options);
  await pushApplied(user, change);
  return change;
}

export async function pushTrackBatches(user, ...batches) {
  const { body } = await user.api.post('/track-batches').send({ batches }).expect(200);
  return body.results.map(({ status }) => status);
}

export async function pullPage(user, since) {
  const { body } = await user.api.get('/sync').query({ since }).expect(200);
  return body;
}

/** Follows `hasMore`. `reset` is that of the first page. */
export async function pullAllPages(user, since) {
  const page = await pullPage(user, since);
  if (!page.hasMore) return page;
  const rest = await pullAllPages(user, page.cursor);
  return { ...rest, reset: page.reset, records: [...page.records, ...rest.records] };
}

/** The live records of `type` that `user` pulls from the start. */
export async function pullType(user, type) {
  const { records } = await pullAllPages(user);
  return records.filter((record) => record.type === type && !record.deleted);
}

export async function pullRecord(user, { type, id }) {
  const { records } = await pullAllPages(user);
  return records.find((record) => record.type === type && record.id === id);
}

/** undefined for a record that is deleted or not visible. */
export async function pullData(user, key) {
  return (await pullRecord(user, key))?.data ?? undefined;
}

/** A paid owner with one truck. `createTrip` plans a trip for the owner unless `fields` names another driver. */
export async function createTestFleet(server, truckFields) {
  const owner = await createTestOwner(server, { pro: true });
  const truck = await createRecord(owner, 'truck', truckFields);
  const tripReferences = { driverId: owner.user.driverId, truckId: truck.id };
  return {
    owner,
    truck,
    buildTrip: (fields) => buildChange('trip', { ...tripReferences, ...fields }),
    createTrip: (fields) => createRecord(owner, 'trip', { ...tripReferences, ...fields }),
  };
}

/** Adds a signed-in driver and a trip assigned to them. */
export async function createTestFleetWithDriver(server, tripFields) {
  const fleet = await createTestFleet(server);
  const driver = await createTestDriver(server, fleet.owner);
  const driverKey = { type: 'driver', id: driver.user.driverId };
  return { ...fleet, driver, driverKey, trip: await fleet.createTrip({ driverId: driverKey.id, ...tripFields }) };
}
