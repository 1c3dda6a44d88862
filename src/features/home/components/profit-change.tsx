import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { PressableScale } from '@/components/ui/pressable-scale';
import { useDates } from '@/components/use-dates';
import { usePeriodEntries } from '@/data/hooks/use-entries';
import { formatDayRange, formatShortMonthName } from '@/domain/date-format';
import { formatPercent } from '@/domain/numbers';
import { calculateChangeFraction, sumEntries } from '@/domain/period-totals';
import { getPreviousMonthToDate } from '@/domain/periods';
import { useLanguage } from '@/i18n/use-language';
import { openHistory } from '../open-history';

/** A change against a profit near zero has no useful size. */
const MAX_SHOWN_FRACTION = 9.99;

/** Compares with the same days of the previous month. Shows nothing when those had no result. */
export function ProfitChange({ profitCents }: { profitCents: number }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone, todayKey } = useDates();
  const period = getPreviousMonthToDate(todayKey, timeZone);
  const entries = usePeriodEntries(period);
  const previousTotals = useMemo(() => sumEntries(entries), [entries]);
  const fraction = calculateChangeFraction(profitCents, previousTotals.profitCents);
  if (fraction === null) return null;

  const isRise = fraction >= 0;
  const size = Math.abs(fraction);
  const percent = (size > MAX_SHOWN_FRACTION ? '>' : '') + formatPercent(Math.min(size, MAX_SHOWN_FRACTION), language);
  const days = formatDayRange(period.startDate, period.endDate, language);
  const month = formatShortMonthName(period.startDate, language);
  return (
    <PressableScale
      aria-label={t(isRise ? 'home.month.rise' : 'home.month.fall', { percent, days })}
      className="-my-3 min-h-12 justify-center"
      onPress={() => openHistory(period)}
    >
      <Badge
        icon={isRise ? TrendingUp : TrendingDown}
        tone={isRise ? 'positive' : 'negative'}
        label={t('home.month.change', { percent, month })}
      />
    </PressableScale>
  );
}
