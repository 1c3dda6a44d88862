import { useRoute } from 'expo-router';
import { useMemo, useState } from 'react';
import { parsePeriodParams } from '@/components/periods/period-params';
import { useDates } from '@/components/use-dates';
import type { EntryFilters } from '@/domain/history';
import { parseHistoryParams } from './history-params';

interface HistoryCriteria {
  query: string;
  setQuery: (query: string) => void;
  filters: EntryFilters;
  setFilters: (filters: EntryFilters) => void;
}

/**
 * The search text and the filters. A link replaces both, so that the list adds up to the figure that was tapped. Each
 * link brings a new `params` object, also when it repeats the last one; the tab bar brings none and changes nothing.
 */
export function useHistoryCriteria(): HistoryCriteria {
  const { timeZone } = useDates();
  const { params } = useRoute();
  const [appliedParams, setAppliedParams] = useState<object>();
  const [query, setQuery] = useState('');
  const [chosenFilters, setFilters] = useState<EntryFilters>({});

  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setQuery('');
    setFilters(parseHistoryParams(params, timeZone));
  }
  // The tab stays mounted while Settings changes the time zone, which moves the period's first and last instant.
  const filters = useMemo(
    () => ({ ...chosenFilters, period: parsePeriodParams(chosenFilters.period, timeZone) }),
    [chosenFilters, timeZone],
  );
  return { query, setQuery, filters, setFilters };
}
