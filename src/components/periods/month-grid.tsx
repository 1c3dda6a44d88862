import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { addDaysToKey, addMonthsToKey } from '@/domain/calendar';
import { formatMonthName, formatShortMonthName } from '@/domain/date-format';
import { useLanguage } from '@/i18n/use-language';
import { IconButton } from '../ui/icon-button';
import { PressableScale } from '../ui/pressable-scale';
import { Text } from '../ui/text';
import { useDates } from '../use-dates';

const monthStyles = tv({
  base: 'min-h-14 grow basis-1/5 items-center justify-center rounded-tile bg-inset',
  variants: { isSelected: { true: 'bg-accent' }, isFuture: { true: 'opacity-40' } },
});

interface MonthGridProps {
  selectedMonthKey: string | null;
  onSelect: (monthKey: string) => void;
}

export function MonthGrid({ selectedMonthKey, onSelect }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { todayKey } = useDates();
  // An entry may be dated up to one day ahead.
  const lastMonthKey = addDaysToKey(todayKey, 1).slice(0, 7);
  const [year, setYear] = useState(Number((selectedMonthKey ?? todayKey).slice(0, 4)));
  const monthKeys = Array.from({ length: 12 }, (_, monthIndex) => addMonthsToKey(`${year}-01`, monthIndex));

  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          label={t('reports.period.previousYear')}
          variant="plain"
          onPress={() => setYear(year - 1)}
        />
        <Text variant="heading" aria-live="polite" className="tabular-nums">
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('reports.period.nextYear')}
          variant="plain"
          disabled={`${year + 1}-01` > lastMonthKey}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {monthKeys.map((monthKey) => {
          const isSelected = monthKey === selectedMonthKey;
          const isFuture = monthKey > lastMonthKey;
          return (
            <PressableScale
              key={monthKey}
              aria-label={`${formatMonthName(monthKey, language)} ${year}`}
              aria-selected={isSelected}
              disabled={isFuture}
              className={monthStyles({ isSelected, isFuture })}
              onPress={() => onSelect(monthKey)}
            >
              <Text variant="label" tone={isSelected ? 'onAccent' : 'foreground'}>
                {formatShortMonthName(monthKey, language)}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </>
  );
}
