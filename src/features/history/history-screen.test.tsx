import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildEntry, buildFinishedTrip, buildTruck } from '@test/record-builders';
import { renderApp } from '@test/render-app';

const RECORDS = {
  truck: [buildTruck()],
  trip: [buildFinishedTrip({ freightCents: 500_000 })],
  entry: [
    buildEntry({ tripId: 'trip-1', amountCents: 62_000 }),
    buildEntry({ categoryId: 'toll', amountCents: 5_880 }),
    buildEntry({ categoryId: 'food', amountCents: 4_200, occurredAt: '2026-12-20T15:00:00.000Z' }),
  ],
};

const getTotal = () => screen.getByTestId('history-total');
const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const selectTab = (name) => userEvent.press(screen.getByRole('tab', { name }));
const followLink = (url) => act(() => router.navigate(url));

async function typeQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await act(() => jest.advanceTimersByTimeAsync(200));
}

it('totals each day in its header', async () => {
  await renderApp('/history', { records: RECORDS });

  expect(screen.getByRole('heading', { name: /Hoje/ })).toHaveTextContent(/−R\$ 678,80/);
});

it('counts and totals what the search shows', async () => {
  await renderApp('/history', { records: RECORDS });

  await typeQuery('pedajio');

  expect(getTotal()).toHaveTextContent('−R$ 58,80');
  expect(screen.getByText('1 lançamento')).toBeOnTheScreen();
});

it('filters by trip', async () => {
  await renderApp('/history', { records: RECORDS });

  await pressButton('Viagem');
  await userEvent.press(screen.getByText('Sorriso → Santos'));

  expect(getTotal()).toHaveTextContent('+R$ 4.380,00');
});

it('filters by a month of the previous year', async () => {
  await renderApp('/history', { records: RECORDS });

  await pressButton('Data');
  await pressButton('Ano anterior');
  await pressButton('dezembro 2026');

  expect(getTotal()).toHaveTextContent('−R$ 42,00');
});

it('offers to remove the filters that hide a match', async () => {
  await renderApp('/history?kind=revenue', { records: RECORDS });
  await typeQuery('pedagio');

  await pressButton('Tirar os filtros');

  expect(getTotal()).toHaveTextContent('−R$ 58,80');
});

it('replaces the search and the filters when the same link is followed again', async () => {
  await renderApp('/', { records: RECORDS });
  followLink('/history?kind=revenue');
  await pressButton('Tirar o filtro Receitas');
  await typeQuery('pedagio');
  followLink('/');

  followLink('/history?kind=revenue');

  expect(getTotal()).toHaveTextContent('+R$ 5.000,00');
});

it('shows every entry after a link without params', async () => {
  await renderApp('/history?kind=revenue', { records: RECORDS });
  await selectTab('Início');

  followLink('/history');

  expect(screen.getByText('4 lançamentos')).toBeOnTheScreen();
});

it('keeps the filters across a change of tab', async () => {
  await renderApp('/history?kind=revenue', { records: RECORDS });

  await selectTab('Início');
  await selectTab('Histórico');

  expect(getTotal()).toHaveTextContent('+R$ 5.000,00');
});

it('keeps the search after a visit to an entry', async () => {
  await renderApp('/', { records: RECORDS });
  followLink('/history?kind=expense');
  await typeQuery('pedagio');

  await userEvent.press(screen.getByTestId('entry-row'));
  await pressButton('Fechar');

  expect(getTotal()).toHaveTextContent('−R$ 58,80');
});

it('ignores params that are not valid', async () => {
  await renderApp('/history?startDate=2027-02-30&endDate=ontem&kind=loan', { records: RECORDS });

  expect(screen.getByText('4 lançamentos')).toBeOnTheScreen();
});

it('invites the first entry when there is none', async () => {
  await renderApp('/history');

  expect(screen.getByRole('button', { name: 'Fazer um lançamento' })).toBeOnTheScreen();
});
