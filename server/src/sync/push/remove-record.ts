import type { RecordType } from '../schemas/record-types.ts';
import { createNewerTimestamp } from '../timestamps.ts';
import { listViewerIds } from './driver-visibility.ts';
import type { PushContext } from './push-context.ts';

/** Replaces a record, and an entry's attachments, with tombstones. An unknown `id` gets one too. */
export async function removeRecord(
  context: PushContext,
  type: RecordType,
  id: string,
  deletedAt: string,
): Promise<void> {
  const { store } = context;
  const stored = await store.get(type, id);
  if (stored && type === 'entry') {
    for (const attachment of await store.listAttachments(id)) {
      await removeRecord(context, 'attachment', attachment.id, deletedAt);
    }
  }
  store.remove({
    type,
    id,
    updatedAt: stored ? createNewerTimestamp(stored.updatedAt, Date.parse(deletedAt)) : deletedAt,
    driverIds: stored ? await listViewerIds(context, stored) : [],
  });
}
