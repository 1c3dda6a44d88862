import type { City } from '../../../cities/endpoints.ts';
import type { ExtractedEntry } from '../../extracted-entry.ts';
import type { Cue } from '../vocabulary/cues.ts';
import type { NumberRole } from '../vocabulary/number-roles.ts';

/** What was bought or paid for. Of several subjects in one entry, the highest `priority` decides the category. */
export interface Subject {
  type: 'subject';
  categoryId: string;
  kind: ExtractedEntry['kind'];
  priority: number;
  /** The subject is a past-tense verb ("abasteci"), which states an entry even without an amount. */
  isCompleted: boolean;
}

export const SUBJECT_PRIORITY = { hint: 1, builtIn: 2, custom: 3 } as const;

export interface Numeral {
  value: number;
  /** The other reading of an ambiguous numeral: 6.159 for "6,159", whose `value` is 6159. */
  decimalValue?: number;
  hasCurrency: boolean;
}

export type Meaning =
  | { type: 'word' | Cue }
  | ({ type: 'number' | NumberRole } & Numeral)
  | { type: 'date'; date: string }
  | { type: 'time'; time: string }
  | { type: 'city'; city: City }
  | Subject;

export type Term = Meaning & {
  /** What patterns match: a folded word, a number's value ("$" first when it has a currency), or a `<tag>`. */
  symbol: string;
  /** The term as the user wrote it, and its offsets in the message. */
  source: string;
  start: number;
  end: number;
};

export type TermOfType<Type extends Term['type']> = Term & { type: Type };

export function filterTerms<Type extends Term['type']>(terms: Term[], ...types: Type[]): TermOfType<Type>[] {
  return terms.filter((term): term is TermOfType<Type> => types.includes(term.type as Type));
}

export function hasTerm(terms: Term[], ...types: Term['type'][]): boolean {
  return terms.some((term) => types.includes(term.type));
}

/** The symbol at `index`, or '' outside the message. */
export function getSymbol(terms: Term[], index: number): string {
  return terms[index]?.symbol ?? '';
}

export function joinSymbols(terms: Term[]): string {
  return terms.map((term) => term.symbol).join(' ');
}
