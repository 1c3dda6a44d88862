import { useMemo, useState } from 'react';
import { useCategoryName } from '@/components/use-category-name';
import { useRecords } from '@/data/hooks/use-records';
import { EntrySearch } from '@/domain/entry-search';
import type { Entry } from '@/domain/records';

interface EntrySearchResult {
  matches: readonly Entry[];
  /** Takes the cost of the first indexing off the first keystroke. */
  buildIndex: () => void;
}

export function useEntrySearch(entries: readonly Entry[], query: string): EntrySearchResult {
  const [search] = useState(() => new EntrySearch());
  const trips = useRecords('trip');
  const clients = useRecords('client');
  const trucks = useRecords('truck');
  const categories = useRecords('category');
  const getCategoryName = useCategoryName();

  const records = useMemo(() => {
    const categoryNames = new Map(categories.map(({ id }) => [id, getCategoryName(id)]));
    return { entries, trips, clients, trucks, categoryNames };
  }, [entries, trips, clients, trucks, categories, getCategoryName]);
  const matches = useMemo(() => search.findEntries(records, query), [search, records, query]);

  return { matches, buildIndex: () => search.indexRecords(records) };
}
