import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import { after, before, beforeEach, it, type TestContext } from 'node:test';
import { OUTAGE_RETRY_INTERVAL_MS } from '@/data/assistant/message-queue';
import { getMessageStore, type MessageContent } from '@/data/assistant/message-store';
import { sendMessage } from '@/data/assistant/send-message';
import { discardChange } from '@/data/commands/rejected-changes';
import { saveRecord, updateRecord } from '@/data/commands/save-record';
import { getMediaStore } from '@/data/media/media-store';
import { attachFile } from '@/data/media/receipts';
import { uploadFile } from '@/data/media/upload-file';
import { UPLOAD_RETRY_DELAY_MS } from '@/data/media/upload-queue';
import type { SimulatedPhone } from '@test/simulated-phone';
import { connectClient } from '../../server/src/database/connect-client';
import { assertPhonesMatchServer, settleFleet } from './convergence';
import { DevServer } from './dev-server';
import { startSwitchableService, type SwitchableService } from './switchable-service';
import {
  addEntry,
  addFile,
  addReceipt,
  addTrip,
  createFleet,
  type Fleet,
  syncReceipt,
  syncWithoutError,
} from './test-fleet';
import { waitUntil } from './wait-until';

const GEOMETRY = {
  type: 'LineString',
  coordinates: [
    [-55.7, -12.5],
    [-46.3, -24],
  ],
};

const server = new DevServer();
let routing: SwitchableService, transcription: SwitchableService;
let fleet: Fleet, ownerPhone: SimulatedPhone, driverPhone: SimulatedPhone;

const startServer = () =>
  server.start({ ROUTING_URL: routing.url, TRANSCRIPTION_URL: transcription.url, LOG_LEVEL: 'silent' });

before(async () => {
  routing = await startSwitchableService({ routes: [{ distance: 2_000_000, geometry: GEOMETRY }] });
  transcription = await startSwitchableService({ text: 'abasteci 620 reais' });
  await startServer();
});
after(async () => {
  routing.stop();
  transcription.stop();
  await server.destroy();
});
beforeEach(async () => {
  fleet = await createFleet(server.url);
  [{ phone: ownerPhone }, , { phone: driverPhone }] = fleet.devices;
});

/** Holds a push in its transaction, after it has written the trips and before it writes the entries. */
async function killServerDuringPush(context: TestContext, phone: SimulatedPhone): Promise<void> {
  const client = await connectClient(server.databaseUrl);
  context.after(() => client.end());
  await client.query('begin; lock table entries in share mode');
  const cycle = phone.sync();
  const waitingLockQuery = `select from pg_locks where not granted and relation = 'entries'::regclass
    and database = (select oid from pg_database where datname = current_database())`;
  await waitUntil(async () => (await client.query(waitingLockQuery)).rowCount === 1);
  await server.stop('SIGKILL');
  await client.query('rollback');
  await cycle;
}

/** A file in the place of the store's directory fails every write. */
async function failUploadOfReceipt(phone: SimulatedPhone, entryId: string): Promise<void> {
  await rm(server.mediaDirectory, { recursive: true, force: true });
  await writeFile(server.mediaDirectory, '');
  await addReceipt(phone, entryId);
  await phone.sync();
  await waitUntil(() => getMediaStore(phone.session).files.list()[0]?.errorCode === 'service_unavailable');
  await rm(server.mediaDirectory);
  phone.clockSkewMs += UPLOAD_RETRY_DELAY_MS;
}

it('stores a trip and its entry once after the server is killed during their push', async (context) => {
  addEntry(ownerPhone, 'entry-1', addTrip(ownerPhone, 'driver-1', 900_000).id);
  await killServerDuringPush(context, ownerPhone);

  await startServer();
  await settleFleet(fleet);

  await assertPhonesMatchServer(fleet);
  const { records } = driverPhone.session;
  assert.deepEqual([records.listRecords('trip').length, records.listRecords('entry').length], [2, 1]);
});

it('attaches a receipt once after a media store outage and a restart of the app', async () => {
  addEntry(driverPhone, 'entry-1');
  await failUploadOfReceipt(driverPhone, 'entry-1');

  await driverPhone.restart();
  await syncReceipt(driverPhone, 'entry-1');

  await syncWithoutError(ownerPhone);
  assert.equal(ownerPhone.session.records.listEntryAttachments('entry-1').length, 1);
});

it("delivers an archived driver's receipt after a media store outage, and then ends their session", async () => {
  updateRecord(ownerPhone.session, 'driver', 'driver-1', { archived: true });
  await syncWithoutError(ownerPhone);
  addEntry(driverPhone, 'entry-1');
  await failUploadOfReceipt(driverPhone, 'entry-1');

  await waitUntil(() => driverPhone.sync().then(() => driverPhone.getState().status === 'signedOut'));

  await syncWithoutError(ownerPhone);
  assert.equal(ownerPhone.session.records.listEntryAttachments('entry-1').length, 1);
});

it('uploads a receipt again when the server has dropped its file', async () => {
  const { session } = driverPhone;
  const fileId = await addFile(driverPhone, 'image/jpeg');
  await session.api.deleteMedia(await uploadFile(session, fileId));
  addEntry(driverPhone, 'entry-1');
  attachFile(session, 'entry-1', fileId);

  await syncReceipt(driverPhone, 'entry-1');

  await syncWithoutError(ownerPhone);
  assert.equal(ownerPhone.session.records.listEntryAttachments('entry-1').length, 1);
});

it('syncs a trip during a routing outage, and adds its route afterwards', async () => {
  routing.isAvailable = false;
  const { id } = addTrip(ownerPhone, 'driver-1', 900_000);
  await settleFleet(fleet);
  const routeKmDuringOutage = driverPhone.session.records.getRecord('trip', id)?.routeKm;

  routing.isAvailable = true;
  await settleFleet(fleet);

  assert.deepEqual([routeKmDuringOutage, driverPhone.session.records.getRecord('trip', id)?.routeKm], [0, 2_000]);
});

it('drafts a voice note after a transcription outage, and counts it once', async () => {
  const { session } = driverPhone;
  transcription.isAvailable = false;
  const content: MessageContent = {
    source: 'voice',
    fileId: await addFile(driverPhone, 'audio/mp4'),
    durationMs: 3_000,
    levels: [],
  };
  const messageId = sendMessage(session, content, { language: 'pt-BR', readLocation: async () => null });
  const getMessage = () => getMessageStore(session).get(messageId);
  await driverPhone.sync();
  await waitUntil(() => getMessage()?.errorCode === 'service_unavailable');

  transcription.isAvailable = true;
  driverPhone.clockSkewMs += OUTAGE_RETRY_INTERVAL_MS;
  await driverPhone.sync();
  await waitUntil(() => getMessage()?.status === 'done');

  assert.deepEqual([getMessage()?.drafts.length, (await session.api.getAccount()).assistantUsage.messageCount], [1, 1]);
});

it('stores the entries of a trip that the owner discards with its rejected truck', async () => {
  const { session } = ownerPhone;
  saveRecord(session, 'truck', { id: 'duplicate', plate: 'RTA4F21' });
  const trip = addTrip(ownerPhone, 'driver-1', 900_000);
  updateRecord(session, 'trip', trip.id, { truckId: 'duplicate' });
  addEntry(ownerPhone, 'entry-1', trip.id);
  await syncWithoutError(ownerPhone);

  discardChange(session, { type: 'truck', id: 'duplicate' });
  discardChange(session, { type: 'trip', id: trip.id });
  await settleFleet(fleet);

  assert.equal(fleet.devices[1].phone.session.records.getRecord('entry', 'entry-1')?.tripId, null);
});
