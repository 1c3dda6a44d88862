import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { useDates } from '@/components/use-dates';
import { useAllEntries } from '@/data/hooks/use-entries';
import { formatMonthName, formatShortMonthName } from '@/domain/date-format';
import { formatMoney } from '@/domain/money';
import { createMonthPeriod, type Period } from '@/domain/periods';
import { calculateMonthlySeries, listChartMonthKeys, type MonthTotals } from '@/domain/report-summary';
import { useLanguage } from '@/i18n/use-language';
import { GUTTER } from '@/theme/layout';
import { useThemeColors } from '@/theme/use-theme-colors';

const VISIBLE_MONTH_COUNT = 6;

// In dp.
const CHART_HEIGHT = 96;
const MIN_COLUMN_WIDTH = 48;
const BAR_WIDTH = 15;
const BAR_GAP = 3;
const BAR_RADIUS = 5;
const MIN_BAR_HEIGHT = 3;

interface MonthColumnProps {
  month: MonthTotals;
  /** The amount of a bar of full height. */
  maxCents: number;
  isSelected: boolean;
  onPress: () => void;
}

function MonthColumn({ month, maxCents, isSelected, onPress }: MonthColumnProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useThemeColors();
  // A 320 dp screen has only 46 dp for each of six months.
  const minWidth = Math.min(MIN_COLUMN_WIDTH, (useWindowDimensions().width - 2 * GUTTER) / VISIBLE_MONTH_COUNT);
  const label = t('reports.chartMonth', {
    month: `${formatMonthName(month.monthKey, language)} ${month.monthKey.slice(0, 4)}`,
    billing: formatMoney(month.revenueCents, language),
    expenses: formatMoney(month.expenseCents, language),
  });

  function renderBar(cents: number, x: number, color: string): ReactElement {
    const height = Math.max((cents / maxCents) * CHART_HEIGHT, MIN_BAR_HEIGHT);
    const rx = Math.min(BAR_RADIUS, height / 2);
    return (
      <Rect
        x={x}
        y={CHART_HEIGHT - height}
        width={BAR_WIDTH}
        height={height}
        rx={rx}
        fill={color}
        fillOpacity={isSelected ? 1 : 0.4}
      />
    );
  }

  return (
    <PressableScale
      aria-label={label}
      aria-selected={isSelected}
      className="max-w-14 grow items-center gap-1"
      style={{ minWidth }}
      onPress={onPress}
    >
      <Svg width={2 * BAR_WIDTH + BAR_GAP} height={CHART_HEIGHT}>
        {renderBar(month.revenueCents, 0, colors.accent)}
        {renderBar(month.expenseCents, BAR_WIDTH + BAR_GAP, colors.muted)}
      </Svg>
      <Text
        variant="secondary"
        tone={isSelected ? 'foreground' : 'muted'}
        className={isSelected ? 'font-semibold' : undefined}
      >
        {formatShortMonthName(month.monthKey, language)}
      </Text>
    </PressableScale>
  );
}

function LegendItem({ label, swatchClassName }: { label: string; swatchClassName: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`size-2.5 rounded-xs ${swatchClassName}`} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** Billing and expenses by whole month. It spans its card's padding, and scrolls when the columns do not fit. */
export function MonthChart({ period, onSelect }: { period: Period; onSelect: (period: Period) => void }): ReactElement {
  const { t } = useTranslation();
  const { timeZone, todayKey } = useDates();
  const scrollRef = useRef<ScrollView>(null);
  const entries = useAllEntries();
  const months = useMemo(
    () => calculateMonthlySeries(entries, listChartMonthKeys(period, todayKey.slice(0, 7)), timeZone),
    [entries, period, todayKey, timeZone],
  );
  const maxCents = Math.max(1, ...months.flatMap((month) => [month.revenueCents, month.expenseCents]));

  return (
    <View className="gap-2">
      <ScrollView
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        className="-mx-4.5"
        contentContainerClassName="grow justify-center"
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        {months.map((month) => (
          <MonthColumn
            key={month.monthKey}
            month={month}
            maxCents={maxCents}
            isSelected={month.monthKey >= period.startDate.slice(0, 7) && month.monthKey <= period.endDate.slice(0, 7)}
            onPress={() => onSelect(createMonthPeriod(month.monthKey, timeZone))}
          />
        ))}
      </ScrollView>
      <View aria-hidden className="flex-row gap-4">
        <LegendItem label={t('reports.billing')} swatchClassName="bg-accent" />
        <LegendItem label={t('reports.expenses')} swatchClassName="bg-muted" />
      </View>
    </View>
  );
}
