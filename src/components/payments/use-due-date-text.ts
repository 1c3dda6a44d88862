import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '@/domain/calendar';
import { formatDay } from '@/domain/date-format';
import type { TripBalance } from '@/domain/payments';
import { useLanguage } from '@/i18n/use-language';
import { useDates } from '../use-dates';

/** "Vence 15 jan", "Vence hoje" or "3 dias de atraso"; null without a due date or an outstanding amount. */
export function useDueDateText({ trip, outstandingCents }: TripBalance): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { todayKey } = useDates();
  if (trip.paymentDueDate === null || outstandingCents === 0) return null;

  const overdueDayCount = countDaysBetween(trip.paymentDueDate, todayKey);
  if (overdueDayCount > 0) return t('payments.overdueDays', { count: overdueDayCount });
  if (overdueDayCount === 0) return t('payments.dueToday');
  return t('payments.dueOn', { day: formatDay(trip.paymentDueDate, language, todayKey) });
}
