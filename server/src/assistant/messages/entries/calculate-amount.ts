import { maxBy, sumBy } from 'es-toolkit';
import { compilePattern, matchesPattern } from '../terms/rewrite-terms.ts';
import { filterTerms, type Numeral, type Term } from '../terms/term.ts';

const HALF_OF_FREIGHT = compilePattern(String.raw`(?:metade do|half(?: of)? the) <freight:\S+>`);

/** Rounds half up. `toPrecision` first removes the binary error that would turn 100.5 into 100.4999. */
function convertToCents(value: number): number {
  return Math.round(Number((value * 100).toPrecision(13)));
}

function multiplyUnitPrice(terms: Term[]): number | undefined {
  const [price] = filterTerms(terms, 'literPrice', 'unitPrice');
  if (!price) return undefined;
  const quantities = filterTerms(terms, 'quantity');
  const quantity =
    filterTerms(terms, 'liters')[0] ?? quantities.findLast(({ start }) => start < price.start) ?? quantities[0];
  if (quantity) return quantity.value * price.value;
  return price.type === 'unitPrice' ? price.value : undefined;
}

function sumPartialAmounts(terms: Term[]): number | undefined {
  const parts = filterTerms(terms, 'partialAmount');
  return parts.length > 0 ? sumBy(parts, ({ value }) => value) : undefined;
}

function subtractChange(terms: Term[]): number | undefined {
  const [tendered] = filterTerms(terms, 'tendered');
  const [change] = filterTerms(terms, 'change');
  return tendered && change && tendered.value > change.value ? tendered.value - change.value : undefined;
}

/** "70% do frete de 10 mil" is a share of the only amount stated. */
function readFallbackAmount(terms: Term[]): number | undefined {
  const fallback = maxBy(filterTerms(terms, 'fallbackAmount'), ({ value }) => value);
  const [percentage] = filterTerms(terms, 'percentage');
  if (!fallback) return undefined;
  if (percentage) return (fallback.value * percentage.value) / 100;
  return matchesPattern(terms, HALF_OF_FREIGHT) ? fallback.value / 2 : fallback.value;
}

/** Speech drops a repeated "mil": in "frete de 10 mil, recebi 7" the 7 is 7,000. */
function restoreThousands({ value, hasCurrency }: Numeral, terms: Term[]): number {
  const isPartOfThousands = filterTerms(terms, 'fallbackAmount').some(
    (whole) => /mil|k/i.test(whole.source) && whole.value >= value * 1_000,
  );
  return isPartOfThousands && !hasCurrency ? value * 1_000 : value;
}

/** A stated amount wins over quantity × price. `terms` hold one purchase, so repeated amounts are equal. */
export function calculateAmountCents(terms: Term[]): number | null {
  const stated = filterTerms(terms, 'amount').at(-1);
  const value =
    (stated && restoreThousands(stated, terms)) ??
    sumPartialAmounts(terms) ??
    multiplyUnitPrice(terms) ??
    subtractChange(terms) ??
    readFallbackAmount(terms);
  return value === undefined ? null : convertToCents(value);
}
