import { buildActiveTrip, buildEntry, buildFinishedTrip } from '@test/record-builders';
import {
  calculateFleetFuelEconomy,
  calculateFuelAmountCents,
  calculatePricePerLiter,
  calculateTripFuelEconomy,
  calculateTruckFuelEconomy,
} from './fuel-economy';
import { createCustomPeriod, isInPeriod } from './periods';

function measurePeriod(trips, entries, period) {
  const periodEntries = entries.filter(({ occurredAt }) => isInPeriod(occurredAt, period));
  const listTripEntries = (tripId) => entries.filter((entry) => entry.tripId === tripId);
  return calculateFleetFuelEconomy(trips, period, periodEntries, listTripEntries).get('truck-1');
}

/** One refuelling a day. A reading makes it a full tank. */
function measureTruck(refuellings, period = undefined) {
  const entries = refuellings.map(([liters, odometerKm = null], index) =>
    buildEntry({
      truckId: 'truck-1',
      liters,
      odometerKm,
      fullTank: odometerKm !== null,
      occurredAt: `2027-01-0${index + 1}T12:00:00.000Z`,
    }),
  );
  entries.reverse();
  return period
    ? measurePeriod([buildFinishedTrip()], entries, period)
    : calculateTruckFuelEconomy('truck-1', [], entries);
}

it('gives 2.2 km/L for a full tank, 200 L partial and 300 L full after 1,100 km', () => {
  expect(measureTruck([[400, 10_000], [200], [300, 11_100]])).toEqual({
    km: 1100,
    liters: 500,
    kmPerLiter: 2.2,
    isApproximate: false,
  });
});

it('divides sums: 900 km on 450 L and 100 km on 25 L are 2.11 km/L', () => {
  expect(
    measureTruck([
      [400, 10_000],
      [450, 10_900],
      [25, 11_000],
    ]).kmPerLiter,
  ).toBeCloseTo(2.11);
});

it('skips an interval with a refuelling of unknown litres', () => {
  expect(measureTruck([[400, 10_000], [null], [100, 11_000], [250, 11_500]]).kmPerLiter).toBe(2);
});

it('skips the intervals around a mistyped odometer reading', () => {
  expect(
    measureTruck([
      [400, 10_000],
      [250, 105_000],
      [250, 11_000],
      [250, 11_500],
    ]).kmPerLiter,
  ).toBe(2);
});

it('falls back to trip km ÷ trip litres, marked as approximate', () => {
  const entries = [buildEntry({ tripId: 'trip-1', liters: 250, fullTank: true, odometerKm: 10_000 })];
  expect(calculateTripFuelEconomy(buildFinishedTrip({ drivenKm: 600 }), entries)).toMatchObject({
    kmPerLiter: 2.4,
    isApproximate: true,
  });
});

it('has no economy without litres', () => {
  expect(calculateTripFuelEconomy(buildFinishedTrip({ drivenKm: 600 }), [buildEntry({ tripId: 'trip-1' })])).toBeNull();
});

it('has no economy for an active trip that has driven no km', () => {
  const entries = [buildEntry({ tripId: 'trip-1', liters: 100 })];
  expect(calculateTripFuelEconomy(buildActiveTrip({ routeKm: 2000 }), entries)).toBeNull();
});

it('is not changed by ARLA 32, which adds to the amount and not to the litres', () => {
  const entries = [buildEntry({ tripId: 'trip-1', liters: 300, amountCents: 180_000 + 9_000 })];
  expect(calculateTripFuelEconomy(buildFinishedTrip({ drivenKm: 600 }), entries).kmPerLiter).toBe(2);
});

it("assigns an entry to its trip's truck rather than to its own truckId", () => {
  const trips = [buildFinishedTrip({ drivenKm: 600 }), buildFinishedTrip({ id: 'trip-2', truckId: 'truck-2' })];
  const entries = [buildEntry({ tripId: 'trip-1', truckId: 'truck-2', liters: 300 })];
  expect(calculateTruckFuelEconomy('truck-1', trips, entries).kmPerLiter).toBe(2);
  expect(calculateTruckFuelEconomy('truck-2', trips, entries)).toBeNull();
});

it('prices 200 L at 6.159 as 123180 cents', () => {
  expect(calculateFuelAmountCents(200, 6.159)).toBe(123_180);
});

it('gives the price per litre to three decimals', () => {
  expect(calculatePricePerLiter(123_180, 200)).toBe(6.159);
});

it('counts only the full tanks dated in the period', () => {
  const period = createCustomPeriod('2027-01-02', '2027-01-31', 'UTC');
  expect(
    measureTruck(
      [
        [400, 10_000],
        [500, 11_000],
        [300, 11_900],
      ],
      period,
    ).kmPerLiter,
  ).toBe(3);
});

it("approximates a period with its trips' whole litres, also those dated after it", () => {
  const trips = [buildFinishedTrip({ drivenKm: 600 })];
  const entries = [buildEntry({ tripId: 'trip-1', liters: 300, occurredAt: '2027-01-10T12:00:00.000Z' })];
  const period = createCustomPeriod('2027-01-01', '2027-01-08', 'UTC');
  expect(measurePeriod(trips, entries, period).kmPerLiter).toBe(2);
});
