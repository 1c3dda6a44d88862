import type { Client, Entry, Trip, Truck } from './records';
import { parseSearchQuery, type SearchTerm } from './search-query';
import { TextIndex } from './text-index';

export interface SearchRecords {
  entries: readonly Entry[];
  trips: readonly Trip[];
  clients: readonly Client[];
  trucks: readonly Truck[];
  /** By category id, in the user's language. */
  categoryNames: ReadonlyMap<string, string>;
}

/** The text of a category, trip or truck. Rows share it, so a rename changes no row. */
interface Label {
  textId: number;
}

interface Row {
  entry: Entry;
  amountCents: number;
  noteId: number;
  /** The entry's city or, without one, its trip's two cities. */
  city: Label;
  category: Label;
  /** The trip's client and plate; without a trip, the entry's own truck. */
  assignment: Label;
}

/** Searches note, category, city, client, plate and amount. Keep one instance: it indexes each entry once. */
export class EntrySearch {
  private readonly textIndex = new TextIndex();
  private readonly labelsByKey = new Map<string, Label>();
  private readonly rowsByEntry = new WeakMap<Entry, Row>();
  private rows: readonly Row[] = [];
  private indexedRecords: SearchRecords | null = null;

  /** The entries that match every word of `query`, in their order. Pass the same `records` object until they change. */
  findEntries(records: SearchRecords, query: string): readonly Entry[] {
    const terms = parseSearchQuery(query);
    if (terms.length === 0) return records.entries;
    this.indexRecords(records);
    return terms.reduce((rows, term) => this.filterRows(rows, term), this.rows).map((row) => row.entry);
  }

  /** `findEntries` calls this itself. Call it earlier to take the cost of the first indexing off the first keystroke. */
  indexRecords(records: SearchRecords): void {
    if (records === this.indexedRecords) return;
    this.indexLabels(records);
    this.rows = records.entries.map((entry) => this.rowsByEntry.get(entry) ?? this.createRow(entry));
    this.indexedRecords = records;
  }

  private indexLabels({ trips, clients, trucks, categoryNames }: SearchRecords): void {
    const setText = (key: string, text: string): void => {
      this.getLabel(key).textId = this.textIndex.addText(text);
    };
    const clientNames = new Map<string | null, string>(clients.map(({ id, name }) => [id, name]));
    // A plate is found whole and by either half: "RTA4F21", "rta-4f21", "4f21".
    const plateTexts = new Map(trucks.map(({ id, plate }) => [id, `${plate} ${plate.slice(3)}`]));
    for (const [id, name] of categoryNames) setText(`category:${id}`, name);
    for (const [id, plateText] of plateTexts) setText(`truck:${id}`, plateText);
    for (const { id, clientId, truckId, originName, destName } of trips) {
      setText(`route:${id}`, `${originName} ${destName}`);
      setText(`trip:${id}`, `${clientNames.get(clientId) ?? ''} ${plateTexts.get(truckId) ?? ''}`);
    }
  }

  private getLabel(key: string): Label {
    let label = this.labelsByKey.get(key);
    if (!label) {
      label = { textId: this.textIndex.addText('') };
      this.labelsByKey.set(key, label);
    }
    return label;
  }

  private createRow(entry: Entry): Row {
    const row = {
      entry,
      amountCents: entry.amountCents,
      noteId: this.textIndex.addText(entry.note),
      city: entry.placeName
        ? { textId: this.textIndex.addText(entry.placeName) }
        : this.getLabel(`route:${entry.tripId}`),
      category: this.getLabel(`category:${entry.categoryId}`),
      assignment: this.getLabel(entry.tripId ? `trip:${entry.tripId}` : `truck:${entry.truckId}`),
    };
    this.rowsByEntry.set(entry, row);
    return row;
  }

  private filterRows(rows: readonly Row[], { word, minCents, maxCents }: SearchTerm): Row[] {
    const matches = this.textIndex.matchTexts(word);
    return rows.filter(
      (row) =>
        matches[row.category.textId] ||
        matches[row.assignment.textId] ||
        matches[row.city.textId] ||
        matches[row.noteId] ||
        (row.amountCents < maxCents && row.amountCents >= minCents),
    );
  }
}
