import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstLoad, useIsFirstLoad } from '@/components/first-load';
import { SyncBanner } from '@/components/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { useAllEntries } from '@/data/hooks/use-entries';
import { filterEntries } from '@/domain/history';
import { FilterBar } from './components/filter-bar';
import { HistoryList } from './components/history-list';
import { NoMatches } from './components/no-matches';
import { ShownTotal } from './components/shown-total';
import { useDebouncedQuery } from './use-debounced-query';
import { useEntrySearch } from './use-entry-search';
import { useHistoryCriteria } from './use-history-criteria';

const SKELETON_HEIGHTS = [144, 212, 144];

function EmptyHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const isFirstLoad = useIsFirstLoad();
  return (
    <Screen header={<TabHeader title={t('common.tabs.history')} />}>
      {isFirstLoad ? (
        <FirstLoad heights={SKELETON_HEIGHTS} />
      ) : (
        <>
          <SyncBanner />
          <EmptyState
            icon={ReceiptText}
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{ label: t('history.empty.action'), onPress: () => router.push('/entries/new') }}
          />
        </>
      )}
    </Screen>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const allEntries = useAllEntries();
  const isFirstLoad = useIsFirstLoad();
  const { query, setQuery, filters, setFilters } = useHistoryCriteria();
  const debouncedQuery = useDebouncedQuery(query);
  const { matches, buildIndex } = useEntrySearch(allEntries, debouncedQuery);
  const entries = useMemo(() => filterEntries(matches, filters), [matches, filters]);
  if (allEntries.length === 0) return <EmptyHistoryScreen />;

  const header = (
    <>
      <TabHeader title={t('common.tabs.history')} trailing={!isFirstLoad && <ShownTotal entries={entries} />} />
      <SyncBanner />
      <SearchField
        value={query}
        onChangeText={setQuery}
        onFocus={buildIndex}
        placeholder={t('history.searchPlaceholder')}
      />
      <FilterBar filters={filters} onChange={setFilters} />
    </>
  );
  return (
    <Screen header={header} isScrollable={entries.length === 0}>
      {entries.length > 0 ? (
        // New criteria start from the top and the first page.
        <HistoryList key={JSON.stringify([debouncedQuery, filters])} entries={entries} />
      ) : (
        <NoMatches
          query={debouncedQuery}
          isCausedByFilters={matches.length > 0}
          onClearQuery={() => setQuery('')}
          onClearFilters={() => setFilters({})}
        />
      )}
    </Screen>
  );
}
