import { formatPeriod } from '@/domain/date-format';
import type { Period } from '@/domain/periods';
import { useLanguage } from '@/i18n/use-language';
import { useDates } from '../use-dates';

/** Formats a period as "jan 2027", "2026" or "6–20 jan". */
export function usePeriodText(): (period: Period) => string {
  const language = useLanguage();
  const { todayKey } = useDates();
  return (period) => formatPeriod(period, language, todayKey);
}
