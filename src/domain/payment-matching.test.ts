import { buildActiveTrip, buildDraft, buildFinishedTrip, buildPayment, buildTrip } from '@test/record-builders';
import { proposePartialPayment, proposePayment } from './payment-matching';

const activeTrip = buildActiveTrip({ id: 'active', freightCents: 1_000_000 });
const finishedTrip = buildFinishedTrip({
  id: 'finished',
  freightCents: 800_000,
  startedAt: '2027-01-02T12:00:00.000Z',
});
const finishedTripAdvance = buildPayment({ tripId: 'finished', amountCents: 600_000 });

function proposeTripId(draftFields, trips = [activeTrip, finishedTrip], payments = [finishedTripAdvance]) {
  const draft = buildDraft({ kind: 'revenue', categoryId: 'freight', tripId: 'active', ...draftFields });
  return proposePayment(draft, trips, payments)?.trip.id ?? null;
}

it.each([
  ['an advance', { paymentType: 'advance', amountCents: 700_000 }, 'active'],
  ["an advance equal to another trip's balance", { paymentType: 'advance', amountCents: 200_000 }, 'active'],
  ['an advance above the freight', { paymentType: 'advance', amountCents: 2_000_000 }, 'active'],
  ['a balance', { paymentType: 'balance', amountCents: 200_000 }, 'finished'],
  ['a balance without an amount', { paymentType: 'balance', amountCents: null }, 'finished'],
  ["a balance above the last trip's", { paymentType: 'balance', amountCents: 300_000 }, 'active'],
  ['a repeated freight', { amountCents: 1_000_000 }, 'active'],
  ['a repeated outstanding amount', { amountCents: 200_000 }, 'finished'],
])('matches %s to its trip', (_, draftFields, expectedTripId) => {
  expect(proposeTripId(draftFields)).toBe(expectedTripId);
});

it('matches an advance to the planned trip when the active one has had its own', () => {
  const trips = [activeTrip, buildTrip({ id: 'planned' })];
  const payments = [buildPayment({ tripId: 'active', amountCents: 700_000 })];
  expect(proposeTripId({ paymentType: 'advance', amountCents: 350_000 }, trips, payments)).toBe('planned');
});

it.each([
  ['another freight amount', { amountCents: 123_400 }],
  ['waiting pay', { amountCents: 200_000, note: 'Estadia' }],
  ['the balance of waiting pay', { amountCents: 200_000, paymentType: 'balance', note: 'saldo da estadia' }],
  ['other revenue', { amountCents: 200_000, categoryId: 'other-revenue' }],
  ['an expense', { amountCents: 200_000, kind: 'expense', categoryId: 'fuel' }],
])('proposes no payment for %s', (_, draftFields) => {
  expect(proposeTripId(draftFields)).toBeNull();
});

it('proposes no payment on an unlinked trip that is paid', () => {
  const payments = [buildPayment({ tripId: 'finished', amountCents: 800_000 })];
  expect(proposeTripId({ amountCents: 800_000 }, [finishedTrip], payments)).toBeNull();
});

it.each([
  ['a first part of the freight', { tripId: 'active', amountCents: 700_000 }, 'advance'],
  ['a part after the advance', { tripId: 'finished', amountCents: 100_000 }, 'balance'],
  ['more than the trip is owed', { tripId: 'finished', amountCents: 300_000 }, undefined],
  ['an entry without a trip', { tripId: null, amountCents: 100_000 }, undefined],
])('gives the type of a partial payment for %s', (_, draftFields, expectedType) => {
  const draft = buildDraft({ kind: 'revenue', categoryId: 'freight', ...draftFields });
  const proposal = proposePartialPayment(draft, [activeTrip, finishedTrip], [finishedTripAdvance]);
  expect(proposal?.paymentType).toBe(expectedType);
});
