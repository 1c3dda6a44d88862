import type { RecordType } from '@/domain/records';
import { isProjectedEntry } from '../records/entry-projections';
import type { PendingChange } from '../records/outbox';
import type { RecordKey } from '../records/record-fields';
import type { UserSession } from '../session/user-session';
import { getRemainingHoldMs, UNDO_HOLD_MS } from '../sync/undo-hold';
import { CommandError } from './command-error';
import { setFreightEntryAmount } from './freight-entry';
import { isRecordInUse } from './record-usage';

export interface DeleteResult {
  /** Brings the record back. Works for `UNDO_DURATION_MS`, and returns false afterwards. */
  undo(): boolean;
}

function createDeleteChange({ records, clock }: UserSession, key: RecordKey): PendingChange {
  return {
    ...key,
    updatedAt: clock.createStamp(records.getRecord(key.type, key.id)?.updatedAt),
    data: null,
    undo: { expiresAtMs: clock.getDeviceTimeMs() + UNDO_HOLD_MS, replacedChange: records.outbox.get(key) ?? null },
  };
}

function undoDeletes({ records, clock, sync }: UserSession, changes: PendingChange[]): boolean {
  const isHeld = (change: PendingChange): boolean => getRemainingHoldMs(change, clock.getDeviceTimeMs()) > 0;
  if (!changes.every((change) => isHeld(change) && records.outbox.get(change)?.data === null)) return false;
  records.write((writer) => {
    for (const change of changes) {
      if (change.undo?.replacedChange) writer.putChange(change.undo.replacedChange);
      else writer.removeChange(change);
    }
  });
  sync.requestSync();
  return true;
}

/**
 * Hides the record at once, with an entry's attachments. Deleting a freight entry sets the trip's freight to 0. Throws
 * `CommandError` or `StorageWriteError`.
 */
export function deleteRecord(session: UserSession, type: RecordType, id: string): DeleteResult {
  const { records } = session;
  if (!records.getRecord(type, id)) return { undo: () => false };
  if (isProjectedEntry({ type, id })) {
    const restoreFreight = setFreightEntryAmount(session, id, 0);
    return {
      undo() {
        restoreFreight();
        return true;
      },
    };
  }
  if (isRecordInUse(records, type, id)) throw new CommandError('record_in_use', `${type} ${id} is in use`);

  const attachments = type === 'entry' ? records.listEntryAttachments(id) : [];
  const keys: RecordKey[] = [
    { type, id },
    ...attachments.map((item) => ({ type: 'attachment' as const, id: item.id })),
  ];
  const changes = keys.map((key) => createDeleteChange(session, key));
  records.write((writer) => changes.forEach(writer.putChange));
  session.sync.requestSync();
  return { undo: () => undoDeletes(session, changes) };
}
