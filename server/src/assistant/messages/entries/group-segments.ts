import { sumBy } from 'es-toolkit';
import { compilePattern, matchesPattern } from '../terms/rewrite-terms.ts';
import { filterTerms, hasTerm, SUBJECT_PRIORITY, type Term } from '../terms/term.ts';
import { calculateAmountCents } from './calculate-amount.ts';
import { classifyEntry, selectSubject } from './classify-entry.ts';
import { isBoundary, isValue, listContentWords } from './term-kinds.ts';

/** No entry needs more terms; the limit keeps the time linear when every segment would join the one before it. */
const MAX_GROUP_TERM_COUNT = 120;
const ARLA = compilePattern(String.raw`<fuel:(?:arla|adblue|def)\S*>`);

function hasOwnSubject(segment: Term[]): boolean {
  return (selectSubject(segment)?.priority ?? 0) > SUBJECT_PRIORITY.hint;
}

function isPriced(group: Term[]): boolean {
  return calculateAmountCents(group.filter((term) => term.type !== 'fallbackAmount')) !== null;
}

function differInDateOrCity(group: Term[], segment: Term[]): boolean {
  const [groupDate, segmentDate] = [group, segment].map((terms) => filterTerms(terms, 'date')[0]?.date);
  const [groupCity, segmentCity] = [group, segment].map((terms) => filterTerms(terms, 'city')[0]?.city);
  return Boolean(
    (groupDate && segmentDate && groupDate !== segmentDate) || (groupCity && segmentCity && groupCity !== segmentCity),
  );
}

function differInCategory(group: Term[], segment: Term[]): boolean {
  const [first, second] = [classifyEntry(group), classifyEntry(segment)];
  if (first.kind !== second.kind && hasTerm(segment, 'paid', 'received', 'credited')) return isPriced(group);
  if (first.categoryId === null || second.categoryId === null) return false;
  if (first.categoryId === second.categoryId)
    return isPriced(group) && matchesPattern(group, ARLA) !== matchesPattern(segment, ARLA);
  if (!hasOwnSubject(segment) && hasTerm(segment, 'liters', 'literPrice'))
    return isPriced(group) && hasTerm(segment, 'liters') && segment.some(isBoundary);
  return hasOwnSubject(segment) || !hasTerm(segment, 'result', 'total');
}

/** Whether the amount in `segment` is what was finally paid for the same purchase: "era 650 mas paguei 630". */
function isRestatement(segment: Term[]): boolean {
  if (!hasTerm(segment, 'amount') || hasOwnSubject(segment)) return false;
  if (hasTerm(segment, 'contrast', 'total')) return true;
  return (
    hasTerm(segment, 'result', 'paid') &&
    !hasTerm(segment, 'addition', 'subject') &&
    listContentWords(segment).length === 0
  );
}

/** In "300 litros, deu 1800 e almocei", the lunch says nothing about the 1800. */
function dropTrailingClauses(segment: Term[]): Term[] {
  const valueIndex = segment.findIndex(isValue);
  const endIndex = segment.findIndex((term, index) => index > valueIndex && isBoundary(term));
  return endIndex < 0 ? segment : segment.slice(0, endIndex);
}

function isContinuation(group: Term[], segment: Term[]): boolean {
  if (group.length > MAX_GROUP_TERM_COUNT) return false;
  if (differInCategory(group, isPriced(group) ? segment : dropTrailingClauses(segment))) return false;
  const valueType = segment.find(isValue)?.type;
  if (valueType === 'fallbackAmount') return !hasTerm(segment, 'addition');
  if (valueType === 'partialAmount') return !isPriced(group) || !hasOwnSubject(segment);
  if (valueType === 'liters' || valueType === 'literPrice') {
    return !hasTerm(group, valueType) && !(isPriced(group) && differInDateOrCity(group, segment));
  }
  if (!isPriced(group)) return !hasTerm(group, 'unknownAmount') || !hasOwnSubject(segment);
  if (differInDateOrCity(group, segment)) return false;
  if (valueType !== 'amount') return !hasOwnSubject(segment) && !hasTerm(segment, 'addition');
  if (!hasTerm(group, 'amount')) {
    return hasTerm(segment, 'result', 'total') || (!hasOwnSubject(segment) && !hasTerm(segment, 'addition'));
  }
  return (
    isRestatement(segment) ||
    (!segment.some(isBoundary) && !hasTerm(segment, 'subject', 'paid') && listContentWords(segment).length === 0)
  );
}

/** Whether `total` names no purchase and only adds up `parts`: "pedágio 50, janta 30, total 80". */
function isSumOf(total: Term[] | undefined, parts: Term[][]): boolean {
  if (!total || parts.length < 2 || hasOwnSubject(total)) return false;
  return calculateAmountCents(total) === sumBy(parts, (part) => calculateAmountCents(part) ?? 0);
}

/** Joins the segments that describe one purchase: its litres, its price per litre and its total. */
export function groupSegments(segments: Term[][]): Term[][] {
  const groups: Term[][] = [];
  for (const [index, segment] of segments.entries()) {
    const group = groups.at(-1);
    const isLast = index === segments.length - 1;
    if (isLast && hasTerm(segment, 'total', 'result') && isSumOf(segment, groups)) continue;
    if (!group || !isContinuation(group, segment)) {
      groups.push(segment);
      continue;
    }
    const keptTerms = isRestatement(segment) ? group.filter((term) => term.type !== 'amount') : group;
    groups[groups.length - 1] = [...keptTerms, ...segment];
  }
  const [first = [], second = [], ...others] = groups;
  if (!isSumOf(first, [second, ...others])) return groups;
  return [[...first.filter((term) => term.type !== 'amount'), ...second], ...others];
}
