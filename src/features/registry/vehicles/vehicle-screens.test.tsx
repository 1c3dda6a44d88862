import { act, fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import { openRoute, pressControl, typeText } from '@test/user-actions';
import { buildEntry, buildTrip, buildTruck } from '@test/record-builders';
import { DRIVER_ACCOUNT, PAID_ACCOUNT, renderApp } from '@test/render-app';

async function renderScreen(url: string, options: Parameters<typeof renderApp>[1] = {}) {
  const app = await renderApp(url, options);
  return {
    ...app,
    listTrucks: () => app.getSession().records.listRecords('truck'),
    syncNow: () => act(() => app.getSession().sync.syncNow()),
  };
}

describe('a new truck', () => {
  it('is saved once after a double tap', async () => {
    const { listTrucks } = await renderScreen('/registry/trucks/new');
    await typeText('Placa', 'abc-1234');
    await typeText('Hodômetro', '412.300');

    fireEvent.press(screen.getByRole('button', { name: 'Salvar' }));
    await pressControl('Salvar');

    expect(listTrucks()).toMatchObject([{ plate: 'ABC1234', year: null, odometerKm: 412_300 }]);
  });

  it("takes the caller's id", async () => {
    const { listTrucks } = await renderScreen('/registry/trucks/new?id=truck-9');
    await typeText('Placa', 'ABC1D23');

    await pressControl('Salvar');

    expect(listTrucks()).toMatchObject([{ id: 'truck-9' }]);
  });

  it('leads to the trip form with next=trip', async () => {
    await renderScreen('/registry/trucks/new?next=trip');
    await typeText('Placa', 'ABC1D23');

    await pressControl('Salvar');

    expect(routerScreen).toHavePathname('/trips/new');
  });

  it('is refused when an archived truck has the converted plate', async () => {
    const truck = [buildTruck({ plate: 'ABC1234', archived: true })];
    const { listTrucks } = await renderScreen('/registry/trucks/new', { records: { truck } });
    await typeText('Placa', 'ABC1C34');

    await pressControl('Salvar');

    expect(screen.getByText(/está arquivado, com a placa ABC1234/)).toBeOnTheScreen();
    expect(listTrucks()).toHaveLength(1);
  });

  it("opens the Plan screen by a deep link at the plan's limit", async () => {
    await renderScreen('/registry/trucks/new', { records: { truck: [buildTruck()] } });

    expect(screen.getByText(/O plano grátis tem 1 caminhão/)).toBeOnTheScreen();
  });
});

describe('a stored truck', () => {
  const EDIT_URL = '/registry/trucks/truck-1/edit';

  it('keeps the km that a sync added while the form was open', async () => {
    const { api, listTrucks, syncNow } = await renderScreen(EDIT_URL, { records: { truck: [buildTruck()] } });
    await typeText('Modelo', 'Volvo FH');
    api.putRecords('truck', buildTruck({ odometerKm: 402_010 }));
    await syncNow();

    await pressControl('Salvar');

    expect(listTrucks()).toMatchObject([{ model: 'Volvo FH', odometerKm: 402_010 }]);
  });

  it('stays editable beyond the limit of a lapsed plan', async () => {
    const truck = [buildTruck(), buildTruck({ id: 'truck-2', plate: 'ABC1234' })];
    const { listTrucks } = await renderScreen(EDIT_URL, { records: { truck } });
    await typeText('Ano', '2021');

    await pressControl('Salvar');

    expect(listTrucks()).toContainEqual(expect.objectContaining({ id: 'truck-1', year: 2021 }));
  });

  it('returns when its delete is undone', async () => {
    const { listTrucks } = await renderScreen(EDIT_URL, { records: { truck: [buildTruck()] } });
    await pressControl('Excluir');
    expect(listTrucks()).toEqual([]);

    await pressControl('Desfazer');

    expect(listTrucks()).toHaveLength(1);
  });

  it('has no Delete while a trip uses it', async () => {
    await renderScreen(EDIT_URL, { records: { truck: [buildTruck()], trip: [buildTrip()] } });

    expect(screen.getByRole('button', { name: 'Arquivar' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Excluir' })).toBeNull();
  });

  it('is unarchived when the plan has room', async () => {
    const { listTrucks } = await renderScreen(EDIT_URL, { records: { truck: [buildTruck({ archived: true })] } });

    await pressControl('Desarquivar');

    expect(listTrucks()).toMatchObject([{ archived: false }]);
  });

  it("opens the Plan screen when unarchived at the plan's limit", async () => {
    const truck = [buildTruck({ archived: true }), buildTruck({ id: 'truck-2', plate: 'ABC1234' })];
    await renderScreen(EDIT_URL, { records: { truck } });

    await pressControl('Desarquivar');

    expect(screen.getByText(/O plano grátis tem 1 caminhão/)).toBeOnTheScreen();
  });

  it("shows the reason for the server's rejection", async () => {
    const { api, syncNow } = await renderScreen('/registry/trucks/new?id=truck-1', { account: PAID_ACCOUNT });
    api.rejections.set('truck-1', 'plan_limit');
    await typeText('Placa', 'ABC1D23');
    await pressControl('Salvar');
    await syncNow();

    await openRoute(EDIT_URL);

    expect(screen.getByText(/O plano grátis não cobre isso/)).toBeOnTheScreen();
  });

  it('shows its km/L from full tank to full tank', async () => {
    const refuelling = { truckId: 'truck-1', fullTank: true, liters: 400 };
    const entry = [buildEntry({ ...refuelling, odometerKm: 1_000 }), buildEntry({ ...refuelling, odometerKm: 2_000 })];

    await renderScreen(EDIT_URL, { records: { truck: [buildTruck()], entry } });

    expect(screen.getByText('Média de 2,5 km/L')).toBeOnTheScreen();
  });
});

it('saves a trailer with a suggested type', async () => {
  const { getSession } = await renderScreen('/registry/trailers/new');
  await typeText('Placa', 'QBC 2D34');
  await pressControl('Sider');

  await pressControl('Salvar');

  expect(getSession().records.listRecords('trailer')).toMatchObject([{ plate: 'QBC2D34', type: 'Sider' }]);
});

it.each(['/registry', '/registry/trucks', '/registry/clients/new', '/registry/drivers/driver-1'])(
  'sends a driver who opens %s to Home',
  async (url) => {
    await renderScreen(url, { account: DRIVER_ACCOUNT });

    expect(routerScreen).toHavePathname('/');
  },
);
