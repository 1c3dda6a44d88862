import {
  buildActiveTrip,
  buildAttachment,
  buildCategory,
  buildClient,
  buildDriver,
  buildEntry,
  buildTrip,
  buildTruck,
} from '@test/record-builders';
import { createSignedInPhone } from '@test/signed-in-phone';
import { UNDO_HOLD_MS } from '../sync/undo-hold';
import { deleteRecord } from './delete-record';
import { updateRecord } from './save-record';

const createPhoneWithReceipt = () =>
  createSignedInPhone({ entry: [buildEntry({ id: 'entry-1' })], attachment: [buildAttachment()] });

it('hides an entry and its attachments at once', async () => {
  const { session, records } = await createPhoneWithReceipt();

  deleteRecord(session, 'entry', 'entry-1');

  expect([records.listEntries(), records.listEntryAttachments('entry-1')]).toEqual([[], []]);
});

it('brings both back on undo, with nothing left to push', async () => {
  const { api, phone, session, records } = await createPhoneWithReceipt();
  const { undo } = deleteRecord(session, 'entry', 'entry-1');
  await phone.sync();

  undo();
  await phone.sync();

  expect([records.listEntries().length, records.listEntryAttachments('entry-1').length]).toEqual([1, 1]);
  expect(api.pushes).toEqual([]);
});

it('brings back a pending edit on undo', async () => {
  const { session, records } = await createPhoneWithReceipt();
  updateRecord(session, 'entry', 'entry-1', { amountCents: 70_000 });

  deleteRecord(session, 'entry', 'entry-1').undo();

  expect(records.getRecord('entry', 'entry-1')).toMatchObject({ amountCents: 70_000, syncState: 'pending' });
});

it('refuses undo once the delete may have been pushed', async () => {
  const { phone, session } = await createPhoneWithReceipt();
  const { undo } = deleteRecord(session, 'entry', 'entry-1');

  phone.clockSkewMs = UNDO_HOLD_MS;

  expect(undo()).toBe(false);
});

it.each([
  ['Undo has expired', UNDO_HOLD_MS],
  ['the clock was set back', -3_600_000],
])('pushes the delete after a kill, when %s', async (_name, clockSkewMs) => {
  const { api, phone, session } = await createPhoneWithReceipt();
  deleteRecord(session, 'entry', 'entry-1');
  phone.clockSkewMs = clockSkewMs;

  await phone.restart();
  await phone.sync();

  expect(api.pushes[0]).toContainEqual(expect.objectContaining({ id: 'entry-1', deleted: true }));
});

it("sets the trip's freight to 0 for a freight entry", async () => {
  const { session, records } = await createSignedInPhone({ trip: [buildActiveTrip()] });

  deleteRecord(session, 'entry', 'freight-trip-1');

  expect([records.getRecord('trip', 'trip-1')?.freightCents, records.listEntries()]).toEqual([0, []]);
});

it.each([
  ['truck', 'a trip', { truck: [buildTruck()], trip: [buildTrip()] }],
  ['truck', 'a fuel entry', { truck: [buildTruck()], entry: [buildEntry({ truckId: 'truck-1' })] }],
  ['client', 'a trip', { client: [buildClient()], trip: [buildTrip({ clientId: 'client-1' })] }],
  ['driver', 'a login', { driver: [buildDriver()] }],
  ['category', 'an entry', { category: [buildCategory()], entry: [buildEntry({ categoryId: 'category-1' })] }],
  ['trip', 'a start', { trip: [buildActiveTrip({ freightCents: 0 })] }],
] as const)('refuses a %s with %s', async (type, _reason, records) => {
  const { session } = await createSignedInPhone(records);

  expect(() => deleteRecord(session, type, `${type}-1`)).toThrow(expect.objectContaining({ code: 'record_in_use' }));
});
