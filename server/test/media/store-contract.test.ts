import { CreateBucketCommand, DeleteBucketCommand } from '@aws-sdk/client-s3';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { createDirectoryMediaStore } from '../../dev/directory-media-store.ts';
import { LIMITS } from '../../src/limits.ts';
import { createS3Client, createS3MediaStore } from '../../src/media/s3-media-store.ts';

async function openDirectoryStore() {
  const directory = await mkdtemp(join(tmpdir(), 'trecho-media-'));
  return { store: createDirectoryMediaStore(directory), close: () => rm(directory, { recursive: true }) };
}

/** TEST_S3_URL has the form http://<access key id>:<secret access key>@<host>:<port>. */
async function openS3Store() {
  const url = new URL(process.env.TEST_S3_URL);
  const settings = {
    endpoint: url.origin,
    region: 'us-east-1',
    bucket: `trecho-test-${randomUUID()}`,
    accessKeyId: url.username,
    secretAccessKey: url.password,
  };
  const client = createS3Client(settings);
  await client.send(new CreateBucketCommand({ Bucket: settings.bucket }));
  return {
    store: createS3MediaStore(settings),
    close: () => client.send(new DeleteBucketCommand({ Bucket: settings.bucket })),
  };
}

const implementations = [
  { name: 'directory', openStore: openDirectoryStore },
  ...(process.env.TEST_S3_URL ? [{ name: 'S3', openStore: openS3Store }] : []),
];

describe.each(implementations)('$name media store', ({ openStore }) => {
  let store;
  let close;

  beforeAll(async () => {
    ({ store, close } = await openStore());
  });
  afterEach(() => Promise.all([store.deleteObject('first'), store.deleteObject('second')]));
  afterAll(() => close());

  it('gives back a file of the maximum size unchanged', async () => {
    const content = randomBytes(LIMITS.maxMediaBytes);

    await store.putObject('first', content, 'image/jpeg');

    expect(content.equals(await store.getObject('first'))).toBe(true);
  });

  it('gives null for an unknown key', async () => {
    expect(await store.getObject('unknown')).toBeNull();
  });

  it('deletes only the given key', async () => {
    await store.putObject('first', Buffer.from('1'), 'application/pdf');
    await store.putObject('second', Buffer.from('2'), 'application/pdf');

    await store.deleteObject('first');

    expect(await store.getObject('first')).toBeNull();
    expect(await store.getObject('second')).toEqual(Buffer.from('2'));
  });

  it('accepts the deletion of an unknown key', async () => {
    await expect(store.deleteObject('unknown')).resolves.toBeUndefined();
  });
});
