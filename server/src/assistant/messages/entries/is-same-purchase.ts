import { compilePattern, matchesPattern } from '../terms/rewrite-terms.ts';
import { filterTerms, hasTerm, type Term } from '../terms/term.ts';
import { calculateAmountCents } from './calculate-amount.ts';
import { classifyEntry, hasOwnSubject } from './classify-entry.ts';
import { isBoundary, isValue, listContentWords } from './term-kinds.ts';

const ARLA = compilePattern(String.raw`<fuel:(?:arla|adblue|def)\S*>`);
const WAITING_PAY = compilePattern(String.raw`<freight:(?:estadia|detention|demurrage|waiting)\S*>`);
/** A discount or a split bill leaves at least this share of the price; a smaller amount is another purchase. */
const MIN_RESTATED_RATIO = 0.5;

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

/** ARLA and waiting pay share a category with diesel and freight, but have prices of their own. */
function differInItem(group: Term[], segment: Term[]): boolean {
  const differIn = (pattern: RegExp): boolean => matchesPattern(group, pattern) !== matchesPattern(segment, pattern);
  return (isPriced(group) && differIn(ARLA)) || (hasOwnSubject(segment) && differIn(WAITING_PAY));
}

function differInCategory(group: Term[], segment: Term[]): boolean {
  const [first, second] = [classifyEntry(group), classifyEntry(segment)];
  if (first.kind !== second.kind && hasTerm(segment, 'paid', 'received', 'credited')) return isPriced(group);
  if (first.categoryId === null || second.categoryId === null) return false;
  if (first.categoryId === second.categoryId) return differInItem(group, segment);
  if (hasOwnSubject(segment)) return true;
  // Litres alone imply fuel, unless they describe the item before them: "óleo 520 o balde de 20 litros".
  if (hasTerm(segment, 'liters', 'literPrice')) {
    return isPriced(group) && hasTerm(segment, 'liters') && segment.some(isBoundary);
  }
  return !hasTerm(segment, 'result', 'total');
}

/** In "300 litros, deu 1800 e almocei", the lunch says nothing about the 1800. */
function dropTrailingClauses(segment: Term[]): Term[] {
  const valueIndex = segment.findIndex(isValue);
  const endIndex = segment.findIndex((term, index) => index > valueIndex && isBoundary(term));
  return endIndex < 0 ? segment : segment.slice(0, endIndex);
}

function isTooSmallToRestate(group: Term[], segment: Term[]): boolean {
  return (calculateAmountCents(segment) ?? 0) < (calculateAmountCents(group) ?? 0) * MIN_RESTATED_RATIO;
}

/** Whether the amount in `segment` replaces the one in `group`: "deu 650 mas paguei 630". */
export function isRestatement(group: Term[], segment: Term[]): boolean {
  if (!hasTerm(segment, 'amount') || hasOwnSubject(segment)) return false;
  if (hasTerm(segment, 'total')) return true;
  if (isTooSmallToRestate(group, segment)) return false;
  if (hasTerm(segment, 'contrast')) return true;
  // A repeated verb lists a second payment: "paguei 50 e paguei 70".
  const hasNewVerb = filterTerms(segment, 'result', 'paid', 'received').some((verb) => !hasTerm(group, verb.type));
  const termsAfterValue = [...group.slice(group.findLastIndex(isValue)), ...segment];
  return hasNewVerb && !hasTerm(segment, 'addition', 'subject') && listContentWords(termsAfterValue).length === 0;
}

/** Dictation repeats an amount: "abasteci mil e cem, 1100 reais". */
function isRepetition(group: Term[], segment: Term[]): boolean {
  const hasOwnWords = hasTerm(segment, 'subject', 'paid', 'received') || listContentWords(segment).length > 0;
  return !hasOwnWords && !segment.some(isBoundary) && calculateAmountCents(group) === calculateAmountCents(segment);
}

function isAmountOfGroup(group: Term[], segment: Term[]): boolean {
  if (hasTerm(group, 'amount')) return isRestatement(group, segment) || isRepetition(group, segment);
  // The group has quantity × price, so this amount may be its total.
  if (hasTerm(segment, 'total')) return true;
  if (hasTerm(segment, 'addition') || isTooSmallToRestate(group, segment)) return false;
  return hasTerm(segment, 'result') || !hasOwnSubject(segment);
}

/** Whether the value in `segment` describes the purchase in `group`. In doubt it does not, so that no amount is lost. */
export function isSamePurchase(group: Term[], segment: Term[]): boolean {
  if (differInCategory(group, isPriced(group) ? segment : dropTrailingClauses(segment))) return false;
  const valueType = segment.find(isValue)?.type;
  if (valueType === 'fallbackAmount') {
    // "Frete de 5000 e frete de 3000".
    const isSecondOfList =
      hasTerm(group, 'fallbackAmount') && !isPriced(group) && [group, segment].every(hasOwnSubject);
    return !isSecondOfList && !hasTerm(segment, 'addition');
  }
  if (valueType === 'partialAmount') return !isPriced(group) || !hasOwnSubject(segment);
  if (valueType === 'liters' || valueType === 'literPrice') {
    return !hasTerm(group, valueType) && !(isPriced(group) && differInDateOrCity(group, segment));
  }
  if (!isPriced(group)) return !hasTerm(group, 'unknownAmount') || !hasOwnSubject(segment);
  if (differInDateOrCity(group, segment)) return false;
  if (valueType === 'amount') return isAmountOfGroup(group, segment);
  if (valueType === 'unitPrice' && hasTerm(group, 'unitPrice')) return false;
  return !hasOwnSubject(segment) && !hasTerm(segment, 'addition');
}
