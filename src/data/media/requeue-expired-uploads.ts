import type { UserSession } from '../session/user-session';
import { getMediaStore } from './media-store';

/**
 * The server drops an unattached file after 30 days or a restore, and a draft can be confirmed later than that. Its
 * attachment is then rejected, and becomes a queued receipt again. `requeuedFileIds` limits this to once per file.
 */
export function requeueExpiredUploads(session: UserSession, requeuedFileIds: Set<string>): void {
  const { records, clock } = session;
  const { files, queuedReceipts } = getMediaStore(session);
  const rejectedChanges = records.outbox.list().filter(({ rejection }) => rejection?.field === 'storageKey');
  if (rejectedChanges.length === 0) return;

  for (const file of files.list()) {
    const changes = rejectedChanges.filter(
      ({ data, isRecovery }) => data?.storageKey === file.storageKey && !isRecovery,
    );
    if (changes.length === 0 || requeuedFileIds.has(file.id)) continue;
    requeuedFileIds.add(file.id);
    for (const { id, data } of changes) {
      queuedReceipts.put({ id, entryId: String(data?.entryId), fileId: file.id, queuedAtMs: clock.getDeviceTimeMs() });
    }
    files.update(file.id, { storageKey: null });
    records.write((writer) => changes.forEach(writer.removeChange));
  }
}
