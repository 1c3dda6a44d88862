import { screen } from '@testing-library/react-native';
import { pressControl } from '@test/user-actions';
import { buildDriver, buildEntry, buildFinishedTrip, buildFreightEntry, buildTruck } from '@test/record-builders';
import { PAID_ACCOUNT, renderApp } from '@test/render-app';
import type { Driver } from '@/domain/records';

const PROFILE_URL = '/registry/drivers/driver-2';
const OPEN_INVITE = { userId: null, inviteCode: 'K7MPQ3XW9R', inviteExpiresAt: '2027-01-18T15:00:00.000Z' };
const POSITION = { lastLat: -17.8, lastLng: -50.9, lastSeenAt: '2027-01-11T14:30:00.000Z' };

function renderProfile(overrides: Partial<Driver>, records = {}) {
  const driver = [buildDriver({ id: 'driver-2', name: 'Carlos Souza', userId: 'user-2', ...overrides })];
  return renderApp(PROFILE_URL, { account: PAID_ACCOUNT, records: { driver, ...records } });
}

it("shows the month's trips, km, cost per km and profit", async () => {
  await renderProfile(
    {},
    {
      truck: [buildTruck()],
      trip: [buildFinishedTrip({ driverId: 'driver-2', drivenKm: 600 })],
      entry: [
        buildFreightEntry({ id: 'freight-trip-1', tripId: 'trip-1' }),
        buildEntry({ tripId: 'trip-1', amountCents: 120_000 }),
      ],
    },
  );

  expect(screen.getByTestId('driver-profit')).toHaveTextContent('R$ 3.800,00');
  expect(screen.getByLabelText('Finalizadas: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rodados: 600 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Custo por km: R$ 2,00')).toBeOnTheScreen();
});

it('shows the last position with its city and time', async () => {
  await renderProfile(POSITION);

  expect(screen.getByText('Rio Verde, GO')).toBeOnTheScreen();
  expect(screen.getByText('Hoje, 11:30 · há 30 minutos')).toBeOnTheScreen();
});

it('shows the locked preview and no map on the free tier', async () => {
  await renderApp(PROFILE_URL, { records: { driver: [buildDriver({ id: 'driver-2', ...POSITION })] } });

  expect(screen.getByRole('button', { name: 'Conhecer o Pro' })).toBeOnTheScreen();
  expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();
});

describe('the invite', () => {
  it('is shared with its grouped code', async () => {
    const { services } = await renderProfile(OPEN_INVITE);

    await pressControl('Enviar convite');

    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('*K7MPQ-3XW9R*'));
  });

  it('shows a regenerated code before a pull brings it', async () => {
    const { api } = await renderProfile({ ...OPEN_INVITE, inviteExpiresAt: '2027-01-10T15:00:00.000Z' });
    api.handlers['POST /drivers/driver-2/invite'] = () => ({ ...OPEN_INVITE, inviteCode: 'ABCDEFGHJK' });

    await pressControl('Gerar novo código');

    expect(screen.getByTestId('invite-code')).toHaveTextContent('ABCDE-FGHJK');
  });

  it('gives way to "joined" once the driver has an account', async () => {
    await renderProfile({});

    expect(screen.getByText('Já usa o Trecho')).toBeOnTheScreen();
    expect(screen.queryByText('Convite para Carlos Souza')).toBeNull();
  });
});
