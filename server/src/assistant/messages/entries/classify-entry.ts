import { minBy } from 'es-toolkit';
import type { ExtractedEntry } from '../../extracted-entry.ts';
import { compilePattern, matchesPattern } from '../terms/rewrite-terms.ts';
import { filterTerms, hasTerm, SUBJECT_PRIORITY, type Term, type TermOfType } from '../terms/term.ts';
import { isBoundary, isCompletedAction, isValue } from './term-kinds.ts';

export type Classification = Pick<ExtractedEntry, 'kind' | 'categoryId'>;

/** Truckers call diesel "óleo" too; an engine holds less lubricant than this. */
const MIN_DIESEL_LITERS = 50;
const OIL = compilePattern('<maintenance:(?:oleo|oil)>');
const OIL_AS_DIESEL = compilePattern('<amount> (?:de|em) <maintenance:oleo>');

/** A conjunction ends a clause only before a verb; in "almoço pra mim e pro chapa" it joins nouns. */
function endsClause(term: Term, index: number, terms: Term[]): boolean {
  return term.type === 'conjunction' ? terms.slice(index + 1, index + 3).some(isCompletedAction) : isBoundary(term);
}

function getValueClause(terms: Term[]): Term[] {
  const valueIndex = terms.findIndex(isValue);
  const startIndex = terms.findLastIndex((term, index) => index < valueIndex && endsClause(term, index, terms));
  const endIndex = terms.findIndex((term, index) => index > valueIndex && isBoundary(term));
  return terms.slice(startIndex + 1, endIndex < 0 ? undefined : endIndex);
}

/** The subject of highest priority; of those, the first in the value's own clause: "hotel com janta" is lodging. */
export function selectSubject(terms: Term[], kind?: Classification['kind']): TermOfType<'subject'> | undefined {
  const valueClause = new Set(getValueClause(terms));
  const subjects = filterTerms(terms, 'subject').filter((subject) => !kind || subject.kind === kind);
  const topPriority = Math.max(...subjects.map((subject) => subject.priority));
  const candidates = subjects.filter((subject) => subject.priority === topPriority);
  return candidates.find((subject) => valueClause.has(subject)) ?? candidates[0];
}

/** Whether `terms` name a purchase outright, rather than hint at one. */
export function hasOwnSubject(terms: Term[]): boolean {
  return filterTerms(terms, 'subject').some((subject) => subject.priority > SUBJECT_PRIORITY.hint);
}

/** "Frete pago" and "freight paid" describe the freight; they do not say that the sender paid. */
function isParticiple(verb: Term, subject: TermOfType<'subject'> | undefined): boolean {
  return subject?.kind === 'revenue' && subject.start < verb.start && /^(pag[oa]|paid)$/i.test(verb.source);
}

function selectKind(terms: Term[]): Classification['kind'] {
  const subject = selectSubject(terms);
  if (subject?.categoryId === 'other-revenue') return 'revenue';
  const valueStart = terms.find(isValue)?.start ?? 0;
  const verb = minBy(filterTerms(terms, 'paid', 'received'), (term) => Math.abs(term.start - valueStart));
  if (verb && !isParticiple(verb, subject)) return verb.type === 'received' ? 'revenue' : 'expense';
  // "Caiu" and "entrou" also describe breakdowns: "entrou um prego no pneu".
  const isExpenseSubject = subject?.kind === 'expense' && subject.priority > SUBJECT_PRIORITY.hint;
  if (hasTerm(terms, 'credited') && (!isExpenseSubject || selectSubject(terms, 'revenue'))) return 'revenue';
  return subject?.kind ?? 'expense';
}

function isImpliedFuel(terms: Term[]): boolean {
  const [liters] = filterTerms(terms, 'liters');
  if (!matchesPattern(terms, OIL)) return hasTerm(terms, 'liters', 'literPrice');
  return liters ? liters.value >= MIN_DIESEL_LITERS : matchesPattern(terms, OIL_AS_DIESEL);
}

/** Returns a null `categoryId` when `terms` name nothing that has a category. */
export function classifyEntry(terms: Term[]): { kind: Classification['kind']; categoryId: string | null } {
  const kind = selectKind(terms);
  const subject = selectSubject(terms, kind);
  if (subject && subject.priority > SUBJECT_PRIORITY.hint) return { kind, categoryId: subject.categoryId };
  if (kind === 'expense') return { kind, categoryId: isImpliedFuel(terms) ? 'fuel' : (subject?.categoryId ?? null) };
  const isRepaidExpense = !subject && (selectSubject(terms, 'expense')?.priority ?? 0) > SUBJECT_PRIORITY.hint;
  return { kind, categoryId: isRepaidExpense ? 'other-revenue' : 'freight' };
}
