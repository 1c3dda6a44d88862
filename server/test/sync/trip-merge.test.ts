import { describe, expect, it } from 'vitest';
import { buildEdit, createStamp, FINISHED, getMinutesFromNow, STARTED } from '../support/sync-changes.ts';
import {
  createTestFleet,
  createTestFleetWithDriver,
  pullData,
  pullRecord,
  pullType,
  pushBatch,
  pushApplied,
  pushOne,
} from '../support/sync-client.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const LIFECYCLES = { planned: {}, active: STARTED, cancelled: { ...STARTED, status: 'cancelled' }, finished: FINISHED };

describe('plan and lifecycle', () => {
  it("keeps a driver's offline Finish and the owner's later edit", async () => {
    const { owner, driver, trip } = await createTestFleetWithDriver(server, STARTED);
    const finish = buildEdit(trip, FINISHED);
    await pushApplied(owner, buildEdit(trip, { freightCents: 700_000 }));

    await pushApplied(driver, finish);

    expect(await pullData(owner, trip)).toMatchObject({ status: 'finished', drivenKm: 600, freightCents: 700_000 });
  });

  it("keeps the owner's offline edit and a driver's later Finish", async () => {
    const { owner, driver, trip } = await createTestFleetWithDriver(server, STARTED);
    const edit = buildEdit(trip, { freightCents: 700_000 });
    await pushApplied(driver, buildEdit(trip, FINISHED));

    await pushApplied(owner, edit);

    expect(await pullData(owner, trip)).toMatchObject({ status: 'finished', drivenKm: 600, freightCents: 700_000 });
  });

  it('keeps corrected km when a later plan edit carries the old lifecycleUpdatedAt', async () => {
    const { owner, createTrip } = await createTestFleet(server);
    const trip = await pullRecord(owner, await createTrip(FINISHED));
    await pushApplied(owner, buildEdit(trip, { drivenKm: 650, lifecycleUpdatedAt: createStamp() }));

    await pushApplied(owner, buildEdit(trip, { freightCents: 700_000, planUpdatedAt: createStamp() }));

    expect(await pullData(owner, trip)).toMatchObject({ drivenKm: 650, freightCents: 700_000 });
  });

  it('does not advance planUpdatedAt for a change without group stamps that leaves the plan alone', async () => {
    const { owner, createTrip } = await createTestFleet(server);
    const trip = await createTrip();

    await pushApplied(owner, buildEdit(trip, STARTED));

    expect((await pullData(owner, trip)).planUpdatedAt).toBe(trip.updatedAt);
  });

  it("caps a group stamp at the change's updatedAt", async () => {
    const { owner, createTrip } = await createTestFleet(server);

    const trip = await createTrip({ planUpdatedAt: getMinutesFromNow(600) });

    expect((await pullData(owner, trip)).planUpdatedAt).toBe(trip.updatedAt);
  });

  it("ignores a driver's plan fields", async () => {
    const { owner, driver, trip } = await createTestFleetWithDriver(server);

    await pushApplied(driver, buildEdit(trip, { ...STARTED, freightCents: 1, truckId: 'unknown' }));

    expect(await pullData(owner, trip)).toMatchObject({ status: 'active', freightCents: 500_000 });
  });
});

describe('status', () => {
  const STATUS_PAIRS = [
    ['planned', 'active'],
    ['active', 'cancelled'],
    ['cancelled', 'finished'],
  ];

  it.each(STATUS_PAIRS)('moves from %s to %s with an older stamp', async (earlierStatus, laterStatus) => {
    const { owner, createTrip } = await createTestFleet(server);
    const trip = await createTrip(LIFECYCLES[earlierStatus]);

    await pushApplied(owner, buildEdit(trip, LIFECYCLES[laterStatus], getMinutesFromNow(-60)));

    expect((await pullData(owner, trip)).status).toBe(laterStatus);
  });

  it.each(STATUS_PAIRS)('never moves back to %s from %s', async (earlierStatus, laterStatus) => {
    const { owner, createTrip } = await createTestFleet(server);
    const trip = await createTrip(LIFECYCLES[laterStatus]);

    const result = await pushOne(owner, buildEdit(trip, { status: earlierStatus }));

    expect(result).toMatchObject({ status: 'superseded', record: { data: { status: laterStatus } } });
  });

  it('keeps startedAt when a phone that missed the Start cancels', async () => {
    const { owner, createTrip } = await createTestFleet(server);
    const trip = await createTrip(STARTED);

    await pushApplied(owner, buildEdit(trip, { status: 'cancelled', startedAt: null }));

    expect((await pullData(owner, trip)).startedAt).toBe(STARTED.startedAt);
  });

  it.each(['startedAt', 'finishedAt'])('rejects a finished trip without %s', async (field) => {
    const { owner, buildTrip } = await createTestFleet(server);

    expect(await pushOne(owner, buildTrip({ ...FINISHED, [field]: null }))).toMatchObject({ code: 'invalid', field });
  });

  it('keeps both trips that two phones started for one driver', async () => {
    const { owner, buildTrip } = await createTestFleet(server);

    await Promise.all([pushBatch(owner, [buildTrip(STARTED)]), pushBatch(owner, [buildTrip(STARTED)])]);

    expect((await pullType(owner, 'trip')).map(({ data }) => data.status)).toEqual(['active', 'active']);
  });

  it('keeps the driver of a started trip and applies the rest of the edit', async () => {
    const { owner, driverKey, trip } = await createTestFleetWithDriver(server, STARTED);

    await pushApplied(owner, buildEdit(trip, { driverId: owner.user.driverId, freightCents: 700_000 }));

    expect(await pullData(owner, trip)).toMatchObject({ driverId: driverKey.id, freightCents: 700_000 });
  });
});
