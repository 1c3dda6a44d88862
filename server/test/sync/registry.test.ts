import { describe, expect, it } from 'vitest';
import { revokePaidTier } from '../../src/entitlements/entitlements.ts';
import { buildChange, buildDeletion, buildEdit } from '../support/sync-changes.ts';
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

describe('plates', () => {
  it.each([
    ['truck', 'ABC1234', 'ABC1234', 'plate'],
    ['truck', 'ABC1234', 'ABC1C34', 'plate'],
    ['trailer', 'ABC1C34', 'ABC1234', 'plate'],
    ['truck', 'ABC1234', 'ABC1D34', undefined],
    ['truck', 'ABC1Z34', 'ABC1934', undefined],
  ])('answers a %s %s followed by %s with the rejected field %s', async (type, firstPlate, secondPlate, field) => {
    const owner = await createTestOwner(server, { pro: true });
    await createRecord(owner, type, { plate: firstPlate });

    const result = await pushOne(owner, buildChange(type, { plate: secondPlate }));

    expect(result.field).toBe(field);
  });

  it('lets a truck convert its own plate to the Mercosur format', async () => {
    const { owner, truck } = await createTestFleet(server, { plate: 'ABC1234' });

    expect((await pushOne(owner, buildEdit(truck, { plate: 'ABC1C34' }))).status).toBe('applied');
  });
});

describe('plan limits', () => {
  it('rejects a second driver on the free tier', async () => {
    const owner = await createTestOwner(server);

    expect((await pushOne(owner, buildChange('driver'))).code).toBe('plan_limit');
  });

  it('accepts one of several trucks that are pushed concurrently on the free tier', async () => {
    const owner = await createTestOwner(server);

    const results = await Promise.all([1, 2, 3].map(() => pushOne(owner, buildChange('truck'))));

    expect(results.map(({ code }) => code).sort()).toEqual([null, 'plan_limit', 'plan_limit']);
  });

  it('rejects unarchiving a second truck', async () => {
    const owner = await createTestOwner(server);
    const archivedTruck = await createRecord(owner, 'truck', { archived: true });
    await createRecord(owner, 'truck');

    expect((await pushOne(owner, buildEdit(archivedTruck, { archived: false }))).code).toBe('plan_limit');
  });

  it('accepts edits and entries after the paid tier lapses', async () => {
    const { owner, truck } = await createTestFleet(server);
    await createRecord(owner, 'truck');
    await revokePaidTier(server.database, owner.user.id);

    const results = await pushBatch(owner, [buildEdit(truck, { model: 'Scania' }), buildChange('entry')]);

    expect(results.map(({ status }) => status)).toEqual(['applied', 'applied']);
  });
});

describe('categories', () => {
  const FUEL = { type: 'category', id: 'fuel' };

  it('keeps one set of built-in categories when a phone pushes them again', async () => {
    const owner = await createTestOwner(server);

    await pushBatch(
      owner,
      (await pullType(owner, 'category')).map((category) => buildEdit(category)),
    );

    const ids = (await pullType(owner, 'category')).filter(({ data }) => data.builtIn).map(({ id }) => id);
    expect(ids.sort()).toEqual(['food', 'freight', 'fuel', 'lodging', 'maintenance', 'other', 'other-revenue', 'toll']);
  });

  it.each([
    ['delete', (category) => buildDeletion(category)],
    ['archive', (category) => buildEdit(category, { archived: true })],
    ['change the kind of', (category) => buildEdit(category, { kind: 'revenue' })],
  ])('refuses to %s a built-in category', async (_name, buildAttempt) => {
    const owner = await createTestOwner(server);

    expect((await pushOne(owner, buildAttempt(await pullRecord(owner, FUEL)))).code).toBe('forbidden');
  });

  it('refuses to change the kind of a category that has entries', async () => {
    const owner = await createTestOwner(server);
    const category = await createRecord(owner, 'category');
    await createRecord(owner, 'entry', { categoryId: category.id });

    expect(await pushOne(owner, buildEdit(category, { kind: 'revenue' }))).toMatchObject({
      code: 'invalid',
      field: 'kind',
    });
  });

  it('accepts an entry in an archived category', async () => {
    const owner = await createTestOwner(server);
    const category = await createRecord(owner, 'category', { archived: true });

    const entry = await createRecord(owner, 'entry', { categoryId: category.id });

    expect((await pullData(owner, entry)).categoryId).toBe(category.id);
  });
});

describe('drivers', () => {
  it.each([
    ['delete', (driver) => buildDeletion(driver)],
    ['archive', (driver) => buildEdit(driver, { archived: true })],
  ])("refuses to %s the owner's own driver record", async (_name, buildAttempt) => {
    const owner = await createTestOwner(server);
    const [ownDriver] = await pullType(owner, 'driver');

    expect((await pushOne(owner, buildAttempt(ownDriver))).code).toBe('forbidden');
  });

  it('keeps the invite code through an edit', async () => {
    const owner = await createTestOwner(server, { pro: true });
    const { record } = await pushOne(owner, buildChange('driver'));

    await pushApplied(owner, buildEdit(record, { name: 'Renamed', inviteCode: null }));

    expect((await pullData(owner, record)).inviteCode).toBe(record.data.inviteCode);
  });
});
