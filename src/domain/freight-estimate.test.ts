import { buildActiveTrip, buildEntry, buildFinishedTrip } from '@test/record-builders';
import {
  calculateBreakEvenRateCents,
  calculateFreightByWeightCents,
  calculateTruckCostBasis,
  estimateFreight,
} from './freight-estimate';

const input = {
  freightCents: 500_000,
  routeKm: 1000,
  includesEmptyReturn: false,
  basis: { type: 'history', tripCount: 2, km: 3000, expenseCents: 1_000_000 },
};

const createEntryLister = (entries) => (tripId) => entries.filter((entry) => entry.tripId === tripId);

it('estimates from the unrounded cost per km', () => {
  expect(estimateFreight(input)).toEqual({ km: 1000, costPerKmCents: 333, costCents: 333_333, profitCents: 166_667 });
});

it('doubles the km for an empty return', () => {
  expect(estimateFreight({ ...input, includesEmptyReturn: true })).toMatchObject({ km: 2000, profitCents: -166_667 });
});

it('estimates from the diesel price and km/L', () => {
  expect(estimateFreight({ ...input, basis: { type: 'fuel', pricePerLiter: 6, kmPerLiter: 2.5 } }).costCents).toBe(
    240_000,
  );
});

it.each([{ routeKm: 0 }, { basis: { type: 'fuel', pricePerLiter: 6, kmPerLiter: 0 } }])(
  'gives no estimate for %j',
  (fields) => {
    expect(estimateFreight({ ...input, ...fields })).toBeNull();
  },
);

it("rests on the truck's ten latest finished trips", () => {
  const trips = Array.from({ length: 11 }, (_, index) =>
    buildFinishedTrip({ id: `trip-${index}`, drivenKm: 100, finishedAt: `2027-01-${10 + index}T12:00:00.000Z` }),
  );
  const entries = trips.map(({ id }, index) => buildEntry({ tripId: id, amountCents: index === 0 ? 999_999 : 30_000 }));
  expect(calculateTruckCostBasis('truck-1', trips, createEntryLister(entries))).toEqual({
    type: 'history',
    tripCount: 10,
    km: 1000,
    expenseCents: 300_000,
  });
});

it.each([
  ['active', buildActiveTrip({ drivenKm: 100 })],
  ["another truck's", buildFinishedTrip({ drivenKm: 100, truckId: 'truck-2' })],
  ['without km', buildFinishedTrip()],
  ['without expenses', buildFinishedTrip({ id: 'trip-2', drivenKm: 100 })],
])('does not rest on a trip that is %s', (_, trip) => {
  expect(calculateTruckCostBasis('truck-1', [trip], createEntryLister([buildEntry({ tripId: 'trip-1' })]))).toBeNull();
});

it('multiplies tonnes by the rate and rounds half a cent up', () => {
  expect(calculateFreightByWeightCents(32.41, 22_050)).toBe(714_641);
});

it('rounds the break-even rate up', () => {
  expect(calculateBreakEvenRateCents(100_000, 30)).toBe(3334);
});
