import { buildFinishedTrip, buildPayment } from '@test/record-builders';
import { createSignedInPhone } from '@test/signed-in-phone';
import { deleteRecord } from './delete-record';
import { markTripPaid } from './payment-commands';
import { updateRecord } from './save-record';

const createPhone = () =>
  createSignedInPhone({
    trip: [buildFinishedTrip({ freightCents: 1_000_000 })],
    payment: [buildPayment({ amountCents: 700_000 })],
  });
const listBalances = (records) => records.listTripPayments('trip-1').filter((item) => item.paymentType === 'balance');

it('records the outstanding amount once after a double tap', async () => {
  const { session, records } = await createPhone();

  markTripPaid(session, 'trip-1');
  markTripPaid(session, 'trip-1');

  expect(listBalances(records)).toMatchObject([{ amountCents: 300_000 }]);
});

it('gives the balance the same id on two phones', async () => {
  const [firstPhone, secondPhone] = [await createPhone(), await createPhone()];

  markTripPaid(firstPhone.session, 'trip-1');
  markTripPaid(secondPhone.session, 'trip-1');

  const ids = [firstPhone, secondPhone].map(({ records }) => listBalances(records)[0].id);
  expect(ids).toEqual(['balance-trip-1-1', 'balance-trip-1-1']);
});

it('marks a trip as paid again after its balance was deleted', async () => {
  const { session, records } = await createPhone();
  markTripPaid(session, 'trip-1');
  deleteRecord(session, 'payment', listBalances(records)[0].id);

  markTripPaid(session, 'trip-1');

  expect(listBalances(records)).toMatchObject([{ amountCents: 300_000 }]);
});

it('adds a second balance after the freight was raised', async () => {
  const { session, records } = await createPhone();
  markTripPaid(session, 'trip-1');
  updateRecord(session, 'trip', 'trip-1', { freightCents: 1_050_000 });

  markTripPaid(session, 'trip-1');

  expect(listBalances(records)).toMatchObject([{ amountCents: 300_000 }, { amountCents: 50_000 }]);
});
