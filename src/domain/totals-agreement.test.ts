import fc from 'fast-check';
import { parse } from 'papaparse';
import { buildCsvOptions } from '@test/csv-options';
import { buildEntry, sortNewestFirst } from '@test/record-builders';
import { addDaysToKey } from './calendar';
import { createEntriesCsv } from './entries-csv';
import { filterEntries, groupEntriesByDay } from './history';
import { sumAmountCents } from './money';
import { calculatePeriodTotals } from './period-totals';
import { createCustomPeriod, createMonthPeriod } from './periods';
import { calculateMonthlySeries, calculateReportSummary } from './report-summary';

const HOUR_MS = 3_600_000;
const dayKeyArbitrary = fc.nat(90).map((dayCount) => addDaysToKey('2027-01-01', dayCount));
// On or just before a whole hour of the UTC night, where the Brazilian days change.
const timestampArbitrary = fc
  .tuple(dayKeyArbitrary, fc.nat(6), fc.nat(1))
  .map(([dayKey, hour, earlyMs]) => new Date(Date.parse(dayKey) + hour * HOUR_MS - earlyMs).toISOString());
const entryArbitrary = fc.record({
  kind: fc.constantFrom('expense', 'revenue'),
  categoryId: fc.constantFrom('freight', 'fuel', 'toll', 'category-1'),
  amountCents: fc.integer({ min: 1, max: 100_000_000 }),
  occurredAt: timestampArbitrary,
  note: fc.string({ unit: fc.constantFrom('a', 'ã', ';', ',', '"', '\n', '=', '-') }),
});
const scenarioArbitrary = fc
  .record({
    entries: fc.array(entryArbitrary.map(buildEntry), { maxLength: 60, size: 'max' }).map(sortNewestFirst),
    days: fc.tuple(dayKeyArbitrary, dayKeyArbitrary),
    timeZone: fc.constantFrom('America/Sao_Paulo', 'America/Rio_Branco', 'America/New_York'),
    language: fc.constantFrom('pt-BR', 'en'),
  })
  .map((scenario) => ({ ...scenario, period: createCustomPeriod(...scenario.days, scenario.timeZone) }));

const assertForAllScenarios = (check) => fc.assert(fc.property(scenarioArbitrary, check), { seed: 6, numRuns: 100 });

function sumCsvCents(csv, language) {
  const rows = parse(csv, { header: true, delimiter: language === 'en' ? ',' : ';', newline: '\r\n' }).data;
  return rows.reduce((sum, row) => sum + Number(row.amount.replace(/[.,]/, '')), 0);
}

it('gives one profit on Home, in History, in the report and in the CSV', () => {
  assertForAllScenarios(({ entries, period, timeZone, language }) => {
    const historyEntries = filterEntries(entries, { period });
    const dayGroups = groupEntriesByDay(historyEntries, timeZone);
    const csv = createEntriesCsv(historyEntries, buildCsvOptions(language, { timeZone }));

    const { profitCents } = calculatePeriodTotals(entries, period);

    expect(dayGroups.reduce((sum, group) => sum + group.totalCents, 0)).toBe(profitCents);
    expect(calculateReportSummary(entries, period).profitCents).toBe(profitCents);
    expect(sumCsvCents(csv, language)).toBe(profitCents);
  });
});

it('adds the categories up to the expenses', () => {
  assertForAllScenarios(({ entries, period }) => {
    const summary = calculateReportSummary(entries, period);
    expect(sumAmountCents(summary.expenseCategories)).toBe(summary.expenseCents);
  });
});

it("includes exactly the entries whose local date is one of the period's days", () => {
  assertForAllScenarios(({ entries, period, timeZone }) => {
    const isoDateFormat = new Intl.DateTimeFormat('sv', { timeZone });
    const expectedEntries = entries.filter(({ occurredAt }) => {
      const dayKey = isoDateFormat.format(new Date(occurredAt));
      return dayKey >= period.startDate && dayKey <= period.endDate;
    });
    expect(filterEntries(entries, { period })).toEqual(expectedEntries);
  });
});

it("gives each chart bar its month's totals", () => {
  assertForAllScenarios(({ entries, timeZone }) => {
    for (const month of calculateMonthlySeries(entries, ['2027-01', '2027-02'], timeZone)) {
      expect(month).toMatchObject(calculatePeriodTotals(entries, createMonthPeriod(month.monthKey, timeZone)));
    }
  });
});
