import {
  type PaymentProposal,
  proposePartialPayment,
  proposePayment,
  type RevenueCandidate,
} from '@/domain/payment-matching';
import { calculateTripBalance } from '@/domain/payments';
import type { RecordStore } from '../records/record-store';
import type { UserSession } from '../session/user-session';
import { CommandError } from './command-error';
import { saveRecord } from './save-record';

/**
 * Derived rather than random, so that two offline phones that mark one trip as paid write one record. A deleted id
 * cannot be used again, so the sequence number skips those.
 */
function createBalancePaymentId(records: RecordStore, tripId: string): string {
  for (let sequenceNumber = 1; ; sequenceNumber++) {
    const id = `balance-${tripId}-${sequenceNumber}`;
    if (!records.getRecord('payment', id) && !records.isDeleted('payment', id)) return id;
  }
}

/** Records the outstanding freight as received now. Changes nothing on a paid trip, as after a double tap. */
export function markTripPaid(session: UserSession, tripId: string): { undo(): void } | undefined {
  const { records } = session;
  const trip = records.getRecord('trip', tripId);
  if (!trip) throw new CommandError('record_deleted', `trip ${tripId} does not exist`);
  const { outstandingCents } = calculateTripBalance(trip, records.listTripPayments(tripId));
  if (outstandingCents === 0) return undefined;
  return saveRecord(session, 'payment', {
    id: createBalancePaymentId(records, tripId),
    tripId,
    paymentType: 'balance',
    amountCents: outstandingCents,
    paidAt: session.clock.getTimestamp(),
  });
}

/** The trip whose freight `candidate` appears to pay; null when it is new revenue or an expense. */
export function findPaymentProposal({ records }: UserSession, candidate: RevenueCandidate): PaymentProposal | null {
  const trips = records.listRecords('trip');
  const payments = records.listRecords('payment');
  return proposePayment(candidate, trips, payments) ?? proposePartialPayment(candidate, trips, payments);
}
