import { createCustomPeriod, createMonthPeriod, getComparisonPeriod, getPreviousPeriod, isInPeriod } from './periods';

const TIME_ZONE = 'America/Sao_Paulo';

it("bounds a month in the account's time zone", () => {
  expect(createMonthPeriod('2028-02', TIME_ZONE)).toEqual({
    monthKey: '2028-02',
    startDate: '2028-02-01',
    endDate: '2028-02-29',
    start: '2028-02-01T03:00:00.000Z',
    end: '2028-03-01T03:00:00.000Z',
  });
});

it.each([
  ['2027-01-05T02:59:59.999Z', false],
  ['2027-01-05T03:00:00.000Z', true],
  ['2027-01-11T02:59:59.999Z', true],
  ['2027-01-11T03:00:00.000Z', false],
])('includes the first and last day of a custom period whole: %s is %s', (timestamp, isExpected) => {
  expect(isInPeriod(timestamp, createCustomPeriod('2027-01-05', '2027-01-10', TIME_ZONE))).toBe(isExpected);
});

it('accepts the days of a custom period in reverse order', () => {
  expect(createCustomPeriod('2027-01-10', '2027-01-05', TIME_ZONE).startDate).toBe('2027-01-05');
});

it('precedes January with December', () => {
  expect(getPreviousPeriod(createMonthPeriod('2027-01', TIME_ZONE), TIME_ZONE).monthKey).toBe('2026-12');
});

it('precedes a custom period with as many days', () => {
  const previousPeriod = getPreviousPeriod(createCustomPeriod('2027-01-05', '2027-01-10', TIME_ZONE), TIME_ZONE);
  expect(previousPeriod).toMatchObject({ startDate: '2026-12-30', endDate: '2027-01-04' });
});

it.each([
  ['2027-01-01', '2027-01-31', '2027-01-11', ['2026-12-01', '2026-12-11']],
  ['2027-03-01', '2027-03-31', '2027-03-31', ['2027-02-01', '2027-02-28']],
  ['2027-01-01', '2027-01-31', '2027-02-05', ['2026-12-01', '2026-12-31']],
  ['2027-01-01', '2027-12-31', '2027-01-11', ['2026-01-01', '2026-01-11']],
  ['2029-01-01', '2029-12-31', '2030-01-11', ['2028-01-01', '2028-12-31']],
])('compares %s to %s, on %s, with %j', (startDate, endDate, todayKey, expectedDates) => {
  const period = getComparisonPeriod(createCustomPeriod(startDate, endDate, TIME_ZONE), todayKey, TIME_ZONE);
  expect([period.startDate, period.endDate]).toEqual(expectedDates);
});
