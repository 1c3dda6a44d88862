import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';

/** 15:00 in São Paulo, during the trip of `STARTED`. */
export const SENT_AT = '2024-03-01T18:00:00.000Z';

export function buildExtractedEntry(fields = {}) {
  return {
    kind: 'expense',
    categoryId: 'fuel',
    amountCents: 62_000,
    date: null,
    time: null,
    city: null,
    liters: null,
    note: '',
    ...fields,
  };
}

/** A document reader whose results a test sets with `mockResolvedValue` and `mockRejectedValue`. */
export function createMockDocumentReader() {
  return { readReceipt: vi.fn(), readLicence: vi.fn(), close: vi.fn() };
}

export function sendMessage(user, fields = {}) {
  const text = fields.mediaKey ? null : 'abasteci 620 reais';
  return user.api.post('/assistant/messages').send({ id: randomUUID(), text, sentAt: SENT_AT, ...fields });
}

export async function requestDrafts(user, fields) {
  const { body } = await sendMessage(user, fields).expect(200);
  return body.drafts;
}
