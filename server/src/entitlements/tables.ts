import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { fleets } from '../account/tables.ts';

/** A fleet has the paid tier while it has a row here that has not expired. */
export const entitlements = pgTable('entitlements', {
  ownerId: text()
    .primaryKey()
    .references(() => fleets.ownerId, { onDelete: 'cascade' }),
  /** null never expires. */
  expiresAt: timestamp({ withTimezone: true }),
});
