import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodSheet } from '@/components/periods/period-sheet';
import { usePeriodText } from '@/components/periods/use-period-text';
import { TripSheet } from '@/components/trip-sheet';
import { Chip, ChipRow } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useCategoryName } from '@/components/use-category-name';
import { useRecord } from '@/data/hooks/use-records';
import type { EntryFilters } from '@/domain/history';
import { formatRouteName } from '@/domain/route-name';
import { CategorySheet } from './category-sheet';

const FILTER_NAMES = ['period', 'tripId', 'categoryId', 'kind'] as const;
const ENTRY_KINDS = ['expense', 'revenue'] as const;

type FilterName = (typeof FILTER_NAMES)[number];

interface FilterBarProps {
  filters: EntryFilters;
  onChange: (filters: EntryFilters) => void;
}

/** The value of each filter that is set; otherwise its name. */
function useFilterLabels({ period, tripId, categoryId, kind }: EntryFilters): Record<FilterName, string> {
  const { t } = useTranslation();
  const formatPeriodText = usePeriodText();
  const getCategoryName = useCategoryName();
  const trip = useRecord('trip', tripId);
  return {
    period: period ? formatPeriodText(period) : t('history.filters.period'),
    tripId: trip ? formatRouteName(trip) : t('history.filters.tripId'),
    categoryId: categoryId ? getCategoryName(categoryId) : t('history.filters.categoryId'),
    kind: kind ? t(`history.kinds.${kind}`) : t('history.filters.kind'),
  };
}

/** Filters that are set come first, so that none is hidden past the edge of the screen. */
export const FilterBar = memo(function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const labels = useFilterLabels(filters);
  const [openFilterName, setOpenFilterName] = useState<FilterName | null>(null);
  const activeNames = FILTER_NAMES.filter((name) => filters[name]);
  const inactiveNames = FILTER_NAMES.filter((name) => !filters[name]);
  const closeSheet = (): void => setOpenFilterName(null);

  return (
    <>
      {/* The key scrolls the row back to its start. */}
      <ChipRow key={activeNames.join()}>
        {activeNames.map((name) => (
          <Chip
            key={name}
            isSelected
            label={labels[name]}
            accessibilityLabel={t('history.filters.remove', { label: labels[name] })}
            trailingIcon={X}
            onPress={() => onChange({ ...filters, [name]: null })}
          />
        ))}
        {inactiveNames.map((name) => (
          <Chip key={name} label={labels[name]} trailingIcon={ChevronDown} onPress={() => setOpenFilterName(name)} />
        ))}
      </ChipRow>
      <PeriodSheet
        isOpen={openFilterName === 'period'}
        onClose={closeSheet}
        period={filters.period ?? null}
        onSelect={(period) => onChange({ ...filters, period })}
      />
      <TripSheet
        isOpen={openFilterName === 'tripId'}
        onClose={closeSheet}
        value={filters.tripId ?? null}
        emptyLabel={t('history.filters.allTrips')}
        onSelect={(tripId) => onChange({ ...filters, tripId })}
      />
      <CategorySheet
        isOpen={openFilterName === 'categoryId'}
        onClose={closeSheet}
        kind={filters.kind}
        onSelect={(categoryId) => onChange({ ...filters, categoryId })}
      />
      <OptionSheet
        isOpen={openFilterName === 'kind'}
        onClose={closeSheet}
        title={t('history.filters.kind')}
        options={ENTRY_KINDS.map((kind) => ({ value: kind, label: t(`history.kinds.${kind}`) }))}
        onSelect={(kind) => onChange({ ...filters, kind })}
      />
    </>
  );
});
