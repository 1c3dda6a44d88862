import type { RecordKey } from '../records/record-fields';
import type { UserSession } from '../session/user-session';
import { isRecordInUse } from './record-usage';

function isUnsentParent(session: UserSession, key: RecordKey): boolean {
  const { records } = session;
  if (session.getAccount().user.role !== 'owner' || key.type === 'settlement') return false;
  return !records.serverCopies.get(key) && isRecordInUse(records, key.type, key.id);
}

/**
 * The record returns to the server's copy, or disappears if the server never had it. An unsent record that others refer
 * to is pushed as deleted: they would otherwise wait for it for ever.
 */
export function discardChange(session: UserSession, key: RecordKey): void {
  const { records, clock, sync } = session;
  if (!records.outbox.get(key)?.rejection) return;
  if (isUnsentParent(session, key)) {
    records.write((writer) =>
      writer.putChange({ type: key.type, id: key.id, updatedAt: clock.getTimestamp(), data: null }),
    );
    return sync.requestSync();
  }

  const isUnsentEntry = key.type === 'entry' && !records.serverCopies.get(key);
  const attachments = isUnsentEntry ? records.listEntryAttachments(key.id) : [];
  records.write((writer) => {
    for (const { id } of attachments) writer.removeChange({ type: 'attachment', id });
    writer.removeChange(key);
  });
}

export function retryChange({ records, sync }: UserSession, key: RecordKey): void {
  const change = records.outbox.get(key);
  if (!change?.rejection) return;
  records.write((writer) => writer.putChange({ ...change, rejection: undefined }));
  sync.requestSync();
}
