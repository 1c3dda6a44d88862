import { buildCategory, buildEntry, buildTrip, buildTruck } from '@test/record-builders';
import { buildAccount } from '@test/fake-api';
import { createSignedInPhone, FUEL_INPUT } from '@test/signed-in-phone';
import { saveRecord, updateRecord } from '../commands/save-record';

const buildEntries = (...ids: string[]) => ids.map((id) => buildEntry({ id }));

function listEntryIds({ session }) {
  return session.records
    .listRecords('entry')
    .map(({ id }) => id)
    .sort();
}

describe('pull', () => {
  it('reads every page', async () => {
    const { api, phone } = await createSignedInPhone();
    api.pageSize = 1;
    api.putRecords('entry', ...buildEntries('a', 'b', 'c'));

    await phone.sync();

    expect(listEntryIds(phone)).toEqual(['a', 'b', 'c']);
  });

  it('loses no record when killed in the middle of a page', async () => {
    const { api, phone } = await createSignedInPhone();
    api.putRecords('entry', ...buildEntries('a', 'b', 'c'));
    phone.storage.failWritesAfter(1);
    await phone.sync();

    await phone.restart();
    await phone.sync();

    expect(listEntryIds(phone)).toEqual(['a', 'b', 'c']);
  });

  it('hides a pending edit of a record that another phone deleted', async () => {
    const { api, phone, session } = await createSignedInPhone({ entry: buildEntries('a') });
    updateRecord(session, 'entry', 'a', { note: 'Posto' });
    api.deleteRecord('entry', 'a');
    delete api.handlers['POST /sync'];

    await phone.sync();

    expect(listEntryIds(phone)).toEqual([]);
  });

  it('skips a record type of a later release', async () => {
    const { api, phone } = await createSignedInPhone();
    api.putRecords('tyre' as 'truck', buildTruck());

    await phone.sync();

    expect(phone.getSyncStatus().errorCode).toBeNull();
  });
});

describe('reset', () => {
  it('drops the records that the server no longer sends, and keeps the outbox', async () => {
    const { api, phone, session } = await createSignedInPhone({ entry: buildEntries('kept', 'lost') });
    saveRecord(session, 'entry', FUEL_INPUT);
    delete api.handlers['POST /sync'];
    api.resetRecords('kept');

    await phone.sync();

    expect(listEntryIds(phone)).toEqual(['entry-1', 'kept']);
  });

  it.each([0, 1, 2, 3])('completes after a kill at write %i', async (writeCount) => {
    const { api, phone } = await createSignedInPhone({ entry: buildEntries('a', 'lost-1', 'lost-2') });
    api.pageSize = 1;
    api.resetRecords('a');
    api.putRecords('entry', ...buildEntries('b'));
    phone.storage.failWritesAfter(writeCount);
    await phone.sync();

    await phone.restart();
    await phone.sync();

    expect(listEntryIds(phone)).toEqual(['a', 'b']);
  });
});

describe('restored database', () => {
  it('pushes what the backup lacks, with its old stamp', async () => {
    const [backedUpEntry, laterEntry] = buildEntries('backed-up', 'later');
    const { api, phone } = await createSignedInPhone({ entry: [backedUpEntry, laterEntry] });
    api.epoch = 'epoch-2';
    api.resetRecords('backed-up');

    await phone.sync();

    expect(api.pushes).toEqual([[expect.objectContaining({ id: 'later', updatedAt: laterEntry.updatedAt })]]);
  });

  it('pushes only what a driver may write', async () => {
    const entry = [buildEntry({ id: 'own' }), buildEntry({ id: 'other', createdBy: 'user-2' })];
    const records = { entry, truck: [buildTruck()], category: [buildCategory()], trip: [buildTrip()] };
    const { api, phone } = await createSignedInPhone(records, buildAccount({ role: 'driver', ownerId: 'user-2' }));
    api.epoch = 'epoch-2';
    api.resetRecords();

    await phone.sync();

    expect(api.pushes.flat().map(({ id }) => id)).toEqual(['trip-1', 'own']);
  });

  it.each([0, 1, 2, 3, 4, 5])('loses nothing after a kill at write %i', async (writeCount) => {
    const { api, phone } = await createSignedInPhone({ entry: buildEntries('a', 'b') });
    api.epoch = 'epoch-2';
    api.resetRecords();
    phone.storage.failWritesAfter(writeCount);
    await phone.sync();

    await phone.restart();
    await phone.sync();

    expect([listEntryIds(phone), phone.getSyncStatus().pendingCount]).toEqual([['a', 'b'], 0]);
  });
});
