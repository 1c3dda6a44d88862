import { expect, it } from 'vitest';
import { buildChange, buildDeletion, buildEdit, STARTED } from '../support/sync-changes.ts';
import {
  createTestFleet,
  createTestFleetWithDriver,
  pullAllPages,
  pullData,
  pullType,
  pushBatch,
  pushApplied,
  pushOne,
} from '../support/sync-client.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

function pullFreight(user, trip) {
  return pullData(user, { type: 'entry', id: `freight-${trip.id}` });
}

it("books the owner's freight when a driver starts with a stale one", async () => {
  const { owner, driver, trip } = await createTestFleetWithDriver(server);
  await pushApplied(owner, buildEdit(trip, { freightCents: 700_000 }));

  await pushApplied(driver, buildEdit(trip, STARTED));

  expect(await pullFreight(owner, trip)).toMatchObject({
    tripId: trip.id,
    categoryId: 'freight',
    kind: 'revenue',
    amountCents: 700_000,
    occurredAt: STARTED.startedAt,
    source: 'manual',
    createdBy: owner.user.id,
  });
});

it('books the freight once when two phones start one trip', async () => {
  const { owner, driver, trip } = await createTestFleetWithDriver(server);

  await Promise.all([pushBatch(owner, [buildEdit(trip, STARTED)]), pushBatch(driver, [buildEdit(trip, STARTED)])]);

  expect(await pullType(owner, 'entry')).toMatchObject([{ data: { amountCents: 500_000 } }]);
});

it.each([
  ['a planned trip', {}],
  ['an empty leg', { ...STARTED, freightCents: 0 }],
])('books nothing for %s', async (_name, fields) => {
  const { owner, createTrip } = await createTestFleet(server);

  await createTrip(fields);

  expect(await pullType(owner, 'entry')).toEqual([]);
});

it.each([
  [undefined, undefined],
  [200_000, 200_000],
])('books a cancelledFreightCents of %s as %s', async (cancelledFreightCents, expectedAmountCents) => {
  const { owner, createTrip } = await createTestFleet(server);
  const trip = await createTrip(STARTED);

  await pushApplied(owner, buildEdit(trip, { status: 'cancelled', cancelledFreightCents }));

  expect((await pullFreight(owner, trip))?.amountCents).toBe(expectedAmountCents);
});

it("caps a driver's cancelledFreightCents at the freight", async () => {
  const { owner, driver, trip } = await createTestFleetWithDriver(server, STARTED);

  await pushApplied(driver, buildEdit(trip, { status: 'cancelled', cancelledFreightCents: 900_000 }));

  expect((await pullFreight(owner, trip)).amountCents).toBe(500_000);
});

it('re-creates a removed entry and drops its tombstone', async () => {
  const { owner, createTrip } = await createTestFleet(server);
  const trip = await createTrip(STARTED);
  await pushApplied(owner, buildEdit(trip, { freightCents: 0 }));

  await pushApplied(owner, buildEdit(trip, { freightCents: 300_000 }));

  const { records } = await pullAllPages(owner);
  expect(records.filter(({ type }) => type === 'entry')).toMatchObject([{ data: { amountCents: 300_000 } }]);
});

it.each([
  ['an edit of a freight entry', buildChange('entry', {}, { id: 'freight-t1' })],
  ['an edit of a commission entry', buildChange('entry', {}, { id: 'commission-t1' })],
  ['a deletion of a freight entry', buildDeletion({ type: 'entry', id: 'freight-t1' })],
])('forbids %s', async (_name, change) => {
  const { owner } = await createTestFleet(server);

  expect((await pushOne(owner, change)).code).toBe('forbidden');
});
