import { expect, it } from 'vitest';
import { revokePaidTier } from '../../src/entitlements/entitlements.ts';
import { buildChange, buildDeletion, buildEdit, FINISHED } from '../support/sync-changes.ts';
import {
  createRecord,
  createTestFleetWithDriver,
  pullData,
  pullType,
  pushBatch,
  pushApplied,
  pushOne,
} from '../support/sync-client.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

/** `closing` is not yet pushed. */
async function createFleetToSettle() {
  const fleet = await createTestFleetWithDriver(server, FINISHED);
  const { owner, trip, driverKey } = fleet;
  const expense = await createRecord(owner, 'entry', { amountCents: 20_000, paidByDriverId: driverKey.id });
  const cashAdvance = await createRecord(owner, 'cashAdvance', { driverId: driverKey.id });
  const items = [
    { type: 'commission', sourceId: trip.id, amountCents: 63_000 },
    { type: 'expense', sourceId: expense.id, amountCents: 20_000 },
    { type: 'cashAdvance', sourceId: cashAdvance.id, amountCents: 50_000 },
  ];
  const closing = buildChange('settlement', {
    driverId: driverKey.id,
    status: 'closed',
    closedAt: FINISHED.finishedAt,
    items,
  });
  const pullCommissions = async () =>
    (await pullType(owner, 'entry')).filter(({ data }) => data.categoryId === 'commission');
  return { ...fleet, expense, closing, pullCommissions };
}

it('books the commission once when two phones close a settlement', async () => {
  const { owner, trip, closing, pullCommissions } = await createFleetToSettle();

  await Promise.all([pushBatch(owner, [closing]), pushBatch(owner, [buildEdit(closing)])]);

  expect(await pullCommissions()).toMatchObject([
    {
      id: `commission-${trip.id}`,
      data: { tripId: trip.id, kind: 'expense', amountCents: 63_000, occurredAt: FINISHED.finishedAt },
    },
  ]);
});

it('creates the built-in commission category on first use', async () => {
  const { owner, closing } = await createFleetToSettle();

  await pushApplied(owner, closing);

  expect(await pullData(owner, { type: 'category', id: 'commission' })).toMatchObject({
    kind: 'expense',
    builtIn: true,
  });
});

it('removes the commission on reopening', async () => {
  const { owner, closing, pullCommissions } = await createFleetToSettle();
  await pushApplied(owner, closing);

  await pushApplied(owner, buildEdit(closing, { status: 'open', closedAt: null }));

  expect(await pullCommissions()).toEqual([]);
});

it('books the new amount when a reopened settlement is closed again', async () => {
  const { owner, closing, pullCommissions } = await createFleetToSettle();
  await pushApplied(owner, closing);
  await pushApplied(owner, buildEdit(closing, { status: 'open' }));

  await pushApplied(owner, buildEdit(closing, { items: [{ ...closing.data.items[0], amountCents: 70_000 }] }));

  expect(await pullCommissions()).toMatchObject([{ data: { amountCents: 70_000 } }]);
});

it("moves the commission with a correction of the trip's finishedAt", async () => {
  const { owner, trip, closing, pullCommissions } = await createFleetToSettle();
  await pushApplied(owner, closing);
  const finishedAt = '2024-03-03T10:00:00.000Z';

  await pushApplied(owner, buildEdit(trip, { finishedAt }));

  expect(await pullCommissions()).toMatchObject([{ data: { occurredAt: finishedAt } }]);
});

it.each([0, 1, 2])('rejects item %i when another closed settlement holds it', async (index) => {
  const { owner, closing } = await createFleetToSettle();
  await pushApplied(owner, closing);

  const result = await pushOne(
    owner,
    buildChange('settlement', { ...closing.data, items: [closing.data.items[index]] }),
  );

  expect(result).toMatchObject({ code: 'invalid', field: 'items' });
});

it('moves items between settlements in one push', async () => {
  const { owner, closing, pullCommissions } = await createFleetToSettle();
  await pushApplied(owner, closing);

  await pushApplied(owner, buildChange('settlement', closing.data), buildEdit(closing, { status: 'open' }));

  expect(await pullCommissions()).toHaveLength(1);
});

it("rejects a commission on another driver's trip", async () => {
  const { owner, closing } = await createFleetToSettle();

  const result = await pushOne(owner, buildEdit(closing, { driverId: owner.user.driverId }));

  expect(result).toMatchObject({ code: 'invalid', field: 'items' });
});

it('requires the paid tier to close', async () => {
  const { owner, closing } = await createFleetToSettle();
  await revokePaidTier(server.database, owner.user.id);

  expect((await pushOne(owner, closing)).code).toBe('plan_limit');
});

it('refuses to delete a settlement', async () => {
  const { owner, closing } = await createFleetToSettle();
  await pushApplied(owner, closing);

  expect((await pushOne(owner, buildDeletion(closing))).code).toBe('invalid');
});

it("keeps the booked commission when the trip's freight is corrected after closing", async () => {
  const { owner, trip, closing, pullCommissions } = await createFleetToSettle();
  await pushApplied(owner, closing);

  await pushApplied(owner, buildEdit(trip, { freightCents: 900_000 }));

  expect(await pullCommissions()).toMatchObject([{ data: { amountCents: 63_000 } }]);
});

it.each([
  ['edited', (expense) => buildEdit(expense, { amountCents: 30_000 })],
  ['deleted', (expense) => buildDeletion(expense)],
])('keeps the closed items when an expense is %s', async (_name, buildExpenseChange) => {
  const { owner, expense, closing } = await createFleetToSettle();
  await pushApplied(owner, closing);

  await pushApplied(owner, buildExpenseChange(expense));

  expect((await pullData(owner, closing)).items).toEqual(closing.data.items);
});

it('reopens a settlement after the paid tier lapses', async () => {
  const { owner, closing } = await createFleetToSettle();
  await pushApplied(owner, closing);
  await revokePaidTier(server.database, owner.user.id);

  expect((await pushOne(owner, buildEdit(closing, { status: 'open', closedAt: null }))).status).toBe('applied');
});
