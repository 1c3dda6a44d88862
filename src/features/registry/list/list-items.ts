import { groupBy } from '@/domain/group-by';
import { splitFoldedWords } from '@/domain/text-folding';

export type ListItem<Item> =
  | { type: 'title'; key: string; title: string }
  | { type: 'row'; key: string; record: Item; isFirst: boolean; isLast: boolean };

/** Ignores case, accents and punctuation, so "abc-1234" finds ABC1234. */
export function matchesQuery(text: string, query: string): boolean {
  const searchableText = splitFoldedWords(text).join('');
  return splitFoldedWords(query).every((word) => searchableText.includes(word));
}

/** Flattens `records` into sections, in order of first appearance. The section whose title is null has no title item. */
export function createListItems<Item extends { id: string }>(
  records: readonly Item[],
  getSectionTitle: (record: Item) => string | null,
): ListItem<Item>[] {
  return [...groupBy(records, getSectionTitle)].flatMap(([title, sectionRecords]) => {
    const rows = sectionRecords.map((record, index): ListItem<Item> => {
      return { type: 'row', key: record.id, record, isFirst: index === 0, isLast: index === sectionRecords.length - 1 };
    });
    return title === null ? rows : [{ type: 'title', key: title, title }, ...rows];
  });
}
