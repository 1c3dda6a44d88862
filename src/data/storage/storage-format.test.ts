import { createFakeApi } from '@test/fake-api';
import { createMemoryStorage } from '@test/memory-storage';
import { buildActiveTrip, buildDriver, buildEntry } from '@test/record-builders';
import { TEST_TIME } from '@test/signed-in-phone';
import { createSimulatedPhone } from '@test/simulated-phone';
// A phone's stores in format 1. Never edit or regenerate it: every later release must open it whole.
import FORMAT_1_CONTENTS from '@test/storage-format-1.json';
import { getMessageStore } from '../assistant/message-store';
import { readDraft } from '../assistant/read-draft';

async function launchPhone(contents: Record<string, Record<string, string>> = FORMAT_1_CONTENTS) {
  const api = createFakeApi();
  const phone = createSimulatedPhone({
    apiUrl: 'http://api.test',
    fetch: api.fetch,
    storage: createMemoryStorage(contents),
  });
  await phone.tokenStorage.writeToken('token');
  await phone.controller.restore();
  return { api, phone, records: phone.session.records };
}

it('opens the session and the preferences', async () => {
  const { phone } = await launchPhone();

  expect(phone.session.getAccount().user.email).toBe('joao@example.com');
  expect(phone.controller.preferenceStore.getState().theme).toBe('dark');
  expect(phone.session.preferenceStore.getState().isLocationSharingEnabled).toBe(false);
});

it('gives defaults to records that lack the optional fields', async () => {
  const { records } = await launchPhone();

  expect(records.getRecord('driver', 'driver-1')).toEqual(buildDriver());
  expect(records.getRecord('entry', 'synced')).toEqual(buildEntry({ id: 'synced', tripId: 'trip-1' }));
  expect(records.getRecord('entry', 'pending')).toEqual(
    buildEntry({ id: 'pending', occurredAt: TEST_TIME, updatedAt: TEST_TIME, syncState: 'pending' }),
  );
});

it('opens a trip with its route', async () => {
  const coordinates = [
    [-55.7211, -12.5425],
    [-46.3336, -23.9608],
  ];

  const { records } = await launchPhone();

  const expectedTrip = buildActiveTrip({ routeKm: 2_020, routeGeometry: { type: 'LineString', coordinates } });
  expect(records.getRecord('trip', 'trip-1')).toEqual(expectedTrip);
});

it('keeps deleted entries deleted', async () => {
  const { records } = await launchPhone();

  expect([records.isDeleted('entry', 'deleted'), records.isDeleted('entry', 'deleting')]).toEqual([true, true]);
});

it('keeps the pending and the rejected changes', async () => {
  const { phone, records } = await launchPhone();

  expect(phone.getSyncStatus()).toMatchObject({
    pendingCount: 4,
    rejectedChanges: [{ id: 'rejected', code: 'invalid' }],
  });
  expect(records.getRecord('trip', 'trip-2')).toMatchObject({ status: 'finished', drivenKm: 600 });
});

it('keeps an open draft and an unsent message', async () => {
  const { session } = (await launchPhone()).phone;

  expect(readDraft(session, { messageId: 'answered', draftIndex: 0 })).toMatchObject({
    state: 'open',
    recordId: 'answered-0',
    draft: { amountCents: 62_000, liters: 100, tripId: 'trip-1' },
  });
  expect(getMessageStore(session).get('unsent')).toMatchObject({ status: 'queued', content: { text: 'almoço 42' } });
});

it('refuses the stores of a later format', async () => {
  const contents = { ...FORMAT_1_CONTENTS, 'user-1.settings': { formatVersion: '2' } };

  await expect(launchPhone(contents)).rejects.toThrow('formatVersion must be at most 1, found 2');
});
