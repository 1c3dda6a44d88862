import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeriodEntries } from '@/data/hooks/use-entries';
import { formatPeriod, formatShortMonthName } from '@/domain/date-format';
import { formatPercent } from '@/domain/numbers';
import { calculateChangeFraction, sumEntries } from '@/domain/period-totals';
import { getComparisonPeriod, type Period } from '@/domain/periods';
import { useLanguage } from '@/i18n/use-language';
import { openHistory } from './open-history';
import { Badge } from './ui/badge';
import { PressableScale } from './ui/pressable-scale';
import { useDates } from './use-dates';

/** A change against a profit near zero has no useful size. */
const MAX_SHOWN_FRACTION = 9.99;

/** Compares `profitCents` of `period` with the period before, and opens that one. Shows nothing if it had no result. */
export function ProfitChange({ period, profitCents }: { period: Period; profitCents: number }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone, todayKey } = useDates();
  const comparisonPeriod = getComparisonPeriod(period, todayKey, timeZone);
  const entries = usePeriodEntries(comparisonPeriod);
  const previousTotals = useMemo(() => sumEntries(entries), [entries]);
  const fraction = calculateChangeFraction(profitCents, previousTotals.profitCents);
  if (fraction === null) return null;

  const isRise = fraction >= 0;
  const size = Math.abs(fraction);
  const percent = (size > MAX_SHOWN_FRACTION ? '>' : '') + formatPercent(Math.min(size, MAX_SHOWN_FRACTION), language);
  const periodText = formatPeriod(comparisonPeriod, language);
  const shortText = period.monthKey
    ? formatShortMonthName(comparisonPeriod.startDate, language)
    : t('reports.change.previous');
  return (
    <PressableScale
      aria-label={t(isRise ? 'reports.change.rise' : 'reports.change.fall', { percent, period: periodText })}
      className="-my-3 min-h-12 justify-center"
      onPress={() => openHistory(comparisonPeriod)}
    >
      <Badge
        icon={isRise ? TrendingUp : TrendingDown}
        tone={isRise ? 'positive' : 'negative'}
        label={t('reports.change.badge', { percent, period: shortText })}
      />
    </PressableScale>
  );
}
