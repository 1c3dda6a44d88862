import { formatAmountInput, formatMoneyParts, parseAmountCents } from '@/domain/money';
import { SEPARATORS } from '@/domain/numbers';
import type { Language } from '@/domain/records';

/** Grouped reais keep their cents: deleting the last digit of "1.250" would read as R$ 1,25. */
export function formatAmountText(cents: number | null, language: Language): string {
  if (cents === null) return '';
  const { decimal, group } = SEPARATORS[language];
  const text = formatAmountInput(cents, language);
  return text.includes(group) ? text : text.replace(`${decimal}00`, '');
}

/** What completes `text` to two decimals: ",00" after "620", and "0" after "87,3". */
export function getImpliedCents(text: string, language: Language): string {
  const typedCents = /[.,](\d{0,2})$/.exec(text)?.[1];
  if (typedCents !== undefined) return '0'.repeat(2 - typedCents.length);
  return text === '' || parseAmountCents(text) !== null ? formatMoneyParts(0, language).fraction : '';
}
