import { expect } from '@playwright/test';
import { buildTruck } from '../../test/record-builders';
import { openApp } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { callApi, createOwner, logInDemoUser, pushRecords } from '../support/test-users';

test('buying the paid tier', async ({ page, t, captureScreen }) => {
  await openApp(page, await createOwner(), '/plan?reason=trucks');
  await expect(page.getByRole('radio')).toHaveCount(2);
  await captureScreen('plan-free');

  await page.getByRole('button', { name: t('plan.offers.restore') }).click();
  await expect(page.getByText(t('plan.outcomes.not_found'))).toBeVisible();
  await captureScreen('plan-not-restored', { height: 1_200 });

  await page.getByRole('button', { name: /29.90/ }).click();
  await expect(page.getByText(t('plan.outcomes.granted'))).toBeVisible();
  await captureScreen('plan-pro');
});

test('no store connected', async ({ page, t, captureScreen }) => {
  await openApp(page, await createOwner(), '/plan');
  await page.getByRole('tab', { name: /Sem loja|No store/ }).click();
  await page.getByText(t('plan.offers.none')).waitFor();
  await page.getByText(t('plan.hero.name')).scrollIntoViewIfNeeded();
  await captureScreen('plan-no-offers');
});

test('lapsed tier', async ({ page, t, captureScreen }) => {
  const owner = await createOwner({ pro: true });
  await pushRecords(owner, { truck: [buildTruck(), buildTruck({ id: 'truck-2', plate: 'QBX7J45' })] });
  await callApi(owner, 'POST', '/dev/entitlement', { pro: false });
  await openApp(page, owner, '/plan');
  await expect(page.getByText(t('plan.lapsed.title'))).toBeVisible();
  await captureScreen('plan-lapsed');
});

test("driver's view", async ({ page, t, captureScreen }) => {
  await openApp(page, await logInDemoUser('carlos'), '/plan');
  await expect(page.getByText(t('plan.hero.driverProTitle'))).toBeVisible();
  await captureScreen('plan-driver');
});
