import { expect, it } from 'vitest';
import { buildChange, buildDeletion, buildEdit, createStamp, FINISHED } from '../support/sync-changes.ts';
import { createTestFleetWithDriver, pullType, pushApplied, pushOne } from '../support/sync-client.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

/** `buildBalance` gives the change of a phone that marks the trip as paid now, having pulled no balance. */
async function createFleet() {
  const { owner, driver, trip } = await createTestFleetWithDriver(server, FINISHED);
  function buildBalance() {
    const updatedAt = createStamp();
    const fields = { tripId: trip.id, paymentType: 'balance', amountCents: 500_000, paidAt: updatedAt };
    return buildChange('payment', fields, { id: `balance-${trip.id}-1`, updatedAt });
  }
  return { owner, driver, buildBalance, pullPayments: () => pullType(owner, 'payment') };
}

it("answers a driver's balance with the one that the owner already recorded", async () => {
  const { owner, driver, buildBalance } = await createFleet();
  await pushApplied(owner, buildBalance());

  const result = await pushOne(driver, buildBalance());

  expect(result).toMatchObject({ status: 'superseded', record: { data: { createdBy: owner.user.id } } });
});

it("keeps the owner's balance when a driver undoes their own", async () => {
  const { owner, driver, buildBalance } = await createFleet();
  await pushApplied(owner, buildBalance());

  const result = await pushOne(driver, buildDeletion(buildBalance()));

  expect(result).toMatchObject({ status: 'superseded', record: { deleted: false } });
});

it('keeps a balance that was marked after a deletion that its phone had not pulled', async () => {
  const { owner, buildBalance, pullPayments } = await createFleet();
  await pushApplied(owner, buildDeletion(buildBalance()));

  await pushOne(owner, buildBalance());

  expect(await pullPayments()).toMatchObject([{ data: { amountCents: 500_000 } }]);
});

it('keeps one balance when two phones that had not pulled a deletion mark the trip as paid', async () => {
  const { owner, driver, buildBalance, pullPayments } = await createFleet();
  await pushApplied(owner, buildDeletion(buildBalance()));

  await pushOne(owner, buildBalance());
  await pushOne(driver, buildBalance());

  expect(await pullPayments()).toHaveLength(1);
});

it('keeps a balance that was marked after a deletion that arrives later', async () => {
  const { owner, buildBalance, pullPayments } = await createFleet();
  const deletion = buildDeletion(buildBalance());
  await pushApplied(owner, buildBalance());

  await pushOne(owner, deletion);

  expect(await pullPayments()).toHaveLength(1);
});

it('lets the deletion of a balance beat a later edit', async () => {
  const { owner, buildBalance, pullPayments } = await createFleet();
  const balance = buildBalance();
  await pushApplied(owner, balance, buildDeletion(balance));

  await pushOne(owner, buildEdit(balance, { note: 'Pix' }));

  expect(await pullPayments()).toEqual([]);
});
