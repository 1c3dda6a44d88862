import type { ResponseBody } from '@/api/api-client';
import { ApiError, type ApiErrorCode } from '@/api/api-error';
import { uploadFile } from '../media/upload-file';
import type { UserSession } from '../session/user-session';
import { waitAtMost } from '../sync/wait-at-most';
import { type AssistantMessage, createOpenDraft, getMessageFileId, getMessageStore } from './message-store';

/** Enough for the system's last known position. A new fix takes longer, and is added to the drafts on the phone. */
export const LOCATION_TIMEOUT_MS = 50;
/** These pass by themselves, so the message stays queued. Any other error waits for the user. */
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = ['offline', 'queue_full'];

async function requestReply(
  session: UserSession,
  message: AssistantMessage,
  locationRead: Promise<void>,
): Promise<ResponseBody<'sendMessage'>> {
  const { id, content, language, sentAt } = message;
  const fileId = getMessageFileId(message);
  const [mediaKey] = await Promise.all([
    fileId === null ? null : uploadFile(session, fileId),
    waitAtMost(locationRead, LOCATION_TIMEOUT_MS),
  ]);
  const { lat = null, lng = null } = getMessageStore(session).get(id)?.location ?? {};
  const text = content.source === 'text' ? content.text : null;
  return session.api.sendMessage({ id, text, mediaKey, language, sentAt, lat, lng });
}

function storeReply(session: UserSession, messageId: string, reply: ResponseBody<'sendMessage'>): void {
  const messages = getMessageStore(session);
  // A draft that the user entered by hand in the meantime stands for the reply's first.
  const manualDrafts = messages.get(messageId)?.drafts ?? [];
  messages.update(messageId, {
    status: 'done',
    transcript: reply.transcript,
    isTranscriptSimulated: reply.simulated ?? false,
    drafts: [...manualDrafts, ...reply.drafts.slice(manualDrafts.length).map(createOpenDraft)],
  });
}

/** Sends one message and stores its reply or its error. Rejects with `StorageWriteError`. */
export async function deliverMessage(
  session: UserSession,
  message: AssistantMessage,
  locationRead = Promise.resolve(),
): Promise<void> {
  const messages = getMessageStore(session);
  messages.update(message.id, { status: 'processing', errorCode: null });
  try {
    storeReply(session, message.id, await requestReply(session, message, locationRead));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (messages.get(message.id)?.status !== 'processing') return;
    const status = TRANSIENT_ERROR_CODES.includes(error.code) ? 'queued' : 'failed';
    messages.update(message.id, { status, errorCode: error.code });
  }
}
