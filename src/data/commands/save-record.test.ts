import { buildGeometry } from '@test/drive-simulation';
import { buildActiveTrip, buildDriver, buildEntry, buildTrip, buildTruck } from '@test/record-builders';
import { buildAccount } from '@test/fake-api';
import { createSignedInPhone, FUEL_INPUT, TEST_TIME } from '@test/signed-in-phone';
import { StorageWriteError } from '../storage/user-stores';
import { deleteRecord } from './delete-record';
import { canAddRecord } from './plan-limits';
import { saveRecord, updateRecord } from './save-record';
import { finishTrip } from './trip-commands';

describe('saveRecord', () => {
  it('fills the optional and server-owned fields of a new record', async () => {
    const { session } = await createSignedInPhone();

    const { record } = saveRecord(session, 'entry', FUEL_INPUT);

    expect(record).toEqual(buildEntry({ ...FUEL_INPUT, updatedAt: TEST_TIME, syncState: 'pending' }));
  });

  it('gives one record for a double tap', async () => {
    const { session, records } = await createSignedInPhone();

    saveRecord(session, 'entry', FUEL_INPUT);
    saveRecord(session, 'entry', FUEL_INPUT);

    expect(records.listEntries()).toHaveLength(1);
  });

  it('queues nothing for a form that was saved unchanged', async () => {
    const { phone, session } = await createSignedInPhone({ truck: [buildTruck()] });

    saveRecord(session, 'truck', buildTruck());

    expect(phone.getSyncStatus().pendingCount).toBe(0);
  });

  it('refuses the id of a deleted record', async () => {
    const { session } = await createSignedInPhone({ entry: [buildEntry({ id: 'entry-1' })] });
    deleteRecord(session, 'entry', 'entry-1');

    expect(() => saveRecord(session, 'entry', FUEL_INPUT)).toThrow(expect.objectContaining({ code: 'record_deleted' }));
  });

  it('throws and shows nothing when the write fails', async () => {
    const { phone, session, records } = await createSignedInPhone();
    phone.storage.failWritesAfter(0);

    expect(() => saveRecord(session, 'entry', FUEL_INPUT)).toThrow(StorageWriteError);
    expect(records.listEntries()).toEqual([]);
  });

  it('shows a server-owned field that arrives under a pending edit', async () => {
    const { api, phone, session, records } = await createSignedInPhone({ driver: [buildDriver()] });
    saveRecord(session, 'driver', buildDriver({ name: 'João B.' }));
    api.putRecords('driver', buildDriver({ inviteCode: 'ABCDEFGHJK' }));
    delete api.handlers['POST /sync'];

    await phone.sync();

    expect(records.getRecord('driver', 'driver-1')).toMatchObject({ name: 'João B.', inviteCode: 'ABCDEFGHJK' });
  });

  it("clears a trip's route when its destination moves", async () => {
    const routeGeometry = buildGeometry([
      { lat: -12, lng: -55 },
      { lat: -23, lng: -46 },
    ]);
    const trip = buildTrip({ routeGeometry, routeKm: 2_020 });
    const { session } = await createSignedInPhone({ trip: [trip] });

    const { record } = saveRecord(session, 'trip', { ...trip, destLat: -25.52 });

    expect(record).toMatchObject({ routeGeometry: null, routeKm: 0 });
  });

  it('ignores the status that a trip form had when it opened', async () => {
    const { session } = await createSignedInPhone({ trip: [buildActiveTrip()] });

    expect(saveRecord(session, 'trip', buildTrip({ freightCents: 1 })).record.status).toBe('active');
  });
});

describe('undo of a save', () => {
  it('removes a new record', async () => {
    const { session, records } = await createSignedInPhone();

    saveRecord(session, 'entry', FUEL_INPUT).undo();

    expect(records.listEntries()).toEqual([]);
  });

  it('restores an edited field, also after the edit was pushed', async () => {
    const { phone, session, records } = await createSignedInPhone({ entry: [buildEntry({ id: 'entry-1' })] });
    const { undo } = updateRecord(session, 'entry', 'entry-1', { amountCents: 1 });
    await phone.sync();

    undo();

    expect(records.getRecord('entry', 'entry-1')?.amountCents).toBe(62_000);
  });
});

describe('freight entry', () => {
  it('is edited through its trip, and never pushed', async () => {
    const { api, phone, session } = await createSignedInPhone({ trip: [buildActiveTrip()] });

    updateRecord(session, 'entry', 'freight-trip-1', { amountCents: 600_000 });
    await phone.sync();

    expect(api.pushes).toMatchObject([[{ type: 'trip', data: { freightCents: 600_000 } }]]);
  });

  it('is the part still due, on a cancelled trip', async () => {
    const trip = buildActiveTrip({ status: 'cancelled', cancelledFreightCents: 100_000 });
    const { session, records } = await createSignedInPhone({ trip: [trip] });

    updateRecord(session, 'entry', 'freight-trip-1', { amountCents: 200_000 });

    expect(records.getRecord('trip', trip.id)).toMatchObject({ freightCents: 500_000, cancelledFreightCents: 200_000 });
  });

  it('is read-only for a driver', async () => {
    const { session } = await createSignedInPhone({ trip: [buildActiveTrip()] }, buildAccount({ role: 'driver' }));

    const editEntry = () => updateRecord(session, 'entry', 'freight-trip-1', { amountCents: 1 });

    expect(editEntry).toThrow(expect.objectContaining({ code: 'read_only' }));
  });
});

describe('odometer', () => {
  it('is not sent when the user did not change it', async () => {
    const { api, phone, session } = await createSignedInPhone({ truck: [buildTruck()] });

    saveRecord(session, 'truck', buildTruck({ model: 'Volvo FH' }));
    await phone.sync();

    expect(api.pushes[0][0].data).not.toHaveProperty('odometerKm');
  });

  it('is carried through a later edit, with the trips finished since', async () => {
    const { api, phone, session } = await createSignedInPhone({ truck: [buildTruck()], trip: [buildActiveTrip()] });
    updateRecord(session, 'truck', 'truck-1', { odometerKm: 410_000 });
    phone.clockSkewMs = 1_000;
    finishTrip(session, 'trip-1', 600);
    phone.clockSkewMs = 2_000;

    updateRecord(session, 'truck', 'truck-1', { model: 'Volvo FH' });
    await phone.sync();

    expect(api.pushes[0][0].data).toMatchObject({ odometerKm: 410_600 });
  });
});

it.each([
  ['an active truck on the free tier', false, 1, false],
  ['an archived truck on the free tier', true, 1, true],
  ['an active truck on the paid tier', false, null, true],
])('canAddRecord with %s', async (_name, archived, truckCount, expectedAnswer) => {
  const account = buildAccount({}, { limits: { truckCount, driverCount: 1, assistantMessageCount: 30 } });
  const { session } = await createSignedInPhone({ truck: [buildTruck({ archived })] }, account);

  expect(canAddRecord(session, 'truck')).toBe(expectedAnswer);
});
