import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import type { Row } from '../record-tables.ts';
import { tripLifecycleShape, tripPlanShape } from '../schemas/trip.ts';
import { getEarlier } from '../timestamps.ts';
import type { Upsert } from './parse-change.ts';

const STATUS_RANKS = { planned: 0, active: 1, cancelled: 2, finished: 3 } as const;

export type TripPlan = z.infer<z.ZodObject<typeof tripPlanShape>> & { planUpdatedAt: string };
export type TripLifecycle = z.infer<z.ZodObject<typeof tripLifecycleShape>> & { lifecycleUpdatedAt: string };

function pickFields<Shape extends z.ZodRawShape>(data: object, shape: Shape): z.infer<z.ZodObject<Shape>> {
  const entries = Object.entries(data).filter(([field, value]) => field in shape && value !== undefined);
  return Object.fromEntries(entries) as z.infer<z.ZodObject<Shape>>;
}

function hasDifferences(fields: object, stored: Record<string, unknown>): boolean {
  return Object.entries(fields).some(([field, value]) => !isDeepStrictEqual(value, stored[field]));
}

/** A group's stamp is capped at the change's `updatedAt`, which has passed the clock skew check. */
function getGroupUpdatedAt(groupUpdatedAt: string | undefined, { updatedAt }: Upsert<'trip'>): string {
  return getEarlier(groupUpdatedAt ?? updatedAt, updatedAt);
}

export function extractPlan(change: Upsert<'trip'>): TripPlan {
  const planUpdatedAt = getGroupUpdatedAt(change.data.planUpdatedAt, change);
  return { ...pickFields(change.data, tripPlanShape), planUpdatedAt };
}

export function extractLifecycle(change: Upsert<'trip'>): TripLifecycle {
  const lifecycleUpdatedAt = getGroupUpdatedAt(change.data.lifecycleUpdatedAt, change);
  return { ...pickFields(change.data, tripLifecycleShape), lifecycleUpdatedAt };
}

/** Returns the pushed plan if it beats the stored one. */
export function mergePlan(stored: Row<'trip'>, change: Upsert<'trip'>): TripPlan | undefined {
  const { planUpdatedAt, ...fields } = extractPlan(change);
  if (stored.status !== 'planned') fields.driverId = stored.driverId;
  const isEdited = change.data.planUpdatedAt !== undefined || hasDifferences(fields, stored);
  return isEdited && planUpdatedAt > stored.planUpdatedAt ? { ...fields, planUpdatedAt } : undefined;
}

/** Returns the pushed lifecycle if it beats the stored one. */
export function mergeLifecycle(stored: Row<'trip'>, change: Upsert<'trip'>): TripLifecycle | undefined {
  const { lifecycleUpdatedAt, ...fields } = extractLifecycle(change);
  // A phone that missed the Start or the latest track batches must not undo them. Only Finish states the km.
  if (fields.status !== 'planned') fields.startedAt ??= stored.startedAt;
  if (stored.status === 'active' && fields.status !== 'finished') {
    fields.drivenKm = Math.max(fields.drivenKm, stored.drivenKm);
  }

  const rankDifference = STATUS_RANKS[fields.status] - STATUS_RANKS[stored.status];
  const isEdited = change.data.lifecycleUpdatedAt !== undefined || hasDifferences(fields, stored);
  const isNewer = isEdited && lifecycleUpdatedAt > stored.lifecycleUpdatedAt;
  return rankDifference > 0 || (rankDifference === 0 && isNewer) ? { ...fields, lifecycleUpdatedAt } : undefined;
}
