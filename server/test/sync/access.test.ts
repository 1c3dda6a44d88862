import { beforeAll, describe, expect, it } from 'vitest';
import { RECORD_TYPES } from '../../src/sync/schemas/record-types.ts';
import { buildChange, buildDeletion, buildEdit, STARTED } from '../support/sync-changes.ts';
import {
  createRecord,
  createTestFleetWithDriver,
  pullAllPages,
  pullData,
  pullRecord,
  pullType,
  pushBatch,
  pushOne,
} from '../support/sync-client.ts';
import { uploadTestFile } from '../support/test-media.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestDriver, createTestOwner } from '../support/test-users.ts';

const server = useTestServer();

/** One record of every type, each of which concerns `users.driver`. */
async function createFullFleet() {
  const { owner, driver, driverKey, truck, createTrip } = await createTestFleetWithDriver(server);
  const trailer = await createRecord(owner, 'trailer');
  const client = await createRecord(owner, 'client');
  const trip = await createTrip({ driverId: driverKey.id, trailerId: trailer.id, clientId: client.id, ...STARTED });
  const entry = await createRecord(driver, 'entry', { tripId: trip.id });
  const records = {
    truck,
    trailer,
    client,
    driver: await pullRecord(owner, driverKey),
    category: await createRecord(owner, 'category'),
    trip: buildEdit(trip, { drivenKm: 1 }),
    entry,
    attachment: await createRecord(driver, 'attachment', {
      entryId: entry.id,
      storageKey: await uploadTestFile(driver),
    }),
    payment: await createRecord(driver, 'payment', { tripId: trip.id }),
    cashAdvance: await createRecord(owner, 'cashAdvance', { driverId: driverKey.id }),
    settlement: await createRecord(owner, 'settlement', { driverId: driverKey.id }),
  };
  const otherDriver = await createTestDriver(server, owner);
  return {
    records,
    users: { owner, driver, otherDriver, unrelatedOwner: await createTestOwner(server, { pro: true }) },
  };
}

function listTypesWithCode(results, expectedCode) {
  return results.filter(({ code }) => code === expectedCode).map(({ type }) => type);
}

describe('every record type', () => {
  it.each([
    ['owner', RECORD_TYPES],
    ['driver', RECORD_TYPES],
    ['otherDriver', ['category']],
    ['unrelatedOwner', []],
  ])('lets the %s pull %j', async (userName, expectedTypes) => {
    const { records, users } = await createFullFleet();

    const pulledIds = (await pullAllPages(users[userName])).records.map(({ id }) => id);

    expect(RECORD_TYPES.filter((type) => pulledIds.includes(records[type].id))).toEqual(expectedTypes);
  });

  it.each([
    ['owner', RECORD_TYPES],
    ['driver', ['trip', 'entry', 'attachment', 'payment']],
    ['otherDriver', []],
  ])('lets the %s edit %j and forbids the rest', async (userName, expectedTypes) => {
    const { records, users } = await createFullFleet();

    const results = await pushBatch(
      users[userName],
      RECORD_TYPES.map((type) => buildEdit(records[type])),
    );

    expect(listTypesWithCode(results, null)).toEqual(expectedTypes);
    expect(listTypesWithCode(results, 'forbidden')).toHaveLength(RECORD_TYPES.length - expectedTypes.length);
  });

  it.each([
    ['driver', ['entry', 'attachment', 'payment']],
    ['otherDriver', []],
  ])('lets the %s delete %j and forbids the rest', async (userName, expectedTypes) => {
    const { records, users } = await createFullFleet();

    const results = await pushBatch(
      users[userName],
      RECORD_TYPES.map((type) => buildDeletion(records[type])),
    );

    expect(listTypesWithCode(results, null)).toEqual(expectedTypes);
    expect(listTypesWithCode(results, 'forbidden')).toHaveLength(RECORD_TYPES.length - expectedTypes.length);
  });

  it.each([
    ['edits', buildEdit],
    ['deletions', buildDeletion],
  ])("keeps an unrelated owner's %s of the same ids out of the fleet", async (_name, buildAttempt) => {
    const { records, users } = await createFullFleet();
    const before = await pullAllPages(users.owner);

    await pushBatch(
      users.unrelatedOwner,
      RECORD_TYPES.map((type) => buildAttempt(records[type])),
    );

    expect((await pullAllPages(users.owner)).records).toEqual(before.records);
  });

  it("treats a reference to another fleet's record as unknown", async () => {
    const { records, users } = await createFullFleet();
    const childTypes = ['trip', 'entry', 'attachment', 'payment', 'cashAdvance', 'settlement'];

    const results = await pushBatch(
      users.unrelatedOwner,
      childTypes.map((type) => buildChange(type, records[type].data)),
    );

    expect(listTypesWithCode(results, 'missing_parent')).toEqual(childTypes);
  });
});

describe('a driver', () => {
  let records;
  let users;

  beforeAll(async () => {
    ({ records, users } = await createFullFleet());
  });

  it.each([
    ['truck', { model: 'Volvo FH', year: null, odometerKm: 0 }],
    ['client', { name: 'Agro Test', taxId: null, phone: null }],
  ])('pulls a %s without its private fields', async (type, expectedData) => {
    expect(await pullData(users.driver, records[type])).toMatchObject(expectedData);
  });

  it('pulls no driver record but their own', async () => {
    expect(await pullType(users.driver, 'driver')).toMatchObject([{ id: records.driver.id }]);
  });

  it("pulls the owner's entry on their trip without its coordinates", async () => {
    const entry = await createRecord(users.owner, 'entry', { tripId: records.trip.id, lat: -17, lng: -50 });

    expect(await pullData(users.driver, entry)).toMatchObject({ amountCents: 62_000, lat: null, lng: null });
  });

  it('pulls an expense that the owner marked as paid by them', async () => {
    const entry = await createRecord(users.owner, 'entry', { paidByDriverId: records.driver.id });

    expect(await pullData(users.driver, entry)).toBeDefined();
  });

  it.each(['entry', 'payment'])("cannot edit the owner's %s on their trip", async (type) => {
    const record = await createRecord(users.owner, type, { tripId: records.trip.id });

    expect((await pushOne(users.driver, buildEdit(record, { amountCents: 1 }))).code).toBe('forbidden');
  });

  it.each(['entry', 'payment'])("cannot add a record of type %s to another driver's trip", async (type) => {
    const result = await pushOne(users.otherDriver, buildChange(type, { tripId: records.trip.id }));

    expect(result).toMatchObject({ code: 'forbidden', field: 'tripId' });
  });

  it('cannot create a trip', async () => {
    expect((await pushOne(users.driver, buildChange('trip', records.trip.data))).code).toBe('forbidden');
  });

  it.each([
    ['driver', null],
    ['otherDriver', 'forbidden'],
  ])('gets from naming the %s as payer the code %s', async (payerName, expectedCode) => {
    const result = await pushOne(
      users.driver,
      buildChange('entry', { paidByDriverId: users[payerName].user.driverId }),
    );

    expect(result.code).toBe(expectedCode);
  });
});
