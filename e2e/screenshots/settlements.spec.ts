import { expect } from '@playwright/test';
import { buildCashAdvance } from '../../test/record-builders';
import { openApp } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { createSettlementFleet } from '../support/settlement-fleet';
import { createDriver, createOwner, logInDemoUser, pushRecords } from '../support/test-users';

const TWO_MONTHS_MS = 62 * 24 * 60 * 60 * 1000;

test('settlement from open to closed', async ({ page, t, captureScreen }) => {
  test.slow();
  const { owner, driver } = await createSettlementFleet();
  await openApp(page, owner, `/settlements/${driver.driverId}`);
  await expect(page.getByTestId('settlement-due')).toContainText('330');
  await captureScreen('settlements-open');

  await page.getByRole('button', { name: t('settlements.close.action') }).click();
  await captureScreen('settlements-confirm');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('settlements.close.action') })
    .click();
  await expect(page.getByText(t('settlements.status.closed'), { exact: true })).toBeVisible();
  await captureScreen('settlements-closed');

  await page.getByRole('button', { name: t('common.back') }).click();
  await captureScreen('settlements-settled');

  await page.getByRole('button', { name: t('settlements.cashAdvance.add') }).click();
  await captureScreen('settlements-cash-advance');
});

test('settlement of the demo driver', async ({ page, t, captureScreen }) => {
  await openApp(page, await logInDemoUser('carlos'));
  await page.getByRole('button', { name: t('settlements.ownTitle') }).click();
  await expect(page.getByTestId('settlement-due')).toBeVisible();
  await captureScreen('settlements-driver');
});

test('settlement that the driver owes, with hints', async ({ page, t, captureScreen }) => {
  const owner = await createOwner({ pro: true });
  const { driverId } = await createDriver(owner, { name: 'Maximiliano Albuquerque de Vasconcelos Filho' });
  await pushRecords(owner, {
    cashAdvance: [
      buildCashAdvance({ driverId, amountCents: 100_000_000, paidAt: new Date().toISOString() }),
      buildCashAdvance({ driverId, paidAt: new Date(Date.now() - TWO_MONTHS_MS).toISOString() }),
    ],
  });
  await openApp(page, owner, `/settlements/${driverId}`);
  await expect(page.getByText(t('settlements.owedBy.owner'))).toBeVisible();
  await captureScreen('settlements-owed');
});

test('settlement on the free tier', async ({ page, t, captureScreen }) => {
  const owner = await createOwner();
  await openApp(page, owner, `/settlements/${owner.driverId}`);
  await expect(page.getByText(t('settlements.locked.title'))).toBeVisible();
  await captureScreen('settlements-locked');
});
