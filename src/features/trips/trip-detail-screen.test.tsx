import { fireEvent, screen, within } from '@testing-library/react-native';
import { flushUpdates, pressControl, typeText } from '@test/user-actions';
import {
  buildActiveTrip,
  buildDriver,
  buildEntry,
  buildFinishedTrip,
  buildFreightEntry,
  buildPayment,
  buildTrip,
  buildTruck,
} from '@test/record-builders';
import { DRIVER_ACCOUNT, renderApp } from '@test/render-app';
import type { Trip } from '@/domain/records';

const FREIGHT_ENTRY = buildFreightEntry({ id: 'freight-trip-1', tripId: 'trip-1' });

async function renderDetail(trip: Trip, records = {}) {
  const app = await renderApp('/trips/trip-1', { records: { truck: [buildTruck()], trip: [trip], ...records } });
  return { ...app, getTrip: () => app.getSession().records.getRecord('trip', trip.id) };
}

async function confirmCancel() {
  fireEvent.press(within(screen.getByLabelText('Cancelar a viagem?')).getByRole('button', { name: 'Cancelar viagem' }));
  await flushUpdates();
}

it('shows the age of the last position', async () => {
  const position = { lastLat: -17.8, lastLng: -51, lastSeenAt: '2027-01-11T14:48:00.000Z' };
  await renderDetail(buildActiveTrip({ routeKm: 2000, drivenKm: 1240, progressKm: 1240, ...position }));

  expect(screen.getByTestId('trip-subtitle')).toHaveTextContent('RTA4F21 · 1.240 de 2.000 km · posição há 12 minutos');
});

it('opens the map full screen', async () => {
  await renderDetail(buildActiveTrip());

  await pressControl('Ampliar o mapa');

  expect(screen.getByRole('button', { name: 'Fechar' })).toBeOnTheScreen();
});

it('says so when the trip no longer exists', async () => {
  await renderApp('/trips/unknown');

  expect(screen.getByText('Isso não existe mais')).toBeOnTheScreen();
});

it('offers a driver neither Edit nor Delete', async () => {
  await renderApp('/trips/trip-1', { account: DRIVER_ACCOUNT, records: { trip: [buildTrip()] } });

  await pressControl('Mais opções');

  expect(screen.getByText('Compartilhar resumo')).toBeOnTheScreen();
  expect(screen.queryByText(/Editar viagem|Excluir viagem/)).toBeNull();
});

it('shares a summary of the totals and the balance', async () => {
  const { services } = await renderDetail(buildFinishedTrip({ drivenKm: 600 }), {
    entry: [FREIGHT_ENTRY, buildEntry({ tripId: 'trip-1', amountCents: 120_000 })],
    payment: [buildPayment()],
  });
  await pressControl('Mais opções');

  await pressControl('Compartilhar resumo');

  const [text] = jest.mocked(services.sharing.shareText).mock.calls[0]!;
  expect(text.replaceAll('\u00a0', ' ').split('\n')).toEqual([
    '*Sorriso, MT → Santos, SP*',
    'Finalizada · 8–10 jan · 600 km',
    'Caminhão: RTA4F21',
    'Motorista: João Batista',
    '',
    'Frete: +R$ 5.000,00',
    'Combustível: −R$ 1.200,00',
    '*Lucro: R$ 3.800,00*',
    'Custo por km: R$ 2,00',
    '',
    'Recebido: R$ 3.500,00',
    'A receber: R$ 1.500,00',
  ]);
});

describe('Start', () => {
  it('explains location before the system prompt', async () => {
    const { device, services } = await renderDetail(buildTrip());
    device.setPermission('backgroundLocation', 'denied');

    await pressControl('Iniciar');

    expect(services.permissions.requestPermission).not.toHaveBeenCalled();
    await pressControl('Continuar');
    expect(services.permissions.requestPermission).toHaveBeenCalledWith('backgroundLocation');
  });

  it('starts the trip untracked when the explanation is declined', async () => {
    const { device, getTrip } = await renderDetail(buildTrip());
    device.setPermission('backgroundLocation', 'denied');

    await pressControl('Iniciar');
    await pressControl('Agora não');

    expect(getTrip()?.status).toBe('active');
    expect(screen.getByText('Sem rastreio')).toBeOnTheScreen();
  });

  it('offers the system settings when the permission is blocked', async () => {
    const { device, services } = await renderDetail(buildTrip());
    device.setPermission('backgroundLocation', 'blocked');
    await pressControl('Iniciar');

    await pressControl('Abrir ajustes');

    expect(services.permissions.openSettings).toHaveBeenCalled();
  });

  it("does not ask an owner who starts a driver's trip about location", async () => {
    const driver = buildDriver({ id: 'driver-2', userId: 'user-2' });
    const { device, getTrip } = await renderDetail(buildTrip({ driverId: driver.id }), { driver: [driver] });
    device.setPermission('backgroundLocation', 'denied');

    await pressControl('Iniciar');

    expect(getTrip()?.status).toBe('active');
    expect(screen.queryByText(/localização/)).toBeNull();
  });
});

describe('Finish', () => {
  it("proposes the route's km when tracking has gaps", async () => {
    await renderDetail(buildActiveTrip({ routeKm: 610, drivenKm: 40 }));

    await pressControl('Finalizar');

    expect(screen.getByLabelText('Km rodados')).toHaveDisplayValue('610');
    expect(screen.getByText(/O rastreio teve falhas e contou só 40 km/)).toBeOnTheScreen();
  });

  it('records the outstanding freight as paid on request', async () => {
    const { getSession } = await renderDetail(buildActiveTrip({ routeKm: 610 }), { payment: [buildPayment()] });
    await pressControl('Finalizar');

    await pressControl('Marcar como paga', 'switch');
    await pressControl('Finalizar viagem');

    expect(getSession().records.listTripPayments('trip-1')).toMatchObject([
      { amountCents: 350_000 },
      { amountCents: 150_000 },
    ]);
  });

  it('leaves the km open to correction', async () => {
    const { getTrip } = await renderDetail(buildFinishedTrip({ drivenKm: 60 }));
    await pressControl('Mais opções');
    await pressControl('Corrigir km');

    await typeText('Km rodados', '600');
    await pressControl('Salvar');

    expect(getTrip()?.drivenKm).toBe(600);
  });
});

describe('Cancel', () => {
  it.each([
    ['Tudo', 500_000],
    ['Nada', 0],
  ])('keeps the freight that "%s" names', async (shareLabel, expectedCents) => {
    const { getTrip } = await renderDetail(buildActiveTrip());
    await pressControl('Cancelar viagem');

    await pressControl(shareLabel, 'tab');
    await confirmCancel();

    expect(getTrip()).toMatchObject({ status: 'cancelled', cancelledFreightCents: expectedCents });
  });

  it('proposes the amount already received as the part still due', async () => {
    const { getTrip } = await renderDetail(buildActiveTrip(), { payment: [buildPayment({ amountCents: 350_000 })] });
    await pressControl('Cancelar viagem');

    await confirmCancel();

    expect(getTrip()?.cancelledFreightCents).toBe(350_000);
  });

  it('rejects a part above the freight', async () => {
    const { getTrip } = await renderDetail(buildActiveTrip());
    await pressControl('Cancelar viagem');
    await pressControl('Uma parte', 'tab');

    await typeText('Valor que o cliente paga', '5000,01');
    await confirmCancel();

    expect(screen.getByText('O valor máximo é R$ 5.000,00.')).toBeOnTheScreen();
    expect(getTrip()?.status).toBe('active');
  });

  it('does not ask about the freight of a planned trip', async () => {
    await renderDetail(buildTrip());

    await pressControl('Cancelar viagem');

    expect(screen.queryByText(/Quanto do frete/)).toBeNull();
  });
});
