import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import { isCalendarYear, type Period } from './periods';
import type { Language } from './records';
import { getLocalDateTime } from './time-zone';

const LOCALES = { 'pt-BR': ptBR, en: enUS };

const PATTERNS = {
  'pt-BR': { day: 'd MMM', dayWithYear: 'd MMM yyyy', weekday: 'EEE' },
  en: { day: 'MMM d', dayWithYear: 'MMM d, yyyy', weekday: 'EEEE' },
};

function formatKey(dayOrMonthKey: string, pattern: string, language: Language): string {
  return format(parseISO(dayOrMonthKey), pattern, { locale: LOCALES[language] });
}

/** "08:12", on the 24-hour clock in both languages. */
export function formatTime(timestamp: string, timeZone: string): string {
  return getLocalDateTime(timestamp, timeZone).slice(11);
}

/** "8 jan 2027" or "Jan 8, 2027". */
export function formatFullDate(dayKey: string, language: Language): string {
  return formatKey(dayKey, PATTERNS[language].dayWithYear, language);
}

/** "08/01/2027" or "2027-01-08": forms that no reader or spreadsheet takes for 1 August. */
export function formatNumericDate(dayKey: string, language: Language): string {
  return language === 'en' ? dayKey : dayKey.split('-').reverse().join('/');
}

/** "8 jan" or "Jan 8", with the year when it is not that of `todayKey`. */
export function formatDay(dayKey: string, language: Language, todayKey = dayKey): string {
  const isSameYear = dayKey.slice(0, 4) === todayKey.slice(0, 4);
  return isSameYear ? formatKey(dayKey, PATTERNS[language].day, language) : formatFullDate(dayKey, language);
}

/** "6–7 jan" or "30 jan – 2 fev", with the year as in `formatDay`. */
export function formatDayRange(startDate: string, endDate: string, language: Language, todayKey = endDate): string {
  const endText = formatDay(endDate, language, todayKey);
  if (startDate === endDate) return endText;
  if (startDate.slice(0, 7) !== endDate.slice(0, 7)) return `${formatDay(startDate, language, endDate)} – ${endText}`;
  return endText.replace(/\d+/, (endDay) => `${Number(startDate.slice(8))}–${endDay}`);
}

/** "Sexta, 8 jan" or "Friday, Jan 8". */
export function formatDayHeader(dayKey: string, language: Language, todayKey = dayKey): string {
  const weekday = formatKey(dayKey, PATTERNS[language].weekday, language);
  return `${weekday.charAt(0).toUpperCase()}${weekday.slice(1)}, ${formatDay(dayKey, language, todayKey)}`;
}

/** "jan 2027" or "Jan 2027". */
function formatMonth(monthKey: string, language: Language): string {
  return formatKey(monthKey, 'MMM yyyy', language);
}

/** "janeiro" or "January". */
export function formatMonthName(monthKey: string, language: Language): string {
  return formatKey(monthKey, 'MMMM', language);
}

/** "jan" or "Jan". */
export function formatShortMonthName(monthKey: string, language: Language): string {
  return formatKey(monthKey, 'MMM', language);
}

/** "jan 2027" for a month, "2026" for a calendar year, otherwise a range of days. */
export function formatPeriod(period: Period, language: Language, todayKey?: string): string {
  if (period.monthKey) return formatMonth(period.monthKey, language);
  if (isCalendarYear(period)) return period.startDate.slice(0, 4);
  return formatDayRange(period.startDate, period.endDate, language, todayKey);
}

/** "há 5 minutos" or "5 minutes ago"; null under a minute, and for a `timestamp` from a clock that runs ahead. */
export function formatAge(timestamp: string, now: string, language: Language): string | null {
  if (Date.parse(now) - Date.parse(timestamp) < 60_000) return null;
  return formatDistanceStrict(timestamp, now, { addSuffix: true, roundingMethod: 'floor', locale: LOCALES[language] });
}
