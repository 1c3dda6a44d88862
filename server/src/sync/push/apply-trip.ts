import type { RecordStore } from '../record-store.ts';
import type { Row } from '../record-tables.ts';
import type { RecordData } from '../schemas/record-types.ts';
import { getEarlier, getLater } from '../timestamps.ts';
import { ChangeRejection } from './change-rejection.ts';
import { updateTripVisibility } from './driver-visibility.ts';
import {
  extractLifecycle,
  extractPlan,
  mergeLifecycle,
  mergePlan,
  type TripLifecycle,
  type TripPlan,
} from './merge-trip.ts';
import { adjustOdometers } from './odometer.ts';
import type { Upsert } from './parse-change.ts';
import type { PushContext } from './push-context.ts';
import { resolveOptionalParent, resolveRequiredParent } from './resolve-parents.ts';
import { getServerEntryId, writeCommissionEntry, writeFreightEntry } from './server-entries.ts';

function requireLifecycleTimes({ status, startedAt, finishedAt }: RecordData<'trip'>): void {
  if ((status === 'active' || status === 'finished') && !startedAt) {
    throw new ChangeRejection('invalid', 'startedAt', `startedAt is required when status is ${status}`);
  }
  if (status === 'finished' && !finishedAt) {
    throw new ChangeRejection('invalid', 'finishedAt', 'finishedAt is required when status is finished');
  }
}

async function resolvePlanParents(store: RecordStore, plan: TripPlan, stored?: Row<'trip'>): Promise<TripPlan> {
  return {
    ...plan,
    driverId: await resolveRequiredParent(store, 'driver', 'driverId', plan.driverId, stored?.driverId),
    truckId: await resolveRequiredParent(store, 'truck', 'truckId', plan.truckId, stored?.truckId),
    trailerId: await resolveOptionalParent(store, 'trailer', 'trailerId', plan.trailerId),
    clientId: await resolveOptionalParent(store, 'client', 'clientId', plan.clientId),
  };
}

function getFinishRecordedAt(lifecycle: TripLifecycle | undefined): string | null {
  return lifecycle?.status === 'finished' ? getEarlier(lifecycle.lifecycleUpdatedAt, new Date().toISOString()) : null;
}

async function createTrip({ store }: PushContext, change: Upsert<'trip'>): Promise<boolean> {
  const plan = await resolvePlanParents(store, extractPlan(change));
  const lifecycle = extractLifecycle(change);
  const finishRecordedAt = getFinishRecordedAt(lifecycle);
  store.save('trip', { ...plan, ...lifecycle, finishRecordedAt, id: change.id, updatedAt: change.updatedAt });
  return true;
}

async function updateTrip(
  { store, actor }: PushContext,
  change: Upsert<'trip'>,
  stored: Row<'trip'>,
): Promise<boolean> {
  const winningPlan = actor.role === 'owner' ? mergePlan(stored, change) : undefined;
  const plan = winningPlan && (await resolvePlanParents(store, winningPlan, stored));
  const lifecycle = mergeLifecycle(stored, change);
  if (!plan && !lifecycle) return false;

  if (actor.role === 'driver' && lifecycle?.cancelledFreightCents) {
    lifecycle.cancelledFreightCents = Math.min(lifecycle.cancelledFreightCents, stored.freightCents);
  }
  const isReassigned = plan && plan.driverId !== stored.driverId;
  store.update('trip', stored.id, {
    ...plan,
    ...lifecycle,
    updatedAt: getLater(stored.updatedAt, change.updatedAt),
    formerDriverIds: isReassigned ? [...new Set([...stored.formerDriverIds, stored.driverId])] : undefined,
    finishRecordedAt: stored.finishRecordedAt ?? getFinishRecordedAt(lifecycle),
  });
  return true;
}

/** Returns whether any part of the change beat the stored trip. */
export async function applyTrip(context: PushContext, change: Upsert<'trip'>): Promise<boolean> {
  const { store } = context;
  requireLifecycleTimes(change.data);
  const before = await store.get('trip', change.id);
  const isApplied = await (before ? updateTrip(context, change, before) : createTrip(context, change));
  const after = await store.get('trip', change.id);
  if (!isApplied || !after) return false;

  await writeFreightEntry(context, after);
  const commissionEntry = await store.get('entry', getServerEntryId('commission', after.id));
  if (commissionEntry) await writeCommissionEntry(context, after, commissionEntry.amountCents);
  await adjustOdometers(store, before, after);
  await updateTripVisibility(context, before, after);
  return true;
}
