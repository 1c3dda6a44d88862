import { partition } from 'es-toolkit';
import { hasTerm, type Term } from '../terms/term.ts';
import { classifyEntry, hasOwnSubject } from './classify-entry.ts';
import { isBoundary, isCompletedAction, isValue } from './term-kinds.ts';

/** A clause ends at punctuation, at a conjunction, or before its second past-tense verb. */
function splitClauses(terms: Term[]): Term[][] {
  const clauses: Term[][] = [];
  for (const term of terms) {
    const clause = clauses.at(-1);
    if (!clause || isBoundary(term) || (isCompletedAction(term) && clause.some(isCompletedAction)))
      clauses.push([term]);
    else clause.push(term);
  }
  return clauses;
}

/** Gives a purchase that is reported without an amount its own group: the lunch in "almocei e abasteci 1500". */
export function splitUnpricedPurchases(group: Term[]): Term[][] {
  const clauses = splitClauses(group);
  const mainClause =
    clauses.find((clause) => clause.some(isValue) && hasOwnSubject(clause)) ?? clauses.find(hasOwnSubject);
  if (!mainClause) return [group];
  const mainCategoryId = classifyEntry(mainClause).categoryId;
  const isBeforeMain = (clause: Term[]): boolean => clauses.indexOf(clause) < clauses.indexOf(mainClause);
  // In "comprei cinta e catraca 220", one verb and one amount cover both items.
  const hasMainVerb = mainClause.some(isCompletedAction) || hasTerm(mainClause, 'result');
  const sharesVerb = (clause: Term[]): boolean => !hasMainVerb && hasTerm(clause, 'paid') && isBeforeMain(clause);
  const isUnpricedPurchase = (clause: Term[]): boolean =>
    !clause.some(isValue) &&
    clause.some(isCompletedAction) &&
    hasOwnSubject(clause) &&
    !sharesVerb(clause) &&
    classifyEntry(clause).categoryId !== mainCategoryId;
  const [unpriced, others] = partition(clauses, isUnpricedPurchase);
  const [before, after] = partition(unpriced, isBeforeMain);
  return [...before, others.flat(), ...after];
}
