import { beforeEach, describe, expect, it } from 'vitest';
import { ApiError } from '../../src/http/api-error.ts';
import {
  buildExtractedEntry,
  createMockDocumentReader,
  requestDrafts,
  sendMessage,
} from '../support/assistant-client.ts';
import { uploadTestFile } from '../support/test-media.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestOwner } from '../support/test-users.ts';

const LICENCE = { name: 'Ana Lima', licenceNumber: '02382641675', licenceCategory: 'E', licenceExpiry: '2030-05-01' };
const documentReader = createMockDocumentReader();
const server = useTestServer({ documentReader });
let owner;
let mediaKey;

beforeEach(async () => {
  owner = await createTestOwner(server, { pro: true });
  mediaKey = await uploadTestFile(owner);
});

describe('a photo message', () => {
  it("drafts the receipt's entry with its key", async () => {
    documentReader.readReceipt.mockResolvedValue([buildExtractedEntry({ date: '2024-02-20', receiptKey: 'key' })]);

    const drafts = await requestDrafts(owner, { mediaKey });

    expect(drafts).toMatchObject([{ amountCents: 62_000, occurredAt: '2024-02-20T15:00:00.000Z', receiptKey: 'key' }]);
  });

  it('takes the category from the caption', async () => {
    documentReader.readReceipt.mockResolvedValue([buildExtractedEntry({ categoryId: 'other' })]);

    const drafts = await requestDrafts(owner, { mediaKey, text: 'borracharia' });

    expect(drafts).toMatchObject([{ categoryId: 'maintenance', amountCents: 62_000 }]);
  });

  it('drafts the caption when the photo is illegible', async () => {
    documentReader.readReceipt.mockRejectedValue(new ApiError('no_text_found', 'No text'));

    const drafts = await requestDrafts(owner, { mediaKey, text: 'almoço 35' });

    expect(drafts).toMatchObject([{ categoryId: 'food', amountCents: 3_500 }]);
  });

  it('reports an illegible photo without a caption', async () => {
    documentReader.readReceipt.mockRejectedValue(new ApiError('no_text_found', 'No text'));

    const { body } = await sendMessage(owner, { mediaKey });

    expect(body.code).toBe('no_text_found');
  });

  it('can be retried under the same id after a failure', async () => {
    documentReader.readReceipt.mockRejectedValue(new ApiError('queue_full', 'Queue full'));
    await sendMessage(owner, { id: 'm1', mediaKey }).expect(503);
    documentReader.readReceipt.mockResolvedValue([buildExtractedEntry()]);

    expect(await requestDrafts(owner, { id: 'm1', mediaKey })).toHaveLength(1);
  });
});

describe('POST /assistant/licence', () => {
  it('gives the fields and deletes the photo', async () => {
    documentReader.readLicence.mockResolvedValue(LICENCE);

    const { body } = await owner.api.post('/assistant/licence').send({ mediaKey });

    expect(body).toEqual(LICENCE);
    expect(server.dependencies.mediaStore.objects.has(mediaKey)).toBe(false);
  });

  it.each([
    ['deletes an illegible photo', 'no_text_found', false],
    ['keeps the photo for a retry', 'queue_full', true],
  ])('%s', async (_behaviour, code, isKept) => {
    documentReader.readLicence.mockRejectedValue(new ApiError(code, 'Reading failed'));

    const { body } = await owner.api.post('/assistant/licence').send({ mediaKey });

    expect(body.code).toBe(code);
    expect(server.dependencies.mediaStore.objects.has(mediaKey)).toBe(isKept);
  });

  it('requires the paid tier', async () => {
    const freeOwner = await createTestOwner(server);

    const { body } = await freeOwner.api.post('/assistant/licence').send({ mediaKey: await uploadTestFile(freeOwner) });

    expect(body.code).toBe('plan_limit');
  });
});
