import { filterTerms, hasTerm, SUBJECT_PRIORITY, type Term } from '../terms/term.ts';
import { hasOwnSubject } from './classify-entry.ts';
import { isBoundary, isCompletedAction, isValue, listContentWords } from './term-kinds.ts';

/** A bare number after at most this many unknown words reads as an item and its price: "capa de banco 150". */
const MAX_UNKNOWN_ITEM_WORD_COUNT = 3;

/** "Não almocei, só um lanche de 18": the clause of the value names a purchase of its own. */
function hasOwnPurchase(terms: Term[], verbIndex: number, valueIndex: number): boolean {
  const clauseIndex = terms.findLastIndex((term, index) => index < valueIndex && isBoundary(term));
  if (clauseIndex < verbIndex) return false;
  return filterTerms(terms.slice(clauseIndex), 'subject').some(
    ({ kind, priority }) => kind === 'expense' && priority > SUBJECT_PRIORITY.hint,
  );
}

/** The last verb before the value decides; without one, the first verb after it in the same clause. */
function isUnrealized(terms: Term[]): boolean {
  const isVerb = (term: Term): boolean =>
    isCompletedAction(term) || ['unrealized', 'result', 'contrast'].includes(term.type);
  const valueIndex = terms.findLastIndex(isValue);
  if (valueIndex < 0) return hasTerm(terms, 'unrealized') && !terms.some(isCompletedAction);
  const verbIndex = terms.slice(0, valueIndex).findLastIndex(isVerb);
  if (verbIndex >= 0) return terms[verbIndex]?.type === 'unrealized' && !hasOwnPurchase(terms, verbIndex, valueIndex);
  return terms.slice(valueIndex).find((term) => isVerb(term) || isBoundary(term))?.type === 'unrealized';
}

function isQuestion(terms: Term[]): boolean {
  const questionIndex = terms.findIndex((term) => term.type === 'question');
  const valueIndex = terms.findIndex(isValue);
  const isReported = valueIndex >= 0 && terms.some(isCompletedAction);
  if (questionIndex >= 0) {
    return (
      valueIndex < 0 || questionIndex < valueIndex || !(isReported || hasTerm(terms.slice(0, questionIndex), 'subject'))
    );
  }
  const markIndex = terms.findIndex((term) => term.symbol === '?');
  const isSameClause = markIndex > valueIndex && !terms.slice(Math.max(valueIndex, 0), markIndex).some(isBoundary);
  return isSameClause && !isReported;
}

/** With no amount, a past-tense verb or a bare subject ("pedágio") is needed. */
function isStatementWithoutAmount(terms: Term[]): boolean {
  const hasObject = hasOwnSubject(terms) || hasTerm(terms, 'liters');
  if (terms.some(isCompletedAction)) return hasObject || hasTerm(terms, 'paid', 'received');
  if (hasTerm(terms, 'credited')) return filterTerms(terms, 'subject').some((subject) => subject.kind === 'revenue');
  if (hasTerm(terms, 'unknownAmount')) return hasObject;
  const isPriceQuote = hasTerm(terms, 'literPrice') && !hasTerm(terms, 'liters');
  return hasObject && !isPriceQuote && !hasTerm(terms, 'status') && listContentWords(terms).length === 0;
}

function isStatementWithAmount(terms: Term[]): boolean {
  if (hasOwnSubject(terms) || terms.some(isCompletedAction) || hasTerm(terms, 'credited', 'liters')) return true;
  const isChat = hasTerm(terms, 'status');
  const amounts = filterTerms(terms, 'amount', 'unitPrice');
  if (amounts.some((amount) => amount.hasCurrency)) return !isChat || hasTerm(terms, 'subject', 'result');
  if (isChat) return hasTerm(terms, 'result');
  const isUnknownItem = amounts.length > 0 && listContentWords(terms).length <= MAX_UNKNOWN_ITEM_WORD_COUNT;
  return hasTerm(terms, 'subject') || isUnknownItem;
}

/** Whether `terms` report money that was paid or received, rather than ask, plan, quote a price or chat. */
export function isStatement(terms: Term[], amountCents: number | null): boolean {
  if (isQuestion(terms) || isUnrealized(terms)) return false;
  return amountCents === null ? isStatementWithoutAmount(terms) : isStatementWithAmount(terms);
}
