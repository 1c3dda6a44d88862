import fc from 'fast-check';
import { createMonthPeriod, isInPeriod } from '@/domain/periods';
import { createMemoryStorage } from '@test/memory-storage';
import { buildEntry, buildFinishedTrip, buildSettlement } from '@test/record-builders';
import { createSignedInPhone, FUEL_INPUT } from '@test/signed-in-phone';
import { saveRecord, updateRecord } from '../commands/save-record';
import { compareEntriesNewestFirst } from './entry-timeline';
import { RecordStore } from './record-store';

const JANUARY = createMonthPeriod('2027-01', 'America/Sao_Paulo');
const DECEMBER = createMonthPeriod('2026-12', 'America/Sao_Paulo');
const COMMISSION_ITEM = { type: 'commission', sourceId: 'trip-1', amountCents: 45_000 } as const;

it("counts 31 January at 22:30 in São Paulo as January's", async () => {
  const entry = buildEntry({ occurredAt: '2027-02-01T01:30:00.000Z' });

  const { records } = await createSignedInPhone({ entry: [entry] });

  expect(records.listEntries(JANUARY)).toEqual([entry]);
});

it('keeps the identity of the lists that a save does not touch', async () => {
  const entry = buildEntry({ tripId: 'trip-2', occurredAt: '2026-12-20T12:00:00.000Z' });
  const { session, records } = await createSignedInPhone({ entry: [entry] });
  const readLists = () => [
    records.listEntries(DECEMBER),
    records.listTripEntries('trip-2'),
    records.listRecords('trip'),
  ];
  const listsBefore = readLists();

  saveRecord(session, 'entry', { ...FUEL_INPUT, tripId: 'trip-1' });

  readLists().forEach((list, index) => expect(list).toBe(listsBefore[index]));
});

it('does not notify for a pull that repeats what it holds', async () => {
  const entry = buildEntry();
  const { api, phone, records } = await createSignedInPhone({ entry: [entry] });
  const listener = jest.fn();
  records.revisionStore.subscribe(listener);
  api.putRecords('entry', entry);

  await phone.sync();

  expect(listener).not.toHaveBeenCalled();
});

it('books a commission once while two closed settlements list its trip', async () => {
  const settlement = ['a', 'b'].map((id) => buildSettlement({ id, items: [COMMISSION_ITEM] }));

  const { records } = await createSignedInPhone({ trip: [buildFinishedTrip({ freightCents: 0 })], settlement });

  expect(records.listTripEntries('trip-1')).toMatchObject([{ id: 'commission-trip-1', amountCents: 45_000 }]);
});

it('removes the commission when its settlement is reopened', async () => {
  const settlement = [buildSettlement({ items: [COMMISSION_ITEM] })];
  const { session, records } = await createSignedInPhone({ trip: [buildFinishedTrip()], settlement });

  updateRecord(session, 'settlement', 'settlement-1', { status: 'open', closedAt: null });

  expect(records.getRecord('entry', 'commission-trip-1')).toBeUndefined();
});

it('has indexes that equal a scan of the entries, after any writes', () => {
  const writeArbitrary = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
    tripId: fc.constantFrom(null, 'trip-1', 'trip-2'),
    occurredAt: fc.constantFrom(DECEMBER.start, JANUARY.start, JANUARY.end, '2027-01-01T02:59:59.999Z'),
    deleted: fc.boolean(),
    isReadAfterwards: fc.boolean(),
  });

  const property = fc.property(fc.array(writeArbitrary, { maxLength: 30, size: 'max' }), (writes) => {
    const storage = createMemoryStorage();
    const records = new RecordStore({ records: storage.openStore('r'), outbox: storage.openStore('o') }, 'user-1');
    for (const { id, tripId, occurredAt, deleted, isReadAfterwards } of writes) {
      const data = deleted ? null : { tripId, occurredAt };
      records.write((writer) => writer.putChange({ type: 'entry', id, updatedAt: occurredAt, data }));
      if (!isReadAfterwards) continue;

      const entries = [...records.listRecords('entry')].sort(compareEntriesNewestFirst);
      expect(records.listEntries()).toEqual(entries);
      expect(records.listLatestEntries(2)).toEqual(entries.slice(0, 2));
      expect(records.listEntries(JANUARY)).toEqual(entries.filter((entry) => isInPeriod(entry.occurredAt, JANUARY)));
      expect(records.listTripEntries('trip-1')).toEqual(entries.filter((entry) => entry.tripId === 'trip-1'));
    }
  });

  fc.assert(property, { seed: 1 });
});
