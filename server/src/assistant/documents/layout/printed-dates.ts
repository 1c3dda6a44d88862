import { isExists } from 'date-fns';

export interface PrintedDate {
  /** yyyy-MM-dd */
  date: string;
  /** HH:mm, when it follows the date. */
  time: string | null;
  /** Index in the text. */
  index: number;
}

const MONTH_PREFIXES = ['jan', 'fev', 'mar', 'abr', 'mai', 'jun', 'jul', 'ago', 'set', 'out', 'nov', 'dez'];
const TIME = String.raw`(?<hour>[01]\d|2[0-3]) ?[:h] ?(?<minute>[0-5]\d)`;
/** OCR drops the space before a time, so "26/10/2011:26" is the year 20 and 11:26. */
const YEAR = String.raw`(?<year>(?:19|20)\d\d(?!:\d\d)|\d\d(?=\D|$|\d\d:))`;
const TRAILING_TIME = String.raw`(?:[\s,t-]{0,4}(?:as|hora:?)?\s{0,2}${TIME})?`;

const DATE_PATTERNS = [
  String.raw`(?<day>[0-3]\d|(?<!\d)\d) ?/ ?(?<month>[01]?\d) ?/ ?${YEAR}`,
  // A slash misread as 7, 1 or a colon.
  String.raw`(?<![\d./])(?<day>[0-3]\d)(?:/(?=\d\d[71:])|[71:](?=\d\d/))(?<month>[01]\d)[/71:](?<year>20\d\d)(?![\d-]{3})`,
  // With dots or dashes, a year before 20 is more likely the end of a service code, such as "01.07.01".
  String.raw`(?<![\d./-])(?<day>[0-3]\d)(?<separator>[.-])(?<month>[01]\d)\k<separator>(?=19\d\d|[2-9])${YEAR}(?![./-]\d)`,
  String.raw`(?<![\d./-])(?<year>20\d\d)[/-](?<month>[01]\d)[/-](?<day>[0-3]\d)(?!\d)`,
  String.raw`(?<!\d)(?<day>[0-3]?\d)o?[\s/.-]*(?:de\s*)?(?<month>${MONTH_PREFIXES.join('|')})[a-z]{0,6}[\s/.,-]*(?:de\s*)?${YEAR}`,
].map((pattern) => new RegExp(pattern + TRAILING_TIME, 'g'));

function toPrintedDate(match: RegExpExecArray): PrintedDate[] {
  const { day = '', month = '', year = '', hour, minute } = match.groups ?? {};
  const monthNumber = MONTH_PREFIXES.indexOf(month) + 1 || Number(month);
  const fullYear = year.padStart(4, '20');
  if (!isExists(Number(fullYear), monthNumber - 1, Number(day))) return [];
  const date = `${fullYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return [{ date, time: hour ? `${hour}:${minute}` : null, index: match.index }];
}

/** Replaces the letters that OCR reads for 0 and 1 inside a number. The length stays the same. */
export function repairDigits(foldedText: string): string {
  return foldedText.replace(/(?<![a-z])[\doil]+(?:[.,/:][\doil]+)+(?![a-z])/g, (token) =>
    /\d/.test(token) ? token.replaceAll('o', '0').replace(/[il]/g, '1') : token,
  );
}

/** Finds day-first, ISO and spelled-out dates, from left to right. */
export function findDates(foldedText: string): PrintedDate[] {
  const text = repairDigits(foldedText);
  return DATE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)].flatMap(toPrintedDate)).sort(
    (first, second) => first.index - second.index,
  );
}

export function findTime(foldedText: string): string | null {
  const { hour, minute } = new RegExp(String.raw`(?<![\d:])${TIME}(?!\d)`).exec(foldedText)?.groups ?? {};
  return hour ? `${hour}:${minute}` : null;
}
