import { useTranslation } from 'react-i18next';
import { formatDay, formatDayRange } from '@/domain/date-format';
import type { Trip } from '@/domain/records';
import { getDayKey } from '@/domain/time-zone';
import { useLanguage } from '@/i18n/use-language';
import { useDates } from '../use-dates';

/** "14 jan", "desde 8 jan" or "6–7 jan"; null for a trip that has no date yet. */
export function useTripDatesText({ status, plannedStartAt, startedAt, finishedAt }: Trip): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone, todayKey } = useDates();
  const startAt = startedAt ?? plannedStartAt;
  if (startAt === null) return null;

  const startDate = getDayKey(startAt, timeZone);
  if (finishedAt !== null) return formatDayRange(startDate, getDayKey(finishedAt, timeZone), language, todayKey);
  const day = formatDay(startDate, language, todayKey);
  return status === 'active' ? t('trips.card.since', { day }) : day;
}
