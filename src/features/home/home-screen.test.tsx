import { screen } from 'expo-router/testing-library';
import { openRoute, pressControl, typeText } from '@test/user-actions';
import { createErrorResponse } from '@test/fake-api';
import {
  buildActiveTrip,
  buildCashAdvance,
  buildEntry,
  buildFinishedTrip,
  buildFreightEntry,
  buildPayment,
  buildTrip,
  buildTruck,
} from '@test/record-builders';
import { DRIVER_ACCOUNT, renderApp } from '@test/render-app';

describe('first steps', () => {
  it.each([
    ['Cadastrar caminhão', {}],
    ['Criar viagem', { truck: [buildTruck()] }],
    ['Abrir o assistente', { truck: [buildTruck()], trip: [buildActiveTrip()] }],
  ])('offers "%s" as the next step', async (name, records) => {
    await renderApp('/', { records });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('ends after the first expense', async () => {
    await renderApp('/', { records: { truck: [buildTruck()], trip: [buildActiveTrip()], entry: [buildEntry()] } });

    expect(screen.queryByText('Lance um gasto')).toBeNull();
  });

  it('allows an entry without a truck', async () => {
    await renderApp('/');

    await pressControl('Lançar um gasto sem viagem');

    expect(screen).toHavePathname('/entries/new');
  });
});

describe('month', () => {
  const entry = [
    buildFreightEntry({ amountCents: 150_000, occurredAt: '2027-01-05T12:00:00.000Z' }),
    buildEntry({ amountCents: 30_000, occurredAt: '2027-01-06T12:00:00.000Z' }),
    buildFreightEntry({ amountCents: 100_000, occurredAt: '2026-12-11T12:00:00.000Z' }),
    buildFreightEntry({ amountCents: 900_000, occurredAt: '2026-12-12T12:00:00.000Z' }),
  ];

  it("shows the profit of this month's entries", async () => {
    await renderApp('/', { records: { entry } });

    expect(screen.getByTestId('month-profit')).toHaveTextContent('R$ 1.200,00');
  });

  it('compares with the same days of the previous month', async () => {
    await renderApp('/', { records: { entry } });

    expect(screen.getByText('20% vs dez')).toBeOnTheScreen();
  });

  it("opens the month's expenses in History", async () => {
    await renderApp('/', { records: { entry } });

    await pressControl(/^Despesas/);

    expect(screen.getAllByTestId('entry-row')).toHaveLength(1);
  });

  it('clears the filters of History on See all', async () => {
    await renderApp('/', { records: { entry } });
    await pressControl(/^Despesas/);
    await openRoute('/');

    await pressControl('Ver todos');

    expect(screen.getAllByTestId('entry-row')).toHaveLength(4);
  });
});

describe('trips', () => {
  it('shows every active trip', async () => {
    const trip = ['a', 'b', 'c'].map((id) => buildActiveTrip({ id, driverId: id }));
    await renderApp('/', { records: { trip: [...trip, buildTrip()] } });

    expect(screen.getAllByTestId('trip-card')).toHaveLength(3);
  });

  it('links to the active trips beyond the first eight', async () => {
    const trip = Array.from({ length: 11 }, (_, index) => buildActiveTrip({ id: `trip-${index}` }));
    await renderApp('/', { records: { trip } });

    expect(screen.getByRole('button', { name: 'Ver mais 3 viagens' })).toBeOnTheScreen();
  });

  it('shows the earliest planned trip when none is active', async () => {
    const trip = [
      buildTrip({ id: 'undated', plannedStartAt: null }),
      buildTrip({ id: 'later', plannedStartAt: '2027-01-20T12:00:00.000Z' }),
      buildTrip({ id: 'next', plannedStartAt: '2027-01-12T12:00:00.000Z', destName: 'Sinop, MT' }),
    ];
    await renderApp('/', { records: { trip } });

    expect(screen.getByTestId('trip-card')).toHaveTextContent(/Sinop/);
  });
});

it('saves an expense after the first sync failed', async () => {
  const handlers = { 'GET /sync': () => createErrorResponse(503, 'service_unavailable') };
  const { getSession } = await renderApp('/', { handlers });
  await pressControl('Novo lançamento');
  await typeText('Valor', '58,80');
  await pressControl('Pedágio', 'radio');

  await pressControl('Salvar');

  expect(getSession().records.listEntries()).toMatchObject([{ categoryId: 'toll', amountCents: 5880 }]);
});

it('lists the latest five entries', async () => {
  await renderApp('/', { records: { entry: Array.from({ length: 7 }, () => buildEntry()) } });

  expect(screen.getAllByTestId('entry-row')).toHaveLength(5);
});

it('hides the amount to receive once every trip is paid', async () => {
  await renderApp('/', { records: { trip: [buildFinishedTrip()], payment: [buildPayment({ amountCents: 500_000 })] } });

  expect(screen.queryByText('A receber')).toBeNull();
});

describe('driver', () => {
  it.each(['Cadastros', /A receber/])('has no %s button', async (name) => {
    await renderApp('/', { account: DRIVER_ACCOUNT, records: { trip: [buildFinishedTrip()] } });

    expect(screen.queryByRole('button', { name })).toBeNull();
  });

  it("opens a settlement that includes an earlier month's items", async () => {
    const cashAdvance = [buildCashAdvance({ amountCents: 50_000, paidAt: '2026-11-20T12:00:00.000Z' })];
    await renderApp('/', { account: DRIVER_ACCOUNT, records: { cashAdvance } });

    await pressControl(/Meu acerto/);

    expect(screen.getByTestId('settlement-due')).toHaveTextContent('R$ 500,00');
  });
});
