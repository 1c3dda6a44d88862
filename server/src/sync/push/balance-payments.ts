import type { ParsedChange } from './parse-change.ts';
import type { PushContext } from './push-context.ts';

// A phone that marks a trip as paid derives the id `balance-<tripId>-<sequence number>`, so that two offline phones
// write one record. The same id can therefore name a payment that the pushing phone has never seen.
const BALANCE_ID = /^(balance-.+-)(\d{1,3})$/;

/** An edit of an earlier payment has a later `updatedAt` too, but keeps its `paidAt`. */
function isMarkedAfter(payment: { paidAt: string; updatedAt: string }, timestamp: string): boolean {
  return payment.paidAt > timestamp && payment.updatedAt > timestamp;
}

/** True for a driver's change to another user's balance, and for a deletion that precedes the stored balance. */
export async function isSupersededByBalance({ store, actor }: PushContext, change: ParsedChange): Promise<boolean> {
  if (change.type !== 'payment' || !BALANCE_ID.test(change.id)) return false;
  const stored = await store.get('payment', change.id);
  if (!stored) return false;
  if (actor.role === 'driver' && stored.createdBy !== actor.userId) return true;
  return change.deleted && isMarkedAfter(stored, change.updatedAt);
}

/** `change` under the next sequence number, if it marks a trip as paid after its id was deleted at `deletedAt`. */
export function renumberBalance(change: ParsedChange, deletedAt: string): ParsedChange | undefined {
  if (change.deleted || change.type !== 'payment') return undefined;
  const [, prefix, sequenceNumber] = BALANCE_ID.exec(change.id) ?? [];
  if (!prefix || !isMarkedAfter({ paidAt: change.data.paidAt, updatedAt: change.updatedAt }, deletedAt)) {
    return undefined;
  }
  return { ...change, id: `${prefix}${Number(sequenceNumber) + 1}` };
}
