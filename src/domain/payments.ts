import { groupBy } from './group-by';
import { sumAmountCents } from './money';
import type { Payment, Trip } from './records';
import { compareStrings } from './text-folding';

export interface TripBalance {
  trip: Trip;
  /** The agreed freight, or the part still due on a cancelled trip. */
  dueCents: number;
  receivedCents: number;
  /** Never negative: an excess is `overpaidCents`. */
  outstandingCents: number;
  overpaidCents: number;
  /** From 0 to 1. */
  receivedFraction: number;
}

export interface ClientReceivables {
  /** null for the trips without a client. */
  clientId: string | null;
  outstandingCents: number;
  overdueCents: number;
  /** Earliest due date first, so overdue ones lead; then the oldest trip. */
  balances: TripBalance[];
}

export interface Receivables {
  outstandingCents: number;
  overdueCents: number;
  /** Largest overdue amount first, then largest outstanding amount. */
  clients: ClientReceivables[];
}

const NO_DUE_DATE = '9999-12-31';
const USUAL_ADVANCE_FRACTIONS = [0.7, 0.8];

/** `payments` may include those of other trips, which are ignored. */
export function calculateTripBalance(trip: Trip, payments: readonly Payment[]): TripBalance {
  const dueCents = trip.status === 'cancelled' ? trip.cancelledFreightCents : trip.freightCents;
  const receivedCents = sumAmountCents(payments.filter((payment) => payment.tripId === trip.id));
  return {
    trip,
    dueCents,
    receivedCents,
    outstandingCents: Math.max(dueCents - receivedCents, 0),
    overpaidCents: Math.max(receivedCents - dueCents, 0),
    receivedFraction: receivedCents >= dueCents ? 1 : receivedCents / dueCents,
  };
}

export function calculateTripBalances(trips: readonly Trip[], payments: readonly Payment[]): TripBalance[] {
  const paymentsByTripId = groupBy(payments, (payment) => payment.tripId);
  return trips.map((trip) => calculateTripBalance(trip, paymentsByTripId.get(trip.id) ?? []));
}

/** The usual advances on the freight, as far as they fit in what is outstanding. */
export function listAdvanceOptions(balance: TripBalance): { fraction: number; amountCents: number }[] {
  return USUAL_ADVANCE_FRACTIONS.map((fraction) => ({
    fraction,
    amountCents: Math.round(balance.dueCents * fraction),
  })).filter(({ amountCents }) => amountCents < balance.outstandingCents);
}

/** From the day after the due date. */
export function isOverdue({ trip, outstandingCents }: TripBalance, todayKey: string): boolean {
  return outstandingCents > 0 && (trip.paymentDueDate ?? NO_DUE_DATE) < todayKey;
}

function compareByUrgency({ trip: first }: TripBalance, { trip: second }: TripBalance): number {
  return (
    compareStrings(first.paymentDueDate ?? NO_DUE_DATE, second.paymentDueDate ?? NO_DUE_DATE) ||
    compareStrings(first.startedAt ?? '', second.startedAt ?? '')
  );
}

function sumBalances(
  balances: readonly TripBalance[],
  todayKey: string,
): { outstandingCents: number; overdueCents: number } {
  let outstandingCents = 0;
  let overdueCents = 0;
  for (const balance of balances) {
    outstandingCents += balance.outstandingCents;
    if (isOverdue(balance, todayKey)) overdueCents += balance.outstandingCents;
  }
  return { outstandingCents, overdueCents };
}

/** What clients owe on trips that have started. */
export function calculateReceivables(
  trips: readonly Trip[],
  payments: readonly Payment[],
  todayKey: string,
): Receivables {
  const openBalances = calculateTripBalances(trips, payments)
    .filter(({ trip, outstandingCents }) => trip.startedAt !== null && outstandingCents > 0)
    .sort(compareByUrgency);
  const clients = [...groupBy(openBalances, ({ trip }) => trip.clientId)]
    .map(([clientId, balances]) => ({ clientId, balances, ...sumBalances(balances, todayKey) }))
    .sort((a, b) => b.overdueCents - a.overdueCents || b.outstandingCents - a.outstandingCents);
  return { ...sumBalances(openBalances, todayKey), clients };
}
