import { maxBy, range } from 'es-toolkit';
import { hasTerm, type Term } from '../terms/term.ts';
import { ARTICLES, PREPOSITIONS } from '../vocabulary/common-words.ts';
import { hasOwnSubject } from './classify-entry.ts';
import { isBoundary, isValue, listContentWords } from './term-kinds.ts';

/** Bounds the work for each value, which keeps the time linear. */
const MAX_SCORED_TERM_COUNT = 24;

const BOUNDARY_SCORES: Partial<Record<Term['type'], number>> = {
  sentenceEnd: 9,
  contrast: 7,
  conjunction: 6,
  addition: 5,
  comma: 4,
  paid: 2,
  received: 2,
  credited: 2,
  unrealized: 2,
  question: 2,
  total: 2,
  result: 1,
  quantity: 1,
};
const SCORES = {
  subject: 10,
  hint: 4,
  unknownItem: 2,
  trailingSubject: 3,
  brokenPhrase: -8,
  repeatedDetail: -6,
  lineBreak: 20,
};

function scoreSubject(terms: Term[]): number {
  if (hasOwnSubject(terms) || hasTerm(terms, 'liters', 'literPrice')) return SCORES.subject;
  if (hasTerm(terms, 'subject')) return SCORES.hint;
  return listContentWords(terms).length > 0 ? SCORES.unknownItem : 0;
}

/** A subject after its value: certain in "30 de almoço", possible in "30 almoço". */
function scoreTrailingSubject(following: Term[]): number {
  const endIndex = following.findIndex((term) => isBoundary(term) || isValue(term));
  const phrase = endIndex < 0 ? following : following.slice(0, endIndex);
  const score = scoreSubject(phrase);
  return PREPOSITIONS.has(phrase[0]?.symbol ?? '') ? score : Math.min(score, SCORES.trailingSubject);
}

function scoreBoundary(before: Term | undefined, after: Term | undefined): number {
  if (!before || !after) return 0;
  if (after.source === '\n') return SCORES.lineBreak;
  const startsClause = after.type === 'subject' && after.isCompleted;
  const boundaryScore = BOUNDARY_SCORES[after.type] ?? (startsClause ? 2 : 0);
  if (isBoundary(after)) return boundaryScore + (isBoundary(before) ? -1 : 0);
  const isInsidePhrase =
    PREPOSITIONS.has(before.symbol) ||
    ARTICLES.has(before.symbol) ||
    PREPOSITIONS.has(after.symbol) ||
    before.type === 'quantity';
  return isInsidePhrase ? SCORES.brokenPhrase : boundaryScore;
}

/** A good cut leaves a subject on each side, falls on punctuation, and gives neither side two dates or cities. */
function scoreCut(left: Term[], right: Term[], following: Term[]): number {
  const hasRepeatedDetail = [left, right].some((side) =>
    ['date', 'city'].some((type) => side.filter((term) => term.type === type).length > 1),
  );
  return (
    scoreSubject(left) +
    Math.max(scoreSubject(right), scoreTrailingSubject(following)) +
    scoreBoundary(left.at(-1), right[0]) +
    (hasRepeatedDetail ? SCORES.repeatedDetail : 0)
  );
}

/** Cuts `terms` between each two values, so that a segment holds one value and the words that describe it. */
export function splitSegments(terms: Term[]): Term[][] {
  const valueIndexes = range(terms.length).filter((index) => terms[index] && isValue(terms[index]));
  const segments: Term[][] = [];
  let startIndex = 0;
  for (const [order, valueIndex] of valueIndexes.entries()) {
    const previousValueIndex = valueIndexes[order - 1];
    if (previousValueIndex === undefined) continue;
    const following = terms.slice(valueIndex + 1, valueIndex + 6);
    const firstCandidate = Math.max(previousValueIndex + 1, valueIndex - MAX_SCORED_TERM_COUNT);
    const leftIndex = Math.max(startIndex, firstCandidate - MAX_SCORED_TERM_COUNT);
    // Latest first, so that on a tie a date or city stays with the value before it.
    const cutIndex =
      maxBy(range(valueIndex, firstCandidate - 1, -1), (index) =>
        scoreCut(terms.slice(leftIndex, index), terms.slice(index, valueIndex + 1), following),
      ) ?? valueIndex;
    segments.push(terms.slice(startIndex, cutIndex));
    startIndex = cutIndex;
  }
  return [...segments, terms.slice(startIndex)];
}
