import { compilePattern, rewriteTerms } from './rewrite-terms.ts';
import type { Meaning, Term } from './term.ts';

const PERIOD = '(?<period>d[ae] (?:manha|tarde|noite|madrugada)|am|pm|in the (?:morning|afternoon|evening))';
/** "Dez e vinte" reaches this stage as the number 10.2. */
const SPOKEN_HOUR = String.raw`(?<hour>\d{1,2})(?:\.(?<decimals>\d{1,2}))?`;
const HOUR_UNIT = '(?: (?:h|hs|hrs|horas?|oclock))';
const HALF = '(?<half> e meia)?';

const TIME_PATTERNS = [
  String.raw`(?:(?:as|at) )?(?<hour>\d{1,2})[:h](?<minute>\d\d)${HOUR_UNIT}?(?: ${PERIOD})?`,
  `(?:as|at|umas|pelas|das) ${SPOKEN_HOUR}${HOUR_UNIT}?${HALF} ${PERIOD}`,
  String.raw`(?<!{subject} )(?<hour>\d{1,2})(?<!(?:1[3-9]|[2-9]\d))(?! de )${HOUR_UNIT}?${HALF} ${PERIOD}`,
  String.raw`(?:as|volta das|pelas) ${SPOKEN_HOUR}${HOUR_UNIT}?${HALF}(?! (?:<\S+s>|[a-z]{3,}s|litro) )`,
  String.raw`(?<hour>\d{1,2}) (?:h|hs|oclock)(?! (?:de|parado|a) )`,
  `(?:ao )?(?<noon>meio dia|noon|midday)${HALF}`,
].map((pattern) => compilePattern(pattern));

function interpretTime(groups: Partial<Record<string, string>>): Meaning | null {
  const { period = '', decimals = '' } = groups;
  const statedHour = groups.noon ? 12 : Number(groups.hour);
  const minute = groups.half ? 30 : Number(groups.minute ?? decimals.padEnd(2, '0'));
  if (statedHour > 23 || minute > 59) return null;
  const isAfternoon = /tarde|noite|pm|afternoon|evening/.test(period);
  const isMidnightHour = statedHour === 12 && /am$|noite|madrugada/.test(period);
  const hour = isMidnightHour ? 0 : statedHour + (isAfternoon && statedHour < 12 ? 12 : 0);
  return { type: 'time', time: [hour, minute].map((part) => String(part).padStart(2, '0')).join(':') };
}

export function tagTimes(terms: Term[]): Term[] {
  return TIME_PATTERNS.reduce(
    (current, pattern) => rewriteTerms(current, pattern, (_matched, groups) => interpretTime(groups)),
    terms,
  );
}
