import { expect, it } from 'vitest';
import { buildChange, buildDeletion, buildEdit } from '../support/sync-changes.ts';
import { createRecord, pullRecord, pushBatch, pushApplied, pushOne } from '../support/sync-client.ts';
import { uploadTestFile } from '../support/test-media.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestOwner } from '../support/test-users.ts';

const server = useTestServer();

async function createEntryAndFile() {
  const owner = await createTestOwner(server);
  const entry = await createRecord(owner, 'entry');
  return { owner, entry, fields: { entryId: entry.id, storageKey: await uploadTestFile(owner) } };
}

it("deletes an entry's attachments with it", async () => {
  const { owner, entry, fields } = await createEntryAndFile();
  const attachment = await createRecord(owner, 'attachment', fields);

  await pushApplied(owner, buildDeletion(entry));

  expect(await pullRecord(owner, attachment)).toMatchObject({ deleted: true });
});

it('answers an attachment of a deleted entry with a tombstone', async () => {
  const { owner, entry, fields } = await createEntryAndFile();
  await pushApplied(owner, buildDeletion(entry));

  const result = await pushOne(owner, buildChange('attachment', fields));

  expect(result).toMatchObject({ status: 'superseded', record: { deleted: true } });
});

it('rejects a sixth attachment', async () => {
  const { owner, fields } = await createEntryAndFile();

  const results = await pushBatch(
    owner,
    Array.from({ length: 6 }, () => buildChange('attachment', fields)),
  );

  expect(results.map(({ code }) => code)).toEqual([null, null, null, null, null, 'invalid']);
});

it("rejects another owner's storage key", async () => {
  const { owner, fields } = await createEntryAndFile();
  const storageKey = await uploadTestFile(await createTestOwner(server));

  const result = await pushOne(owner, buildChange('attachment', { ...fields, storageKey }));

  expect(result).toMatchObject({ code: 'invalid', field: 'storageKey' });
});

it('rejects a change of storage key', async () => {
  const { owner, fields } = await createEntryAndFile();
  const attachment = await createRecord(owner, 'attachment', fields);

  const result = await pushOne(owner, buildEdit(attachment, { storageKey: await uploadTestFile(owner) }));

  expect(result).toMatchObject({ code: 'invalid', field: 'storageKey' });
});
