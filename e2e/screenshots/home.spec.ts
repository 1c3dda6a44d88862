import { expect } from '@playwright/test';
import { buildActiveTrip, buildEntry, buildFinishedTrip, buildTruck } from '../../test/record-builders';
import { API_URL } from '../support/addresses';
import { openApp } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { createDriver, createOwner, logInDemoUser, pushRecords } from '../support/test-users';

for (const [state, userName] of [
  ['owner', 'joao'],
  ['fleet', 'marina'],
  ['driver', 'carlos'],
] as const) {
  test(`home of the demo ${state}`, async ({ page, t, captureScreen }) => {
    await openApp(page, await logInDemoUser(userName));
    await expect(page.getByText(t('home.sync.done'))).toBeVisible();
    await captureScreen(`home-${state}`);
  });
}

test('home of a new owner', async ({ page, t, captureScreen }) => {
  await openApp(page, await createOwner());
  await expect(page.getByText(t('home.setup.truck.heading'))).toBeVisible();
  await captureScreen('home-empty');
});

test('home before the first expense', async ({ page, t, captureScreen }) => {
  const owner = await createOwner();
  const trip = buildActiveTrip({ driverId: owner.driverId, startedAt: new Date().toISOString() });
  await pushRecords(owner, { truck: [buildTruck()], trip: [trip] });
  await openApp(page, owner);
  await expect(page.getByText(t('home.setup.entry.heading'))).toBeVisible();
  await captureScreen('home-setup');
});

test('home of a new driver', async ({ page, t, captureScreen }) => {
  await openApp(page, await createDriver(await createOwner({ pro: true })));
  await expect(page.getByText(t('home.driverEmpty.title'))).toBeVisible();
  await captureScreen('home-driver-empty');
});

test('home offline with a large loss', async ({ page, context, t, captureScreen }) => {
  const owner = await createOwner({ name: 'Maximiliano Albuquerque de Vasconcelos' });
  await pushRecords(owner, {
    truck: [buildTruck()],
    trip: [buildFinishedTrip({ driverId: owner.driverId, freightCents: 0 })],
    entry: [buildEntry({ categoryId: 'maintenance', amountCents: 100_000_000, occurredAt: new Date().toISOString() })],
  });
  await openApp(page, owner);
  await expect(page.getByText(t('home.sync.done'))).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(t('common.offline.noSignal'))).toBeVisible();
  await captureScreen('home-loss');
});

test('home while the first sync is under way', async ({ page, t, captureScreen }) => {
  await page.route(`${API_URL}/sync*`, () => {});
  await openApp(page, await createOwner());
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('home-loading');
});

test('home after the first sync failed', async ({ page, t, captureScreen }) => {
  await page.route(`${API_URL}/sync*`, (route) => route.abort());
  await openApp(page, await createOwner());
  await expect(page.getByText(t('common.firstLoad.title'))).toBeVisible();
  await captureScreen('home-failed');
});
