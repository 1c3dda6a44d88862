import { format, getDay, isExists, max, parseISO, subDays, subMonths } from 'date-fns';
import type { MessageContext } from '../message-context.ts';
import { MONTH_PATTERNS, ORDINAL_NOUNS, RELATIVE_DAYS, WEEKDAY_PATTERNS } from '../vocabulary/calendar-words.ts';
import { compilePattern, rewriteTerms } from './rewrite-terms.ts';
import type { Term } from './term.ts';

type Groups = Partial<Record<string, string>>;

type DateResolver = (groups: Groups, today: Date, language: MessageContext['language']) => Date | null;
type DateRule = [pattern: string, resolveDate: DateResolver];

const MONTH = `(?<month>${MONTH_PATTERNS.join('|')})`;
const DAY = String.raw`(?<day>\d{1,2}|primeiro|um)`;
const ORDINAL_SUFFIX = '(?: (?:st|nd|rd|th|o))?';
const COUNT = String.raw`(?:uns |umas )?(?<count>\d{1,3}|uma?|a|one) (?<unit>dias?|days?|semanas?|weeks?)`;
const WEEKDAY = `(?<weekday>${WEEKDAY_PATTERNS.join('|')})(?: feira)?(?! (?:${ORDINAL_NOUNS}) )`;
const MIN_YEAR = 2000;

function findPatternIndex(patterns: string[], word = ''): number {
  return patterns.findIndex((pattern) => pattern.split('|').includes(word));
}

/** An entry is never in the future, so a date with no year is its latest past occurrence. */
function createPastDate(today: Date, day: number, monthIndex: number, yearText?: string): Date | null {
  const statedYear = yearText && Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const years = statedYear ? [statedYear] : [today.getFullYear(), today.getFullYear() - 1];
  const dates = years
    .filter((year) => year >= MIN_YEAR && isExists(year, monthIndex, day))
    .map((year) => new Date(year, monthIndex, day));
  return dates.find((date) => date <= today) ?? null;
}

function selectLatest(dates: (Date | null)[]): Date | null {
  const existingDates = dates.filter((date) => date !== null);
  return existingDates.length > 0 ? max(existingDates) : null;
}

/** English speakers write both day/month and month/day, so the more recent reading wins. */
const resolveNumericDate: DateResolver = ({ day, month, year }, today, language) => {
  const dayFirst = createPastDate(today, Number(day), Number(month) - 1, year);
  const monthFirst = language === 'en' ? createPastDate(today, Number(month), Number(day) - 1, year) : null;
  return selectLatest([dayFirst, monthFirst]);
};

const resolveNamedMonth: DateResolver = ({ day, month, year }, today) =>
  createPastDate(today, Number(day) || 1, findPatternIndex(MONTH_PATTERNS, month), year);

const resolveDayOfMonth: DateResolver = ({ day, lastMonth }, today) => {
  const months = (lastMonth ? [1] : [0, 1, 2]).map((monthCount) => subMonths(today, monthCount));
  return selectLatest(months.map((month) => createPastDate(today, Number(day) || 1, month.getMonth())));
};

const resolveCountAgo: DateResolver = ({ count, unit = '' }, today) =>
  subDays(today, (Number(count) || 1) * (unit.startsWith('d') ? 1 : 7));

const resolveWeekday: DateResolver = ({ weekday, last, past, lastWeek }, today) => {
  const dayDifference = getDay(today) - findPatternIndex(WEEKDAY_PATTERNS, weekday);
  if (lastWeek) return subDays(today, dayDifference + 7);
  return subDays(today, (dayDifference + 7) % 7 || (last || past ? 7 : 0));
};

const DATE_RULES: DateRule[] = [
  [
    String.raw`(?<year>\d{4})-(?<month>\d\d)-(?<day>\d\d)`,
    (groups, today) => resolveNumericDate(groups, today, 'pt-BR'),
  ],
  [
    String.raw`(?:dia )?(?<day>\d{1,2})[/-](?<month>\d{1,2})(?:[/-](?<year>\d{4}|\d\d))?(?! (?:de |do )?<fuel:tanque)`,
    resolveNumericDate,
  ],
  [String.raw`(?:dia |the )?${DAY}${ORDINAL_SUFFIX} (?:de |of )?${MONTH}(?: de (?<year>20\d\d))?`, resolveNamedMonth],
  [String.raw`(?<!(?:de|of|for) )${MONTH} ${DAY}${ORDINAL_SUFFIX}`, resolveNamedMonth],
  [String.raw`dia (?<day>\d{1,2}) do (?<month>\d{1,2})`, resolveNumericDate],
  [`(?<!(?:bom|por|o) )dia ${DAY}(?<lastMonth> do mes passado)?`, resolveDayOfMonth],
  [`on the ${DAY} (?:st|nd|rd|th)`, resolveDayOfMonth],
  [`(?:(?:ha|a|faz) )?${COUNT} (?:atras|ago|back)`, resolveCountAgo],
  [
    `(?<!(?:parado|esperando|aqui) )(?:ha|a|faz|fazem|tem) ${COUNT}(?! (?:que (?:to|estou|nao)|parado|esperando))`,
    resolveCountAgo,
  ],
  [
    `(?<last>last |ultim[ao] )?${WEEKDAY}(?:(?<past> passad[ao])|(?<lastWeek> (?:da )?semana passada| last week))?`,
    resolveWeekday,
  ],
  ['mes passado|last month', (_groups, today) => subMonths(today, 1)],
  ...RELATIVE_DAYS.map(([pattern, daysAgo]): DateRule => [pattern, (_groups, today) => subDays(today, daysAgo)]),
];

const RULES = DATE_RULES.map(([pattern, resolveDate]) => ({ pattern: compilePattern(pattern), resolveDate }));

/** A due date or an impossible date is no date of the entry, and its number is no amount. */
const UNUSED_DATE = compilePattern(
  String.raw`(?:vence|vencimento|venceu|vencia|ate|desde|due|until|since)(?: (?:em|no|na|o|on))? <date>`,
  String.raw`(?<!(?:bom|por|o) )dia \d{1,2}`,
);

export function tagDates(terms: Term[], { today, language }: MessageContext): Term[] {
  const todayDate = parseISO(today);
  const tagged = RULES.reduce(
    (current, { pattern, resolveDate }) =>
      rewriteTerms(current, pattern, (_matched, groups) => {
        const date = resolveDate(groups, todayDate, language);
        return date && { type: 'date', date: format(date, 'yyyy-MM-dd') };
      }),
    terms,
  );
  return rewriteTerms(tagged, UNUSED_DATE, () => ({ type: 'word' }));
}
