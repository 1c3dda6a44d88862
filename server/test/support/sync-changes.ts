import { randomUUID } from 'node:crypto';

const MINUTE_MS = 60_000;

let lastStampMs = 0;
let plateCount = 0;

/** The current time, strictly ascending across calls. */
export function createStamp() {
  lastStampMs = Math.max(Date.now(), lastStampMs + 1);
  return new Date(lastStampMs).toISOString();
}

export function getMinutesFromNow(minuteCount) {
  return new Date(Date.now() + minuteCount * MINUTE_MS).toISOString();
}

function createPlate() {
  plateCount += 1;
  return `TST${String(plateCount).padStart(4, '0')}`;
}

export const STARTED = { status: 'active', startedAt: '2024-03-01T08:00:00.000Z' };
export const FINISHED = { ...STARTED, status: 'finished', finishedAt: '2024-03-02T18:00:00.000Z', drivenKm: 600 };

/** The required fields of each type, except references. */
const DEFAULT_DATA_FACTORIES = {
  truck: () => ({ plate: createPlate(), model: 'Volvo FH', year: 2020, archived: false }),
  trailer: () => ({ plate: createPlate(), type: 'Graneleiro', archived: false }),
  client: () => ({ name: 'Agro Test', taxId: '11222333000181', phone: '62999990000', archived: false }),
  driver: () => ({ name: 'Test Driver', licenceNumber: null, licenceCategory: null, licenceExpiry: null }),
  category: () => ({ name: 'Tyres', kind: 'expense' }),
  trip: () => ({
    trailerId: null,
    clientId: null,
    originName: 'Rio Verde, GO',
    originLat: -17.79,
    originLng: -50.92,
    destName: 'Santos, SP',
    destLat: -23.96,
    destLng: -46.33,
    routeGeometry: null,
    routeKm: 1000,
    freightCents: 500_000,
    status: 'planned',
    startedAt: null,
    finishedAt: null,
    drivenKm: 0,
  }),
  entry: () => ({
    tripId: null,
    categoryId: 'fuel',
    kind: 'expense',
    amountCents: 62_000,
    currency: 'BRL',
    occurredAt: '2024-03-01T11:12:00.000Z',
    lat: null,
    lng: null,
    placeName: null,
    note: '',
    source: 'manual',
  }),
  attachment: () => ({ mime: 'image/jpeg', sizeBytes: 13 }),
  payment: () => ({ paymentType: 'advance', amountCents: 350_000, paidAt: '2024-03-01T09:00:00.000Z', note: '' }),
  cashAdvance: () => ({ amountCents: 50_000, paidAt: '2024-03-01T09:00:00.000Z', note: '' }),
  settlement: () => ({ startDate: '2024-03-01', endDate: '2024-03-31', status: 'open', closedAt: null, items: [] }),
};

export function buildChange(type, fields = {}, { id = randomUUID(), updatedAt = createStamp() } = {}) {
  return { type, id, updatedAt, deleted: false, data: { ...DEFAULT_DATA_FACTORIES[type](), ...fields } };
}

/** `record` is an earlier change or a pulled record. */
export function buildEdit(record, fields = {}, updatedAt = createStamp()) {
  return { ...record, updatedAt, data: { ...record.data, ...fields } };
}

export function buildDeletion({ type, id }, updatedAt = createStamp()) {
  return { type, id, updatedAt, deleted: true };
}

export function buildTrackBatch(tripId, { lat = -18, recordedAt = getMinutesFromNow(-1), ...fields } = {}) {
  return { id: randomUUID(), tripId, points: [{ lat, lng: -50, recordedAt }], drivenKm: 40, progressKm: 38, ...fields };
}
