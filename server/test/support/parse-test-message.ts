import type { MessageContext } from '../../src/assistant/messages/message-context.ts';
import { parseMessage } from '../../src/assistant/messages/parse-message.ts';

/** Parses `text` as sent on Wednesday, 17 March 2027, from an unknown position. */
export function parseTestMessage(text: string, context: Partial<MessageContext> = {}) {
  return parseMessage(text, {
    language: 'pt-BR',
    today: '2027-03-17',
    position: null,
    customCategories: [],
    ...context,
  });
}
