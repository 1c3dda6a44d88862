import { expect, it } from 'vitest';
import { buildChange, buildEdit, FINISHED, getMinutesFromNow } from '../support/sync-changes.ts';
import { createRecord, pullData, pullRecord, pushBatch, pushApplied } from '../support/sync-client.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestOwner } from '../support/test-users.ts';

const server = useTestServer();

/** The truck was read at 100,000 km an hour ago. The trip, not yet pushed, finished 30 minutes ago. */
async function createTruckAndFinish(tripFields) {
  const owner = await createTestOwner(server, { pro: true });
  const truck = await createRecord(owner, 'truck', { odometerKm: 100_000 }, { updatedAt: getMinutesFromNow(-60) });
  const fields = { driverId: owner.user.driverId, truckId: truck.id, ...FINISHED, ...tripFields };
  const finish = buildChange('trip', fields, { updatedAt: getMinutesFromNow(-30) });
  return { owner, truck, finish, pullOdometerKm: async () => (await pullData(owner, truck)).odometerKm };
}

it("adds a finished trip's km once", async () => {
  const { owner, finish, pullOdometerKm } = await createTruckAndFinish();
  await pushApplied(owner, finish);

  await pushBatch(owner, [finish, buildEdit(finish, { freightCents: 1 })]);

  expect(await pullOdometerKm()).toBe(100_600);
});

it("leaves the truck's updatedAt alone", async () => {
  const { owner, truck, finish } = await createTruckAndFinish();

  await pushApplied(owner, finish);

  expect((await pullRecord(owner, truck)).updatedAt).toBe(truck.updatedAt);
});

it("adds the route's km when no km were driven", async () => {
  const { owner, finish, pullOdometerKm } = await createTruckAndFinish({ drivenKm: 0, routeKm: 999.6 });

  await pushApplied(owner, finish);

  expect(await pullOdometerKm()).toBe(101_000);
});

it('adjusts the odometer when the km are corrected', async () => {
  const { owner, finish, pullOdometerKm } = await createTruckAndFinish();
  await pushApplied(owner, finish);

  await pushApplied(owner, buildEdit(finish, { drivenKm: 550 }));

  expect(await pullOdometerKm()).toBe(100_550);
});

it("moves the km when a finished trip's truck is corrected", async () => {
  const { owner, finish, pullOdometerKm } = await createTruckAndFinish();
  const otherTruck = await createRecord(owner, 'truck');
  await pushApplied(owner, finish);

  await pushApplied(owner, buildEdit(finish, { truckId: otherTruck.id }));

  expect([await pullOdometerKm(), (await pullData(owner, otherTruck)).odometerKm]).toEqual([100_000, 600]);
});

it('keeps the odometer when a truck is pushed without odometerKm', async () => {
  const { owner, truck, finish, pullOdometerKm } = await createTruckAndFinish();
  await pushApplied(owner, finish);

  await pushApplied(owner, buildEdit(truck, { model: 'Scania', odometerKm: undefined }));

  expect(await pullOdometerKm()).toBe(100_600);
});

it('does not add a late trip to a reading taken after it finished', async () => {
  const { owner, truck, finish, pullOdometerKm } = await createTruckAndFinish();
  await pushApplied(owner, buildEdit(truck, { odometerKm: 100_610 }));

  await pushApplied(owner, finish);

  expect(await pullOdometerKm()).toBe(100_610);
});

it('adds a trip to a late reading taken before it finished', async () => {
  const { owner, truck, finish, pullOdometerKm } = await createTruckAndFinish();
  await pushApplied(owner, finish);

  await pushApplied(owner, buildEdit(truck, { odometerKm: 200_000 }, getMinutesFromNow(-45)));

  expect(await pullOdometerKm()).toBe(200_600);
});
