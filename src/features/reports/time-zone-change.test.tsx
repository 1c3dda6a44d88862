import { act, screen } from '@testing-library/react-native';
import { buildAccount } from '@test/fake-api';
import { buildEntry } from '@test/record-builders';
import { renderApp } from '@test/render-app';
import { pressControl } from '@test/user-actions';

/** 00:30 on 1 December in São Paulo, and 23:30 on 30 November in Manaus. */
const RECORDS = { entry: [buildEntry({ amountCents: 62_000, occurredAt: '2026-12-01T03:30:00.000Z' })] };

async function moveAccountToManaus({ api, getSession }) {
  api.account = buildAccount({ timeZone: 'America/Manaus' });
  // A sync reads the account again only after an interval.
  jest.setSystemTime(Date.now() + 60 * 60_000);
  await act(() => getSession().sync.syncNow());
}

it("moves the chosen month of Reports with the account's time zone", async () => {
  const app = await renderApp('/reports', { records: RECORDS });
  await pressControl(/novembro 2026/);

  await moveAccountToManaus(app);

  expect(screen.getByTestId('report-profit')).toHaveTextContent('−R$ 620,00');
});

it("moves the date filter of History with the account's time zone", async () => {
  const app = await renderApp('/history?startDate=2026-11-01&endDate=2026-11-30', { records: RECORDS });

  await moveAccountToManaus(app);

  expect(screen.getByTestId('history-total')).toHaveTextContent('−R$ 620,00');
});
