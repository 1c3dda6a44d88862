import type { Row } from '../record-tables.ts';
import { createNewerTimestamp } from '../timestamps.ts';
import type { PushContext } from './push-context.ts';
import { removeRecord } from './remove-record.ts';

const SERVER_ENTRY_KINDS = { freight: 'revenue', commission: 'expense' } as const;

type ServerEntryCategoryId = keyof typeof SERVER_ENTRY_KINDS;

export function getServerEntryId(categoryId: ServerEntryCategoryId, tripId: string): string {
  return `${categoryId}-${tripId}`;
}

export function isServerEntryId(id: string): boolean {
  return id.startsWith('freight-') || id.startsWith('commission-');
}

function getFreightDueCents({ status, freightCents, cancelledFreightCents }: Row<'trip'>): number {
  if (status === 'planned') return 0;
  return status === 'cancelled' ? cancelledFreightCents : freightCents;
}

/** Creates, corrects or, at 0 cents, removes the entry. Unlike a phone, the server may re-create a deleted one. */
async function writeServerEntry(
  context: PushContext,
  categoryId: ServerEntryCategoryId,
  fields: Pick<Row<'entry'>, 'amountCents' | 'occurredAt'> & { tripId: string },
): Promise<void> {
  const { store } = context;
  const id = getServerEntryId(categoryId, fields.tripId);
  const stored = await store.get('entry', id);
  const now = new Date().toISOString();
  if (fields.amountCents === 0) return stored && removeRecord(context, 'entry', id, now);
  if (stored?.amountCents === fields.amountCents && stored.occurredAt === fields.occurredAt) return;

  const previous = stored ?? (await store.getTombstone('entry', id));
  store.save('entry', {
    ...fields,
    id,
    updatedAt: previous ? createNewerTimestamp(previous.updatedAt) : now,
    createdBy: store.ownerId,
    categoryId,
    kind: SERVER_ENTRY_KINDS[categoryId],
    currency: 'BRL',
    note: '',
    source: 'manual',
  });
}

export function writeFreightEntry(context: PushContext, trip: Row<'trip'>): Promise<void> {
  return writeServerEntry(context, 'freight', {
    tripId: trip.id,
    amountCents: getFreightDueCents(trip),
    occurredAt: trip.startedAt ?? trip.lifecycleUpdatedAt,
  });
}

export function writeCommissionEntry(context: PushContext, trip: Row<'trip'>, amountCents: number): Promise<void> {
  return writeServerEntry(context, 'commission', {
    tripId: trip.id,
    amountCents,
    occurredAt: trip.finishedAt ?? trip.startedAt ?? trip.lifecycleUpdatedAt,
  });
}
