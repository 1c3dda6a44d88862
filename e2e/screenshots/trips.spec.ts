import { expect } from '@playwright/test';
import { buildClient, buildEntry, buildPayment, buildTruck } from '../../test/record-builders';
import { API_URL } from '../support/addresses';
import { openApp } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { createDriver, createOwner, logInDemoUser, pushRecords } from '../support/test-users';
import { buildRoutedTrip, getTimestampHoursAgo } from '../support/trip-records';

test('demo trips', async ({ page, context, t, captureScreen }) => {
  await context.grantPermissions(['geolocation']);
  await openApp(page, await logInDemoUser('joao'), '/trips');
  await expect(page.getByTestId('trip-card').first()).toBeVisible();
  await captureScreen('trips-list');

  await page.getByTestId('trip-card').first().click();
  await expect(page.getByTestId('trip-profit')).toBeVisible();
  await captureScreen('trips-detail');
  await captureScreen('trips-detail-full', { height: 2000 });
  await page.getByRole('button', { name: t('trips.detail.enlargeMap') }).click();
  await captureScreen('trips-map');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('trips.list.new') }).click();
  await page.getByRole('button', { name: t('trips.form.destinationPlaceholder') }).click();
  await captureScreen('trips-recent-places');
  await page.getByRole('searchbox').fill('sao jo');
  await captureScreen('trips-city-search');
  await page.getByRole('searchbox').fill('paranagua');
  await page.getByRole('dialog').getByText('Paranaguá, PR').click();
  await page.getByRole('tab', { name: t('trips.form.freightMode.weight') }).click();
  await page.getByLabel(t('trips.form.cargoTonnes')).fill('37,5');
  await page.getByLabel(t('trips.form.ratePerTonne')).fill('310');
  await expect(page.getByText(t('trips.estimate.profit'))).toBeVisible();
  await captureScreen('trips-form-estimate', { height: 1200 });
});

test('first trip', async ({ page, t, captureScreen }) => {
  const owner = await createOwner();
  await pushRecords(owner, { truck: [buildTruck()] });
  await openApp(page, owner, '/trips');
  await expect(page.getByText(t('trips.list.empty.title'))).toBeVisible();
  await captureScreen('trips-empty');

  await page.getByRole('button', { name: t('trips.list.empty.action') }).click();
  await captureScreen('trips-form');
  await page.getByRole('button', { name: t('common.save') }).click();
  await captureScreen('trips-form-errors');

  await page.getByRole('button', { name: t('trips.form.originPlaceholder') }).click();
  await page.getByRole('button', { name: t('trips.places.pickOnMap') }).click();
  await page.getByRole('img', { name: t('trips.places.map') }).click();
  await captureScreen('trips-map-picker');
  await page.getByRole('button', { name: t('trips.places.usePlace') }).click();
  await page.getByRole('button', { name: t('trips.form.destinationPlaceholder') }).click();
  await page.getByRole('searchbox').fill('santos');
  await page.getByText('Santos, SP').click();
  await page.getByLabel(t('trips.form.freight')).fill('2500');
  await page.getByLabel(t('trips.estimate.dieselPrice')).fill('6,159');
  await page.getByLabel(t('trips.estimate.kmPerLiter')).fill('2,3');
  await captureScreen('trips-form-fuel-estimate', { height: 1200 });

  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByTestId('trip-freight')).toBeVisible();
  await captureScreen('trips-detail-planned');
  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await captureScreen('trips-menu');
});

test('untracked trip', async ({ page, t, captureScreen }) => {
  const owner = await createOwner();
  await pushRecords(owner, {
    truck: [buildTruck()],
    trip: [buildRoutedTrip({ driverId: owner.driverId })],
    payment: [buildPayment({ paidAt: getTimestampHoursAgo(1) })],
  });
  await openApp(page, owner, '/trips/trip-1');
  await page.getByRole('button', { name: t('trips.actions.start') }).click();
  await expect(page.getByText(t('trips.start.location.title'))).toBeVisible();
  await captureScreen('trips-location-question');
  await page.getByRole('button', { name: t('trips.start.location.decline') }).click();
  await captureScreen('trips-detail-untracked');

  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await page.getByRole('dialog').getByText(t('trips.actions.cancel')).click();
  await captureScreen('trips-cancel');
  await page.getByRole('button', { name: t('trips.cancel.keep') }).click();
  await page.getByRole('button', { name: t('trips.actions.finish'), exact: true }).click();
  await captureScreen('trips-finish');
});

test('extreme values', async ({ page, t, captureScreen }) => {
  const owner = await createOwner({ pro: true });
  const { driverId } = await createDriver(owner, { name: 'Francisco das Chagas Albuquerque' });
  const active = { driverId, clientId: 'client-1', status: 'active' as const, startedAt: getTimestampHoursAgo(30) };
  const longNames = { originName: 'Vila Bela da Santíssima Trindade, MT', destName: 'São José do Rio Preto, SP' };
  await pushRecords(owner, {
    truck: [buildTruck()],
    client: [buildClient({ name: 'Cooperativa Agroindustrial dos Produtores do Vale do Guaporé' })],
    trip: [
      buildRoutedTrip({ ...active, ...longNames, routeGeometry: null, routeKm: 0, routeSource: null }),
      buildRoutedTrip({ ...active, id: 'trip-2', startedAt: getTimestampHoursAgo(40), freightCents: 100_000_000 }),
      buildRoutedTrip({ id: 'trip-3', driverId }),
      buildRoutedTrip({ id: 'trip-4', driverId, status: 'cancelled' }),
    ],
    entry: [buildEntry({ tripId: 'trip-1', amountCents: 100_000_000, occurredAt: getTimestampHoursAgo(2) })],
  });
  await page.route('**/routes', (route) => route.fulfill({ status: 422, json: { code: 'no_route', message: '' } }));
  await openApp(page, owner, '/trips');
  await expect(page.getByText(t('trips.list.conflict.action'))).toBeVisible();
  await captureScreen('trips-list-conflict', { height: 1000 });
  await page.getByRole('button', { name: t('trips.list.filters.finished'), exact: true }).click();
  await captureScreen('trips-no-matches');

  await page.goto('/trips/trip-1');
  await expect(page.getByTestId('trip-profit')).toBeVisible();
  await captureScreen('trips-detail-loss');
  await page.getByText(t('trips.detail.facts')).scrollIntoViewIfNeeded();
  await captureScreen('trips-detail-scrolled');

  await page.goto('/trips/trip-3');
  await page.getByRole('button', { name: t('trips.actions.start') }).click();
  await captureScreen('trips-start-refused');
});

test('finished trip', async ({ page, t, captureScreen }) => {
  await openApp(page, await logInDemoUser('joao'), '/trips');
  await page.getByRole('button', { name: t('trips.list.filters.finished'), exact: true }).click();
  await page.getByTestId('trip-card').first().click();
  await expect(page.getByTestId('trip-profit')).toBeVisible();
  await captureScreen('trips-detail-finished');

  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await page.getByRole('dialog').getByText(t('trips.actions.correctKm')).click();
  await captureScreen('trips-correct-km');
});

test("a driver's trips", async ({ page, captureScreen }) => {
  await openApp(page, await logInDemoUser('carlos'), '/trips');
  await expect(page.getByTestId('trip-card').first()).toBeVisible();
  await captureScreen('trips-list-driver');
});

test('a driver without trips', async ({ page, t, captureScreen }) => {
  await openApp(page, await createDriver(await createOwner({ name: 'Marina Souza', pro: true })), '/trips');
  await expect(page.getByText(t('trips.list.emptyForDriver.title'))).toBeVisible();
  await captureScreen('trips-empty-driver');
});

test('trips offline', async ({ page, context, t, captureScreen }) => {
  const owner = await createOwner();
  const lifecycle = { status: 'active' as const, startedAt: getTimestampHoursAgo(5) };
  await pushRecords(owner, {
    truck: [buildTruck()],
    trip: [buildRoutedTrip({ driverId: owner.driverId, ...lifecycle })],
  });
  await openApp(page, owner, '/trips');
  await page.getByTestId('trip-card').click();
  await context.setOffline(true);
  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await page.getByRole('dialog').getByText(t('trips.actions.cancel')).click();
  await page
    .getByRole('dialog', { name: t('trips.cancel.title') })
    .getByText(t('trips.actions.cancel'))
    .click();
  await captureScreen('trips-detail-cancelled-offline');

  await page.getByRole('button', { name: t('common.back') }).click();
  await captureScreen('trips-list-offline');
});

test('trips while the first sync is under way', async ({ page, t, captureScreen }) => {
  await page.route(`${API_URL}/sync*`, () => {});
  await openApp(page, await createOwner(), '/trips');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('trips-loading');
});

test('trips after the first sync failed', async ({ page, t, captureScreen }) => {
  await page.route(`${API_URL}/sync*`, (route) => route.abort());
  await openApp(page, await createOwner(), '/trips');
  await expect(page.getByText(t('common.firstLoad.title'))).toBeVisible();
  await captureScreen('trips-failed');
});

test('a trip that no longer exists', async ({ page, t, captureScreen }) => {
  await openApp(page, await createOwner(), '/trips/deleted-trip');
  await expect(page.getByText(t('common.missing.title'))).toBeVisible();
  await captureScreen('trips-missing');
});
