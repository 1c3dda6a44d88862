import { addMonthsToKey } from './calendar';
import {
  calculateChangeFraction,
  calculatePeriodTotals,
  filterEntriesByPeriod,
  sumEntries,
  type Totals,
} from './period-totals';
import { createMonthPeriod, getPreviousPeriod, type Period } from './periods';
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
  previousTotals: Totals;
  profitChangeFraction: number | null;
}

export interface MonthTotals extends Totals {
  monthKey: string;
}

function sumExpensesByCategory(entries: readonly Entry[], expenseCents: number): CategoryTotal[] {
  const centsByCategoryId = new Map<string, number>();
  for (const { kind, categoryId, amountCents } of entries) {
    if (kind === 'expense') centsByCategoryId.set(categoryId, (centsByCategoryId.get(categoryId) ?? 0) + amountCents);
  }
  return [...centsByCategoryId]
    .map(([categoryId, amountCents]) => ({ categoryId, amountCents, fraction: amountCents / expenseCents }))
    .sort((a, b) => b.amountCents - a.amountCents);
}

export function calculateReportSummary(entries: readonly Entry[], period: Period, timeZone: string): ReportSummary {
  const periodEntries = filterEntriesByPeriod(entries, period);
  const totals = sumEntries(periodEntries);
  const previousTotals = calculatePeriodTotals(entries, getPreviousPeriod(period, timeZone));
  return {
    ...totals,
    entryCount: periodEntries.length,
    expenseCategories: sumExpensesByCategory(periodEntries, totals.expenseCents),
    previousTotals,
    profitChangeFraction: calculateChangeFraction(totals.profitCents, previousTotals.profitCents),
  };
}

/**
 * The chart's months, oldest first: the latest six while they include `period`, so that the bars stay in place when
 * one is selected; otherwise six to twelve that end with `period`.
 */
export function listChartMonthKeys(period: Period, currentMonthKey: string): string[] {
  const firstMonthKey = period.startDate.slice(0, 7);
  const lastMonthKey = period.endDate.slice(0, 7);
  const isRecent =
    lastMonthKey <= currentMonthKey && firstMonthKey > addMonthsToKey(currentMonthKey, -MIN_CHART_MONTH_COUNT);
  return Array.from({ length: MAX_CHART_MONTH_COUNT }, (_, age) =>
    addMonthsToKey(isRecent ? currentMonthKey : lastMonthKey, -age),
  )
    .filter((monthKey, age) => age < MIN_CHART_MONTH_COUNT || monthKey >= firstMonthKey)
    .reverse();
}

/** The totals of each whole month, in one pass over `entries`. `monthKeys` are oldest first. */
export function calculateMonthlySeries(
  entries: readonly Entry[],
  monthKeys: readonly string[],
  timeZone: string,
): MonthTotals[] {
  const months = monthKeys.map((monthKey) => {
    const { start, end } = createMonthPeriod(monthKey, timeZone);
    return { monthKey, start, end, entries: [] as Entry[] };
  });
  const seriesStart = months[0]?.start ?? '';
  let month = months[0];
  for (const entry of entries) {
    const { occurredAt } = entry;
    if (occurredAt < seriesStart) continue;
    // Neighbouring entries are usually of the same month.
    if (!month || occurredAt < month.start || occurredAt >= month.end) {
      month = months.find(({ start, end }) => occurredAt < end && occurredAt >= start);
    }
    month?.entries.push(entry);
  }
  return months.map(({ monthKey, entries: monthEntries }) => ({ monthKey, ...sumEntries(monthEntries) }));
}
