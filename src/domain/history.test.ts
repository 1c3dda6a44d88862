import { buildEntry, buildFreightEntry, sortNewestFirst } from '@test/record-builders';
import { filterEntries, groupEntriesByDay } from './history';
import { createMonthPeriod } from './periods';

const TIME_ZONE = 'America/Sao_Paulo';
const entries = [
  buildEntry({ id: 'fuel', tripId: 'trip-1', amountCents: 100, occurredAt: '2027-02-01T02:59:00.000Z' }),
  buildEntry({ id: 'toll', categoryId: 'toll', amountCents: 20, occurredAt: '2027-02-01T03:00:00.000Z' }),
  buildFreightEntry({ id: 'freight', tripId: 'trip-1', amountCents: 500, occurredAt: '2027-01-31T12:00:00.000Z' }),
];

it.each([
  [{}, ['fuel', 'toll', 'freight']],
  [{ tripId: 'trip-1' }, ['fuel', 'freight']],
  [{ categoryId: 'toll' }, ['toll']],
  [{ tripId: 'trip-1', kind: 'expense' }, ['fuel']],
  [{ period: createMonthPeriod('2027-02', TIME_ZONE) }, ['toll']],
])('filters by %j', (filters, expectedIds) => {
  expect(filterEntries(entries, filters).map(({ id }) => id)).toEqual(expectedIds);
});

it("groups entries by the account's days, newest first, with net totals", () => {
  expect(groupEntriesByDay(sortNewestFirst(entries), TIME_ZONE)).toMatchObject([
    { dayKey: '2027-02-01', totalCents: -20, entries: [{ id: 'toll' }] },
    { dayKey: '2027-01-31', totalCents: 400, entries: [{ id: 'fuel' }, { id: 'freight' }] },
  ]);
});

it('completes the day in which the entry limit falls', () => {
  const olderEntry = buildEntry({ occurredAt: '2027-01-30T12:00:00.000Z' });
  const groups = groupEntriesByDay(sortNewestFirst([...entries, olderEntry]), TIME_ZONE, 2);
  expect(groups.map(({ totalCents }) => totalCents)).toEqual([-20, 400]);
});
