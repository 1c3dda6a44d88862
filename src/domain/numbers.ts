import type { Language } from './records';

// Formatted by hand: Hermes's Intl.NumberFormat differs between Android and iOS, and emits U+202F, which Outfit lacks.

export const MINUS_SIGN = '\u2212';
export const NO_BREAK_SPACE = '\u00a0';
/** Shown in place of a ratio whose divisor is unknown. */
export const MISSING_VALUE = '—';

export const SEPARATORS: Record<Language, { decimal: string; group: string }> = {
  'pt-BR': { decimal: ',', group: '.' },
  en: { decimal: '.', group: ',' },
};

const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*$/;
const DECIMAL_NUMBER = /^(.*?)(?:([.,])(\d*))?$/;

export function formatNumber(value: number, language: Language, maxFractionDigits = 0, minFractionDigits = 0): string {
  const { decimal, group } = SEPARATORS[language];
  const [integerDigits = '', allFractionDigits = ''] = Math.abs(value).toFixed(maxFractionDigits).split('.');
  const fractionDigits = allFractionDigits.replace(/0+$/, '').padEnd(minFractionDigits, '0');
  const text = integerDigits.replace(/\B(?=(\d{3})+$)/g, group) + (fractionDigits && decimal + fractionDigits);
  return value < 0 && /[1-9]/.test(text) ? MINUS_SIGN + text : text;
}

/** The value of a text field: no group separators, so that `parseDecimal` reads it back. */
export function formatDecimalInput(value: number | null, language: Language): string {
  return value === null ? '' : String(value).replace('.', SEPARATORS[language].decimal);
}

export function formatKm(km: number, language: Language): string {
  return `${formatNumber(km, language)}${NO_BREAK_SPACE}km`;
}

export function formatLiters(liters: number, language: Language): string {
  return `${formatNumber(liters, language, 2)}${NO_BREAK_SPACE}L`;
}

export function formatKmPerLiter(kmPerLiter: number | null, language: Language): string {
  return kmPerLiter === null ? MISSING_VALUE : `${formatNumber(kmPerLiter, language, 2, 1)}${NO_BREAK_SPACE}km/L`;
}

/** `fraction` 0.62 is "62%". */
export function formatPercent(fraction: number, language: Language, maxFractionDigits = 0): string {
  return `${formatNumber(fraction * 100, language, maxFractionDigits)}%`;
}

/**
 * Reads a non-negative number with either decimal separator; null when `text` is not one.
 * "1.200" is ambiguous: it is 1200, unless that exceeds `maxValue`. So "6,159" is 6.159 as a price per litre.
 */
export function parseDecimal(text: string, maxValue = Infinity): number | null {
  const compactText = text.replace(/\s/g, '');
  if (!/\d/.test(compactText)) return null;

  if (GROUPED_INTEGER.test(compactText)) {
    const groups = compactText.split(/[.,]/);
    const integer = Number(groups.join(''));
    if (groups.length > 2 || integer <= maxValue) return integer;
  }

  const [, integerText = '', separator, fractionDigits = ''] = DECIMAL_NUMBER.exec(compactText) ?? [];
  const isGrouped = GROUPED_INTEGER.test(integerText) && !(separator && integerText.includes(separator));
  if (!isGrouped && !/^\d*$/.test(integerText)) return null;
  return Number(`0${integerText.replace(/[.,]/g, '')}.${fractionDigits}`);
}
