import { ARTICLES, PREPOSITIONS } from '../vocabulary/common-words.ts';
import { UNIT_WORDS } from '../vocabulary/number-roles.ts';
import { CURRENCY_WORDS } from '../vocabulary/number-words.ts';
import { readGroup, type NumeralReading } from './read-numeral.ts';
import { filterTerms, getSymbol, joinSymbols, SUBJECT_PRIORITY, type Term, type TermOfType } from './term.ts';

const NEIGHBOUR_TERM_COUNT = 4;
const MAX_LIST_TERM_COUNT = 12;
const TOLL_LIST_PATTERN = /<toll:(?:pedagios|tolls)>(?: \d\S* ,)* \d+ (?:e|and) \d+$/;

/** The categories of the subjects on both sides of the terms from `startIndex` to `endIndex`. */
export function listNearbyCategoryIds(terms: Term[], startIndex: number, endIndex: number): string[] {
  const neighbours = terms.slice(Math.max(0, startIndex - NEIGHBOUR_TERM_COUNT), endIndex + NEIGHBOUR_TERM_COUNT);
  return filterTerms(neighbours, 'subject').map((subject) => subject.categoryId);
}

/** Whether the number is about diesel or a freight, which cost thousands rather than a few reais. */
export function isLargePurchase(terms: Term[], startIndex: number, endIndex: number): boolean {
  const categoryIds = listNearbyCategoryIds(terms, startIndex, endIndex);
  if (categoryIds.length === 0) return getSymbol(terms, startIndex - 1) === 'recebi';
  return categoryIds.every((categoryId) => categoryId === 'fuel' || categoryId === 'freight');
}

/** The subject that the number before `index` pays for: "12 de café", or "12 o café" when no other price follows. */
function findFollowingSubject(terms: Term[], index: number): TermOfType<'subject'> | undefined {
  const linkIndex = index + (CURRENCY_WORDS.has(getSymbol(terms, index)) ? 1 : 0);
  const hasPreposition = PREPOSITIONS.has(getSymbol(terms, linkIndex));
  const subjectIndex = linkIndex + (hasPreposition || ARTICLES.has(getSymbol(terms, linkIndex)) ? 1 : 0);
  const subject = terms[subjectIndex];
  if (subject?.type !== 'subject' || subject.priority === SUBJECT_PRIORITY.hint) return undefined;
  const hasOwnPrice = [1, 2, 3].some((offset) => readGroup(terms, subjectIndex + offset));
  return hasPreposition || !(hasOwnPrice || subject.isCompleted) ? subject : undefined;
}

/** The subject that the number at `index` prices; one after a preposition belongs to an earlier number. */
function findPrecedingSubject(terms: Term[], index: number): TermOfType<'subject'> | undefined {
  const precedingTerms = terms.slice(Math.max(0, index - NEIGHBOUR_TERM_COUNT), index);
  const subject = filterTerms(precedingTerms, 'subject').at(-1);
  const hasPreposition = subject && PREPOSITIONS.has(getSymbol(precedingTerms, precedingTerms.indexOf(subject) - 1));
  return hasPreposition ? undefined : subject;
}

/** Whether `tail` starts its own statement, as the 12 in "almoço 35 e 12 de café" and the 2 in "54 e 2 cafés" do. */
export function isSeparateGroup(terms: Term[], startIndex: number, tail: NumeralReading): boolean {
  const nextSymbol = getSymbol(terms, tail.endIndex);
  if (tail.value < 10 && terms[tail.endIndex]?.type === 'subject') return true;
  if (UNIT_WORDS.has(nextSymbol)) return nextSymbol !== 'km' && !/^(mil|k)$/.test(getSymbol(terms, startIndex));
  const listTerms = terms.slice(Math.max(0, startIndex - MAX_LIST_TERM_COUNT), tail.endIndex);
  if (TOLL_LIST_PATTERN.test(joinSymbols(listTerms))) return true;
  const [preceding, following] = [findPrecedingSubject(terms, startIndex), findFollowingSubject(terms, tail.endIndex)];
  return Boolean(preceding && following && preceding.categoryId !== following.categoryId);
}
