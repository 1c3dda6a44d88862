import { CENT_WORDS, CONJUNCTION_WORDS, CURRENCY_SYMBOLS, CURRENCY_WORDS } from '../vocabulary/number-words.ts';
import { isLargePurchase, isSeparateGroup, listNearbyCategoryIds } from './number-context.ts';
import { readGroup, readNumeral, skipHalf, type NumeralReading } from './read-numeral.ts';
import { scanTerms, type Reading } from './rewrite-terms.ts';
import { getSymbol, joinSymbols, type Term } from './term.ts';

const NUMBERED_VENUE_PATTERN = /^<fuel:(bomba|posto)>$/;
const ENGLISH_DIGIT_PATTERN = /^(one|two|three|four|five|six|seven|eight|nine)$/;
/** A number after one of these is a label, so it does not continue: "dia 5 e 40 de janta". */
const LABEL_WORDS = new Set(['dia', 'km', 'br', 'aro']);

/** Reads what speech appends to a whole number: cents ("sete e noventa") or hundreds ("dois e quinhentos"). */
function readSpokenTail(terms: Term[], startIndex: number, whole: NumeralReading): NumeralReading | null {
  if (!Number.isInteger(whole.value) || LABEL_WORDS.has(getSymbol(terms, startIndex - 1))) return null;
  const connector = getSymbol(terms, whole.endIndex);
  const hasConnector = CONJUNCTION_WORDS.has(connector) || connector === 'com';
  const tailIndex = whole.endIndex + (hasConnector ? 1 : 0);
  const tail = readGroup(terms, tailIndex);
  if (!tail || !Number.isInteger(tail.value)) return null;

  const withCents = { value: whole.value + tail.value / 100, endIndex: tail.endIndex };
  const nextSymbol = getSymbol(terms, tail.endIndex);
  if (CENT_WORDS.has(nextSymbol)) return { ...withCents, endIndex: tail.endIndex + 1 };
  if (connector === 'com' || nextSymbol === 'mil' || isSeparateGroup(terms, startIndex, tail)) return null;
  if (tail.value >= 100) {
    if (!hasConnector && NUMBERED_VENUE_PATTERN.test(getSymbol(terms, startIndex - 1))) return null;
    const isThousands = isLargePurchase(terms, startIndex, tail.endIndex)
      ? whole.value < (hasConnector ? 50 : 5)
      : hasConnector && whole.value < 10;
    return isThousands && tail.value < 1_000
      ? { value: whole.value * 1_000 + tail.value, endIndex: tail.endIndex }
      : null;
  }
  if (tail.value < 10) return null;
  if (hasConnector) return withCents;

  const isInWords = !/\d/.test(getSymbol(terms, startIndex) + getSymbol(terms, tailIndex));
  if (!isInWords || whole.value >= 100) return null;
  // "Four fifty" is 4.50 for a coffee and 450 for anything else.
  const isFood = listNearbyCategoryIds(terms, startIndex, tail.endIndex).includes('food');
  if (isFood || !ENGLISH_DIGIT_PATTERN.test(getSymbol(terms, startIndex))) return withCents;
  return { value: whole.value * 100 + tail.value, decimalValue: withCents.value, endIndex: tail.endIndex };
}

/** "Pau" and "conto" mean one real, or a thousand where a few reais make no sense: "três pau de diesel". */
function isSlangThousand(terms: Term[], startIndex: number, { value, endIndex }: NumeralReading): boolean {
  const words = joinSymbols(terms.slice(startIndex, endIndex));
  if (!/ (pau|conto)s?( e meio)?$/.test(words) || getSymbol(terms, endIndex + 1) === 'litro') return false;
  const hasHalf = words.endsWith('meio');
  if (isLargePurchase(terms, startIndex, endIndex)) return value < 10 || hasHalf;
  const isRepair = listNearbyCategoryIds(terms, startIndex, endIndex).every((id) => id === 'maintenance');
  return isRepair && /paus? e meio$/.test(words);
}

function skipCurrency(terms: Term[], reading: NumeralReading): NumeralReading {
  const symbol = getSymbol(terms, reading.endIndex);
  if (CENT_WORDS.has(symbol)) return { value: reading.value / 100, endIndex: reading.endIndex + 1 };
  const isSuffix = CURRENCY_WORDS.has(symbol) || (symbol === '$' && !readGroup(terms, reading.endIndex + 1));
  return isSuffix ? { ...reading, endIndex: reading.endIndex + 1 } : reading;
}

function readHalf(terms: Term[], whole: NumeralReading): NumeralReading | null {
  const endIndex = skipHalf(terms, whole.endIndex);
  return endIndex ? { value: whole.value + 0.5, endIndex } : null;
}

function readNumber(terms: Term[], index: number): Reading | null {
  const hasPrefix = CURRENCY_SYMBOLS.has(getSymbol(terms, index));
  const startIndex = hasPrefix ? index + 1 : index;
  const numeral = readNumeral(terms, startIndex, (group) => isSeparateGroup(terms, startIndex, group));
  if (!numeral) return null;

  const whole = skipCurrency(terms, numeral);
  const extended = readHalf(terms, whole) ?? readSpokenTail(terms, startIndex, whole) ?? whole;
  const reading = skipCurrency(terms, extended);
  const hasCurrency = hasPrefix || whole !== numeral || reading !== extended;
  // "Um" and "one" on their own are articles or pronouns.
  if (reading.value === 1 && !hasCurrency && getSymbol(terms, index) !== '1') return null;
  const value = reading.value * (isSlangThousand(terms, startIndex, reading) ? 1_000 : 1);
  return {
    termCount: reading.endIndex - index,
    meaning: { type: 'number', value, decimalValue: reading.decimalValue, hasCurrency },
  };
}

/** Turns each numeral, with its currency and cents, into one `number` term. */
export function tagNumbers(terms: Term[]): Term[] {
  return scanTerms(terms, (index) => readNumber(terms, index));
}
