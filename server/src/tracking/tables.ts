import { index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { defineReference, isoTimestamp, keyColumns } from '../sync/columns.ts';
import { trips } from '../sync/tables.ts';
import type { TrackBatch } from './endpoints.ts';

export const trackBatches = pgTable(
  'track_batches',
  {
    ...keyColumns,
    tripId: text().notNull(),
    points: jsonb().$type<TrackBatch['points']>().notNull(),
    /** The time of the newest point. */
    recordedAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    ...defineReference(table, table.tripId, trips),
    index().on(table.recordedAt),
  ],
);
