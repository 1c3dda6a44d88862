import { isCommissionEntryId } from '@/domain/projected-entries';
import type { Account, Entry } from '@/domain/records';

/** A commission follows its settlement. A driver edits only the entries that they recorded. */
export function canEditEntry({ user }: Account, entry: Entry): boolean {
  return !isCommissionEntryId(entry.id) && (user.role === 'owner' || entry.createdBy === user.id);
}
