import { buildCashAdvance, buildDriver, buildEntry, buildFinishedTrip, buildSettlement } from '@test/record-builders';
import { createMonthPeriod } from './periods';
import {
  calculateCommission,
  createUnsettledFilter,
  extendPeriodToItems,
  getSettlementId,
  listUnsettledItems,
  listUnsettledTrips,
  selectPeriodItems,
  sumSettlementItems,
} from './settlements';

const january = createMonthPeriod('2027-01', 'America/Sao_Paulo');
const driver = buildDriver({ commissionBasisPoints: 900, commissionBase: 'net_of_fuel' });
const trip = buildFinishedTrip({ freightCents: 1_000_000 });
const records = {
  trips: [trip],
  entries: [
    buildEntry({ tripId: trip.id, amountCents: 300_000 }),
    buildEntry({ categoryId: 'food', amountCents: 20_000, paidByDriverId: driver.id }),
  ],
  cashAdvances: [buildCashAdvance({ amountCents: 50_000 })],
  settlements: [],
};

function listItems(overrides, payee = driver) {
  const { trips: allTrips, entries, cashAdvances, settlements } = { ...records, ...overrides };
  const isUnsettled = createUnsettledFilter(settlements);
  const trips = listUnsettledTrips(payee, allTrips, isUnsettled);
  const tripEntryLists = trips.map(({ id }) => entries.filter(({ tripId }) => tripId === id));
  const driverPaidEntries = entries.filter(({ paidByDriverId }) => paidByDriverId === payee.id);
  return listUnsettledItems(payee, { trips, tripEntryLists, driverPaidEntries, cashAdvances }, isUnsettled);
}

const listJanuaryItems = (overrides = {}) => selectPeriodItems(listItems(overrides), january);
const listItemTypes = (overrides) => listJanuaryItems(overrides).map(({ type }) => type);

it('owes R$ 330 for 9% of R$ 10,000 net of R$ 3,000 fuel, R$ 200 paid by the driver and R$ 500 advanced', () => {
  expect(sumSettlementItems(listJanuaryItems())).toEqual({
    commissionCents: 63_000,
    expenseCents: 20_000,
    cashAdvanceCents: 50_000,
    dueCents: 33_000,
  });
});

it('takes a gross commission from the whole freight', () => {
  expect(calculateCommission({ ...driver, commissionBase: 'gross' }, trip, records.entries).commissionCents).toBe(
    90_000,
  );
});

it('lists no commission when fuel exceeds the freight', () => {
  expect(listItemTypes({ trips: [{ ...trip, freightCents: 100_000 }] })).toEqual(['expense', 'cashAdvance']);
});

it.each([{ status: 'cancelled' }, { finishedAt: '2027-02-01T03:00:00.000Z' }])(
  'lists no commission for a trip with %j',
  (fields) => {
    expect(listItemTypes({ trips: [{ ...trip, ...fields }] })).toEqual(['expense', 'cashAdvance']);
  },
);

it("lists none of another driver's items", () => {
  expect(listItems({}, { ...driver, id: 'driver-2' })).toEqual([]);
});

it.each([
  ['closed', ['cashAdvance']],
  ['open', ['commission', 'expense', 'cashAdvance']],
])('with a %s settlement that holds the commission and the expense, lists %j', (status, expectedTypes) => {
  const items = listJanuaryItems().slice(0, 2);
  expect(listItemTypes({ settlements: [buildSettlement({ status, items })] })).toEqual(expectedTypes);
});

it.each([
  ['open', 'settlement-driver-1-2027-01-01-2027-01-31-1'],
  ['closed', 'settlement-driver-1-2027-01-01-2027-01-31-2'],
])('after a %s settlement of the same period, derives the id %s', (status, expectedId) => {
  const settlement = buildSettlement({ id: getSettlementId(driver.id, january, []), status });
  expect(getSettlementId(driver.id, january, [settlement])).toBe(expectedId);
});

it("extends a period to an earlier item's day in the account's time zone", () => {
  const cashAdvances = [buildCashAdvance({ paidAt: '2026-12-21T01:00:00.000Z' })];
  const items = listItems({ cashAdvances });
  expect(extendPeriodToItems(january, items, 'America/Sao_Paulo')).toMatchObject({
    startDate: '2026-12-20',
    endDate: '2027-01-31',
  });
});
