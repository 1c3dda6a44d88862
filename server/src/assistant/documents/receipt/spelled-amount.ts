import { tagNumbers } from '../../messages/terms/tag-numbers.ts';
import { tokenizeText } from '../../messages/terms/tokenize-text.ts';
import { joinRows, type Row } from '../layout/rows.ts';

const SPELLED_AMOUNT_PATTERN =
  /(?:\(|importancia ?(?:supra ?)?de|quantia ?de)[\s:(]*([a-z\s,]+?rea(?:is|l)(?:\s+e[a-z\s]+?centavos?)?)/;

/** Reads a recibo's amount in words. One misread word would change the number, so the whole phrase must parse. */
export function readSpelledAmountCents(rows: Row[]): number | null {
  const phrase = SPELLED_AMOUNT_PATTERN.exec(joinRows(rows))?.[1] ?? '';
  const [term, ...otherTerms] = tagNumbers(tokenizeText(phrase.replace(/[\s,]+/g, ' ').replace(/^hum\b/, 'um')));
  return term?.type === 'number' && otherTerms.length === 0 ? Math.round(term.value * 100) : null;
}
