import type { z } from 'zod';
import type { Position } from '../cities/find-city.ts';
import { ApiError } from '../http/api-error.ts';
import { isValidEntryTime } from './drafts/occurrence-time.ts';
import type { assistantEndpoints } from './endpoints.ts';

type MessageBody = z.output<typeof assistantEndpoints.sendMessage.body>;

export interface Message {
  id: string;
  /** Empty when the message is a file alone. */
  text: string;
  mediaKey: string | null;
  language: MessageBody['language'];
  sentAt: Date;
  position: Position | null;
}

export function normalizeMessage(body: MessageBody): Message {
  const { id, language, lat, lng, mediaKey = null } = body;
  const text = body.text?.trim() ?? '';
  if (text === '' && mediaKey === null) throw new ApiError('invalid_request', 'text: is required without mediaKey');

  const now = new Date();
  const phoneTime = new Date(body.sentAt);
  // A clock that is days ahead would give drafts that sync rejects.
  const sentAt = isValidEntryTime(phoneTime, now) ? phoneTime : now;
  const position = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
  return { id, text, mediaKey, language, sentAt, position };
}
