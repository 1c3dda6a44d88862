import { screen, userEvent } from '@testing-library/react-native';
import { buildEntry, buildFinishedTrip, buildTruck } from '@test/record-builders';
import { renderApp } from '@test/render-app';

// The account is in São Paulo, three hours behind UTC.
const DECEMBER_31_AT_22_30 = '2027-01-01T01:30:00.000Z';
const JANUARY_31_AT_22_30 = '2027-02-01T01:30:00.000Z';
const FEBRUARY_1_AT_00_00 = '2027-02-01T03:00:00.000Z';

const RECORDS = {
  truck: [buildTruck()],
  trip: [buildFinishedTrip({ freightCents: 500_000 })],
  entry: [
    buildEntry({ amountCents: 900_000, occurredAt: DECEMBER_31_AT_22_30 }),
    buildEntry({ amountCents: 62_001, tripId: 'trip-1' }),
    buildEntry({ amountCents: 5_880, categoryId: 'toll', occurredAt: JANUARY_31_AT_22_30 }),
    buildEntry({ amountCents: 700_000, occurredAt: FEBRUARY_1_AT_00_00 }),
  ],
};

it.each([
  ['Home', '/', 'month-profit'],
  ['History', '/history?startDate=2027-01-01&endDate=2027-01-31', 'history-total'],
  ['Reports', '/reports', 'report-profit'],
])("counts 31 January at 22:30 in January's profit on %s", async (_screenName, url, testID) => {
  await renderApp(url, { records: RECORDS });

  expect(screen.getByTestId(testID)).toHaveTextContent(/^\+?R\$ 4\.321,19$/);
});

it.each([
  ['/', /Despesas: R\$\s678,81/, '−R$ 678,81'],
  ['/reports', /Lucro em janeiro: R\$\s4\.321,19/, '+R$ 4.321,19'],
  ['/reports', /Faturamento: R\$\s5\.000,00/, '+R$ 5.000,00'],
  ['/reports', /Despesas: R\$\s678,81/, '−R$ 678,81'],
  ['/reports', /Pedágio/, '−R$ 58,80'],
])('opens from %s the entries that add up to %s', async (url, figureName, expectedTotal) => {
  await renderApp(url, { records: RECORDS });

  await userEvent.press(screen.getByRole('button', { name: figureName }));

  expect(screen.getByTestId('history-total')).toHaveTextContent(expectedTotal);
});

it.each(['/', '/reports'])('compares a month in progress with the same days of the previous one on %s', async (url) => {
  const decemberEntry = buildEntry({ amountCents: 432_119, occurredAt: '2026-12-11T15:00:00.000Z' });

  await renderApp(url, { records: { ...RECORDS, entry: [...RECORDS.entry, decemberEntry] } });

  expect(screen.getByText('200% vs dez')).toBeOnTheScreen();
});
