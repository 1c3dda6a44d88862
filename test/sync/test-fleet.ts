import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { saveRecord } from '@/data/commands/save-record';
import { keepFile, releaseFile } from '@/data/media/media-files';
import { attachFile } from '@/data/media/receipts';
import type { Trip } from '@/domain/records';
import { createSimulatedPhone, type SimulatedPhone } from '@test/simulated-phone';
import { FaultyNetwork } from './faulty-network';
import { waitUntil } from './wait-until';

export const INITIAL_ODOMETER_KM = 100_000;
const FILE_SIGNATURES = {
  'image/jpeg': '\xff\xd8\xff\xe0\0\x10JFIF\0',
  'audio/mp4': '\0\0\0\x18ftypM4A \0\0\0\0isommp42',
};

export interface Device {
  phone: SimulatedPhone;
  network: FaultyNetwork;
}

export interface Fleet {
  /** Two phones of the owner, then the driver's. */
  devices: [Device, Device, Device];
  /** The invited driver, then the owner's own driver record. */
  driverIds: [string, string];
}

function createDevice(apiUrl: string): Device {
  const network = new FaultyNetwork();
  return { network, phone: createSimulatedPhone({ apiUrl, fetch: network.fetch }) };
}

export async function syncWithoutError(phone: SimulatedPhone): Promise<void> {
  await phone.sync();
  assert.equal(phone.getSyncStatus().errorCode, null);
}

export function addEntry({ session }: SimulatedPhone, id: string, tripId: string | null = null): void {
  const fields = { categoryId: 'fuel', kind: 'expense', amountCents: 62_000 } as const;
  saveRecord(session, 'entry', { ...fields, id, tripId, occurredAt: session.clock.getTimestamp() });
}

/** Keeps a file on the phone, whose uploads are then a signature of `mime`. Returns the file's id. */
export function addFile({ session, fileStorage }: SimulatedPhone, mime: keyof typeof FILE_SIGNATURES): Promise<string> {
  const content = new Blob([Buffer.from(FILE_SIGNATURES[mime], 'latin1')]);
  fileStorage.getUploadPart = async () => content;
  return keepFile(session, { uri: 'file:///cache/file', mime, sizeBytes: content.size });
}

export async function addReceipt(phone: SimulatedPhone, entryId: string): Promise<void> {
  const fileId = await addFile(phone, 'image/jpeg');
  attachFile(phone.session, entryId, fileId);
  releaseFile(phone.session, fileId);
}

/** Syncs until the upload, which can outlast a cycle, has become a pushed attachment. */
export function syncReceipt(phone: SimulatedPhone, entryId: string): Promise<void> {
  return waitUntil(async () => {
    await phone.sync();
    return phone.session.records.listEntryAttachments(entryId)[0]?.syncState === 'synced';
  });
}

export function addTrip(phone: SimulatedPhone, driverId: string, freightCents: number): Trip {
  return saveRecord(phone.session, 'trip', {
    driverId,
    truckId: 'truck-1',
    originName: 'Sorriso, MT',
    originLat: -12.5425,
    originLng: -55.7211,
    destName: 'Santos, SP',
    destLat: -23.9608,
    destLng: -46.3336,
    freightCents,
  }).record;
}

/** A new paid fleet with one truck, an invited driver and one planned trip for them, synced to all three phones. */
export async function createFleet(apiUrl: string): Promise<Fleet> {
  const devices: Fleet['devices'] = [createDevice(apiUrl), createDevice(apiUrl), createDevice(apiUrl)];
  const [{ phone: firstPhone }, { phone: secondPhone }, { phone: driverPhone }] = devices;
  const createCredentials = () => ({ name: 'Teste', email: `${randomUUID()}@example.com`, password: 'correct horse' });
  const ownerCredentials = createCredentials();
  await firstPhone.controller.signUp(ownerCredentials);
  const response = await fetch(`${apiUrl}/dev/entitlement`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${await firstPhone.tokenStorage.readToken()}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ pro: true }),
  });
  assert.equal(response.status, 200, await response.text());

  const { session } = firstPhone;
  saveRecord(session, 'truck', { id: 'truck-1', plate: 'RTA4F21', odometerKm: INITIAL_ODOMETER_KM });
  saveRecord(session, 'driver', { id: 'driver-1', name: 'Motorista' });
  addTrip(firstPhone, 'driver-1', 500_000);
  await syncWithoutError(firstPhone);

  await secondPhone.controller.logIn(ownerCredentials);
  await driverPhone.controller.signUp({ ...createCredentials(), hasInvite: true });
  await driverPhone.controller.acceptInvite(session.records.getRecord('driver', 'driver-1')?.inviteCode ?? '');
  await Promise.all([syncWithoutError(secondPhone), syncWithoutError(driverPhone)]);
  return { devices, driverIds: ['driver-1', session.getAccount().user.driverId] };
}
