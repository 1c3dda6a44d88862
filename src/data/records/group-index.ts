const NO_ITEMS: readonly never[] = [];

interface Group<Item> {
  sortedItems: readonly Item[];
  addedItems: Item[];
  removedItems: Set<Item>;
}

/**
 * Sorted lists by key. A write costs constant time; the next read of that one group merges it in. A group's array
 * keeps its identity until the group changes.
 */
export class GroupIndex<Item> {
  private readonly groups = new Map<string, Group<Item>>();

  constructor(
    private readonly getKey: (item: Item) => string | null,
    private readonly compareItems: (first: Item, second: Item) => number,
  ) {}

  add(item: Item): void {
    const key = this.getKey(item);
    if (key === null) return;
    const group = this.groups.get(key);
    if (!group) this.groups.set(key, { sortedItems: NO_ITEMS, addedItems: [item], removedItems: new Set() });
    else if (!group.removedItems.delete(item)) group.addedItems.push(item);
  }

  remove(item: Item): void {
    const key = this.getKey(item);
    if (key !== null) this.groups.get(key)?.removedItems.add(item);
  }

  get(key: string): readonly Item[] {
    const group = this.groups.get(key);
    if (!group) return NO_ITEMS;
    const { addedItems, removedItems } = group;
    if (addedItems.length > 0 || removedItems.size > 0) {
      const items = group.sortedItems.concat(addedItems);
      const keptItems = removedItems.size > 0 ? items.filter((item) => !removedItems.has(item)) : items;
      group.sortedItems = keptItems.sort(this.compareItems);
      group.addedItems = [];
      removedItems.clear();
    }
    return group.sortedItems;
  }

  listKeys(): string[] {
    return [...this.groups.keys()];
  }
}
