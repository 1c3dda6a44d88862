import { File, Paths } from 'expo-file-system';
import { documentFileStorage as storage } from './file-storage';

const BYTES = new Uint8Array([1, 2, 3]);

it('keeps an imported file after the cache is cleared', async () => {
  const cachedFile = new File(Paths.cache, 'photo.jpg');
  cachedFile.write(BYTES);

  await storage.importFile({ uri: cachedFile.uri, mime: 'image/jpeg', sizeBytes: 3 }, 'user-1/receipt.jpg');
  cachedFile.delete();

  expect(await (await storage.getUploadPart('user-1/receipt.jpg')).bytes()).toEqual(BYTES);
});

it('deletes a temporary file', async () => {
  const cachedFile = new File(Paths.cache, 'licence.jpg');
  cachedFile.write(BYTES);

  await storage.deleteTemporaryFile({ uri: cachedFile.uri, mime: 'image/jpeg', sizeBytes: 3 });

  expect(cachedFile.exists).toBe(false);
});

it('gives no uri for a missing file', async () => {
  expect(await storage.getFileUri('user-1/missing.jpg')).toBeNull();
});

it("deletes one user's directory and keeps another's", async () => {
  await storage.writeFile('user-2/receipt.jpg', BYTES);
  await storage.writeFile('user-3/receipt.jpg', BYTES);

  await storage.deleteDirectory('user-2');

  expect(await storage.getFileUri('user-2/receipt.jpg')).toBeNull();
  expect(await storage.getFileUri('user-3/receipt.jpg')).not.toBeNull();
});
