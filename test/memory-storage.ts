import type { FileStorage } from '@/services/file-storage';
import type { KeyValueStore } from '@/services/key-value-storage';

export function createMemoryStorage(contents: Record<string, Record<string, string>> = {}) {
  const valuesByStoreId = new Map(
    Object.entries(contents).map(([id, values]) => [id, new Map(Object.entries(values))]),
  );
  let remainingWriteCount = Infinity;

  function runWrite(operation: () => unknown): void {
    if (remainingWriteCount === 0) throw new Error('no space left on device');
    remainingWriteCount -= 1;
    operation();
  }

  return {
    openStore(id: string): KeyValueStore {
      const values = valuesByStoreId.get(id) ?? new Map<string, string>();
      valuesByStoreId.set(id, values);
      return {
        getString: (key) => values.get(key),
        set: (key, value) => runWrite(() => values.set(key, value)),
        remove: (key) => runWrite(() => values.delete(key)),
        getAllKeys: () => [...values.keys()],
        clearAll: () => runWrite(() => values.clear()),
      };
    },
    /** Every later write throws, as on a full disk. With a restart, it simulates a kill between two writes. */
    failWritesAfter: (writeCount: number) => void (remainingWriteCount = writeCount),
    /** The stores that are not empty, in the form that `createMemoryStorage` takes. */
    getContents: () =>
      Object.fromEntries(
        [...valuesByStoreId].flatMap(([id, values]) => (values.size > 0 ? [[id, Object.fromEntries(values)]] : [])),
      ),
  };
}

export function createMemoryFiles(): FileStorage {
  const fileNames = new Set<string>();
  return {
    importFile: async (_file, fileName) => void fileNames.add(fileName),
    writeFile: async (fileName) => void fileNames.add(fileName),
    getFileUri: async (fileName) => (fileNames.has(fileName) ? `file:///documents/${fileName}` : null),
    getUploadPart: async (fileName) => (fileNames.has(fileName) ? new Blob([fileName]) : null),
    deleteFile: async (fileName) => void fileNames.delete(fileName),
    deleteTemporaryFile: async () => {},
    async deleteDirectory(directoryName) {
      for (const fileName of fileNames) if (fileName.startsWith(`${directoryName}/`)) fileNames.delete(fileName);
    },
  };
}
