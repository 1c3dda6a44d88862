import { LIMITS } from '@/api/generated/limits';
import type { components } from '@/api/generated/schema';
import { compareStrings } from '@/domain/text-folding';
import type { PendingChange } from '../records/outbox';
import { RECORD_TYPES } from '../records/record-fields';
import type { RecordStore } from '../records/record-store';

/** In JSON characters. Uploads within the 15 s timeout at 64 kbit/s; a larger single change goes alone. */
const MAX_BATCH_SIZE = 100_000;

export interface BatchItem {
  change: PendingChange;
  payload: components['schemas']['Change'];
}

/** Edits go parents first. Deletes follow, children first, so that no parent is still in use. */
function getPushRank({ type, data }: PendingChange): number {
  const typeIndex = RECORD_TYPES.indexOf(type);
  return data ? typeIndex : 2 * RECORD_TYPES.length - typeIndex;
}

export function comparePushOrder(first: PendingChange, second: PendingChange): number {
  return getPushRank(first) - getPushRank(second) || compareStrings(first.updatedAt, second.updatedAt);
}

/** Takes from the front of `queue` as many changes as one request carries, skipping those replaced meanwhile. */
export function takeBatch(records: RecordStore, queue: PendingChange[]): BatchItem[] {
  const batch: BatchItem[] = [];
  let batchSize = 0;
  let takenCount = 0;
  for (const change of queue) {
    if (records.outbox.get(change) === change) {
      const { type, id, updatedAt, data, restored } = change;
      const payload = { type, id, updatedAt, deleted: data === null, data, restored };
      batchSize += JSON.stringify(payload).length;
      if (batch.length === LIMITS.maxChangesPerPush || (batch.length > 0 && batchSize > MAX_BATCH_SIZE)) break;
      batch.push({ change, payload });
    }
    takenCount += 1;
  }
  queue.splice(0, takenCount);
  return batch;
}
