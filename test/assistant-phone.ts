import type { RequestBody } from '@/api/api-client';
import { getMessageStore, type MessageContent } from '@/data/assistant/message-store';
import { sendMessage } from '@/data/assistant/send-message';
import { keepFile } from '@/data/media/media-files';
import type { Draft } from '@/domain/records';
import { buildDraft } from './record-builders';
import { createSignedInPhone, type RecordLists, TEST_TIME } from './signed-in-phone';

type SendOptions = Partial<Parameters<typeof sendMessage>[2]>;

export function buildReply(...drafts: Draft[]) {
  return { transcript: null, drafts };
}

/** A signed-in phone under fake timers, whose server answers every message with `drafts`. */
export async function createAssistantPhone(drafts = [buildDraft()], records: RecordLists = {}) {
  jest.useFakeTimers({ now: new Date(TEST_TIME) });
  const { api, phone } = await createSignedInPhone(records);
  const messageRequests: RequestBody<'sendMessage'>[] = [];
  let uploadCount = 0;
  api.getTimeMs = () => Date.now();
  api.handlers['POST /media'] = () => ({ storageKey: `key-${(uploadCount += 1)}` });
  api.handlers['DELETE /media/key-1'] = () => new Response(null, { status: 204 });
  api.handlers['POST /assistant/messages'] = ({ body }) => {
    messageRequests.push(body);
    return buildReply(...drafts);
  };

  const sendContent = (content: MessageContent, options: SendOptions = {}) =>
    sendMessage(phone.session, content, { language: 'pt-BR', readLocation: async () => null, ...options });

  return {
    api,
    phone,
    messageRequests,
    sendText: (options?: SendOptions) => sendContent({ source: 'text', text: 'abasteci 620 reais' }, options),
    async sendPhoto() {
      const fileId = await keepFile(phone.session, { uri: 'file:///photo.jpg', mime: 'image/jpeg', sizeBytes: 1_000 });
      return sendContent({ source: 'photo', fileId });
    },
    getMessage: (messageId: string) => getMessageStore(phone.session).get(messageId),
    /** A sync cycle, and the deliveries that it starts. */
    async runQueue() {
      await phone.sync();
      await jest.advanceTimersByTimeAsync(1);
    },
  };
}
