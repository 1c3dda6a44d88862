import { calculateTripBalances, type TripBalance } from './payments';
import type { Draft, Payment, PaymentType, Trip } from './records';
import { compareStrings, foldText } from './text-folding';
import { getTripTimestamp } from './trip-order';

/** Pay for waiting is new revenue, not part of the agreed freight. */
const WAITING_PAY = /\b(estadias?|diarias?|waiting|detention|demurrage)\b/;

/** A draft, or the values of an entry form. */
export type RevenueCandidate = Pick<Draft, 'kind' | 'categoryId' | 'amountCents' | 'tripId' | 'note' | 'paymentType'>;

export interface PaymentProposal extends TripBalance {
  paymentType: PaymentType;
}

function isEligible({ trip, dueCents, outstandingCents }: TripBalance, candidate: RevenueCandidate): boolean {
  const { amountCents, paymentType, tripId } = candidate;
  const isLinked = trip.id === tripId;
  if (isLinked ? dueCents === 0 : outstandingCents === 0) return false;
  if (paymentType) return isLinked || (amountCents ?? 0) <= outstandingCents;
  return amountCents === dueCents || amountCents === outstandingCents;
}

/**
 * A draft is linked to the active trip by default, while a balance usually belongs to the trip before it and an
 * advance may belong to the next. So the link counts least, and each criterion outweighs all those after it.
 */
function calculateScore({ trip, receivedCents, outstandingCents }: TripBalance, candidate: RevenueCandidate): number {
  const isAdvance = candidate.paymentType === 'advance';
  const isUnderway = trip.status === 'planned' || trip.status === 'active';
  const awaitsAdvance = isUnderway && receivedCents === 0;
  const awaitsBalance = !isUnderway && receivedCents > 0;
  const settlesTrip = !isAdvance && candidate.amountCents === outstandingCents;
  const fitsStage = isAdvance ? awaitsAdvance : candidate.paymentType === 'balance' && awaitsBalance;
  const isLinked = trip.id === candidate.tripId;
  // Without a stated type, the amount is a trip's freight, and a link is the best evidence of which.
  if (!candidate.paymentType) return Number(isLinked) * 2 + Number(settlesTrip);
  return Number(settlesTrip) * 4 + Number(fitsStage) * 2 + Number(isLinked);
}

/** The trip whose freight `candidate` pays, so that it is not booked as revenue twice; null for new revenue. */
export function proposePayment(
  candidate: RevenueCandidate,
  trips: readonly Trip[],
  payments: readonly Payment[],
): PaymentProposal | null {
  const isFreight = candidate.kind === 'revenue' && candidate.categoryId === 'freight';
  if (!isFreight || WAITING_PAY.test(foldText(candidate.note))) return null;

  const [bestBalance] = calculateTripBalances(trips, payments)
    .filter((balance) => isEligible(balance, candidate))
    .sort(
      (a, b) =>
        calculateScore(b, candidate) - calculateScore(a, candidate) ||
        compareStrings(getTripTimestamp(b.trip), getTripTimestamp(a.trip)),
    );
  return bestBalance ? { ...bestBalance, paymentType: candidate.paymentType ?? 'balance' } : null;
}

/** For a form, which asks before it saves: any part of what the linked trip is owed may be a payment. */
export function proposePartialPayment(
  candidate: RevenueCandidate,
  trips: readonly Trip[],
  payments: readonly Payment[],
): PaymentProposal | null {
  const linkedTrips = trips.filter(({ id }) => id === candidate.tripId);
  const proposal = proposePayment({ ...candidate, paymentType: 'advance' }, linkedTrips, payments);
  if (!proposal || (candidate.amountCents ?? 0) > proposal.outstandingCents) return null;
  return proposal.receivedCents === 0 ? proposal : { ...proposal, paymentType: 'balance' };
}
