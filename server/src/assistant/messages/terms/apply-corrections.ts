import type { Term } from './term.ts';

const CORRECTABLE_TYPES: Term['type'][] = ['amount', 'liters', 'literPrice', 'unitPrice', 'date', 'city', 'subject'];
/** How many terms may stand between a correction cue and the new value, or between the old value and the cue. */
const MAX_TERMS_AFTER_CUE = 6;
const MAX_TERMS_BEFORE_CUE = 10;

function isCorrectable(term: Term): boolean {
  return CORRECTABLE_TYPES.includes(term.type);
}

/** A bare number right after a retracted quantity keeps its unit: "300 litros, não, 320". */
function inheritUnit(replacement: Term, previous: Term | undefined): Term {
  if (replacement.type !== 'amount' || replacement.hasCurrency) return replacement;
  const hasUnit = previous?.type === 'liters' || previous?.type === 'literPrice' || previous?.type === 'unitPrice';
  return hasUnit ? { ...replacement, type: previous.type, symbol: previous.symbol } : replacement;
}

/** Puts the value after a correction cue in the position of the last value of its type: "50, quer dizer, 60". */
export function applyCorrections(terms: Term[]): Term[] {
  const result: Term[] = [];
  let nextIndex = 0;
  for (const [index, term] of terms.entries()) {
    if (index < nextIndex) continue;
    if (term.type !== 'correction') {
      result.push(term);
      continue;
    }
    const following = terms.slice(index + 1, index + 1 + MAX_TERMS_AFTER_CUE);
    const preceding = result.slice(-MAX_TERMS_BEFORE_CUE);
    const isRepeated = (candidate: Term): boolean =>
      candidate.type === 'subject' && preceding.some((earlier) => earlier.symbol === candidate.symbol);
    const stated = following.find((candidate) => isCorrectable(candidate) && !isRepeated(candidate));
    if (!stated) continue;
    const replacement = inheritUnit(stated, preceding.findLast(isCorrectable));
    const retracted = preceding.findLast((earlier) => earlier.type === replacement.type);
    if (!retracted) continue;
    result[result.lastIndexOf(retracted)] = replacement;
    while (result.at(-1)?.type === 'comma' || result.at(-1)?.type === 'sentenceEnd') result.pop();
    nextIndex = index + 2 + following.indexOf(stated);
  }
  return result;
}
