import { buildActiveTrip, buildEntry, buildFinishedTrip, buildFreightEntry, buildTrip } from '@test/record-builders';
import { createMonthPeriod } from './periods';
import {
  calculateBreakdown,
  calculateDriverPerformance,
  listReportTrips,
  sumEntriesByTrip,
  sumTripResults,
} from './trip-reports';

const january = createMonthPeriod('2027-01', 'America/Sao_Paulo');
const trips = [
  buildFinishedTrip({ id: 'long', drivenKm: 900, clientId: 'client-1' }),
  buildActiveTrip({ id: 'short', routeKm: 100, truckId: 'truck-2', destName: 'Sinop, MT' }),
];
const entries = [
  buildEntry({ tripId: 'long', amountCents: 180_000 }),
  buildEntry({ tripId: 'short', amountCents: 60_000, occurredAt: '2027-02-03T12:00:00.000Z' }),
  buildFreightEntry({ tripId: 'short', amountCents: 100_000 }),
  buildEntry({ amountCents: 999 }),
];

function calculateResults(reportTrips) {
  return sumEntriesByTrip(
    reportTrips,
    reportTrips.map(({ id }) => entries.filter(({ tripId }) => tripId === id)),
  );
}

it.each([
  ['cancelled', buildActiveTrip({ status: 'cancelled' })],
  ['planned', buildTrip()],
  ['started in the month before', buildFinishedTrip({ startedAt: '2026-12-30T12:00:00.000Z' })],
])('leaves out a trip that is %s', (_, trip) => {
  expect(listReportTrips([trip], january)).toEqual([]);
});

it("divides the trips' whole expenses by their summed km", () => {
  expect(sumTripResults(calculateResults(trips)).costPerKmCents).toBe(240);
});

it.each([
  ['route', { 'Sorriso, MT → Sinop, MT': 40_000, 'Sorriso, MT → Santos, SP': -180_000 }],
  ['truck', { 'truck-2': 40_000, 'truck-1': -180_000 }],
  ['client', { null: 40_000, 'client-1': -180_000 }],
])('breaks profit down by %s, most profitable first', (dimension, expectedProfits) => {
  const rows = calculateBreakdown(calculateResults(trips), dimension);
  expect(rows.map(({ key, profitCents }) => [String(key), profitCents])).toEqual(Object.entries(expectedProfits));
});

it("measures a driver's performance on their own trips", () => {
  const fleetTrips = [...trips, buildFinishedTrip({ id: 'other', driverId: 'driver-2', drivenKm: 50 })];
  expect(calculateDriverPerformance('driver-1', calculateResults(fleetTrips))).toMatchObject({
    completedTripCount: 1,
    km: 1000,
    costPerKmCents: 240,
    profitCents: -140_000,
  });
});
