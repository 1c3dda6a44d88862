import type { Actor } from '../../auth/actor.ts';
import type { QueryExecutor } from '../../database/client.ts';
import type { ChangeResult, SyncRecord } from '../endpoints.ts';
import { runFleetTransaction } from '../fleet-transaction.ts';
import { RECORD_TYPES } from '../schemas/record-types.ts';
import { toDeletedSyncRecord, toSyncRecords } from '../to-sync-record.ts';
import { applyChange } from './apply-change.ts';
import { ChangeRejection } from './change-rejection.ts';
import { listViewerIds } from './driver-visibility.ts';
import { parseChange, type ParsedChange } from './parse-change.ts';
import { preloadRecords } from './preload-records.ts';
import { createPushContext, type PushContext } from './push-context.ts';

type Outcome = 'applied' | 'superseded' | ChangeRejection;

function toRejection(error: unknown): ChangeRejection {
  if (error instanceof ChangeRejection) return error;
  throw error;
}

function parseInput(input: unknown, nowMs: number): ParsedChange | ChangeRejection {
  try {
    return parseChange(input, nowMs);
  } catch (error) {
    return toRejection(error);
  }
}

/** Upserts run parents first, then deletions children first, so a record and its children can go in one push. */
function getRank({ type, deleted }: ParsedChange): number {
  const typeIndex = RECORD_TYPES.indexOf(type);
  return deleted ? 2 * RECORD_TYPES.length - typeIndex : typeIndex;
}

/** A rejected change gets a second attempt, since a later one may free its plate, its items or a plan limit. */
async function applyChanges(context: PushContext, changes: ParsedChange[]): Promise<Map<ParsedChange, Outcome>> {
  const outcomes = new Map<ParsedChange, Outcome>();
  const attemptChange = async (change: ParsedChange): Promise<void> => {
    const outcome = await applyChange(context, change).then(
      (isApplied) => (isApplied ? 'applied' : 'superseded'),
      toRejection,
    );
    outcomes.set(change, outcome);
  };

  const orderedChanges = changes.toSorted((first, second) => getRank(first) - getRank(second));
  for (const change of orderedChanges) await attemptChange(change);
  const rejectedChanges = orderedChanges.filter((change) => outcomes.get(change) instanceof ChangeRejection);
  if (rejectedChanges.length === changes.length) return outcomes;
  for (const change of rejectedChanges) await attemptChange(change);
  return outcomes;
}

async function readVisibleRecord(context: PushContext, { type, id }: ParsedChange): Promise<SyncRecord | null> {
  const { store, actor } = context;
  const tombstone = await store.getTombstone(type, id);
  if (tombstone) return toDeletedSyncRecord(tombstone);
  const row = await store.get(type, id);
  if (!row || (actor.role === 'driver' && !(await listViewerIds(context, row)).includes(actor.driverId))) return null;
  return toSyncRecords(type, [row], actor)[0] ?? null;
}

/** Echoes `type` and `id` even from a malformed input, so that the phone can match the result. */
function toRejectedResult(input: unknown, { code, field, message }: ChangeRejection): ChangeResult {
  const { type, id } = (input ?? {}) as Record<string, unknown>;
  const toText = (value: unknown): string => (typeof value === 'string' ? value : '');
  return { type: toText(type), id: toText(id), status: 'rejected', code, field, message, record: null };
}

/** Applies `inputs` in one transaction. The results are in their order, each with the record as the push left it. */
export function pushChanges(executor: QueryExecutor, actor: Actor, inputs: unknown[]): Promise<ChangeResult[]> {
  const nowMs = Date.now();
  const parsedInputs = inputs.map((input) => parseInput(input, nowMs));
  const changes = parsedInputs.filter((parsed): parsed is ParsedChange => !(parsed instanceof ChangeRejection));

  return runFleetTransaction(executor, actor.ownerId, async (store) => {
    const context = await createPushContext(store, actor);
    await preloadRecords(store, changes);
    const outcomes = await applyChanges(context, changes);

    const results: ChangeResult[] = [];
    for (const [index, change] of parsedInputs.entries()) {
      if (change instanceof ChangeRejection) {
        results.push(toRejectedResult(inputs[index], change));
        continue;
      }
      const status = outcomes.get(change) ?? 'superseded';
      results.push(
        status instanceof ChangeRejection
          ? toRejectedResult(change, status)
          : { type: change.type, id: change.id, status, code: null, record: await readVisibleRecord(context, change) },
      );
    }
    return results;
  });
}
