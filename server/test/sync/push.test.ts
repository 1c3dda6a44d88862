import { describe, expect, it } from 'vitest';
import { buildChange, buildDeletion, buildEdit, getMinutesFromNow } from '../support/sync-changes.ts';
import {
  createRecord,
  createTestFleet,
  pullData,
  pullRecord,
  pullType,
  pushBatch,
  pushApplied,
  pushOne,
} from '../support/sync-client.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestOwner } from '../support/test-users.ts';

const server = useTestServer();

describe('validation', () => {
  it.each([
    ['an amount of 0', { amountCents: 0 }, 'amountCents'],
    ['an amount over the limit', { amountCents: 100_000_001 }, 'amountCents'],
    ['a NUL character', { note: 'a\0b' }, 'note'],
    ['an unpaired surrogate', { note: '\ud83d' }, 'note'],
    ['a date more than a day ahead', { occurredAt: getMinutesFromNow(25 * 60) }, 'occurredAt'],
    ['an impossible date', { occurredAt: '2024-02-30T00:00:00.000Z' }, 'occurredAt'],
    ['a built-in category of the other kind', { categoryId: 'freight' }, 'categoryId'],
  ])('rejects an entry with %s and applies the rest of the push', async (_name, fields, field) => {
    const owner = await createTestOwner(server);

    const results = await pushBatch(owner, [buildChange('entry', fields), buildChange('entry')]);

    expect(results).toMatchObject([
      { status: 'rejected', code: 'invalid', field, message: expect.any(String), record: null },
      { status: 'applied' },
    ]);
  });

  it.each([
    ['null', null, 'change'],
    ['a string', 'entry', 'change'],
    ['an unknown type', { ...buildChange('entry'), type: 'constructor' }, 'type'],
    ['an id with a NUL', { ...buildChange('entry'), id: 'a\0' }, 'id'],
    ['no data', { ...buildChange('entry'), data: undefined }, 'data'],
  ])('rejects a change that is or has %s', async (_name, change, field) => {
    const owner = await createTestOwner(server);

    expect(await pushOne(owner, change)).toMatchObject({ status: 'rejected', code: 'invalid', field });
  });

  it('refuses more than 500 changes', async () => {
    const owner = await createTestOwner(server);

    const response = await owner.api.post('/sync').send({ changes: Array(501).fill(null) });

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining('changes') } });
  });

  it.each([
    [4, null],
    [6, 'clock_skew'],
  ])('answers a stamp %i minutes ahead with the code %s', async (minuteCount, code) => {
    const owner = await createTestOwner(server);

    const result = await pushOne(owner, buildChange('entry', {}, { updatedAt: getMinutesFromNow(minuteCount) }));

    expect(result.code).toBe(code);
  });

  it('rejects an unknown reference as missing_parent', async () => {
    const owner = await createTestOwner(server);

    const result = await pushOne(owner, buildChange('entry', { tripId: 'unknown' }));

    expect(result).toMatchObject({ code: 'missing_parent', field: 'tripId' });
  });
});

describe('stored values', () => {
  it('answers with the record that a pull gives', async () => {
    const owner = await createTestOwner(server);
    const note = `'); -- "aspas" \\ ção 🚚`;
    const change = buildChange('entry', { note, lat: -17.791234567, occurredAt: '2024-03-01T11:12:00Z' });

    const { record } = await pushOne(owner, change);

    expect(record.data).toMatchObject({ note, lat: -17.791234567, occurredAt: '2024-03-01T11:12:00.000Z' });
    expect(await pullRecord(owner, change)).toEqual(record);
  });

  it.each([
    ['keeps an omitted optional field', undefined, 100],
    ['clears an optional field that is null', null, null],
  ])('%s', async (_name, liters, expectedLiters) => {
    const owner = await createTestOwner(server);
    const entry = await createRecord(owner, 'entry', { liters: 100 });

    await pushApplied(owner, buildEdit(entry, { liters }));

    expect((await pullData(owner, entry)).liters).toBe(expectedLiters);
  });

  it('ignores server-owned fields', async () => {
    const owner = await createTestOwner(server, { pro: true });
    const fields = { ownerId: 'x', createdBy: 'x', userId: 'x', inviteCode: 'x', lastLat: 1, builtIn: true };

    const results = await pushBatch(
      owner,
      ['entry', 'driver', 'category'].map((type) => buildChange(type, fields)),
    );

    expect(results.map(({ record }) => record.data)).toMatchObject([
      { createdBy: owner.user.id },
      { userId: null, inviteCode: expect.stringMatching(/^\w{10}$/), lastLat: null },
      { builtIn: false },
    ]);
  });
});

describe('conflicts', () => {
  it('answers an older edit with the stored record', async () => {
    const owner = await createTestOwner(server);
    const entry = await createRecord(owner, 'entry', { note: 'newer' });

    const result = await pushOne(owner, buildEdit(entry, { note: 'older' }, getMinutesFromNow(-60)));

    expect(result).toMatchObject({
      status: 'superseded',
      record: { updatedAt: entry.updatedAt, data: { note: 'newer' } },
    });
  });

  it('lets a slow clock win with the previous updatedAt plus 1 ms', async () => {
    const owner = await createTestOwner(server);
    const entry = await createRecord(owner, 'entry', {}, { updatedAt: '2024-03-01T00:00:00Z' });

    const result = await pushOne(owner, buildEdit(entry, { note: 'edited' }, '2024-03-01T00:00:00.001Z'));

    expect(result.status).toBe('applied');
  });

  it('stores a retried change once', async () => {
    const owner = await createTestOwner(server);
    const entry = await createRecord(owner, 'entry');

    const result = await pushOne(owner, entry);

    expect(result.status).toBe('superseded');
    expect(await pullType(owner, 'entry')).toHaveLength(1);
  });

  it('keeps the newest of the changes that share an id in one push', async () => {
    const owner = await createTestOwner(server);
    const entry = buildChange('entry');

    const results = await pushBatch(owner, [entry, buildEdit(entry, { note: 'edited' }), entry]);

    expect(results.map(({ status }) => status)).toEqual(['applied', 'applied', 'superseded']);
    expect(await pullType(owner, 'entry')).toMatchObject([{ data: { note: 'edited' } }]);
  });
});

describe('order within a push', () => {
  it('applies a child that is listed before its parent', async () => {
    const { owner, buildTrip } = await createTestFleet(server);
    const trip = buildTrip();

    const results = await pushBatch(owner, [buildChange('entry', { tripId: trip.id }), trip]);

    expect(results).toMatchObject([
      { type: 'entry', status: 'applied' },
      { type: 'trip', status: 'applied' },
    ]);
  });

  it('deletes a parent that is listed before its only child', async () => {
    const { owner, truck, createTrip } = await createTestFleet(server);
    const trip = await createTrip();

    const results = await pushBatch(owner, [buildDeletion(truck), buildDeletion(trip)]);

    expect(results.map(({ record }) => record.deleted)).toEqual([true, true]);
  });

  it("replaces a free account's truck", async () => {
    const owner = await createTestOwner(server);
    const oldTruck = await createRecord(owner, 'truck');

    const results = await pushBatch(owner, [buildChange('truck', oldTruck.data), buildDeletion(oldTruck)]);

    expect(results.map(({ status }) => status)).toEqual(['applied', 'applied']);
  });
});
