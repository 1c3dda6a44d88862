import { bigint, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** One row per owner. Every write transaction locks it, and all of the fleet's rows, logins included, cascade from it. */
export const fleets = pgTable('fleets', {
  ownerId: text().primaryKey(),
  /** The last version given to a synced record. */
  version: bigint({ mode: 'number' }).notNull().default(0),
  timeZone: text().notNull(),
});

export const users = pgTable(
  'users',
  {
    id: text().primaryKey(),
    /** The fleet that the user belongs to; equal to `id` for an owner. */
    ownerId: text()
      .notNull()
      .references(() => fleets.ownerId, { onDelete: 'cascade' }),
    driverId: text().notNull(),
    email: text().notNull().unique(),
    emailVerifiedAt: timestamp({ withTimezone: true }),
    name: text().notNull(),
    passwordHash: text(),
    /** The consumed code with which a driver joined; it makes a retry of that request succeed. */
    acceptedInviteCode: text(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.ownerId)],
);
