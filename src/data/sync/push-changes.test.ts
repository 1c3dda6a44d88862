import { buildClient, buildEntry, buildTrip, buildTruck } from '@test/record-builders';
import { createSignedInPhone, FUEL_INPUT, TEST_TIME } from '@test/signed-in-phone';
import { deleteRecord } from '../commands/delete-record';
import { discardChange, retryChange } from '../commands/rejected-changes';
import { saveRecord, updateRecord } from '../commands/save-record';
import { startTrip } from '../commands/trip-commands';
import { UNDO_HOLD_MS } from './undo-hold';

const HOUR_MS = 3_600_000;

async function createPhoneWithRejectedEntry(code) {
  const context = await createSignedInPhone();
  context.api.rejections.set('entry-1', code);
  saveRecord(context.session, 'entry', FUEL_INPUT);
  await context.phone.sync();
  context.api.rejections.clear();
  return context;
}

describe('push', () => {
  it('pulls, pushes and pulls', async () => {
    const { api, phone, session } = await createSignedInPhone();
    saveRecord(session, 'entry', FUEL_INPUT);

    await phone.sync();

    expect(api.requests.filter((route) => route.endsWith('/sync'))).toEqual(['GET /sync', 'POST /sync', 'GET /sync']);
  });

  it('clears the pending mark once the server has the record', async () => {
    const { phone, session, records } = await createSignedInPhone();
    const { record } = saveRecord(session, 'entry', FUEL_INPUT);

    await phone.sync();

    expect([record.syncState, records.getRecord('entry', 'entry-1')?.syncState]).toEqual(['pending', 'synced']);
  });

  it('sends parents first, then deletes', async () => {
    const { api, phone, session } = await createSignedInPhone({ client: [buildClient()] });
    deleteRecord(session, 'client', 'client-1');
    saveRecord(session, 'entry', FUEL_INPUT);
    saveRecord(session, 'truck', { plate: 'RTA4F21' });
    phone.clockSkewMs = UNDO_HOLD_MS;

    await phone.sync();

    expect(api.pushes[0].map(({ type }) => type)).toEqual(['truck', 'entry', 'client']);
  });

  it('keeps an edit that was made during the push', async () => {
    const { api, phone, session, records } = await createSignedInPhone();
    saveRecord(session, 'entry', FUEL_INPUT);
    const acceptPush = api.handlers['POST /sync'];
    api.handlers['POST /sync'] = (request) => {
      if (api.pushes.length > 0) throw new TypeError('Network request failed');
      updateRecord(session, 'entry', 'entry-1', { amountCents: 70_000 });
      return acceptPush(request);
    };

    await phone.sync();

    expect(records.getRecord('entry', 'entry-1')).toMatchObject({ amountCents: 70_000, syncState: 'pending' });
  });

  it('sends at most 500 changes in a request', async () => {
    const { api, phone, session } = await createSignedInPhone();
    for (let index = 0; index < 501; index += 1) saveRecord(session, 'client', { id: `c${index}`, name: 'A' });

    await phone.sync();

    expect(api.pushes.map((changes) => changes.length)).toEqual([500, 1]);
  });

  it('splits large changes by size', async () => {
    const { api, phone, session } = await createSignedInPhone();
    const routeGeometry = { type: 'LineString' as const, coordinates: Array(2_000).fill([-50.12345, -17.12345]) };
    for (const id of ['a', 'b', 'c']) saveRecord(session, 'trip', buildTrip({ id, routeGeometry }));

    await phone.sync();

    expect(api.pushes.map((changes) => changes.length)).toEqual([2, 1]);
  });

  it('keeps the change when the acknowledged record cannot be stored', async () => {
    const { phone, session } = await createSignedInPhone();
    saveRecord(session, 'entry', FUEL_INPUT);
    phone.storage.failWritesAfter(0);

    await phone.sync();

    expect(phone.getSyncStatus()).toMatchObject({ pendingCount: 1, errorCode: 'storage_failed' });
  });
});

describe('rejections', () => {
  it.each(['missing_parent', 'plan_limit'])('retries %s in the next cycle', async (code) => {
    const { phone } = await createPhoneWithRejectedEntry(code);

    await phone.sync();

    expect(phone.getSyncStatus().pendingCount).toBe(0);
  });

  it('retries a duplicate plate, whose other vehicle may since have been deleted', async () => {
    const { phone, session, records } = await createSignedInPhone();
    saveRecord(session, 'truck', { id: 'truck-1', plate: 'RTA4F21' });
    const change = records.outbox.get({ type: 'truck', id: 'truck-1' });
    records.write((writer) => writer.putChange({ ...change, rejection: { code: 'invalid', field: 'plate' } }));

    await phone.sync();

    expect(phone.getSyncStatus().pendingCount).toBe(0);
  });

  it.each(['invalid', 'forbidden'])('keeps a record that is %s until the user acts', async (code) => {
    const { phone, records } = await createPhoneWithRejectedEntry(code);

    await phone.restart();
    await phone.sync();

    expect(records.getRecord('entry', 'entry-1')?.syncState).toBe('pending');
    expect(phone.getSyncStatus().rejectedChanges).toEqual([{ type: 'entry', id: 'entry-1', code, isDelete: false }]);
  });

  it.each([
    ['an edit', (session) => updateRecord(session, 'entry', 'entry-1', { note: 'Posto' })],
    ['a retry', (session) => retryChange(session, { type: 'entry', id: 'entry-1' })],
  ])('pushes a rejected record again after %s', async (_name, act) => {
    const { phone, session, records } = await createPhoneWithRejectedEntry('invalid');

    act(session);
    await phone.sync();

    expect(records.getRecord('entry', 'entry-1')?.syncState).toBe('synced');
  });

  it("returns to the server's copy on discard", async () => {
    const entry = buildEntry({ id: 'entry-1' });
    const { api, phone, session, records } = await createSignedInPhone({ entry: [entry] });
    api.rejections.set('entry-1', 'forbidden');
    updateRecord(session, 'entry', 'entry-1', { amountCents: 1 });
    await phone.sync();

    discardChange(session, { type: 'entry', id: 'entry-1' });

    expect(records.getRecord('entry', 'entry-1')).toEqual(entry);
  });
});

describe('clocks', () => {
  it("stamps with the server's time once it has seen it", async () => {
    const { phone, session } = await createSignedInPhone();
    phone.clockSkewMs = -HOUR_MS;
    await phone.sync();

    expect(saveRecord(session, 'entry', FUEL_INPUT).record.updatedAt).toBe(TEST_TIME);
  });

  it('stamps an edit after the version that it replaces, on a slow clock', async () => {
    const { phone, session } = await createSignedInPhone({ truck: [buildTruck({ updatedAt: TEST_TIME })] });
    phone.clockSkewMs = -HOUR_MS;

    const { record } = updateRecord(session, 'truck', 'truck-1', { model: 'Volvo FH' });

    expect(record.updatedAt).toBe('2027-01-11T15:00:00.001Z');
  });

  it('stamps again and retries in the same cycle after clock_skew', async () => {
    const { phone, session, records } = await createSignedInPhone();
    phone.clockSkewMs = HOUR_MS;
    saveRecord(session, 'entry', FUEL_INPUT);

    await phone.sync();

    expect(records.getRecord('entry', 'entry-1')).toMatchObject({ updatedAt: TEST_TIME, syncState: 'synced' });
  });

  it('stamps again only the group of a trip that the fast clock stamped', async () => {
    const trip = buildTrip();
    const { api, phone, session } = await createSignedInPhone({ trip: [trip] });
    phone.clockSkewMs = HOUR_MS;
    startTrip(session, trip.id);

    await phone.sync();

    const expectedTimes = { planUpdatedAt: trip.planUpdatedAt, lifecycleUpdatedAt: TEST_TIME, startedAt: TEST_TIME };
    expect(api.pushes[1][0].data).toMatchObject(expectedTimes);
  });
});
