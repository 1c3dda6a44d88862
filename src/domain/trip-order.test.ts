import { buildTrip } from '@test/record-builders';
import { compareTrips } from './trip-order';

it('lists an active trip before a newer one', () => {
  const planned = buildTrip({ id: 'planned', status: 'planned', plannedStartAt: '2027-02-01T09:00:00.000Z' });
  const active = buildTrip({ id: 'active', status: 'active', startedAt: '2027-01-01T09:00:00.000Z' });

  expect([planned, active].sort(compareTrips)).toEqual([active, planned]);
});

it('dates a started trip by its start, not by its planned start', () => {
  const plannedStartAt = '2027-03-01T09:00:00.000Z';
  const older = buildTrip({ status: 'finished', plannedStartAt, startedAt: '2027-01-01T09:00:00.000Z' });
  const newer = buildTrip({ status: 'finished', startedAt: '2027-02-01T09:00:00.000Z' });

  expect([older, newer].sort(compareTrips)).toEqual([newer, older]);
});
