import { eachMonthOfInterval, format, set, subMonths } from 'date-fns';
import { createEntry, type DemoRecord, type EntryFields } from './demo-records.ts';
import { HISTORY_MONTH_COUNT } from './trip-schedule.ts';

export type MonthlyExpense = EntryFields & { dayOfMonth: number };

/** Gives the first instant of each month of the history, the current one included. */
export function listHistoryMonths(now: Date): Date[] {
  return eachMonthOfInterval({ start: subMonths(now, HISTORY_MONTH_COUNT), end: now });
}

/** Fixed costs that belong to no trip. */
export function createMonthlyExpenses(expenses: MonthlyExpense[], now: Date): DemoRecord<'entry'>[] {
  return listHistoryMonths(now).flatMap((month) =>
    expenses.flatMap(({ dayOfMonth, ...fields }) => {
      const paidAt = set(month, { date: dayOfMonth, hours: 9 });
      return paidAt > now ? [] : [createEntry(`monthly-${format(paidAt, 'yyyy-MM-dd')}`, paidAt, fields)];
    }),
  );
}
