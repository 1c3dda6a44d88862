import { eq, inArray } from 'drizzle-orm';
import { calculateInviteExpiry, createInviteCode } from '../../auth/invite-code.ts';
import { LIMITS } from '../../limits.ts';
import { ensureBuiltInCategory, getBuiltInCategoryKind, isBuiltInCategoryId } from '../built-in-categories.ts';
import { RECORD_TABLES } from '../record-tables.ts';
import { entries } from '../tables.ts';
import { ChangeRejection } from './change-rejection.ts';
import { mergeOdometerReading } from './odometer.ts';
import type { Upsert } from './parse-change.ts';
import type { PushContext } from './push-context.ts';

const FREE_TIER_COUNTS = { truck: LIMITS.freeTruckCount, driver: LIMITS.freeDriverCount };
/** Converting a plate to the Mercosur format replaces its fifth character, a digit, with the letter at that index. */
const MERCOSUR_LETTERS = 'ABCDEFGHIJ';

function listEquivalentPlates(plate: string): string[] {
  const character = plate.charAt(4);
  const digit = /\d/.test(character) ? Number(character) : MERCOSUR_LETTERS.indexOf(character);
  if (digit === -1) return [plate];
  return [digit, MERCOSUR_LETTERS[digit]].map((variant) => `${plate.slice(0, 4)}${variant}${plate.slice(5)}`);
}

async function requireUniquePlate({ store }: PushContext, change: Upsert<'truck' | 'trailer'>): Promise<void> {
  const { type, id, data } = change;
  if ((await store.get(type, id))?.plate === data.plate) return;
  const vehicles = await store.findAll(type, inArray(RECORD_TABLES[type].plate, listEquivalentPlates(data.plate)));
  if (vehicles.some((vehicle) => vehicle.id !== id)) {
    throw new ChangeRejection('invalid', 'plate', `Another ${type} already has the plate ${data.plate}`);
  }
}

/** Applies on create and unarchive only, so the records of a lapsed plan stay editable. */
async function requirePlanCapacity({ store, actor }: PushContext, change: Upsert<'truck' | 'driver'>): Promise<void> {
  const { type, id, data } = change;
  const stored = await store.get(type, id);
  const isArchived = data.archived ?? stored?.archived ?? false;
  if (actor.pro || isArchived || stored?.archived === false) return;
  if ((await store.count(type, eq(RECORD_TABLES[type].archived, false))) >= FREE_TIER_COUNTS[type]) {
    throw new ChangeRejection(
      'plan_limit',
      'archived',
      `The free tier allows ${FREE_TIER_COUNTS[type]} active ${type}`,
    );
  }
}

export async function saveTruck(context: PushContext, change: Upsert<'truck'>): Promise<void> {
  const { id, updatedAt, data } = change;
  await requireUniquePlate(context, change);
  await requirePlanCapacity(context, change);
  const odometer = await mergeOdometerReading(context, change);
  context.store.save('truck', { ...data, ...odometer, id, updatedAt });
}

export async function saveTrailer(context: PushContext, change: Upsert<'trailer'>): Promise<void> {
  await requireUniquePlate(context, change);
  context.store.save('trailer', { ...change.data, id: change.id, updatedAt: change.updatedAt });
}

export function saveClient({ store }: PushContext, { id, updatedAt, data }: Upsert<'client'>): void {
  store.save('client', { ...data, id, updatedAt });
}

export async function saveDriver(context: PushContext, change: Upsert<'driver'>): Promise<void> {
  const { store, actor } = context;
  const { id, updatedAt, data } = change;
  if (id === actor.driverId && data.archived) {
    throw new ChangeRejection('forbidden', 'archived', "The owner's own driver record cannot be archived");
  }
  await requirePlanCapacity(context, change);

  const stored = await store.get('driver', id);
  const now = new Date();
  const invite = stored
    ? {}
    : { inviteCode: createInviteCode(), inviteExpiresAt: calculateInviteExpiry(now).toISOString() };
  const archivedAt = (data.archived ?? stored?.archived) ? (stored?.archivedAt ?? now.toISOString()) : null;
  store.save('driver', { ...data, ...invite, id, updatedAt, archivedAt });
}

export async function saveCategory({ store }: PushContext, { id, updatedAt, data }: Upsert<'category'>): Promise<void> {
  if (isBuiltInCategoryId(id)) {
    if (data.archived || data.kind !== getBuiltInCategoryKind(id)) {
      const field = data.archived ? 'archived' : 'kind';
      throw new ChangeRejection('forbidden', field, `${field} of the built-in category ${id} cannot be changed`);
    }
    await ensureBuiltInCategory(store, id);
  }
  const stored = await store.get('category', id);
  if (stored && stored.kind !== data.kind && (await store.count('entry', eq(entries.categoryId, id))) > 0) {
    throw new ChangeRejection('invalid', 'kind', `kind cannot change while the category ${id} has entries`);
  }
  store.save('category', { ...data, id, updatedAt });
}
