import { integer, jsonb, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { fleets, users } from '../account/tables.ts';
import type { AssistantReply } from './endpoints.ts';

/** The answer to each message, so that a repeated request gets the same one. */
export const assistantReplies = pgTable(
  'assistant_replies',
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    messageId: text().notNull(),
    reply: jsonb().$type<AssistantReply>().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.messageId] })],
);

export const assistantUsage = pgTable(
  'assistant_usage',
  {
    ownerId: text()
      .notNull()
      .references(() => fleets.ownerId, { onDelete: 'cascade' }),
    /** yyyy-MM in the fleet's time zone. */
    month: text().notNull(),
    messageCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.month] })],
);
