import { useTranslation } from 'react-i18next';
import { useAccount } from '@/data/hooks/use-session';
import { classifyDay } from '@/domain/calendar';
import { formatDay, formatTime } from '@/domain/date-format';
import { getDayKey } from '@/domain/time-zone';
import { useLanguage } from '@/i18n/use-language';
import { useNow } from './use-now';

/** Days and times in the account's time zone and the app's language. */
export interface Dates {
  timeZone: string;
  todayKey: string;
  /** "Hoje", "Ontem" or "8 jan". */
  formatRelativeDay(dayKey: string): string;
  /** "Hoje, 08:12". */
  formatDateTime(timestamp: string): string;
}

export function useDates(): Dates {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useAccount().user;
  const todayKey = useNow((now) => getDayKey(now, timeZone));

  function formatRelativeDay(dayKey: string): string {
    const relativeDay = classifyDay(dayKey, todayKey);
    return relativeDay === 'other' ? formatDay(dayKey, language, todayKey) : t(`common.${relativeDay}`);
  }

  function formatDateTime(timestamp: string): string {
    return `${formatRelativeDay(getDayKey(timestamp, timeZone))}, ${formatTime(timestamp, timeZone)}`;
  }

  return { timeZone, todayKey, formatRelativeDay, formatDateTime };
}
