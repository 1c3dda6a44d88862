import { parseAmountCents } from './money';
import type { Client, Entry, Trip, Truck } from './records';
import { splitFoldedWords } from './text-folding';
import { TextIndex } from './text-index';

export interface SearchRecords {
  entries: readonly Entry[];
  trips: readonly Trip[];
  clients: readonly Client[];
  trucks: readonly Truck[];
  /** By category id, in the user's language. */
  categoryNames: ReadonlyMap<string, string>;
}

type TextsById = readonly (readonly [id: string, text: string])[];

export interface SearchIndex {
  textIndex: TextIndex;
  categoryTexts: TextsById;
  tripTexts: TextsById;
  truckTexts: TextsById;
}

interface SearchTerm {
  text: string;
  /** `minCents` is included and `maxCents` is not. Both are 0 for a term that is no amount. */
  minCents: number;
  maxCents: number;
}

/** Pass the same `textIndex` after each change of the records: only texts that it has not seen are processed. */
export function createSearchIndex(records: SearchRecords, textIndex = new TextIndex()): SearchIndex {
  const clientNames = new Map<string | null, string>(records.clients.map(({ id, name }) => [id, name]));
  // A plate is found whole and by either half: "RTA4F21", "rta-4f21", "4f21".
  const plateTexts = new Map(records.trucks.map(({ id, plate }) => [id, `${plate} ${plate.slice(3)}`]));
  const tripTexts = records.trips.map(
    ({ id, clientId, truckId }) => [id, `${clientNames.get(clientId) ?? ''} ${plateTexts.get(truckId) ?? ''}`] as const,
  );
  const index = { textIndex, categoryTexts: [...records.categoryNames], tripTexts, truckTexts: [...plateTexts] };

  for (const [, text] of [...index.categoryTexts, ...tripTexts, ...index.truckTexts]) textIndex.addText(text);
  for (const { note, placeName } of records.entries) {
    if (note) textIndex.addText(note);
    if (placeName) textIndex.addText(placeName);
  }
  return index;
}

/** An amount matches to the precision typed: "58" finds R$ 58,80, and "58,8" does not find R$ 58,10. */
function parseToken(token: string): SearchTerm[] {
  const words = splitFoldedWords(token);
  const minCents = parseAmountCents(token.replace(/^[+\-\u2212]/, ''));
  if (minCents === null) return words.map((text) => ({ text, minCents: 0, maxCents: 0 }));
  const fractionDigitCount = /[.,](\d{1,2})$/.exec(token)?.[1]?.length ?? 0;
  return [{ text: words.join(' '), minCents, maxCents: minCents + 10 ** (2 - fractionDigitCount) }];
}

function filterByTerm(entries: readonly Entry[], index: SearchIndex, term: SearchTerm): Entry[] {
  const { minCents, maxCents } = term;
  const texts: ReadonlySet<string | null> = index.textIndex.findTexts(term.text);
  const findIds = (textsById: TextsById): Set<string | null> =>
    new Set(textsById.filter(([, text]) => texts.has(text)).map(([id]) => id));
  const categoryIds = findIds(index.categoryTexts);
  const tripIds = findIds(index.tripTexts);
  const truckIds = findIds(index.truckTexts);
  const [hasTexts, hasCategories, hasTrips] = [texts.size > 0, categoryIds.size > 0, tripIds.size > 0];

  return entries.filter(
    (entry) =>
      (entry.amountCents < maxCents && entry.amountCents >= minCents) ||
      (hasCategories && categoryIds.has(entry.categoryId)) ||
      (hasTexts && (texts.has(entry.placeName) || texts.has(entry.note))) ||
      (entry.tripId === null ? truckIds.has(entry.truckId) : hasTrips && tripIds.has(entry.tripId)),
  );
}

/** The entries that match every word of `query`, in their given order. `entries` may be a subset of the indexed ones. */
export function searchEntries(entries: readonly Entry[], index: SearchIndex, query: string): readonly Entry[] {
  const terms = query.replace(/r?\$/gi, ' ').split(/\s+/).flatMap(parseToken);
  return terms.reduce((matches, term) => filterByTerm(matches, index, term), entries);
}
