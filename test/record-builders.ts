import type {
  Attachment,
  CashAdvance,
  Category,
  Client,
  Draft,
  Driver,
  Entry,
  Payment,
  Settlement,
  Trailer,
  Trip,
  Truck,
} from '@/domain/records';

// Default ids refer to each other: `buildTrip()` uses `buildTruck()` and `buildDriver()`.
// Entries, attachments, payments and cash advances come in numbers, so each gets a new id.

const TIMESTAMP = '2027-01-11T11:12:00.000Z';
const SYNCED = { updatedAt: TIMESTAMP, syncState: 'synced' } as const;
const NO_POSITION = { lastLat: null, lastLng: null, lastSeenAt: null };

let idCount = 0;

function createId(prefix: string): string {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

export function buildTruck(overrides: Partial<Truck> = {}): Truck {
  return {
    ...SYNCED,
    id: 'truck-1',
    plate: 'RTA4F21',
    model: 'Scania R450',
    year: 2020,
    odometerKm: 400_000,
    archived: false,
    ...overrides,
  };
}

export function buildTrailer(overrides: Partial<Trailer> = {}): Trailer {
  return { ...SYNCED, id: 'trailer-1', plate: 'QBC2D34', type: 'Graneleira', archived: false, ...overrides };
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  return { ...SYNCED, id: 'client-1', name: 'Grãos do Norte', taxId: null, phone: null, archived: false, ...overrides };
}

export function buildDriver(overrides: Partial<Driver> = {}): Driver {
  return {
    ...SYNCED,
    ...NO_POSITION,
    id: 'driver-1',
    name: 'João Batista',
    licenceNumber: null,
    licenceCategory: null,
    licenceExpiry: null,
    archived: false,
    commissionBasisPoints: null,
    commissionBase: 'gross',
    userId: 'user-1',
    inviteCode: null,
    inviteExpiresAt: null,
    ...overrides,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return {
    ...SYNCED,
    id: 'category-1',
    name: 'Lavagem',
    kind: 'expense',
    archived: false,
    builtIn: false,
    ...overrides,
  };
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    ...SYNCED,
    ...NO_POSITION,
    id: 'trip-1',
    driverId: 'driver-1',
    truckId: 'truck-1',
    trailerId: null,
    clientId: null,
    originName: 'Sorriso, MT',
    originLat: -12.5425,
    originLng: -55.7211,
    destName: 'Santos, SP',
    destLat: -23.9608,
    destLng: -46.3336,
    routeGeometry: null,
    routeKm: 0,
    routeSource: null,
    freightCents: 500_000,
    plannedStartAt: null,
    paymentDueDate: null,
    cargoTonnes: null,
    ratePerTonneCents: null,
    planUpdatedAt: TIMESTAMP,
    status: 'planned',
    startedAt: null,
    finishedAt: null,
    drivenKm: 0,
    cancelledFreightCents: 0,
    lifecycleUpdatedAt: TIMESTAMP,
    progressKm: null,
    ...overrides,
  };
}

export function buildActiveTrip(overrides: Partial<Trip> = {}): Trip {
  return buildTrip({ status: 'active', startedAt: '2027-01-08T09:00:00.000Z', ...overrides });
}

export function buildFinishedTrip(overrides: Partial<Trip> = {}): Trip {
  return buildActiveTrip({ status: 'finished', finishedAt: '2027-01-10T21:00:00.000Z', ...overrides });
}

export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  return {
    ...SYNCED,
    id: createId('entry'),
    tripId: null,
    categoryId: 'fuel',
    kind: 'expense',
    amountCents: 62_000,
    currency: 'BRL',
    occurredAt: TIMESTAMP,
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
    createdBy: 'user-1',
    ...overrides,
  };
}

export function buildFreightEntry(overrides: Partial<Entry> = {}): Entry {
  return buildEntry({ categoryId: 'freight', kind: 'revenue', amountCents: 500_000, ...overrides });
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    ...SYNCED,
    id: createId('attachment'),
    entryId: 'entry-1',
    mime: 'image/jpeg',
    storageKey: 'media-1',
    sizeBytes: 1_000,
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    ...SYNCED,
    id: createId('payment'),
    tripId: 'trip-1',
    paymentType: 'advance',
    amountCents: 350_000,
    paidAt: TIMESTAMP,
    note: '',
    receiptKey: null,
    createdBy: 'user-1',
    ...overrides,
  };
}

export function buildCashAdvance(overrides: Partial<CashAdvance> = {}): CashAdvance {
  return {
    ...SYNCED,
    id: createId('cash-advance'),
    driverId: 'driver-1',
    amountCents: 50_000,
    paidAt: TIMESTAMP,
    note: '',
    ...overrides,
  };
}

export function buildSettlement(overrides: Partial<Settlement> = {}): Settlement {
  return {
    ...SYNCED,
    id: 'settlement-1',
    driverId: 'driver-1',
    startDate: '2027-01-01',
    endDate: '2027-01-31',
    status: 'closed',
    closedAt: TIMESTAMP,
    items: [],
    ...overrides,
  };
}

export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    kind: 'expense',
    categoryId: 'fuel',
    amountCents: 62_000,
    occurredAt: TIMESTAMP,
    placeName: null,
    lat: null,
    lng: null,
    tripId: null,
    liters: null,
    note: '',
    ...overrides,
  };
}

/** The order in which the record store lists entries. */
export function sortNewestFirst(entries: Entry[]): Entry[] {
  return [...entries].sort((a, b) => b.occurredAt.localeCompare(a.occurredAt));
}
