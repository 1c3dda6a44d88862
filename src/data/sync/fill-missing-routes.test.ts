import { buildAccount, createErrorResponse } from '@test/fake-api';
import { buildTrip } from '@test/record-builders';
import { createSignedInPhone } from '@test/signed-in-phone';
import { updateRecord } from '../commands/save-record';

const coordinates = [
  [-55.7211, -12.5425],
  [-46.3336, -23.9608],
];
const ROUTE = { routeGeometry: { type: 'LineString', coordinates }, routeKm: 2_020, routeSource: 'road' };

it('adds the route 1 ms after the previous plan stamp', async () => {
  const { api, phone, records } = await createSignedInPhone({ trip: [buildTrip()] });
  api.handlers['POST /routes'] = () => ROUTE;

  await phone.sync();

  const expectedTrip = { ...ROUTE, planUpdatedAt: '2027-01-11T11:12:00.001Z', syncState: 'synced' };
  expect(records.getRecord('trip', 'trip-1')).toMatchObject(expectedTrip);
});

it("stamps a slow clock's edit above the route that another phone may have added", async () => {
  const { phone, session } = await createSignedInPhone({ trip: [buildTrip()] });
  phone.clockSkewMs = -24 * 3_600_000;

  const { record } = updateRecord(session, 'trip', 'trip-1', { freightCents: 1 });

  expect(record.planUpdatedAt).toBe('2027-01-11T11:12:00.002Z');
});

it('discards a route whose destination changed during the request', async () => {
  const { api, phone, session, records } = await createSignedInPhone({ trip: [buildTrip()] });
  api.handlers['POST /routes'] = () => {
    updateRecord(session, 'trip', 'trip-1', { destLat: -25.52 });
    return ROUTE;
  };

  await phone.sync();

  expect(records.getRecord('trip', 'trip-1')?.routeGeometry).toBeNull();
});

it.each([
  ['no_route', 422, 1],
  ['service_unavailable', 503, 2],
])('after %s (%i), has asked %i times in two cycles', async (code, status, expectedCount) => {
  const { api, phone } = await createSignedInPhone({ trip: [buildTrip()] });
  api.handlers['POST /routes'] = () => createErrorResponse(status, code);

  await phone.sync();
  await phone.sync();

  expect(api.requests.filter((route) => route === 'POST /routes')).toHaveLength(expectedCount);
});

it("asks for no route on a driver's phone", async () => {
  const { api, phone } = await createSignedInPhone({ trip: [buildTrip()] }, buildAccount({ role: 'driver' }));

  await phone.sync();

  expect(api.requests).not.toContain('POST /routes');
});
