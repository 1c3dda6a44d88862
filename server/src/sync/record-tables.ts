import { getTableColumns, type Column } from 'drizzle-orm';
import { RECORD_TYPES, type RecordType } from './schemas/record-types.ts';
import {
  attachments,
  cashAdvances,
  categories,
  clients,
  drivers,
  entries,
  payments,
  settlements,
  trailers,
  trips,
  trucks,
  type tombstones,
} from './tables.ts';

export const RECORD_TABLES = {
  truck: trucks,
  trailer: trailers,
  client: clients,
  driver: drivers,
  category: categories,
  trip: trips,
  entry: entries,
  attachment: attachments,
  payment: payments,
  cashAdvance: cashAdvances,
  settlement: settlements,
} as const;

export type RecordTable = (typeof RECORD_TABLES)[RecordType];
export type Row<Type extends RecordType> = (typeof RECORD_TABLES)[Type]['$inferSelect'];
export type NewRow<Type extends RecordType> = Omit<(typeof RECORD_TABLES)[Type]['$inferInsert'], 'ownerId' | 'version'>;
export type Tombstone = typeof tombstones.$inferSelect;

/** A field of one of these names holds the id of a record of that type, in every table. */
const PARENT_TYPES_BY_FIELD: Record<string, RecordType> = {
  truckId: 'truck',
  trailerId: 'trailer',
  clientId: 'client',
  driverId: 'driver',
  paidByDriverId: 'driver',
  categoryId: 'category',
  tripId: 'trip',
  entryId: 'entry',
};

interface Reference {
  childType: RecordType;
  field: string;
  column: Column;
  parentType: RecordType;
}

export const REFERENCES: Reference[] = RECORD_TYPES.flatMap((childType) =>
  Object.entries<Column>(getTableColumns(RECORD_TABLES[childType])).flatMap(([field, column]) => {
    const parentType = PARENT_TYPES_BY_FIELD[field];
    return parentType ? [{ childType, field, column, parentType }] : [];
  }),
);
