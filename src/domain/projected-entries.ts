import type { Entry, Settlement, Trip } from './records';

// The server alone writes these entries. The phone projects them from a pending trip or settlement, to show them
// before the next sync.

const FREIGHT_ID_PREFIX = 'freight-';
const COMMISSION_ID_PREFIX = 'commission-';

type ProjectedFields = Pick<
  Entry,
  'id' | 'tripId' | 'categoryId' | 'kind' | 'amountCents' | 'occurredAt' | 'updatedAt' | 'syncState'
>;

export function getFreightEntryId(tripId: string): string {
  return FREIGHT_ID_PREFIX + tripId;
}

function getCommissionEntryId(tripId: string): string {
  return COMMISSION_ID_PREFIX + tripId;
}

export function isFreightEntryId(entryId: string): boolean {
  return entryId.startsWith(FREIGHT_ID_PREFIX);
}

export function isCommissionEntryId(entryId: string): boolean {
  return entryId.startsWith(COMMISSION_ID_PREFIX);
}

function createProjectedEntry(fields: ProjectedFields): Entry {
  return {
    currency: 'BRL',
    lat: null,
    lng: null,
    placeName: null,
    note: '',
    source: 'manual',
    liters: null,
    odometerKm: null,
    fullTank: false,
    truckId: null,
    paidByDriverId: null,
    receiptKey: null,
    createdBy: null,
    ...fields,
  };
}

/** The freight that counts as revenue: none before Start, and only the part still due after Cancel. */
function getBookedFreightCents(trip: Trip): number {
  if (trip.status === 'planned' || !trip.startedAt) return 0;
  return trip.status === 'cancelled' ? trip.cancelledFreightCents : trip.freightCents;
}

export function projectFreightEntry(trip: Trip): Entry | null {
  const amountCents = getBookedFreightCents(trip);
  if (amountCents === 0 || !trip.startedAt) return null;
  return createProjectedEntry({
    id: getFreightEntryId(trip.id),
    tripId: trip.id,
    categoryId: 'freight',
    kind: 'revenue',
    amountCents,
    occurredAt: trip.startedAt,
    updatedAt: trip.updatedAt,
    syncState: trip.syncState,
  });
}

export function projectCommissionEntries(
  settlement: Settlement,
  getTrip: (tripId: string) => Trip | undefined,
): Entry[] {
  if (settlement.status !== 'closed') return [];
  return settlement.items.flatMap((item) => {
    const finishedAt = item.type === 'commission' ? getTrip(item.sourceId)?.finishedAt : null;
    if (!finishedAt) return [];
    return createProjectedEntry({
      id: getCommissionEntryId(item.sourceId),
      tripId: item.sourceId,
      categoryId: 'commission',
      kind: 'expense',
      amountCents: item.amountCents,
      occurredAt: finishedAt,
      updatedAt: settlement.updatedAt,
      syncState: settlement.syncState,
    });
  });
}
