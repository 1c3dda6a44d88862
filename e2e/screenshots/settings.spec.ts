import { expect } from '@playwright/test';
import { buildEntry, buildTruck } from '../../test/record-builders';
import { clickButton } from '../support/account-steps';
import { openApp, queueChanges } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { createOwner, logInDemoUser, pushRecords } from '../support/test-users';

test("owner's settings", async ({ page, t, captureScreen }) => {
  await openApp(page, await createOwner(), '/settings');
  await expect(page.getByText(t('settings.sync.status.synced'))).toBeVisible();
  await captureScreen('settings-owner', { height: 1_420 });

  for (const [rowName, screenName, exitName] of [
    ['João Batista', 'profile', t('common.close')],
    [t('settings.password.change'), 'password', t('common.close')],
    [t('settings.sync.title'), 'sync', t('common.back')],
    [t('settings.data.title'), 'data', t('common.back')],
    [t('settings.credits.title'), 'credits', t('common.back')],
    [t('settings.deleteAccount.title'), 'delete-owner', t('common.back')],
  ] as const) {
    await clickButton(page, rowName);
    await captureScreen(`settings-${screenName}`);
    await clickButton(page, exitName);
  }

  await clickButton(page, t('settings.timeZone.title'));
  await captureScreen('settings-time-zone');
});

test("driver's settings", async ({ page, context, t, captureScreen }) => {
  await context.grantPermissions(['geolocation']);
  await openApp(page, await logInDemoUser('carlos'), '/account');
  await expect(page.getByText(t('settings.sync.status.synced'))).toBeVisible();
  await captureScreen('settings-driver', { height: 1_280 });

  await clickButton(page, t('settings.deleteAccount.title'));
  await captureScreen('settings-delete-driver');
});

test('unsent changes', async ({ page, context, t, captureScreen }) => {
  const owner = await createOwner();
  await pushRecords(owner, { truck: [buildTruck()] });
  await openApp(page, owner, '/settings');
  await queueChanges(page, {
    truck: [buildTruck({ id: 'truck-2', plate: 'QBX7J45' })],
    entry: [buildEntry({ tripId: null, amountCents: 100_000_000, occurredAt: '2199-01-01T12:00:00.000Z' })],
  });
  await expect(page.getByText(t('settings.sync.status.rejected', { count: 2 }))).toBeVisible();
  await context.route('**/sync*', (route) => route.abort());
  await queueChanges(page, { entry: ['fuel', 'toll'].map((categoryId) => buildEntry({ id: categoryId, categoryId })) });

  await clickButton(page, t('settings.sync.title'));
  await captureScreen('settings-sync-rejected', { height: 1_040 });

  await clickButton(page, t('common.back'));
  await clickButton(page, t('settings.signOut.action'));
  await captureScreen('settings-sign-out');
});
