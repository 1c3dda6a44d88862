import { buildActiveTrip, buildFinishedTrip, buildTrip } from '@test/record-builders';
import { createSignedInPhone, TEST_TIME } from '@test/signed-in-phone';
import { updateRecord } from './save-record';
import { cancelTrip, correctTripKm, finishTrip, startTrip } from './trip-commands';

const LATER_STAMP = '2027-01-11T15:01:00.000Z';

/** Delivers another phone's version while this phone's change stays pending. */
async function pullTrip({ api, phone, records }, trip) {
  api.putRecords('trip', trip);
  delete api.handlers['POST /sync'];
  await phone.sync();
  return records.getRecord('trip', trip.id);
}

it('shows the freight entry at once on Start', async () => {
  const { session, records } = await createSignedInPhone({ trip: [buildTrip()] });

  startTrip(session, 'trip-1');

  expect(records.listTripEntries('trip-1')).toMatchObject([
    { id: 'freight-trip-1', amountCents: 500_000, occurredAt: TEST_TIME, syncState: 'pending' },
  ]);
});

it('refuses a second active trip for the same driver', async () => {
  const activeTrip = buildActiveTrip({ id: 'trip-2' });
  const { session } = await createSignedInPhone({ trip: [buildTrip(), activeTrip] });

  expect(startTrip(session, 'trip-1')).toEqual({ status: 'driver_busy', activeTrip });
});

it('keeps the first km on a second Finish', async () => {
  const { session, records } = await createSignedInPhone({ trip: [buildActiveTrip()] });
  finishTrip(session, 'trip-1', 600);

  const result = finishTrip(session, 'trip-1', 0);

  expect([result.status, records.getRecord('trip', 'trip-1')?.drivenKm]).toEqual(['not_allowed', 600]);
});

it('books only the freight still due on Cancel', async () => {
  const { session, records } = await createSignedInPhone({ trip: [buildActiveTrip()] });

  cancelTrip(session, 'trip-1', 100_000);

  expect(records.getRecord('entry', 'freight-trip-1')?.amountCents).toBe(100_000);
});

it('stamps only the lifecycle when the km are corrected', async () => {
  const trip = buildFinishedTrip({ drivenKm: 40 });
  const { session, records } = await createSignedInPhone({ trip: [trip] });

  correctTripKm(session, trip.id, 610);

  const expectedTrip = { drivenKm: 610, planUpdatedAt: trip.planUpdatedAt, lifecycleUpdatedAt: TEST_TIME };
  expect(records.getRecord('trip', trip.id)).toMatchObject(expectedTrip);
});

it("shows the owner's new freight under a pending Start", async () => {
  const context = await createSignedInPhone({ trip: [buildTrip()] });
  startTrip(context.session, 'trip-1');

  const trip = await pullTrip(context, buildTrip({ freightCents: 900_000, planUpdatedAt: LATER_STAMP }));

  expect([trip.status, context.records.getRecord('entry', 'freight-trip-1')?.amountCents]).toEqual(['active', 900_000]);
});

it('shows live km under a pending plan edit', async () => {
  const context = await createSignedInPhone({ trip: [buildActiveTrip()] });
  updateRecord(context.session, 'trip', 'trip-1', { freightCents: 900_000 });

  const trip = await pullTrip(context, buildActiveTrip({ drivenKm: 120, progressKm: 118 }));

  expect(trip).toMatchObject({ freightCents: 900_000, drivenKm: 120, progressKm: 118 });
});

it('never moves the status backwards under a pending Start', async () => {
  const context = await createSignedInPhone({ trip: [buildTrip()] });
  startTrip(context.session, 'trip-1');

  const trip = await pullTrip(context, buildFinishedTrip());

  expect(trip.status).toBe('finished');
});
