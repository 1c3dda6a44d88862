import { isInPeriod, type Period } from './periods';
import type { Entry } from './records';

export interface Totals {
  revenueCents: number;
  expenseCents: number;
  profitCents: number;
}

export function sumEntries(entries: readonly Entry[]): Totals {
  let revenueCents = 0;
  let expenseCents = 0;
  for (const entry of entries) {
    if (entry.kind === 'revenue') revenueCents += entry.amountCents;
    else expenseCents += entry.amountCents;
  }
  return { revenueCents, expenseCents, profitCents: revenueCents - expenseCents };
}

/** Sums every entry dated in `period`, with or without a trip. */
export function calculatePeriodTotals(entries: readonly Entry[], period: Period): Totals {
  return sumEntries(entries.filter((entry) => isInPeriod(entry.occurredAt, period)));
}

/** 0.12 is 12% up. Measured against the size of `previous`, so a smaller loss is a rise; null when it is 0. */
export function calculateChangeFraction(current: number, previous: number): number | null {
  return previous === 0 ? null : (current - previous) / Math.abs(previous);
}
