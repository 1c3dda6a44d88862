import { CONJUNCTION_WORDS, DECIMAL_POINT_WORDS, MULTIPLIER_WORDS, NUMBER_WORDS } from '../vocabulary/number-words.ts';
import { getSymbol, type Term } from './term.ts';

export interface NumeralReading {
  value: number;
  decimalValue?: number;
  /** Index of the first term after the numeral. */
  endIndex: number;
}

const HALF_PATTERN = /^(e meio|and a half)\b/;

/** The last separator is decimal unless exactly three digits follow it, in either language's notation. */
function readDigits(terms: Term[], index: number): NumeralReading | null {
  const symbol = getSymbol(terms, index);
  if (!/^\d[\d.,]*$/.test(symbol)) return null;
  const groups = symbol.split(/[.,]/);
  const endIndex = index + 1;
  if (groups.length === 1) return { value: Number(symbol), endIndex };
  // A mistyped numeral such as "1.50,00" has no certain value; an amount of 0 is left empty.
  if (groups.slice(1, -1).some((group) => group.length !== 3)) return { value: 0, endIndex };
  const decimalValue = Number(`${groups.slice(0, -1).join('')}.${groups.at(-1)}`);
  const isGrouped = /^[1-9]\d{0,2}((\.\d{3})+|(,\d{3})+)$/.test(symbol);
  return isGrouped ? { value: Number(groups.join('')), decimalValue, endIndex } : { value: decimalValue, endIndex };
}

function skipConjunction(terms: Term[], index: number): number {
  return CONJUNCTION_WORDS.has(getSymbol(terms, index)) ? index + 1 : index;
}

/** Each word must be of a lower order than the one before it, so "sete e noventa" ends after "sete". */
function readWords(terms: Term[], index: number): NumeralReading | null {
  let value = 0;
  let limit = 1_000;
  let endIndex = index;
  for (let position = index; ; position = skipConjunction(terms, endIndex)) {
    const symbol = getSymbol(terms, position);
    const wordValue = NUMBER_WORDS.get(symbol);
    if (symbol === 'hundred' && value < 100) {
      value = (value || 1) * 100;
      limit = 100;
    } else if (wordValue !== undefined && wordValue < limit) {
      value += wordValue;
      limit = wordValue >= 100 ? 100 : wordValue >= 20 ? 10 : 0;
    } else {
      return value > 0 ? { value, endIndex } : null;
    }
    endIndex = position + 1;
  }
}

/** Reads digits, or words up to the hundreds. */
export function readGroup(terms: Term[], index: number): NumeralReading | null {
  return readDigits(terms, index) ?? readWords(terms, index);
}

function readDecimalGroup(terms: Term[], index: number): NumeralReading | null {
  const integerPart = readGroup(terms, index);
  if (!integerPart || !DECIMAL_POINT_WORDS.has(getSymbol(terms, integerPart.endIndex))) return integerPart;
  let digits = '';
  let endIndex = integerPart.endIndex + 1;
  if (['zero', 'oh'].includes(getSymbol(terms, endIndex))) [digits, endIndex] = ['0', endIndex + 1];
  for (let part = readGroup(terms, endIndex); part && digits.length < 2; part = readGroup(terms, endIndex)) {
    digits += Math.trunc(part.value);
    endIndex = part.endIndex;
  }
  return digits ? { value: Number(`${Math.trunc(integerPart.value)}.${digits}`), endIndex } : integerPart;
}

/** The index after "e meio" or "and a half" at `index`; null when those words are not there. */
export function skipHalf(terms: Term[], index: number): number | null {
  const words = [0, 1, 2].map((offset) => getSymbol(terms, index + offset)).join(' ');
  const match = HALF_PATTERN.exec(words);
  return match && index + match[0].split(' ').length;
}

/**
 * Reads a numeral in digits, words or both: "2,5 mil", "2 mil e 400", "mil e meio", "twelve hundred".
 * `isSeparate` tells whether a group after a multiplier starts another statement, as in "2 mil e 300 litros".
 */
export function readNumeral(
  terms: Term[],
  index: number,
  isSeparate: (group: NumeralReading) => boolean,
): NumeralReading | null {
  const isHalfOfMultiplier = getSymbol(terms, index) === 'meio' && MULTIPLIER_WORDS.has(getSymbol(terms, index + 1));
  const group = isHalfOfMultiplier ? { value: 0.5, endIndex: index + 1 } : readDecimalGroup(terms, index);
  const afterHalfIndex = group && skipHalf(terms, group.endIndex);
  const head: NumeralReading | null =
    group && afterHalfIndex ? { value: group.value + 0.5, endIndex: afterHalfIndex } : group;
  const multiplierIndex = head?.endIndex ?? index;
  const multiplierWord = getSymbol(terms, multiplierIndex);
  const multiplier = MULTIPLIER_WORDS.get(multiplierWord);
  if (!multiplier || (!head && multiplierWord.length < 3)) return head;

  const value = (head?.decimalValue ?? head?.value ?? 1) * multiplier;
  const endIndex = multiplierIndex + 1;
  const halfEndIndex = skipHalf(terms, endIndex);
  if (halfEndIndex) return { value: value + multiplier / 2, endIndex: halfEndIndex };

  const tailIndex = skipConjunction(terms, endIndex);
  const tailGroup = readGroup(terms, tailIndex);
  if (!tailGroup || value % multiplier !== 0 || isSeparate(tailGroup)) return { value, endIndex };
  const tailMultiplier = MULTIPLIER_WORDS.get(getSymbol(terms, tailGroup.endIndex)) ?? 1;
  if (tailGroup.value * tailMultiplier >= multiplier) return { value, endIndex };
  const tail = readNumeral(terms, tailIndex, isSeparate) ?? tailGroup;
  return { value: value + tail.value, endIndex: tail.endIndex };
}
