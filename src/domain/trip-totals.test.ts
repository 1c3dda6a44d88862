import { buildEntry, buildFreightEntry, buildTrip } from '@test/record-builders';
import { calculateProgressFraction, calculateTripTotals } from './trip-totals';

const tripId = 'trip-1';
const entries = [buildFreightEntry({ tripId, amountCents: 500_000 }), buildEntry({ tripId, amountCents: 120_000 })];

it('gives R$ 3,800 profit and R$ 2.00 per km for R$ 5,000 freight, R$ 1,200 expenses and 600 km', () => {
  const totals = calculateTripTotals(buildTrip({ drivenKm: 600, routeKm: 500 }), entries);
  expect(totals).toMatchObject({ profitCents: 380_000, costPerKmCents: 200 });
});

it('uses the route km when no km were driven', () => {
  expect(calculateTripTotals(buildTrip({ routeKm: 500 }), entries).costPerKmCents).toBe(240);
});

it('has no cost per km without km', () => {
  expect(calculateTripTotals(buildTrip(), entries).costPerKmCents).toBeNull();
});

it('splits revenue and expenses by category', () => {
  const totals = calculateTripTotals(buildTrip(), [
    ...entries,
    buildEntry({ tripId, categoryId: 'other-revenue', kind: 'revenue', amountCents: 1 }),
    buildEntry({ tripId, categoryId: 'toll', amountCents: 20 }),
    buildEntry({ tripId, categoryId: 'maintenance', amountCents: 300 }),
    buildEntry({ tripId, categoryId: 'food', amountCents: 4_000 }),
  ]);
  expect(totals).toMatchObject({
    freightCents: 500_000,
    otherRevenueCents: 1,
    fuelCents: 120_000,
    tollCents: 20,
    maintenanceCents: 300,
    otherCostCents: 4_000,
  });
});

it('ignores the entries of other trips', () => {
  expect(calculateTripTotals(buildTrip({ id: 'trip-2' }), entries).profitCents).toBe(0);
});

it.each([
  [50, 200, 0.25],
  [250, 200, 1],
  [null, 200, null],
  [50, 0, null],
])('gives progress at km %p of %p as %p', (progressKm, routeKm, expectedFraction) => {
  expect(calculateProgressFraction(progressKm, routeKm)).toBe(expectedFraction);
});
