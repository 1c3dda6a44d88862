import { boolean, date, doublePrecision, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { defineRecordKeys, defineReference, isoTimestamp, recordColumns } from './columns.ts';
import type { RecordData, RecordType } from './schemas/record-types.ts';

// These tables hold live records only: a deleted record leaves a row in `tombstones`.
// Write to them through `runFleetTransaction`, which assigns the versions that phones pull by.

const lastPositionColumns = { lastLat: doublePrecision(), lastLng: doublePrecision(), lastSeenAt: isoTimestamp() };

export const trucks = pgTable(
  'trucks',
  {
    ...recordColumns,
    plate: text().notNull(),
    model: text().notNull(),
    year: integer(),
    odometerKm: integer().notNull().default(0),
    /** When the user last set `odometerKm`. That reading already includes the trips finished before it. */
    odometerReadAt: isoTimestamp(),
    archived: boolean().notNull(),
  },
  (table) => defineRecordKeys(table),
);

export const trailers = pgTable(
  'trailers',
  { ...recordColumns, plate: text().notNull(), type: text().notNull(), archived: boolean().notNull() },
  (table) => defineRecordKeys(table),
);

export const clients = pgTable(
  'clients',
  { ...recordColumns, name: text().notNull(), taxId: text(), phone: text(), archived: boolean().notNull() },
  (table) => defineRecordKeys(table),
);

export const drivers = pgTable(
  'drivers',
  {
    ...recordColumns,
    name: text().notNull(),
    licenceNumber: text(),
    licenceCategory: text().$type<RecordData<'driver'>['licenceCategory']>(),
    licenceExpiry: date(),
    archived: boolean().notNull().default(false),
    archivedAt: isoTimestamp(),
    userId: text(),
    inviteCode: text().unique(),
    inviteExpiresAt: isoTimestamp(),
    /** Part of the driver's cursor. It is incremented when they lose sight of a record, which resets their phone. */
    accessRevision: integer().notNull().default(0),
    ...lastPositionColumns,
    commissionBasisPoints: integer(),
    commissionBase: text({ enum: ['gross', 'net_of_fuel'] })
      .notNull()
      .default('gross'),
  },
  (table) => defineRecordKeys(table),
);

export const categories = pgTable(
  'categories',
  {
    ...recordColumns,
    name: text().notNull(),
    kind: text().$type<RecordData<'category'>['kind']>().notNull(),
    archived: boolean().notNull().default(false),
    builtIn: boolean().notNull().default(false),
  },
  (table) => defineRecordKeys(table),
);

export const trips = pgTable(
  'trips',
  {
    ...recordColumns,
    driverId: text().notNull(),
    /** Drivers that the trip was taken from. What they recorded on it offline is still accepted. */
    formerDriverIds: jsonb().$type<string[]>().notNull().default([]),
    truckId: text().notNull(),
    trailerId: text(),
    clientId: text(),
    originName: text().notNull(),
    originLat: doublePrecision().notNull(),
    originLng: doublePrecision().notNull(),
    destName: text().notNull(),
    destLat: doublePrecision().notNull(),
    destLng: doublePrecision().notNull(),
    routeGeometry: jsonb().$type<RecordData<'trip'>['routeGeometry']>(),
    routeKm: doublePrecision().notNull(),
    routeSource: text({ enum: ['road', 'estimate'] }),
    freightCents: integer().notNull(),
    plannedStartAt: isoTimestamp(),
    planUpdatedAt: isoTimestamp().notNull(),
    status: text().$type<RecordData<'trip'>['status']>().notNull(),
    startedAt: isoTimestamp(),
    finishedAt: isoTimestamp(),
    drivenKm: doublePrecision().notNull(),
    cancelledFreightCents: integer().notNull().default(0),
    lifecycleUpdatedAt: isoTimestamp().notNull(),
    /** The `lifecycleUpdatedAt` of the change that finished the trip; compared with `trucks.odometerReadAt`. */
    finishRecordedAt: isoTimestamp(),
    progressKm: doublePrecision(),
    ...lastPositionColumns,
    paymentDueDate: date(),
    cargoTonnes: doublePrecision(),
    ratePerTonneCents: integer(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineReference(table, table.driverId, drivers),
    ...defineReference(table, table.truckId, trucks),
    ...defineReference(table, table.trailerId, trailers),
    ...defineReference(table, table.clientId, clients),
  ],
);

export const entries = pgTable(
  'entries',
  {
    ...recordColumns,
    createdBy: text(),
    tripId: text(),
    categoryId: text().notNull(),
    kind: text().$type<RecordData<'entry'>['kind']>().notNull(),
    amountCents: integer().notNull(),
    currency: text({ enum: ['BRL'] }).notNull(),
    occurredAt: isoTimestamp().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    placeName: text(),
    note: text().notNull(),
    source: text().$type<RecordData<'entry'>['source']>().notNull(),
    liters: doublePrecision(),
    receiptKey: text(),
    odometerKm: integer(),
    fullTank: boolean().notNull().default(false),
    truckId: text(),
    paidByDriverId: text(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineReference(table, table.tripId, trips),
    ...defineReference(table, table.categoryId, categories),
    ...defineReference(table, table.truckId, trucks),
    ...defineReference(table, table.paidByDriverId, drivers),
  ],
);

export const attachments = pgTable(
  'attachments',
  {
    ...recordColumns,
    entryId: text().notNull(),
    mime: text().$type<RecordData<'attachment'>['mime']>().notNull(),
    storageKey: text().notNull(),
    sizeBytes: integer().notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineReference(table, table.entryId, entries),
    index().on(table.storageKey),
  ],
);

export const payments = pgTable(
  'payments',
  {
    ...recordColumns,
    createdBy: text(),
    tripId: text().notNull(),
    paymentType: text().$type<RecordData<'payment'>['paymentType']>().notNull(),
    amountCents: integer().notNull(),
    paidAt: isoTimestamp().notNull(),
    note: text().notNull(),
    receiptKey: text(),
  },
  (table) => [...defineRecordKeys(table), ...defineReference(table, table.tripId, trips)],
);

export const cashAdvances = pgTable(
  'cash_advances',
  {
    ...recordColumns,
    driverId: text().notNull(),
    amountCents: integer().notNull(),
    paidAt: isoTimestamp().notNull(),
    note: text().notNull(),
  },
  (table) => [...defineRecordKeys(table), ...defineReference(table, table.driverId, drivers)],
);

export const settlements = pgTable(
  'settlements',
  {
    ...recordColumns,
    driverId: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    status: text().$type<RecordData<'settlement'>['status']>().notNull(),
    closedAt: isoTimestamp(),
    items: jsonb().$type<RecordData<'settlement'>['items']>().notNull(),
  },
  (table) => [...defineRecordKeys(table), ...defineReference(table, table.driverId, drivers)],
);

export const tombstones = pgTable(
  'tombstones',
  {
    ...recordColumns,
    type: text().$type<RecordType>().notNull(),
    /** The drivers who could see the record, and so must learn of its deletion. */
    driverIds: jsonb().$type<string[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.type, table.id] }), index().on(table.ownerId, table.version)],
);

/** One row per restore from a backup. The latest is the current epoch. */
export const syncEpochs = pgTable('sync_epochs', { restoredAt: isoTimestamp().primaryKey() });
