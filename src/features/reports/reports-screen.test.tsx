import { act, screen, userEvent } from '@testing-library/react-native';
import { buildClient, buildEntry, buildFinishedTrip, buildTruck } from '@test/record-builders';
import { DRIVER_ACCOUNT, PAID_ACCOUNT, renderApp } from '@test/render-app';

const RECORDS = {
  truck: [buildTruck()],
  client: [buildClient()],
  trip: [
    buildFinishedTrip({ clientId: 'client-1', freightCents: 500_000, drivenKm: 600 }),
    buildFinishedTrip({
      id: 'trip-2',
      originName: 'Santos, SP',
      destName: 'Sinop, MT',
      freightCents: 0,
      drivenKm: 400,
    }),
  ],
  entry: [
    buildEntry({ tripId: 'trip-1', amountCents: 120_000, liters: 240 }),
    buildEntry({ tripId: 'trip-2', categoryId: 'toll', amountCents: 30_000 }),
    buildEntry({ categoryId: 'food', amountCents: 4_200, occurredAt: '2026-12-20T15:00:00.000Z' }),
  ],
};

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const selectTab = (name) => userEvent.press(screen.getByRole('tab', { name }));
const renderPaidReports = (options = {}) =>
  renderApp('/reports', { account: PAID_ACCOUNT, records: RECORDS, ...options });

async function pressExport() {
  await pressButton('Exportar planilha');
  await act(() => jest.advanceTimersByTimeAsync(100));
}

it("divides the trips' expenses by their km", async () => {
  await renderApp('/reports', { records: RECORDS });

  expect(screen.getByRole('button', { name: /Custo por km: R\$\s1,50/ })).toBeOnTheScreen();
});

it('selects the month of a chart bar', async () => {
  await renderApp('/reports', { records: RECORDS });

  await pressButton(/dezembro 2026: faturamento R\$\s0,00, despesas R\$\s42,00/);

  expect(screen.getByText('Prejuízo em dezembro')).toBeOnTheScreen();
  expect(screen.getByTestId('report-profit')).toHaveTextContent('−R$ 42,00');
});

it('says that a month is empty', async () => {
  await renderApp('/reports', { records: RECORDS });

  await pressButton(/novembro 2026/);

  expect(screen.getByText('Nada lançado neste período')).toBeOnTheScreen();
});

it("opens the trips that add up to a route's profit, on the free tier", async () => {
  await renderApp('/reports', { records: RECORDS });
  await selectTab('Rotas');

  await pressButton(/Sorriso para Santos/);

  expect(screen.getByTestId('trips-profit')).toHaveTextContent('R$ 3.800,00');
  expect(screen.getByTestId('trip-card')).toHaveTextContent(/3\.800,00/);
});

it('opens the trips without a client', async () => {
  await renderPaidReports();
  await selectTab('Clientes');

  await pressButton(/Sem cliente/);

  expect(screen.getByTestId('trips-profit')).toHaveTextContent('−R$ 300,00');
});

it("shows a truck's km/L", async () => {
  await renderPaidReports();

  await selectTab('Caminhões');

  expect(screen.getByTestId('breakdown-card')).toHaveTextContent(/RTA4F21.*cerca de 2,5 km\/L/);
});

it("locks a link to a truck's trips on the free tier", async () => {
  await renderApp('/reports/trips?dimension=truck&groupKey=truck-1', { records: RECORDS });

  expect(screen.getByRole('button', { name: 'Conhecer o Pro' })).toBeOnTheScreen();
});

it("keeps a driver out of a report's trips", async () => {
  await renderApp('/reports/trips', { account: DRIVER_ACCOUNT, records: RECORDS });

  expect(screen.queryByTestId('trips-profit')).toBeNull();
});

it('offers the plan in place of the export on the free tier', async () => {
  const { services } = await renderApp('/reports', { records: RECORDS });

  await pressExport();

  expect(screen.getByText('Leve tudo para a planilha')).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

it('says that an empty period has nothing to export', async () => {
  await renderPaidReports({ records: {} });

  await pressExport();

  expect(screen.getByText('Não há lançamentos neste período para exportar.')).toBeOnTheScreen();
});

it('reports a failed export and allows another attempt', async () => {
  const { services } = await renderPaidReports();
  jest.mocked(services.sharing.shareFile).mockRejectedValue(new Error('ENOSPC'));

  await pressExport();

  expect(screen.getByText(/Não deu para gerar a planilha/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Exportar planilha' })).toBeEnabled();
});
