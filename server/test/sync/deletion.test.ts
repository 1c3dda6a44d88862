import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { entries } from '../../src/sync/tables.ts';
import { buildChange, buildDeletion, buildEdit, getMinutesFromNow, STARTED } from '../support/sync-changes.ts';
import {
  createRecord,
  createTestFleet,
  createTestFleetWithDriver,
  pullData,
  pullRecord,
  pushApplied,
  pushOne,
} from '../support/sync-client.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestOwner } from '../support/test-users.ts';

const server = useTestServer();

describe('tombstones', () => {
  it('lets a deletion beat a newer stored edit', async () => {
    const owner = await createTestOwner(server);
    const entry = await createRecord(owner, 'entry');

    await pushApplied(owner, buildDeletion(entry, getMinutesFromNow(-60)));

    expect(await pullRecord(owner, entry)).toMatchObject({ deleted: true, data: null });
  });

  it('answers a later edit with the tombstone', async () => {
    const owner = await createTestOwner(server);
    const entry = await createRecord(owner, 'entry');
    await pushApplied(owner, buildDeletion(entry));

    const result = await pushOne(owner, buildEdit(entry, { note: 'edited' }));

    expect(result).toMatchObject({ status: 'superseded', record: { deleted: true, data: null } });
  });

  it('keeps a record deleted when its deletion arrives before its creation', async () => {
    const owner = await createTestOwner(server);
    const entry = buildChange('entry');
    await pushApplied(owner, buildDeletion(entry));

    expect(await pushOne(owner, entry)).toMatchObject({ status: 'superseded', record: { deleted: true } });
  });

  it('keeps no content of a deleted record', async () => {
    const owner = await createTestOwner(server);
    const entry = await createRecord(owner, 'entry');

    await pushApplied(owner, buildDeletion(entry));

    expect(await server.database.$count(entries, eq(entries.id, entry.id))).toBe(0);
  });
});

describe('records in use', () => {
  it.each([
    ['trailer', 'trailerId'],
    ['client', 'clientId'],
    ['truck', 'truckId'],
    ['driver', 'driverId'],
  ])('archives a %s that a trip refers to', async (type, field) => {
    const { owner, createTrip } = await createTestFleet(server);
    const record = await createRecord(owner, type);
    await createTrip({ [field]: record.id });

    const result = await pushOne(owner, buildDeletion(record));

    expect(result).toMatchObject({ status: 'applied', record: { deleted: false, data: { archived: true } } });
  });

  it('archives a category that has entries', async () => {
    const owner = await createTestOwner(server);
    const category = await createRecord(owner, 'category');
    await createRecord(owner, 'entry', { categoryId: category.id });

    await pushApplied(owner, buildDeletion(category));

    expect((await pullData(owner, category)).archived).toBe(true);
  });

  it('archives a driver who has a login and no trips', async () => {
    const { owner, driverKey, trip } = await createTestFleetWithDriver(server);

    await pushApplied(owner, buildDeletion(trip), buildDeletion(driverKey));

    expect((await pullData(owner, driverKey)).archived).toBe(true);
  });

  it('refuses to delete a started trip', async () => {
    const { owner, createTrip } = await createTestFleet(server);
    const trip = await createTrip({ ...STARTED, freightCents: 0 });

    expect(await pushOne(owner, buildDeletion(trip))).toMatchObject({ code: 'invalid', field: 'deleted' });
  });

  it.each(['entry', 'payment'])('refuses to delete a planned trip that has a record of type %s', async (type) => {
    const { owner, createTrip } = await createTestFleet(server);
    const trip = await createTrip();
    await createRecord(owner, type, { tripId: trip.id });

    expect(await pushOne(owner, buildDeletion(trip))).toMatchObject({ code: 'invalid', field: 'deleted' });
  });
});

describe('a parent that another phone deleted', () => {
  async function createDeletedRecord(owner, change) {
    await pushApplied(owner, change, buildDeletion(change));
    return change;
  }

  it('accepts an entry without its trip', async () => {
    const { owner, buildTrip } = await createTestFleet(server);
    const trip = await createDeletedRecord(owner, buildTrip());

    const entry = await createRecord(owner, 'entry', { tripId: trip.id });

    expect((await pullData(owner, entry)).tripId).toBeNull();
  });

  it.each([
    ['expense', 'other'],
    ['revenue', 'other-revenue'],
  ])('files an entry of kind %s under %s', async (kind, expectedCategoryId) => {
    const owner = await createTestOwner(server);
    const category = await createDeletedRecord(owner, buildChange('category', { kind }));

    const entry = await createRecord(owner, 'entry', { categoryId: category.id, kind });

    expect((await pullData(owner, entry)).categoryId).toBe(expectedCategoryId);
  });

  it('accepts a trip without its client', async () => {
    const { owner, createTrip } = await createTestFleet(server);
    const client = await createDeletedRecord(owner, buildChange('client'));

    const trip = await createTrip({ clientId: client.id });

    expect((await pullData(owner, trip)).clientId).toBeNull();
  });

  it('rejects a new trip without its truck as invalid, so that the phone stops retrying', async () => {
    const { owner, buildTrip } = await createTestFleet(server);
    const truck = await createDeletedRecord(owner, buildChange('truck'));

    expect(await pushOne(owner, buildTrip({ truckId: truck.id }))).toMatchObject({ code: 'invalid', field: 'truckId' });
  });

  it("keeps an existing trip's truck and applies the rest of the edit", async () => {
    const { owner, truck, createTrip } = await createTestFleet(server);
    const trip = await createTrip();
    const deletedTruck = await createDeletedRecord(owner, buildChange('truck'));

    await pushApplied(owner, buildEdit(trip, { truckId: deletedTruck.id, ...STARTED }));

    expect(await pullData(owner, trip)).toMatchObject({ truckId: truck.id, status: 'active' });
  });
});
