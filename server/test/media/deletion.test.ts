import { subDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { sweepMedia } from '../../src/media/delete-unused-media.ts';
import { mediaFiles } from '../../src/media/tables.ts';
import { buildExtractedEntry, createMockDocumentReader, requestDrafts } from '../support/assistant-client.ts';
import { createMemoryMediaStore } from '../support/memory-media-store.ts';
import { buildDeletion } from '../support/sync-changes.ts';
import { pushApplied } from '../support/sync-client.ts';
import { attachTestFile, FILE_HEADERS, uploadTestFile } from '../support/test-media.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestDriver, createTestOwner } from '../support/test-users.ts';

const mediaStore = createMemoryMediaStore();
const documentReader = createMockDocumentReader();
const server = useTestServer({ mediaStore, documentReader });
let owner;

function isStored(storageKey) {
  return mediaStore.objects.has(storageKey);
}

async function uploadReceiptWithTwoDrafts() {
  const mediaKey = await uploadTestFile(owner);
  documentReader.readReceipt.mockResolvedValue([buildExtractedEntry(), buildExtractedEntry()]);
  await requestDrafts(owner, { mediaKey });
  return mediaKey;
}

function setFileAge(storageKey, dayCount) {
  const createdAt = subDays(new Date(), dayCount);
  return server.database.update(mediaFiles).set({ createdAt }).where(eq(mediaFiles.storageKey, storageKey));
}

beforeEach(async () => {
  mediaStore.isAvailable = true;
  owner = await createTestOwner(server, { pro: true });
});

describe('DELETE /media/:key', () => {
  it('deletes an unattached file', async () => {
    const storageKey = await uploadTestFile(owner);

    await owner.api.delete(`/media/${storageKey}`).expect(204);

    expect(isStored(storageKey)).toBe(false);
  });

  it('keeps a file that an attachment uses', async () => {
    const { storageKey } = await attachTestFile(owner);

    await owner.api.delete(`/media/${storageKey}`).expect(204);

    expect(isStored(storageKey)).toBe(true);
  });

  it("keeps a receipt for another draft's queued attachment", async () => {
    const storageKey = await uploadReceiptWithTwoDrafts();
    const { entry } = await attachTestFile(owner, { storageKey });
    await pushApplied(owner, buildDeletion(entry));

    await owner.api.delete(`/media/${storageKey}`).expect(204);
    await attachTestFile(owner, { storageKey });

    expect(isStored(storageKey)).toBe(true);
  });
});

describe('entry deletion', () => {
  it("deletes the entry's file, whoever uploaded it", async () => {
    const { entry, storageKey } = await attachTestFile(await createTestDriver(server, owner));

    await pushApplied(owner, buildDeletion(entry));

    expect(isStored(storageKey)).toBe(false);
  });

  it('deletes a shared receipt only with its last entry', async () => {
    const storageKey = await uploadReceiptWithTwoDrafts();
    const first = await attachTestFile(owner, { storageKey });
    const second = await attachTestFile(owner, { storageKey });

    await pushApplied(owner, buildDeletion(first.entry));
    const isStoredAfterFirst = isStored(storageKey);
    await pushApplied(owner, buildDeletion(second.entry));

    expect([isStoredAfterFirst, isStored(storageKey)]).toEqual([true, false]);
  });
});

describe('account deletion', () => {
  it("deletes an owner's attached and unattached files", async () => {
    const storageKeys = [(await attachTestFile(owner)).storageKey, await uploadTestFile(owner)];

    await owner.api.delete('/account').expect(204);

    expect(storageKeys.map(isStored)).toEqual([false, false]);
  });

  it("deletes a driver's unattached files and keeps the receipts in the owner's books", async () => {
    const driver = await createTestDriver(server, owner);
    const storageKeys = [await uploadTestFile(driver), (await attachTestFile(driver)).storageKey];

    await driver.api.delete('/account').expect(204);

    expect(storageKeys.map(isStored)).toEqual([false, true]);
  });

  it('deletes a file whose upload was in progress', async () => {
    const putObject = vi.spyOn(mediaStore, 'putObject').mockImplementationOnce(async (storageKey, content) => {
      await owner.api.delete('/account').expect(204);
      mediaStore.objects.set(storageKey, content);
    });

    await owner.api.post('/media').attach('file', FILE_HEADERS.jpeg, 'photo.jpg').expect(401);

    expect(isStored(putObject.mock.lastCall[0])).toBe(false);
  });

  it('leaves the files to the sweep when the store is down', async () => {
    const { storageKey } = await attachTestFile(owner);
    mediaStore.isAvailable = false;
    await owner.api.delete('/account').expect(204);
    mediaStore.isAvailable = true;

    await sweepMedia(server.dependencies);

    expect(isStored(storageKey)).toBe(false);
  });
});

describe('media sweep', () => {
  it.each([
    [29, true],
    [31, false],
  ])('at %i days, keeps an unattached file: %s', async (dayCount, isKept) => {
    const storageKey = await uploadTestFile(owner);
    await setFileAge(storageKey, dayCount);

    await sweepMedia(server.dependencies);

    expect(isStored(storageKey)).toBe(isKept);
  });

  it('keeps an attached file of any age', async () => {
    const { storageKey } = await attachTestFile(owner);
    await setFileAge(storageKey, 900);

    await sweepMedia(server.dependencies);

    expect(isStored(storageKey)).toBe(true);
  });
});
