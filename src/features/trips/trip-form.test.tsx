import { act, fireEvent, screen } from '@testing-library/react-native';
import { openRoute, pressControl, typeText } from '@test/user-actions';
import {
  buildActiveTrip,
  buildClient,
  buildEntry,
  buildFinishedTrip,
  buildTrip,
  buildTruck,
} from '@test/record-builders';
import { renderApp } from '@test/render-app';

const ROUTE = {
  routeGeometry: {
    type: 'LineString' as const,
    coordinates: [
      [-55.72, -12.54],
      [-46.33, -23.96],
    ],
  },
  routeKm: 1000,
  routeSource: 'road' as const,
};

async function renderForm(url: string, records = {}, handlers: object = { 'POST /routes': () => ROUTE }) {
  const app = await renderApp(url, { records: { truck: [buildTruck()], ...records }, handlers: { ...handlers } });
  return { ...app, listTrips: () => app.getSession().records.listRecords('trip') };
}

async function chooseCity(end: 'Origem' | 'Destino', cityName: string) {
  await pressControl(new RegExp(`^${end}:`));
  await typeText('Buscar cidade', cityName);
  await pressControl(cityName);
}

async function chooseEnds() {
  await chooseCity('Origem', 'Sorriso, MT');
  await chooseCity('Destino', 'Santos, SP');
}

describe('a new trip', () => {
  it('is saved with its route, the only truck and the only driver', async () => {
    const { listTrips } = await renderForm('/trips/new');
    await chooseEnds();
    await typeText('Valor do frete', '5.000');

    await pressControl('Salvar');

    expect(listTrips()).toMatchObject([{ truckId: 'truck-1', driverId: 'driver-1', freightCents: 500_000, ...ROUTE }]);
  });

  it('is saved once after a double tap', async () => {
    const { listTrips } = await renderForm('/trips/new');
    await chooseEnds();
    await typeText('Valor do frete', '5000');

    fireEvent.press(screen.getByRole('button', { name: 'Salvar' }));
    await pressControl('Salvar');

    expect(listTrips()).toHaveLength(1);
  });

  it('is saved while the route request is still pending', async () => {
    const { listTrips } = await renderForm('/trips/new', {}, { 'POST /routes': () => new Promise(() => {}) });
    await chooseEnds();
    await typeText('Valor do frete', '0');

    await pressControl('Salvar');

    expect(listTrips()).toMatchObject([{ freightCents: 0, routeGeometry: null }]);
  });

  it('takes its freight from tonnes times rate', async () => {
    const { listTrips } = await renderForm('/trips/new');
    await chooseEnds();
    await pressControl('Por tonelada', 'tab');
    await typeText('Peso', '37,5');
    await typeText('Valor por tonelada', '310');

    await pressControl('Salvar');

    expect(listTrips()).toMatchObject([{ freightCents: 1_162_500, cargoTonnes: 37.5, ratePerTonneCents: 31_000 }]);
  });

  it('can be saved by weight after a failed attempt with an empty flat freight', async () => {
    const { listTrips } = await renderForm('/trips/new');
    await chooseEnds();
    await pressControl('Salvar');
    await pressControl('Por tonelada', 'tab');
    await typeText('Peso', '30');
    await typeText('Valor por tonelada', '100');

    await pressControl('Salvar');

    expect(listTrips()).toMatchObject([{ freightCents: 300_000 }]);
  });

  it('names each missing field', async () => {
    await renderForm('/trips/new', { truck: [] });

    await pressControl('Salvar');

    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Escolha a origem.',
      'Escolha o destino.',
      'Escolha ou cadastre um caminhão.',
      'Informe o frete, ou 0 se for vazio.',
      'Confira os campos em vermelho.',
    ]);
  });

  it("starts from the last trip's destination", async () => {
    await renderForm('/trips/new', { trip: [buildFinishedTrip()] });

    expect(screen.getByRole('button', { name: 'Origem: Santos, SP' })).toBeOnTheScreen();
  });

  it('names a position picked on the map by the nearest city', async () => {
    await renderForm('/trips/new');
    await pressControl(/^Origem:/);
    await pressControl('Escolher no mapa');

    fireEvent(screen.getByTestId('map'), 'pick', { lat: -17.8, lng: -51 });
    await pressControl('Usar este local');

    expect(screen.getByRole('button', { name: 'Origem: Rio Verde, GO' })).toBeOnTheScreen();
  });

  it('hides archived clients', async () => {
    await renderForm('/trips/new', { client: [buildClient({ archived: true })] });

    await pressControl(/^Cliente:/);

    expect(screen.queryByText('Grãos do Norte')).toBeNull();
  });

  it('opens the Plan screen for a truck beyond the limit', async () => {
    await renderForm('/trips/new');
    await pressControl(/^Caminhão:/);

    await pressControl('Cadastrar caminhão');

    expect(screen).toHavePathnameWithParams('/plan?reason=trucks');
  });
});

describe('the estimate', () => {
  const history = {
    trip: [buildTrip(ROUTE), buildFinishedTrip({ id: 'past-trip', drivenKm: 500 })],
    entry: [buildEntry({ tripId: 'past-trip', amountCents: 150_000 })],
  };

  it("uses the truck's own cost per km", async () => {
    await renderForm('/trips/trip-1/edit', history);

    expect(screen.getByLabelText('Lucro estimado: R$ 2.000')).toBeOnTheScreen();
  });

  it('doubles the cost for an empty return', async () => {
    await renderForm('/trips/trip-1/edit', history);

    await pressControl('Contar a volta vazia', 'switch');

    expect(screen.getByLabelText('Prejuízo estimado: −R$ 1.000')).toBeOnTheScreen();
  });

  it('uses the diesel price and km/L without history', async () => {
    await renderForm('/trips/trip-1/edit', { trip: [buildTrip(ROUTE)] });

    await typeText('Preço do diesel', '6,200');
    await typeText('Média', '2');

    expect(screen.getByLabelText('Custo estimado: R$ 3.100')).toBeOnTheScreen();
  });

  it('remembers the diesel price and km/L for the next trip', async () => {
    await renderForm('/trips/trip-1/edit', { trip: [buildTrip(ROUTE), buildTrip({ ...ROUTE, id: 'trip-2' })] });
    await typeText('Preço do diesel', '6,159');
    await typeText('Média', '2');

    await openRoute('/trips/trip-2/edit');

    expect(screen.getByLabelText('Preço do diesel')).toHaveDisplayValue('6,159');
    expect(screen.getByLabelText('Média')).toHaveDisplayValue('2');
  });
});

describe('an edit', () => {
  it('keeps a change that arrived while the form was open', async () => {
    const { api, getSession, listTrips } = await renderForm('/trips/trip-1/edit', { trip: [buildTrip(ROUTE)] });
    await typeText('Valor do frete', '6000');
    api.putRecords('trip', buildTrip({ ...ROUTE, paymentDueDate: '2027-02-01' }));
    await act(() => getSession().sync.syncNow());

    await pressControl('Salvar');

    expect(listTrips()).toMatchObject([{ freightCents: 600_000, paymentDueDate: '2027-02-01' }]);
  });

  it('recalculates the route of swapped ends', async () => {
    const coordinates = [...ROUTE.routeGeometry.coordinates].reverse();
    const returnRoute = { ...ROUTE, routeKm: 1020, routeGeometry: { ...ROUTE.routeGeometry, coordinates } };
    const { listTrips } = await renderForm(
      '/trips/trip-1/edit',
      { trip: [buildTrip(ROUTE)] },
      { 'POST /routes': () => returnRoute },
    );
    await pressControl('Inverter origem e destino');

    await pressControl('Salvar');

    expect(listTrips()).toMatchObject([{ originName: 'Santos, SP', destName: 'Sorriso, MT', ...returnRoute }]);
  });

  it('cannot reassign a started trip', async () => {
    await renderForm('/trips/trip-1/edit', { trip: [buildActiveTrip(ROUTE)] });

    expect(screen.getByLabelText('Motorista: João Batista')).not.toHaveProp('role', 'button');
  });

  it('deletes an unused planned trip', async () => {
    const { listTrips } = await renderForm('/trips/trip-1/edit', { trip: [buildTrip(ROUTE)] });

    await pressControl('Excluir viagem');

    expect(listTrips()).toEqual([]);
    expect(screen).toHavePathname('/trips');
  });

  it('deletes a trip without asking about the unsaved changes', async () => {
    await renderForm('/trips/trip-1/edit', { trip: [buildTrip(ROUTE)] });
    await typeText('Valor do frete', '6000');

    await pressControl('Excluir viagem');

    expect(screen).toHavePathname('/trips');
  });

  it('offers no delete for a trip with entries', async () => {
    await renderForm('/trips/trip-1/edit', { trip: [buildTrip(ROUTE)], entry: [buildEntry({ tripId: 'trip-1' })] });

    expect(screen.queryByRole('button', { name: 'Excluir viagem' })).toBeNull();
  });
});
