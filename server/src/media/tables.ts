import { index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { fleets, users } from '../account/tables.ts';
import type { MediaMime } from './media-type.ts';

/** One row per object in the media store. A row is removed only after its object, so no object is ever orphaned. */
export const mediaFiles = pgTable(
  'media_files',
  {
    storageKey: text().primaryKey(),
    /** null marks a pending deletion. Deleting a fleet therefore queues all of its files. */
    ownerId: text().references(() => fleets.ownerId, { onDelete: 'set null' }),
    uploadedBy: text().references(() => users.id, { onDelete: 'set null' }),
    mime: text().$type<MediaMime>().notNull(),
    sizeBytes: integer().notNull(),
    /** The number of drafts that the assistant read from the file. */
    draftCount: integer().notNull().default(0),
    /** The number of attachments that the uploader may still create: 1 after the upload, or one per draft. */
    holdCount: integer().notNull().default(1),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.ownerId), index().on(table.uploadedBy)],
);
