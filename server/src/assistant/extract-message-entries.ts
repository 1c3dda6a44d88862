import { and, eq } from 'drizzle-orm';
import { loadUser } from '../account/users.ts';
import type { Actor } from '../auth/actor.ts';
import type { Database } from '../database/client.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { loadFile } from '../media/media-files.ts';
import { isAudioMime } from '../media/media-type.ts';
import { categories } from '../sync/tables.ts';
import type { DocumentFile } from './documents/reading-requests.ts';
import { applyCaption } from './drafts/apply-caption.ts';
import { formatLocalDate } from './drafts/occurrence-time.ts';
import type { ExtractedEntry } from './extracted-entry.ts';
import type { Message } from './message.ts';
import { parseMessage } from './messages/parse-message.ts';
import type { Transcript } from './transcription/transcriber.ts';

async function parseText(database: Database, actor: Actor, message: Message): Promise<ExtractedEntry[]> {
  const { text, language, position, sentAt } = message;
  if (text === '') return [];
  const customCategories = await database
    .select({ id: categories.id, name: categories.name, kind: categories.kind })
    .from(categories)
    .where(and(eq(categories.ownerId, actor.ownerId), eq(categories.builtIn, false), eq(categories.archived, false)));
  return parseMessage(text, { language, position, customCategories, today: formatLocalDate(sentAt, actor.timeZone) });
}

async function readDocument(
  dependencies: Dependencies,
  actor: Actor,
  message: Message,
  file: DocumentFile,
): Promise<ExtractedEntry[]> {
  const { database, documentReader } = dependencies;
  const caption = { text: message.text, entries: await parseText(database, actor, message) };
  const { name: accountName } = await loadUser(database, actor.userId);
  const today = formatLocalDate(message.sentAt, actor.timeZone);
  try {
    return applyCaption(await documentReader.readReceipt(file, { today, accountName }), caption);
  } catch (error) {
    const isIllegible = error instanceof ApiError && error.code === 'no_text_found';
    if (isIllegible && caption.entries.length > 0) return caption.entries;
    throw error;
  }
}

/** Reads what a typed message, a voice note or a document states. */
export async function extractMessageEntries(
  dependencies: Dependencies,
  actor: Actor,
  message: Message,
): Promise<{ entries: ExtractedEntry[]; transcript?: Transcript }> {
  const { database, transcribe } = dependencies;
  if (message.mediaKey === null) return { entries: await parseText(database, actor, message) };

  const { content, mime } = await loadFile(dependencies, actor, message.mediaKey);
  if (!isAudioMime(mime))
    return { entries: await readDocument(dependencies, actor, message, { bytes: content, mime }) };

  const transcript = await transcribe({ content, mime, language: message.language });
  const text = `${transcript.text} ${message.text}`.trim();
  return { transcript, entries: await parseText(database, actor, { ...message, text }) };
}
