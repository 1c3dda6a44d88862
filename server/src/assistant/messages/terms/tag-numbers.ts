import { PREPOSITIONS } from '../vocabulary/common-words.ts';
import { UNIT_WORDS } from '../vocabulary/number-roles.ts';
import { CENT_WORDS, CONJUNCTION_WORDS, CURRENCY_SYMBOLS, CURRENCY_WORDS } from '../vocabulary/number-words.ts';
import { readGroup, readNumeral, skipHalf, type NumeralReading } from './read-numeral.ts';
import { scanTerms, type Reading } from './rewrite-terms.ts';
import { filterTerms, getSymbol, SUBJECT_PRIORITY, type Term } from './term.ts';

const SUBJECT_LOOKBACK_TERM_COUNT = 4;
const SLANG_THOUSAND_PATTERN = /^(pau|conto)s?$/;
const ENGLISH_DIGIT_PATTERN = /^(one|two|three|four|five|six|seven|eight|nine)$/;
/** A number after one of these is a label, so it does not continue: "dia 5 e 40 de janta". */
const LABEL_WORDS = new Set(['dia', 'km', 'br', 'aro']);

/** Whether `tail` starts its own statement, as the 12 in "almoço 35 e 12 de café" and the 2 in "54 e 2 cafés" do. */
function isSeparateGroup(terms: Term[], startIndex: number, tail: NumeralReading): boolean {
  const nextSymbol = getSymbol(terms, tail.endIndex);
  if (tail.value < 10 && terms[tail.endIndex]?.type === 'subject') return true;
  if (UNIT_WORDS.has(nextSymbol)) return nextSymbol !== 'km' && !/^(mil|k)$/.test(getSymbol(terms, startIndex));
  const prepositionIndex = tail.endIndex + (CURRENCY_WORDS.has(nextSymbol) ? 1 : 0);
  if (!PREPOSITIONS.has(getSymbol(terms, prepositionIndex))) return false;
  const subject = terms[prepositionIndex + 1];
  if (subject?.type !== 'subject' || subject.priority === SUBJECT_PRIORITY.hint) return false;
  const precedingTerms = terms.slice(Math.max(0, startIndex - SUBJECT_LOOKBACK_TERM_COUNT), startIndex);
  const precedingSubject = filterTerms(precedingTerms, 'subject').at(-1);
  const isOwnSubject =
    precedingSubject !== undefined &&
    !PREPOSITIONS.has(getSymbol(precedingTerms, precedingTerms.indexOf(precedingSubject) - 1));
  return isOwnSubject && precedingSubject.categoryId !== subject.categoryId;
}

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
    const isThousands = hasConnector && whole.value < 10 && tail.value < 1_000;
    return isThousands ? { value: whole.value * 1_000 + tail.value, endIndex: tail.endIndex } : null;
  }
  if (tail.value < 10) return null;
  if (hasConnector) return withCents;

  const isInWords = !/\d/.test(getSymbol(terms, startIndex) + getSymbol(terms, tailIndex));
  if (!isInWords || whole.value >= 100) return null;
  if (!ENGLISH_DIGIT_PATTERN.test(getSymbol(terms, startIndex))) return withCents;
  return { value: whole.value * 100 + tail.value, decimalValue: withCents.value, endIndex: tail.endIndex };
}

/** "Pau" and "conto" mean a thousand when half of one follows: "dois pau e meio". */
function readCurrencyHalf(terms: Term[], whole: NumeralReading): NumeralReading | null {
  const endIndex = skipHalf(terms, whole.endIndex);
  if (!endIndex) return null;
  const multiplier = SLANG_THOUSAND_PATTERN.test(getSymbol(terms, whole.endIndex - 1)) ? 1_000 : 1;
  return { value: (whole.value + 0.5) * multiplier, endIndex };
}

/** Nobody buys R$ 3 of diesel or hauls for R$ 3, so next to those "três pau" is 3,000. */
function isSlangThousand(terms: Term[], currencyIndex: number): boolean {
  const neighbours = terms.slice(Math.max(0, currencyIndex - 3), currencyIndex + 3);
  const subjects = filterTerms(neighbours, 'subject');
  const isLargePurchase =
    subjects.length > 0 && subjects.every(({ categoryId }) => ['fuel', 'freight'].includes(categoryId));
  return (
    isLargePurchase &&
    SLANG_THOUSAND_PATTERN.test(getSymbol(terms, currencyIndex)) &&
    getSymbol(terms, currencyIndex + 2) !== 'litro'
  );
}

function readNumber(terms: Term[], index: number): Reading | null {
  const hasPrefix = CURRENCY_SYMBOLS.has(getSymbol(terms, index));
  const startIndex = hasPrefix ? index + 1 : index;
  const numeral = readNumeral(terms, startIndex, (group) => isSeparateGroup(terms, startIndex, group));
  if (!numeral) return null;

  const skipCurrency = (reading: NumeralReading): NumeralReading => {
    const symbol = getSymbol(terms, reading.endIndex);
    const isSuffix = CURRENCY_WORDS.has(symbol) || (symbol === '$' && !readGroup(terms, reading.endIndex + 1));
    return isSuffix ? { ...reading, endIndex: reading.endIndex + 1 } : reading;
  };
  const whole = skipCurrency(numeral);
  const extended = readCurrencyHalf(terms, whole) ?? readSpokenTail(terms, startIndex, whole) ?? whole;
  const { value, decimalValue, endIndex } = skipCurrency(extended);
  const hasCurrency = hasPrefix || whole !== numeral || endIndex > extended.endIndex;
  // "Um" and "one" on their own are articles or pronouns.
  if (value === 1 && !hasCurrency && getSymbol(terms, index) !== '1') return null;
  const scale = value < 10 && isSlangThousand(terms, endIndex - 1) ? 1_000 : 1;
  return { termCount: endIndex - index, meaning: { type: 'number', value: value * scale, decimalValue, hasCurrency } };
}

/** Turns each numeral, with its currency and cents, into one `number` term. */
export function tagNumbers(terms: Term[]): Term[] {
  return scanTerms(terms, (index) => readNumber(terms, index));
}
