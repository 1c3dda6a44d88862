import { dropRightWhile, dropWhile, maxBy } from 'es-toolkit';
import type { Term } from '../terms/term.ts';
import { STOP_WORDS } from '../vocabulary/common-words.ts';
import { selectSubject } from './classify-entry.ts';
import { listContentWords } from './term-kinds.ts';

const MAX_NOTE_TERM_COUNT = 8;
const MAX_NOTE_LENGTH = 80;
const DESCRIPTIVE_TYPES: Term['type'][] = ['subject', 'quantity', 'word', 'conjunction'];
/** Subjects that say no more than their category's name. */
const GENERIC_SUBJECT =
  /^<\S+:(abastec\w*|diesel|combustivel|fuel|filled_up|pedagios?|tolls?|frete|freight|manutencao|maintenance|hospedagem|lodging|comida|food)>$/;

function splitDescriptions(terms: Term[]): Term[][] {
  const runs: Term[][] = [[]];
  for (const term of terms) {
    const isDescriptive = DESCRIPTIVE_TYPES.includes(term.type) && term.symbol !== '?';
    if (isDescriptive) runs.at(-1)?.push(term);
    else runs.push([]);
  }
  return runs;
}

function isStopWord(term: Term): boolean {
  return term.type === 'conjunction' || STOP_WORDS.has(term.symbol);
}

/** The user's own words around the subject, without amount, date and city; '' when they only repeat the category. */
export function createNote(terms: Term[], text: string): string {
  const subject = selectSubject(terms);
  const runs = splitDescriptions(terms);
  const run =
    runs.find((candidate) => subject && candidate.includes(subject)) ??
    maxBy(runs, (candidate) => listContentWords(candidate).length) ??
    [];
  const startIndex = subject ? Math.max(0, run.indexOf(subject) - 2) : 0;
  const words = dropRightWhile(dropWhile(run.slice(startIndex), isStopWord).slice(0, MAX_NOTE_TERM_COUNT), isStopWord);
  if (words.every((term) => isStopWord(term) || GENERIC_SUBJECT.test(term.symbol))) return '';
  // A correction moves a term, so the words are sliced one by one rather than as a range.
  const note = words
    .map((term, index) => (text[term.start - 1] === '-' && index > 0 ? '-' : ' ') + text.slice(term.start, term.end))
    .join('')
    .trim();
  return [...(note.charAt(0).toUpperCase() + note.slice(1))].slice(0, MAX_NOTE_LENGTH).join('');
}
