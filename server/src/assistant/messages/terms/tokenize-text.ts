import { foldText } from '../../../text/fold-text.ts';
import { ABBREVIATIONS, HESITATIONS } from '../vocabulary/common-words.ts';
import type { Term } from './term.ts';

/** Codes that contain digits and are never an amount. */
const CODE_PATTERNS = [
  /[a-z]{3}\d[a-z]\d{2}\b/, // Mercosur plate
  /(?!pix)[a-z]{3}-\d{4}\b(?![.,]\d)/, // old plate
  /(?:br|[a-z]{2}|[emv]?[rg][sct])-\d{3}\b(?![.,]\d)/, // highway
  /\d{1,2}w-?\d{2}\b/, // oil grade
  /\d{3}\/\d{2}(?: ?r ?\d{2}(?:[.,]5)?|[ /]22[.,]5)?\b/, // tyre size
  /\d{3,4} ?[rx]2[024](?:[.,]5)?\b|r(?:17|22)[.,]5\b/, // tyre size without the aspect ratio
  /[468]x[24]\b(?![.,]\d)/, // drive axles
  /h[1-7]\b(?![.,]\d)/, // bulb type
  /\d{4,5}-\d{4}\b/, // phone number
  /\d{1,2}[ºª°]/, // ordinal
];

const TOKEN_PATTERNS = [
  /\d{4}-\d{2}-\d{2}\b|\d{1,2}\/\d{1,2}(?:\/\d{2,4})?\b|\d{1,2}-\d{1,2}-\d{4}\b/, // date
  /\d{1,2}[:h]\d{2}(?!\d)/, // time
  /(?<=\$ ?)\d{1,3} \d{3}(?:,\d{2})?\b(?! ?l)|\d{1,3} 000(?:,\d{2})?\b/, // thousands after a space
  /(?<!(?:dia|bomba|quarto|km|box|\d[.,]?) ?)[1-9] \d{3}(?:,\d{2}\b|(?= reais))/,
  /\d+(?:[.,]\d+)*/,
  /r?\$/,
  /[\p{Letter}\p{Mark}]+(?:['’]\p{Letter}+)?/u,
  /[\n,.;!?+=%/*×@]/,
];

const joinSources = (patterns: RegExp[]): string => patterns.map((pattern) => pattern.source).join('|');
const TOKEN_PATTERN = new RegExp(`(?<code>${joinSources(CODE_PATTERNS)})|${joinSources(TOKEN_PATTERNS)}`, 'giu');

/** A numeral with the letter O for a zero: "3O", "1.5OO". A lone "2o" is an ordinal, unless reais follow. */
const NUMERAL_WITH_LETTER_O = /\b(?!\do\b(?! reais))\d[\d.,]*[oO][\doO]*(?:[.,][\doO]+)*(?![\p{Letter}\d])/gu;

function restoreZeros(text: string): string {
  return text.replace(NUMERAL_WITH_LETTER_O, (numeral) => numeral.replace(/o/gi, '0'));
}

function createTokenSymbol(source: string): string {
  const folded = foldText(source).replace(/['’ ]/g, '');
  return ABBREVIATIONS.get(folded) ?? folded;
}

/** Splits `text` into words, numerals and punctuation. Drops emoji, hyphens, hesitations and stuttered words. */
export function tokenizeText(text: string): Term[] {
  const tokens = [...restoreZeros(text).matchAll(TOKEN_PATTERN)].map((match): Term => {
    const [source] = match;
    const symbol = match.groups?.code ? '<code>' : createTokenSymbol(source);
    return { type: 'word', symbol, source, start: match.index, end: match.index + source.length };
  });
  return tokens
    .filter((token) => token.symbol !== '' && !HESITATIONS.has(token.symbol))
    .filter((token, index, kept) => /\d/.test(token.symbol) || token.symbol !== kept[index - 1]?.symbol);
}
