export interface RecordIndex<Item> {
  add(record: Item): void;
  remove(record: Item): void;
}

/** The records of one type, in memory, with the indexes that follow them. */
export class RecordTable<Item> {
  private readonly recordsById = new Map<string, Item>();
  private cachedList: readonly Item[] | null = null;

  constructor(private readonly indexes: RecordIndex<Item>[] = []) {}

  get(id: string): Item | undefined {
    return this.recordsById.get(id);
  }

  list(): readonly Item[] {
    this.cachedList ??= [...this.recordsById.values()];
    return this.cachedList;
  }

  /** For an `id` that no index holds. Loading calls it directly, which saves a lookup per record. */
  insert(id: string, record: Item): void {
    this.recordsById.set(id, record);
    this.indexes.forEach((index) => index.add(record));
    this.cachedList = null;
  }

  set(id: string, record: Item | undefined): void {
    const previousRecord = this.recordsById.get(id);
    if (record === previousRecord) return;
    if (previousRecord) this.indexes.forEach((index) => index.remove(previousRecord));
    if (record) this.insert(id, record);
    else this.recordsById.delete(id);
    this.cachedList = null;
  }
}
