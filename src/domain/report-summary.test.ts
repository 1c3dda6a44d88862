import { buildEntry, buildFreightEntry, sortNewestFirst } from '@test/record-builders';
import { createCustomPeriod, createMonthPeriod } from './periods';
import { calculateMonthlySeries, calculateReportSummary, listChartMonthKeys } from './report-summary';

const TIME_ZONE = 'America/Sao_Paulo';
const DECEMBER_TIMESTAMP = '2027-01-01T01:30:00.000Z';
const summarizeJanuary = (entries) =>
  calculateReportSummary(sortNewestFirst(entries), createMonthPeriod('2027-01', TIME_ZONE));

it('lists expense categories largest first, with their shares', () => {
  const entries = [
    buildEntry({ categoryId: 'toll', amountCents: 100 }),
    buildEntry({ amountCents: 300 }),
    buildFreightEntry(),
  ];
  expect(summarizeJanuary(entries).expenseCategories).toEqual([
    { categoryId: 'fuel', amountCents: 300, fraction: 0.75 },
    { categoryId: 'toll', amountCents: 100, fraction: 0.25 },
  ]);
});

it('totals each month of a series, empty ones included', () => {
  const entries = [
    buildEntry({ amountCents: 1 }),
    buildEntry({ amountCents: 20, occurredAt: DECEMBER_TIMESTAMP }),
    buildEntry({ amountCents: 300, occurredAt: '2027-03-05T12:00:00.000Z' }),
  ];
  const series = calculateMonthlySeries(sortNewestFirst(entries), ['2026-11', '2026-12', '2027-01'], TIME_ZONE);
  expect(series.map(({ expenseCents }) => expenseCents)).toEqual([0, 20, 1]);
});

it.each([
  ['2026-10-01', '2026-10-31', ['2026-08', '2027-01']],
  ['2026-07-01', '2026-07-31', ['2026-02', '2026-07']],
  ['2026-03-15', '2026-12-10', ['2026-03', '2026-12']],
  ['2027-01-01', '2027-12-31', ['2026-08', '2027-01']],
  ['2026-05-01', '2027-04-30', ['2026-05', '2027-01']],
  ['2027-02-01', '2027-02-28', ['2026-09', '2027-02']],
  ['2020-01-01', '2027-01-10', ['2026-02', '2027-01']],
])('charts %s to %s over the months %j', (startDate, endDate, expectedRange) => {
  const monthKeys = listChartMonthKeys(createCustomPeriod(startDate, endDate, TIME_ZONE), '2027-01');
  expect([monthKeys[0], monthKeys.at(-1)]).toEqual(expectedRange);
});
