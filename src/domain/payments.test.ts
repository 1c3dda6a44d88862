import { buildActiveTrip, buildFinishedTrip, buildPayment, buildTrip } from '@test/record-builders';
import { calculateReceivables, calculateTripBalance, isOverdue, listAdvanceOptions } from './payments';

const TODAY_KEY = '2027-01-11';

describe('trip balance', () => {
  const trip = buildActiveTrip({ freightCents: 1_000_000 });

  it('leaves R$ 3,000 outstanding after an advance of R$ 7,000 on R$ 10,000', () => {
    const payments = [buildPayment({ amountCents: 700_000 }), buildPayment({ tripId: 'trip-2' })];
    expect(calculateTripBalance(trip, payments)).toMatchObject({ outstandingCents: 300_000, receivedFraction: 0.7 });
  });

  it.each([
    [0, [700_000, 800_000]],
    [700_000, []],
  ])('after %i cents received, offers advances of %j', (amountCents, expectedAmounts) => {
    const options = listAdvanceOptions(calculateTripBalance(trip, [buildPayment({ amountCents })]));
    expect(options.map((option) => option.amountCents)).toEqual(expectedAmounts);
  });

  it('reports an excess as overpaid', () => {
    expect(calculateTripBalance(trip, [buildPayment({ amountCents: 1_000_500 })])).toMatchObject({
      outstandingCents: 0,
      overpaidCents: 500,
    });
  });

  it('owes only the part still due on a cancelled trip', () => {
    const cancelledTrip = { ...trip, status: 'cancelled', cancelledFreightCents: 200_000 };
    expect(calculateTripBalance(cancelledTrip, []).outstandingCents).toBe(200_000);
  });

  it.each([
    ['2027-01-10', true],
    ['2027-01-11', false],
    [null, false],
  ])('with the due date %s is overdue on 11 January: %s', (paymentDueDate, isExpected) => {
    expect(isOverdue(calculateTripBalance({ ...trip, paymentDueDate }, []), TODAY_KEY)).toBe(isExpected);
  });
});

describe('receivables', () => {
  const trips = [
    buildFinishedTrip({ id: 'large', clientId: 'client-1', freightCents: 900 }),
    buildFinishedTrip({ id: 'undated', clientId: 'client-2', freightCents: 20 }),
    buildFinishedTrip({ id: 'overdue', clientId: 'client-2', freightCents: 1, paymentDueDate: '2027-01-05' }),
  ];

  it('lists overdue clients and trips first', () => {
    const { clients } = calculateReceivables(trips, [], TODAY_KEY);
    expect(clients.map(({ balances }) => balances.map(({ trip }) => trip.id))).toEqual([
      ['overdue', 'undated'],
      ['large'],
    ]);
  });

  it('totals what is outstanding and overdue', () => {
    expect(calculateReceivables(trips, [], TODAY_KEY)).toMatchObject({ outstandingCents: 921, overdueCents: 1 });
  });

  it('leaves out planned and paid trips', () => {
    const payments = [buildPayment({ tripId: 'large', amountCents: 900 })];
    expect(calculateReceivables([buildTrip(), trips[0]], payments, TODAY_KEY).clients).toEqual([]);
  });
});
