import type { Term } from '../terms/term.ts';
import { STOP_WORDS } from '../vocabulary/common-words.ts';

const VALUE_TYPES: Term['type'][] = [
  'amount',
  'fallbackAmount',
  'partialAmount',
  'unknownAmount',
  'liters',
  'literPrice',
  'unitPrice',
];
const COMPLETED_HINT = /^<\S+:(troquei|completei|enchi|dormi|filled|replaced|changed|lavei|washed)>$/;

/** A value anchors a segment of the message. */
export function isValue(term: Term): boolean {
  return VALUE_TYPES.includes(term.type);
}

export function isBoundary(term: Term): boolean {
  return ['sentenceEnd', 'contrast', 'conjunction', 'addition', 'comma'].includes(term.type);
}

export function isCompletedAction(term: Term): boolean {
  if (term.type === 'subject') return term.isCompleted || COMPLETED_HINT.test(term.symbol);
  return term.type === 'paid' || term.type === 'received';
}

/** The words that may name a purchase which the vocabulary lacks. */
export function listContentWords(terms: Term[]): Term[] {
  return terms.filter((term) => term.type === 'word' && /^[a-z]/.test(term.symbol) && !STOP_WORDS.has(term.symbol));
}
