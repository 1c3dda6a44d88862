import { addMonthsToKey } from './calendar';
import { sliceEntriesByPeriod } from './entry-order';
import { sumEntries, type Totals } from './period-totals';
import { createMonthPeriod, type Period } from './periods';
import type { Entry } from './records';

const MIN_CHART_MONTH_COUNT = 6;
const MAX_CHART_MONTH_COUNT = 12;

export interface CategoryTotal {
  categoryId: string;
  amountCents: number;
  /** The share of the period's expenses, from 0 to 1. */
  fraction: number;
}

export interface ReportSummary extends Totals {
  entryCount: number;
  /** Largest first. They add up to `expenseCents`. */
  expenseCategories: CategoryTotal[];
}

export interface MonthTotals extends Totals {
  monthKey: string;
}

function sumExpensesByCategory(entries: readonly Entry[], expenseCents: number): CategoryTotal[] {
  const totalsByCategoryId = new Map<string, { categoryId: string; amountCents: number }>();
  for (const { kind, categoryId, amountCents } of entries) {
    if (kind !== 'expense') continue;
    const total = totalsByCategoryId.get(categoryId);
    if (total) total.amountCents += amountCents;
    else totalsByCategoryId.set(categoryId, { categoryId, amountCents });
  }
  return [...totalsByCategoryId.values()]
    .map((total) => ({ ...total, fraction: total.amountCents / expenseCents }))
    .sort((a, b) => b.amountCents - a.amountCents);
}

/** `sortedEntries` are newest first. */
export function calculateReportSummary(sortedEntries: readonly Entry[], period: Period): ReportSummary {
  const periodEntries = sliceEntriesByPeriod(sortedEntries, period);
  const totals = sumEntries(periodEntries);
  return {
    ...totals,
    entryCount: periodEntries.length,
    expenseCategories: sumExpensesByCategory(periodEntries, totals.expenseCents),
  };
}

/**
 * The chart's months, oldest first: the latest six while they include `period`, so that the bars stay in place when
 * one is selected; otherwise six to twelve that end with `period`, or with the current month inside it.
 */
export function listChartMonthKeys(period: Period, currentMonthKey: string): string[] {
  const firstMonthKey = period.startDate.slice(0, 7);
  const endMonthKey = period.endDate.slice(0, 7);
  const hasFutureMonths = firstMonthKey <= currentMonthKey && endMonthKey > currentMonthKey;
  const lastMonthKey = hasFutureMonths ? currentMonthKey : endMonthKey;
  const isRecent =
    lastMonthKey <= currentMonthKey && firstMonthKey > addMonthsToKey(currentMonthKey, -MIN_CHART_MONTH_COUNT);
  return Array.from({ length: MAX_CHART_MONTH_COUNT }, (_, age) =>
    addMonthsToKey(isRecent ? currentMonthKey : lastMonthKey, -age),
  )
    .filter((monthKey, age) => age < MIN_CHART_MONTH_COUNT || monthKey >= firstMonthKey)
    .reverse();
}

/** The totals of each whole month. `sortedEntries` are newest first. */
export function calculateMonthlySeries(
  sortedEntries: readonly Entry[],
  monthKeys: readonly string[],
  timeZone: string,
): MonthTotals[] {
  return monthKeys.map((monthKey) => ({
    monthKey,
    ...sumEntries(sliceEntriesByPeriod(sortedEntries, createMonthPeriod(monthKey, timeZone))),
  }));
}
