import { expect } from '@playwright/test';
import { buildEntry, buildTruck } from '../../test/record-builders';
import { openApp, test } from '../support/fixtures';
import { createDriver, createOwner, pullRecords, pushRecords } from '../support/test-users';
import { buildRoutedTrip, getTimestampHoursAgo } from '../support/trip-records';
import { chooseCity } from '../support/trip-steps';

/** Several of the detail screen's 10 s polls. */
const LIVE_UPDATE_TIMEOUT_MS = 45_000;

async function createOwnerWithTruck({ pro = false } = {}) {
  const owner = await createOwner({ pro });
  await pushRecords(owner, { truck: [buildTruck()] });
  return owner;
}

test('shows the profit and the cost per km of a trip', async ({ page }) => {
  const owner = await createOwnerWithTruck();
  const lifecycle = { startedAt: getTimestampHoursAgo(20), finishedAt: getTimestampHoursAgo(2), drivenKm: 600 };
  await pushRecords(owner, {
    trip: [buildRoutedTrip({ driverId: owner.driverId, freightCents: 500_000, status: 'finished', ...lifecycle })],
    entry: [buildEntry({ tripId: 'trip-1', amountCents: 120_000, occurredAt: getTimestampHoursAgo(10) })],
  });
  await openApp(page, owner, '/trips');

  await page.getByTestId('trip-card').click();

  await expect(page.getByTestId('trip-profit')).toHaveText('R$ 3.800,00');
  await expect(page.getByLabel(/^Custo por km:/)).toContainText('R$ 2,00');
});

test('refuses to start a second trip and leads to the active one', async ({ page }) => {
  const owner = await createOwnerWithTruck();
  const { driverId } = owner;
  await pushRecords(owner, {
    trip: [
      buildRoutedTrip({ id: 'active-trip', driverId, status: 'active', startedAt: getTimestampHoursAgo(5) }),
      buildRoutedTrip({ id: 'planned-trip', driverId, destName: 'Guarujá, SP' }),
    ],
  });
  await openApp(page, owner, '/trips/planned-trip');

  await page.getByRole('button', { name: 'Iniciar' }).click();

  await expect(page.getByText('Finalize Sorriso → Santos antes de iniciar outra.')).toBeVisible();
  await expect(page.getByText('Planejada')).toBeVisible();
  await page.getByRole('button', { name: 'Ver viagem em andamento' }).click();
  await expect(page).toHaveURL('/trips/active-trip');
});

test('runs a trip without the location permission and asks for its km at Finish', async ({ page, context }) => {
  const owner = await createOwnerWithTruck();
  await pushRecords(owner, { trip: [buildRoutedTrip({ driverId: owner.driverId })] });
  await context.clearPermissions();
  await openApp(page, owner, '/trips/trip-1');

  await page.getByRole('button', { name: 'Iniciar' }).click();
  await page.getByRole('button', { name: 'Continuar' }).click();
  await expect(page.getByTestId('trip-detail').getByText('Sem rastreio')).toBeVisible();
  await page.getByRole('button', { name: 'Finalizar', exact: true }).click();
  await page.getByLabel('Km rodados').fill('2.100');
  await page.getByRole('button', { name: 'Finalizar viagem' }).click();

  await expect.poll(() => pullRecords(owner, 'trip')).toMatchObject([{ status: 'finished', drivenKm: 2100 }]);
});

test('creates a trip with unaccented city names and a client added from the form', async ({ page }) => {
  const owner = await createOwnerWithTruck();
  await openApp(page, owner, '/trips');
  await page.getByRole('button', { name: 'Criar viagem' }).click();

  await chooseCity(page, 'Origem', 'cuiaba', 'Cuiabá, MT');
  await chooseCity(page, 'Destino', 'sao paulo', 'São Paulo, SP');
  await page.getByLabel('Valor do frete').fill('12.500');
  await page.getByRole('button', { name: 'Cliente:' }).click();
  await page.getByRole('button', { name: 'Cadastrar cliente' }).click();
  await page.getByRole('textbox', { name: 'Nome' }).fill('Adubos Serra');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await expect(page.getByRole('button', { name: 'Cliente: Adubos Serra' })).toBeVisible();
  await page.getByRole('button', { name: 'Salvar' }).click();

  await expect(page.getByTestId('trip-freight')).toHaveText('R$ 12.500,00');
  await expect.poll(() => pullRecords(owner, 'trip')).toHaveLength(1);
  const [client] = await pullRecords(owner, 'client');
  expect(await pullRecords(owner, 'trip')).toMatchObject([
    { originName: 'Cuiabá, MT', destName: 'São Paulo, SP', clientId: client.id, freightCents: 1_250_000 },
  ]);
});

test('gives a trip saved offline its route on reconnect', async ({ page, context }) => {
  const owner = await createOwnerWithTruck();
  await openApp(page, owner, '/trips');
  await page.getByRole('button', { name: 'Criar viagem' }).click();
  await chooseCity(page, 'Origem', 'sorriso', 'Sorriso, MT');
  await context.setOffline(true);
  await chooseCity(page, 'Destino', 'santos', 'Santos, SP');
  await page.getByLabel('Valor do frete').fill('17400');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await expect(page.getByLabel('Distância: Sem rota ainda')).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByLabel(/^Distância: aprox\. [\d.]+\skm$/)).toBeVisible();
  await expect.poll(async () => (await pullRecords(owner, 'trip'))[0]?.routeKm).toBeGreaterThan(1500);
});

test("shows the owner a driver's progress as the truck moves", async ({ page, context, createDevice }) => {
  const owner = await createOwnerWithTruck({ pro: true });
  const driver = await createDriver(owner);
  const lifecycle = { status: 'active' as const, startedAt: getTimestampHoursAgo(1) };
  await pushRecords(owner, { trip: [buildRoutedTrip({ driverId: driver.driverId, ...lifecycle })] });
  const ownerPage = await createDevice();
  await openApp(ownerPage, owner, '/trips/trip-1');
  await expect(ownerPage.getByTestId('trip-detail').getByText('Sem rastreio')).toBeVisible();
  await context.grantPermissions(['geolocation']);
  await openApp(page, driver, '/trips/trip-1');
  const progressBar = ownerPage.getByRole('progressbar', { name: 'Progresso da viagem' });
  const getPercent = async () => Number(await progressBar.getAttribute('aria-valuenow'));

  await page.getByRole('button', { name: 'Simular percurso' }).click();

  await expect.poll(getPercent, { timeout: LIVE_UPDATE_TIMEOUT_MS }).toBeGreaterThan(0);
  const firstPercent = await getPercent();
  await expect.poll(getPercent, { timeout: LIVE_UPDATE_TIMEOUT_MS }).toBeGreaterThan(firstPercent);
  await expect(ownerPage.getByTestId('trip-subtitle')).toContainText(/[\d.]+ de 2\.010\skm · posição\sagora/);
});
