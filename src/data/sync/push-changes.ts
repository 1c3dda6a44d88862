import type { components } from '@/api/generated/schema';
import type { PendingChange, RejectionCode } from '../records/outbox';
import { formatRecordKey } from '../records/record-fields';
import type { RecordWriter } from '../records/record-store';
import { type BatchItem, comparePushOrder, takeBatch } from './push-batches';
import { restampChange } from './restamp-change';
import type { SyncContext } from './sync-context';
import { getRemainingHoldMs } from './undo-hold';

type ChangeResult = components['schemas']['ChangeResult'];

/**
 * These can pass later with no edit: the parent arrives, or the plan has room. So can any recovery change, once another
 * phone has restored what it depends on. The others wait for the user.
 */
const RETRIED_CODES: RejectionCode[] = ['missing_parent', 'plan_limit'];
/** A further round sends what the previous one restamped or made room for. */
const MAX_ROUND_COUNT = 3;

function mayBeAccepted({ rejection, isRecovery }: PendingChange): boolean {
  // A duplicate plate passes once the other vehicle is gone, and its delete is pushed after every edit.
  return !rejection || isRecovery || RETRIED_CODES.includes(rejection.code) || rejection.field === 'plate';
}

function listPushableChanges({ records, clock }: SyncContext): PendingChange[] {
  const deviceTimeMs = clock.getDeviceTimeMs();
  return records.outbox
    .list()
    .filter(mayBeAccepted)
    .filter((change) => getRemainingHoldMs(change, deviceTimeMs) === 0)
    .sort(comparePushOrder);
}

function applyAcceptance(
  context: SyncContext,
  writer: RecordWriter,
  change: PendingChange,
  result: ChangeResult,
): void {
  const { type, id, updatedAt } = change;
  if (result.record) writer.putServerCopy(result.record);
  else if (change.data) writer.removeServerCopy(change);
  else writer.putServerCopy({ type, id, updatedAt, deleted: true, data: null });
  if (context.records.outbox.get(change) === change) writer.removeChange(change);
}

function applyRejection(context: SyncContext, writer: RecordWriter, change: PendingChange, result: ChangeResult): void {
  if (context.records.outbox.get(change) !== change) return;
  const code = result.code ?? 'invalid';
  if (code === 'clock_skew') writer.putChange(restampChange(context, change));
  // The phone offered the delete of someone else's record; that person's phone repeats it.
  else if (code === 'forbidden' && change.isRecovery && !change.data) writer.removeChange(change);
  else if (code !== change.rejection?.code) writer.putChange({ ...change, rejection: { code, field: result.field } });
}

async function pushBatch(context: SyncContext, batch: BatchItem[]): Promise<ChangeResult[]> {
  const { serverTime, results } = await context.api.pushChanges(batch.map(({ payload }) => payload));
  context.clock.observeServerTime(serverTime);
  const changesByKey = new Map(batch.map(({ change }) => [formatRecordKey(change), change]));
  context.records.write((writer) => {
    for (const result of results) {
      const change = changesByKey.get(`${result.type}/${result.id}`);
      if (!change) continue;
      if (result.status === 'rejected') applyRejection(context, writer, change, result);
      else applyAcceptance(context, writer, change, result);
    }
  });
  return results;
}

/** Pushes the outbox. Returns whether the server accepted any change. */
export async function pushChanges(context: SyncContext): Promise<boolean> {
  let hasAccepted = false;
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    const queue = listPushableChanges(context);
    const results: ChangeResult[] = [];
    for (let batch = takeBatch(context.records, queue); batch.length > 0; batch = takeBatch(context.records, queue)) {
      results.push(...(await pushBatch(context, batch)));
    }
    const isRoundAccepted = results.some(({ status }) => status !== 'rejected');
    hasAccepted ||= isRoundAccepted;
    if (!isRoundAccepted && !results.some(({ code }) => code === 'clock_skew')) break;
  }
  return hasAccepted;
}
