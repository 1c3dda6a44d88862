import { parseAmountCents } from './money';
import { splitFoldedWords } from './text-folding';

export interface SearchTerm {
  word: string;
  /** `minCents` is included and `maxCents` is not. Both are 0 for a term that is no amount. */
  minCents: number;
  maxCents: number;
}

/** An amount matches to the precision typed: "58" finds R$ 58,80, and "58,8" does not find R$ 58,10. */
function parseToken(token: string): SearchTerm[] {
  const words = splitFoldedWords(token);
  const minCents = parseAmountCents(token.replace(/^[+\-\u2212]/, ''));
  if (minCents === null) return words.map((word) => ({ word, minCents: 0, maxCents: 0 }));
  const fractionDigitCount = /[.,](\d{1,2})$/.exec(token)?.[1]?.length ?? 0;
  return [{ word: words.join(''), minCents, maxCents: minCents + 10 ** (2 - fractionDigitCount) }];
}

export function parseSearchQuery(query: string): SearchTerm[] {
  return query.replace(/r?\$/gi, ' ').split(/\s+/).flatMap(parseToken);
}
