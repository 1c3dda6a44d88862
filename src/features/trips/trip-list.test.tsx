import { buildActiveTrip, buildFinishedTrip, buildTrip } from '@test/record-builders';
import { findOldestConflictingTrip, listTrips } from './trip-list';

it('orders active trips, then the next departures, then the newest past trips', () => {
  const trips = [
    buildFinishedTrip({ id: 'older', startedAt: '2026-12-01T09:00:00.000Z' }),
    buildTrip({ id: 'later', plannedStartAt: '2027-01-20T09:00:00.000Z' }),
    buildFinishedTrip({ id: 'newer', startedAt: '2027-01-05T09:00:00.000Z' }),
    buildTrip({ id: 'next', plannedStartAt: '2027-01-02T09:00:00.000Z' }),
    buildActiveTrip({ id: 'active' }),
  ];

  expect(listTrips(trips, 'all').map(({ id }) => id)).toEqual(['active', 'next', 'later', 'newer', 'older']);
});

it("finds the older of a driver's two active trips", () => {
  const olderTrip = buildActiveTrip({ id: 'older', startedAt: '2027-01-01T09:00:00.000Z' });

  expect(findOldestConflictingTrip([buildActiveTrip(), olderTrip])).toBe(olderTrip);
});

it('finds no conflict between the active trips of two drivers', () => {
  const trips = [buildActiveTrip(), buildActiveTrip({ id: 'trip-2', driverId: 'driver-2' })];

  expect(findOldestConflictingTrip(trips)).toBeUndefined();
});
