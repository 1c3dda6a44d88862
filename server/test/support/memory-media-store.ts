/** A media store whose `objects` a test can inspect, and which fails while `isAvailable` is false. */
export function createMemoryMediaStore() {
  const checkAvailability = () => {
    if (!store.isAvailable) throw new Error('The media store is unavailable');
  };
  const store = {
    objects: new Map<string, Buffer>(),
    isAvailable: true,
    async putObject(storageKey, content) {
      checkAvailability();
      store.objects.set(storageKey, content);
    },
    async getObject(storageKey) {
      checkAvailability();
      return store.objects.get(storageKey) ?? null;
    },
    async deleteObject(storageKey) {
      checkAvailability();
      store.objects.delete(storageKey);
    },
  };
  return store;
}
