import { type PaymentProposal, proposePayment } from '@/domain/payment-matching';
import { calculateTripBalance } from '@/domain/payments';
import type { Entry, Payment, Trip } from '@/domain/records';
import type { MessageDraft } from './message-store';

export function isFreightDraft({ kind, categoryId }: MessageDraft): boolean {
  return kind === 'revenue' && categoryId === 'freight';
}

/** The payment that Confirm saves in place of an entry: on the trip that the user chose, or else the proposed one. */
export function findDraftPayment(
  draft: MessageDraft,
  trips: readonly Trip[],
  payments: readonly Payment[],
): PaymentProposal | null {
  if (!isFreightDraft(draft) || draft.paymentTripId === null) return null;
  const trip = trips.find(({ id }) => id === draft.paymentTripId);
  if (!trip) return proposePayment(draft, trips, payments);
  return { ...calculateTripBalance(trip, payments), paymentType: draft.paymentType ?? 'balance' };
}

/** A record of the same receipt from another message. The drafts of one message share their receipt by design. */
export function findSameReceipt<Item extends Entry | Payment>(
  records: readonly Item[],
  receiptKey: string | null | undefined,
  messageId: string,
): Item | undefined {
  if (!receiptKey) return undefined;
  return records.find((record) => record.receiptKey === receiptKey && !record.id.startsWith(`${messageId}-`));
}
