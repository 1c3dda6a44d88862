import { and, eq, ne } from 'drizzle-orm';
import { ensureBuiltInCategory } from '../built-in-categories.ts';
import type { RecordStore } from '../record-store.ts';
import type { RecordData } from '../schemas/record-types.ts';
import { settlements } from '../tables.ts';
import { ChangeRejection } from './change-rejection.ts';
import type { Upsert } from './parse-change.ts';
import type { PushContext } from './push-context.ts';
import { resolveOptionalParent, resolveRequiredParent } from './resolve-parents.ts';
import { getServerEntryId, writeCommissionEntry } from './server-entries.ts';

type Settlement = RecordData<'settlement'>;
type SettlementItem = Settlement['items'][number];

const SOURCE_TYPES = { commission: 'trip', expense: 'entry', cashAdvance: 'cashAdvance' } as const;

function getItemKey({ type, sourceId }: SettlementItem): string {
  return `${type} ${sourceId}`;
}

async function requireUnsettledItems(store: RecordStore, id: string, items: SettlementItem[]): Promise<void> {
  const otherSettlements = await store.findAll(
    'settlement',
    and(eq(settlements.status, 'closed'), ne(settlements.id, id)),
  );
  const settledKeys = new Set(otherSettlements.flatMap((settlement) => settlement.items.map(getItemKey)));
  for (const key of items.map(getItemKey)) {
    if (settledKeys.has(key)) throw new ChangeRejection('invalid', 'items', `The item ${key} is already settled`);
    settledKeys.add(key);
  }
}

/** An expense or cash advance that was deleted meanwhile is accepted: the items record what was paid. */
async function requireItemSources(store: RecordStore, { driverId, items }: Settlement): Promise<void> {
  for (const [itemType, recordType] of Object.entries(SOURCE_TYPES)) {
    const sourceIds = items.filter(({ type }) => type === itemType).map(({ sourceId }) => sourceId);
    await store.preload(recordType, sourceIds);
  }
  for (const { type, sourceId } of items) {
    await resolveOptionalParent(store, SOURCE_TYPES[type], 'items', sourceId);
    if (type !== 'commission') continue;
    const trip = await store.get('trip', sourceId);
    if (trip?.driverId !== driverId || trip.status === 'planned') {
      throw new ChangeRejection('invalid', 'items', `The driver ${driverId} did not drive the trip ${sourceId}`);
    }
  }
}

function getCommissionCentsByTripId(settlement: Settlement | undefined): Map<string, number> {
  const items = settlement?.status === 'closed' ? settlement.items : [];
  return new Map(items.filter(({ type }) => type === 'commission').map((item) => [item.sourceId, item.amountCents]));
}

async function writeCommissionEntries(
  context: PushContext,
  before: Settlement | undefined,
  after: Settlement,
): Promise<void> {
  const { store } = context;
  const centsByTripId = getCommissionCentsByTripId(after);
  const tripIds = [...new Set([...getCommissionCentsByTripId(before).keys(), ...centsByTripId.keys()])];
  if (centsByTripId.size > 0) await ensureBuiltInCategory(store, 'commission');
  await store.preload('trip', tripIds);
  await store.preload(
    'entry',
    tripIds.map((tripId) => getServerEntryId('commission', tripId)),
  );
  for (const tripId of tripIds) {
    const trip = await store.get('trip', tripId);
    if (trip) await writeCommissionEntry(context, trip, centsByTripId.get(tripId) ?? 0);
  }
}

export async function saveSettlement(
  context: PushContext,
  { id, updatedAt, data }: Upsert<'settlement'>,
): Promise<void> {
  const { store, actor } = context;
  const stored = await store.get('settlement', id);
  if (data.endDate < data.startDate) {
    throw new ChangeRejection('invalid', 'endDate', `endDate ${data.endDate} is before startDate ${data.startDate}`);
  }
  await resolveRequiredParent(store, 'driver', 'driverId', data.driverId, undefined);
  if (data.status === 'closed') {
    if (!actor.pro) throw new ChangeRejection('plan_limit', 'status', 'Closing a settlement requires the paid tier');
    await requireItemSources(store, data);
    await requireUnsettledItems(store, id, data.items);
  }
  store.save('settlement', { ...data, id, updatedAt });
  await writeCommissionEntries(context, stored, data);
}
