import { and, eq } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import type { Database, QueryExecutor } from '../database/client.ts';
import type { Dependencies } from '../dependencies.ts';
import { holdFileForDrafts } from '../media/media-holds.ts';
import { findTripActiveAt } from './drafts/active-trip.ts';
import { createDraft } from './drafts/create-draft.ts';
import type { AssistantReply } from './endpoints.ts';
import { extractMessageEntries } from './extract-message-entries.ts';
import type { Message } from './message.ts';
import { assistantReplies } from './tables.ts';
import { checkQuota, countMonthlyMessages, recordMessageUsage } from './usage.ts';

async function findReply(
  executor: QueryExecutor,
  actor: Actor,
  messageId: string,
): Promise<AssistantReply | undefined> {
  const [row] = await executor
    .select({ reply: assistantReplies.reply })
    .from(assistantReplies)
    .where(and(eq(assistantReplies.userId, actor.userId), eq(assistantReplies.messageId, messageId)));
  return row?.reply;
}

async function createReply(dependencies: Dependencies, actor: Actor, message: Message): Promise<AssistantReply> {
  const { sentAt, position } = message;
  const { entries, transcript } = await extractMessageEntries(dependencies, actor, message);
  const activeTrip = await findTripActiveAt(dependencies.database, actor, sentAt);
  return {
    transcript: transcript?.text ?? null,
    simulated: transcript?.simulated,
    drafts: entries.map((entry) => createDraft(entry, { sentAt, position, activeTrip, timeZone: actor.timeZone })),
  };
}

/** Of concurrent requests with one id, the first to store its reply counts, and the others return that reply. */
function saveReply(database: Database, actor: Actor, message: Message, reply: AssistantReply): Promise<AssistantReply> {
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(assistantReplies)
      .values({ userId: actor.userId, messageId: message.id, reply })
      .onConflictDoNothing();
    if (rowCount === 0) return (await findReply(transaction, actor, message.id)) ?? reply;

    await recordMessageUsage(transaction, actor);
    if (message.mediaKey) await holdFileForDrafts(transaction, message.mediaKey, reply.drafts.length);
    return reply;
  });
}

export async function answerMessage(
  dependencies: Dependencies,
  actor: Actor,
  message: Message,
): Promise<AssistantReply> {
  const { database } = dependencies;
  // Counted before the lookup: otherwise a duplicate of the month's last free message could be refused.
  const messageCount = await countMonthlyMessages(database, actor);
  const storedReply = await findReply(database, actor, message.id);
  if (storedReply) return storedReply;
  checkQuota(actor, messageCount + 1);

  return saveReply(database, actor, message, await createReply(dependencies, actor, message));
}
