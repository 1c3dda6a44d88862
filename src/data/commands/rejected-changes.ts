import type { RecordKey } from '../records/record-fields';
import type { UserSession } from '../session/user-session';

/** The record returns to the server's copy, or disappears if the server never had it. */
export function discardChange({ records }: UserSession, key: RecordKey): void {
  if (!records.outbox.get(key)?.rejection) return;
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
