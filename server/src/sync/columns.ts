import {
  bigint,
  customType,
  foreignKey,
  index,
  primaryKey,
  text,
  type AnyPgColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { fleets } from '../account/tables.ts';

/** A `timestamptz` that is read as the API's ISO 8601 text, so that two values compare as strings. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const keyColumns = {
  ownerId: text()
    .notNull()
    .references(() => fleets.ownerId, { onDelete: 'cascade' }),
  id: text().notNull(),
};

export const recordColumns = {
  ...keyColumns,
  /** Taken from `fleets.version` by every write; unique within a fleet. */
  version: bigint({ mode: 'number' }).notNull(),
  updatedAt: isoTimestamp().notNull(),
};

type KeyColumns = Record<'ownerId' | 'id', AnyPgColumn>;

export function defineRecordKeys(table: KeyColumns & { version: AnyPgColumn }): PgTableExtraConfigValue[] {
  return [primaryKey({ columns: [table.ownerId, table.id] }), index().on(table.ownerId, table.version)];
}

/** A foreign key within one fleet, and its index. */
export function defineReference(table: KeyColumns, column: AnyPgColumn, parent: KeyColumns): PgTableExtraConfigValue[] {
  return [
    foreignKey({ columns: [table.ownerId, column], foreignColumns: [parent.ownerId, parent.id] }),
    index().on(table.ownerId, column),
  ];
}
