import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';

interface NoMatchesProps {
  query: string;
  /** Whether the search finds entries once the filters are removed. */
  isCausedByFilters: boolean;
  onClearQuery: () => void;
  onClearFilters: () => void;
}

export function NoMatches({ query, isCausedByFilters, onClearQuery, onClearFilters }: NoMatchesProps): ReactElement {
  const { t } = useTranslation();
  const filterMessage = query ? t('history.noMatches.queryWithFilters', { query }) : t('history.noMatches.filters');
  return (
    <EmptyState
      icon={SearchX}
      title={t('history.noMatches.title')}
      message={isCausedByFilters ? filterMessage : t('history.noMatches.query', { query })}
      action={
        isCausedByFilters
          ? { label: t('history.noMatches.clearFilters'), onPress: onClearFilters }
          : { label: t('history.noMatches.clearQuery'), onPress: onClearQuery }
      }
    />
  );
}
