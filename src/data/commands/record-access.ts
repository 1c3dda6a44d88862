import { isCommissionEntryId } from '@/domain/projected-entries';
import type { Account, Entry, Payment } from '@/domain/records';

/** A commission follows its settlement. A driver edits only the entries that they recorded. */
export function canEditEntry({ user }: Account, entry: Entry): boolean {
  return !isCommissionEntryId(entry.id) && (user.role === 'owner' || entry.createdBy === user.id);
}

/** A driver edits only the payments that they recorded. */
export function canEditPayment({ user }: Account, payment: Payment): boolean {
  return user.role === 'owner' || payment.createdBy === user.id;
}
