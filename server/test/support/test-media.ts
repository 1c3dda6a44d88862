import { createRecord } from './sync-client.ts';

function createMp4Header(majorBrand) {
  return Buffer.from(`\0\0\0\x18ftyp${majorBrand}\0\0\0\0isommp42`, 'latin1');
}

const WEBM_HEADER = Buffer.from('1a45dfa39f4286810142f7810142f2810442f381084282847765626d4287810442858102', 'hex');

/** File signatures only: enough for type detection, not for decoding. */
export const FILE_HEADERS = {
  jpeg: Buffer.from('ffd8ffe000104a464946000101', 'hex'),
  pdf: Buffer.from('%PDF-1.7\n'),
  iosRecording: createMp4Header('M4A '),
  androidRecording: createMp4Header('mp42'),
  webmRecording: WEBM_HEADER,
  mp4Video: Buffer.concat([createMp4Header('mp42'), Buffer.from('\0\0\0\x20hdlr\0\0\0\0\0\0\0\0vide', 'latin1')]),
  webmVideo: Buffer.concat([WEBM_HEADER, Buffer.from('\x86\x85V_VP9', 'latin1')]),
  heic: createMp4Header('heic'),
};

/** Returns the storage key. */
export async function uploadTestFile(user, content = FILE_HEADERS.jpeg) {
  const { body } = await user.api.post('/media').attach('file', content, 'upload').expect(201);
  return body.storageKey;
}

/** Creates an entry with one attachment, of a new upload unless `storageKey` is given. */
export async function attachTestFile(user, { storageKey: givenKey, ...entryFields } = {}) {
  const storageKey = givenKey ?? (await uploadTestFile(user));
  const entry = await createRecord(user, 'entry', entryFields);
  await createRecord(user, 'attachment', { entryId: entry.id, storageKey });
  return { entry, storageKey };
}
