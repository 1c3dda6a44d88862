import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { deleteRecord } from '@/data/commands/delete-record';
import { updateRecord } from '@/data/commands/save-record';
import { finishTrip, startTrip } from '@/data/commands/trip-commands';
import { assertPhonesMatchServer, settleFleet } from './convergence';
import { DevServer } from './dev-server';
import { addEntry, addReceipt, addTrip, createFleet, type Fleet, INITIAL_ODOMETER_KM, syncReceipt } from './test-fleet';

const server = new DevServer();
let fleet: Fleet;
let tripId: string;

const getRecords = () => fleet.devices[0].phone.session.records;

before(async () => {
  await server.start();
  fleet = await createFleet(server.url);
  const [{ phone: ownerPhone }, , { phone: driverPhone }] = fleet.devices;
  addEntry(ownerPhone, 'edited');
  addEntry(ownerPhone, 'deleted');
  await settleFleet(fleet);
  await server.backUp();

  updateRecord(ownerPhone.session, 'entry', 'edited', { amountCents: 70_000 });
  deleteRecord(ownerPhone.session, 'entry', 'deleted');
  updateRecord(ownerPhone.session, 'truck', 'truck-1', { model: 'Volvo FH' });
  await addReceipt(ownerPhone, 'edited');
  await syncReceipt(ownerPhone, 'edited');
  const earlierTripId = addTrip(ownerPhone, fleet.driverIds[1], 300_000).id;
  startTrip(ownerPhone.session, earlierTripId);
  finishTrip(ownerPhone.session, earlierTripId, 250);
  tripId = addTrip(ownerPhone, 'driver-1', 900_000).id;
  await settleFleet(fleet);
  addEntry(driverPhone, 'on-every-phone', tripId);
  await settleFleet(fleet);
  startTrip(driverPhone.session, tripId);
  finishTrip(driverPhone.session, tripId, 600);
  addEntry(driverPhone, 'only-on-driver-phone', tripId);
  await driverPhone.sync();
  addEntry(ownerPhone, 'never-pushed');

  await server.restoreBackup();
  // The driver's phone notices first, when the server has yet to learn of the trip, and is killed as it recovers.
  driverPhone.storage.failWritesAfter(4);
  await driverPhone.sync();
  await driverPhone.restart();
  await driverPhone.sync();
  await settleFleet(fleet);
});
after(() => server.destroy());

it('leaves every phone equal to the restored server', () => assertPhonesMatchServer(fleet));

it('keeps an edit made after the backup', () => {
  assert.equal(getRecords().getRecord('entry', 'edited')?.amountCents, 70_000);
});

it('keeps a delete made after the backup', () => {
  assert.equal(getRecords().getRecord('entry', 'deleted'), undefined);
});

it("recovers an entry that only the driver's phone held", () => {
  assert.equal(getRecords().getRecord('entry', 'only-on-driver-phone')?.tripId, tripId);
});

it('pushes a change that was pending during the restore', () => {
  assert.equal(getRecords().getRecord('entry', 'never-pushed')?.syncState, 'synced');
});

it("recovers the owner's trip with the driver's Finish", () => {
  const trip = getRecords().getRecord('trip', tripId);

  assert.deepEqual([trip?.freightCents, trip?.status], [900_000, 'finished']);
});

it("keeps the creator of a driver's entry that the owner's phone restored", () => {
  assert.equal(getRecords().getRecord('entry', 'on-every-phone')?.createdBy, fleet.devices[2].phone.session.userId);
});

it('serves a receipt that was uploaded after the backup', async () => {
  const [attachment] = getRecords().listEntryAttachments('edited');

  const bytes = await fleet.devices[1].phone.session.api.downloadMedia(attachment?.storageKey ?? '');

  assert.equal(bytes.length, attachment?.sizeBytes);
});

it("adds each recovered trip's km to the odometer once, whether or not the owner had seen it finish", () => {
  assert.equal(getRecords().getRecord('truck', 'truck-1')?.odometerKm, INITIAL_ODOMETER_KM + 250 + 600);
});
