import { expect, type Page } from '@playwright/test';
import { addDaysToKey, DAY_MS } from '@/domain/calendar';
import { buildCategory, buildClient, buildDriver, buildEntry, buildTruck } from '../../test/record-builders';
import { API_URL } from '../support/addresses';
import { chooseFixture } from '../support/assistant-steps';
import { openApp, queueChanges } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { createOwner, logInDemoUser, pushRecords } from '../support/test-users';

const TODAY_KEY = new Date().toISOString().slice(0, 10);

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).filter({ visible: true }).first();
}

test.slow();

test('registry of the demo fleet', async ({ page, t, captureScreen }) => {
  await openApp(page, await logInDemoUser('marina'), '/registry');
  await expect(getButton(page, t('registry.types.truck.title'))).toBeVisible();
  await captureScreen('registry-hub');

  for (const type of ['trailer', 'client', 'truck'] as const) {
    await getButton(page, t(`registry.types.${type}.title`)).click();
    await captureScreen(`registry-${type}-list`);
    await getButton(page, /[A-Z]{3}\d|\(\d\d\)/).click();
    await captureScreen(`registry-${type}-edit`);
    await getButton(page, t('common.close')).click();
    await getButton(page, t('common.back')).click();
  }

  await getButton(page, t('registry.types.driver.title')).click();
  await captureScreen('registry-driver-list');
  await getButton(page, /Carlos/).click();
  await captureScreen('registry-driver-profile', { height: 1300 });
  await getButton(page, t('registry.types.driver.editTitle')).click();
  await captureScreen('registry-driver-edit', { height: 1200 });
  await getButton(page, t('registry.archive')).click();
  await captureScreen('registry-driver-archive');
});

test('registry of a new free account', async ({ page, t, captureScreen }) => {
  const owner = await createOwner();
  await openApp(page, owner, '/registry');
  await expect(getButton(page, t('registry.hub.freePlan'))).toBeVisible();
  await captureScreen('registry-hub-free');

  await getButton(page, t('registry.types.truck.title')).click();
  await captureScreen('registry-truck-empty');
  await getButton(page, t('registry.types.truck.newTitle')).click();
  await page.getByLabel(t('registry.plate.label'), { exact: true }).fill('abc-12');
  await page.getByLabel(t('registry.truck.year'), { exact: true }).fill('19');
  await getButton(page, t('common.save')).click();
  await captureScreen('registry-truck-invalid');

  await page.goto(`/registry/drivers/${owner.driverId}`);
  await expect(page.getByText(t('registry.profile.lockedTitle'))).toBeVisible();
  await captureScreen('registry-driver-locked');
});

test('registry driver from licence to invite', async ({ page, context, t, captureScreen }) => {
  await openApp(page, await createOwner({ pro: true }), '/registry/drivers/new');
  await expect(getButton(page, t('registry.scan.action'))).toBeVisible();
  await captureScreen('registry-driver-new');
  await context.setOffline(true);
  await captureScreen('registry-scan-offline');
  await context.setOffline(false);

  await getButton(page, t('registry.scan.action')).click();
  await page.route('**/assistant/licence', (route) => route.abort(), { times: 1 });
  await chooseFixture(page, getButton(page, t('media.chooseFromGallery')), 'licence.jpg');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('registry-scan-failed');

  await page.route(
    '**/assistant/licence',
    (route) => captureScreen('registry-scan-reading').then(() => route.continue()),
    { times: 1 },
  );
  await getButton(page, t('common.retry')).click();
  await expect(page.getByText(t('registry.scan.review'))).toBeVisible({ timeout: 60_000 });
  await captureScreen('registry-scan-read');

  await context.setOffline(true);
  await getButton(page, t('common.save')).click();
  await captureScreen('registry-invite-offline');

  await context.setOffline(false);
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await captureScreen('registry-invite');
  await page.clock.setFixedTime(Date.now() + 8 * DAY_MS);
  await page.reload();
  await expect(page.getByText(t('registry.invite.expired'))).toBeVisible();
  await captureScreen('registry-invite-expired');
});

test('registry with warnings, archived and rejected records', async ({ page, t, captureScreen }) => {
  const owner = await createOwner({ pro: true });
  const name = 'Maximiliano Albuquerque de Vasconcelos Filho';
  await pushRecords(owner, {
    truck: [buildTruck(), buildTruck({ id: 'truck-2', plate: 'WMW1234', model: 'Volvo FH 540', archived: true })],
    client: Array.from({ length: 12 }, (_, index) => buildClient({ id: `client-${index}` })),
    driver: [
      buildDriver({ id: 'driver-2', name, licenceExpiry: addDaysToKey(TODAY_KEY, -5), licenceNumber: '12345678901' }),
      buildDriver({ id: 'driver-3', name: 'Ana Lima', licenceExpiry: addDaysToKey(TODAY_KEY, 12) }),
    ],
    category: [buildCategory(), buildCategory({ id: 'category-2', name: 'Chapa', archived: true })],
    entry: [buildEntry({ categoryId: 'category-1', tripId: null, occurredAt: new Date().toISOString() })],
  });
  await openApp(page, owner, '/registry');
  await expect(getButton(page, name)).toBeVisible();
  await captureScreen('registry-hub-warnings');
  await getButton(page, name).click();
  await captureScreen('registry-driver-warnings');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('registry.types.category.title')).click();
  await captureScreen('registry-category-list', { height: 1200 });
  await getButton(page, 'Lavagem').click();
  await captureScreen('registry-category-edit');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.back')).click();

  await getButton(page, t('registry.types.client.title')).click();
  await page.getByRole('searchbox').fill('xyz');
  await captureScreen('registry-no-matches');
  await getButton(page, t('common.back')).click();

  await getButton(page, t('registry.types.truck.title')).click();
  await queueChanges(page, { truck: [buildTruck({ id: 'truck-3', model: 'Mercedes-Benz Actros 2651 StreamSpace' })] });
  await expect(page.getByText(t('common.rejected'), { exact: true })).toBeVisible();
  await captureScreen('registry-truck-marks');
  await getButton(page, /Actros/).click();
  await captureScreen('registry-truck-rejected');
});

test('registry first load', async ({ page, context, t, captureScreen }) => {
  await page.route(`${API_URL}/sync*`, () => {}, { times: 1 });
  await openApp(page, await createOwner(), '/registry');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('registry-loading');
  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: t('common.firstLoad.title') })).toBeVisible();
  await captureScreen('registry-loading-failed');
});
