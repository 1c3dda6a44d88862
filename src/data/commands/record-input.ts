import type { RecordType } from '@/domain/records';
import type { DataByType } from '../records/record-fields';
import type { LIFECYCLE_FIELDS } from '../records/trip-merge';

/** What a new record gets for the required fields that its input leaves out. */
export const INPUT_DEFAULTS = {
  truck: { model: '', year: null, archived: false },
  trailer: { type: '', archived: false },
  client: { taxId: null, phone: null, archived: false },
  driver: { licenceNumber: null, licenceCategory: null, licenceExpiry: null },
  category: {},
  trip: {
    trailerId: null,
    clientId: null,
    routeGeometry: null,
    routeKm: 0,
    status: 'planned',
    startedAt: null,
    finishedAt: null,
    drivenKm: 0,
  },
  entry: { tripId: null, currency: 'BRL', lat: null, lng: null, placeName: null, note: '', source: 'manual' },
  attachment: {},
  payment: { note: '' },
  cashAdvance: { note: '' },
  settlement: { closedAt: null },
} as const satisfies { [Type in RecordType]: Partial<DataByType[Type]> };

/** A trip's lifecycle changes only through the commands of trip-commands.ts. */
type EditableData<Type extends RecordType> = Type extends 'trip'
  ? Omit<DataByType[Type], (typeof LIFECYCLE_FIELDS)[number] | 'planUpdatedAt'>
  : DataByType[Type];

export type RecordPatch<Type extends RecordType> = Partial<EditableData<Type>>;

/** Without `id`, a new record. Saving twice with one `id` gives one record. */
export type RecordInput<Type extends RecordType> = Omit<EditableData<Type>, keyof (typeof INPUT_DEFAULTS)[Type]> &
  RecordPatch<Type> & { id?: string };
