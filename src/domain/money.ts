import { formatNumber, MINUS_SIGN, MISSING_VALUE, NO_BREAK_SPACE, parseDecimal, SEPARATORS } from './numbers';
import type { EntryKind, Language } from './records';

const CURRENCY_PREFIX = `R$${NO_BREAK_SPACE}`;

export interface MoneyParts {
  /** Sign, symbol and reais: "−R$ 18.424". */
  whole: string;
  /** Separator and cents: ",60". */
  fraction: string;
}

function formatReais(reais: number, language: Language, maxFractionDigits: number, minFractionDigits: number): string {
  const sign = reais < 0 ? MINUS_SIGN : '';
  return sign + CURRENCY_PREFIX + formatNumber(Math.abs(reais), language, maxFractionDigits, minFractionDigits);
}

export function formatMoney(cents: number, language: Language): string {
  return formatReais(Math.round(cents) / 100, language, 2, 2);
}

/** "1.250,00", for an amount field. */
export function formatAmountInput(cents: number, language: Language): string {
  return formatNumber(cents / 100, language, 2, 2);
}

/** "+R$ 17.400,00" or "−R$ 620,00"; zero has no sign. */
export function formatSignedMoney(cents: number, language: Language): string {
  return (cents > 0 ? '+' : '') + formatMoney(cents, language);
}

/** Rounded to whole reais: "R$ 41.900". */
export function formatWholeMoney(cents: number, language: Language): string {
  return formatReais(Math.sign(cents) * Math.round(Math.abs(cents) / 100), language, 0, 0);
}

export function formatMoneyParts(cents: number, language: Language): MoneyParts {
  const text = formatMoney(cents, language);
  return { whole: text.slice(0, -3), fraction: text.slice(-3) };
}

export function formatCostPerKm(costPerKmCents: number | null, language: Language): string {
  return costPerKmCents === null ? MISSING_VALUE : formatMoney(costPerKmCents, language);
}

/** A pump price has up to three decimals: "R$ 6,159". */
export function formatUnitPrice(reais: number, language: Language): string {
  return formatReais(reais, language, 3, 2);
}

/** No symbol and no group separators, for a text field or a spreadsheet cell: "-1250,50". */
export function formatPlainAmount(cents: number, language: Language): string {
  return (cents / 100).toFixed(2).replace('.', SEPARATORS[language].decimal);
}

/** null when `text` is not an amount in whole cents. The caller checks the range. */
export function parseAmountCents(text: string): number | null {
  const reais = parseDecimal(text.replace(/^\s*r?\$/i, ''));
  if (reais === null) return null;
  const cents = Math.round(reais * 100);
  return cents / 100 === reais ? cents : null;
}

/** Positive for revenue, negative for an expense. */
export function getSignedAmountCents(entry: { kind: EntryKind; amountCents: number }): number {
  return entry.kind === 'revenue' ? entry.amountCents : -entry.amountCents;
}

export function sumAmountCents(items: readonly { amountCents: number }[]): number {
  return items.reduce((sum, item) => sum + item.amountCents, 0);
}
