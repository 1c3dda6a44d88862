import type { components } from '@/api/generated/schema';
import type { RecordsByType, RecordType } from '@/domain/records';

type Schemas = components['schemas'];

/** What a phone may write, by record type. */
export type DataByType = { [Type in RecordType]: Schemas[`${Capitalize<Type>}Data`] };
export type AnyRecord = RecordsByType[RecordType];
export type Fields = Record<string, unknown>;

export interface RecordKey {
  type: RecordType;
  id: string;
}

const NO_POSITION = { lastLat: null, lastLng: null, lastSeenAt: null };

/** The value of each optional field for a record that lacks it. Ordered parents first. */
export const OPTIONAL_FIELD_DEFAULTS = {
  truck: { odometerKm: 0 },
  trailer: {},
  client: {},
  driver: { archived: false, commissionBasisPoints: null, commissionBase: 'gross' },
  category: { archived: false },
  trip: {
    routeSource: null,
    plannedStartAt: null,
    paymentDueDate: null,
    cargoTonnes: null,
    ratePerTonneCents: null,
    cancelledFreightCents: 0,
  },
  entry: { liters: null, odometerKm: null, fullTank: false, truckId: null, paidByDriverId: null, receiptKey: null },
  attachment: {},
  payment: { receiptKey: null },
  cashAdvance: {},
  settlement: {},
} as const satisfies { [Type in RecordType]: Partial<DataByType[Type]> };

export const RECORD_TYPES = Object.keys(OPTIONAL_FIELD_DEFAULTS) as RecordType[];

/** The fields that only the server writes, with their values until it has. */
export function getServerOwnedDefaults(type: RecordType, userId: string): Fields {
  if (type === 'entry' || type === 'payment') return { createdBy: userId };
  if (type === 'driver') return { userId: null, inviteCode: null, inviteExpiresAt: null, ...NO_POSITION };
  if (type === 'trip') return { progressKm: null, ...NO_POSITION };
  return type === 'category' ? { builtIn: false } : {};
}

/** Leaves out undefined values, the record's envelope and the server-owned fields. */
export function pickWritableFields(type: RecordType, fields: Fields): Fields {
  const excludedNames = ['id', 'updatedAt', 'syncState', ...Object.keys(getServerOwnedDefaults(type, ''))];
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== undefined && !excludedNames.includes(name)),
  );
}

export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}
