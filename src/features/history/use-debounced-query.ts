import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 150;

/**
 * The trimmed `query` once typing pauses; an empty one at once. `useDeferredValue` cannot do this: FlashList changes its
 * layouts during render, and crashes after React discards such a render.
 */
export function useDebouncedQuery(query: string): string {
  const trimmedQuery = query.trim();
  const [debouncedQuery, setDebouncedQuery] = useState('');
  if (trimmedQuery === '' && debouncedQuery !== '') setDebouncedQuery('');

  useEffect(() => {
    if (trimmedQuery === '') return;
    const timer = setTimeout(() => setDebouncedQuery(trimmedQuery), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [trimmedQuery]);

  return debouncedQuery;
}
