import { expect } from '@playwright/test';
import { clickButton } from '../support/account-steps';
import { openApp, test } from '../support/fixtures';
import { callApi, createOwner } from '../support/test-users';

test('buying the paid tier unlocks it on the phone and on the server', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner, '/plan');

  await clickButton(page, /^Assinar/);

  await expect(page.getByText('Seu Pro está ativo')).toBeVisible();
  expect((await callApi(owner, 'GET', '/account')).entitlement.pro).toBe(true);
});

test('a refused purchase leaves the free tier', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner, '/plan');
  await page.getByRole('tab', { name: 'Recusada' }).click();

  await clickButton(page, /^Assinar/);

  await expect(page.getByText('O pagamento foi recusado.')).toBeVisible();
  await expect(page.getByText('Você está no plano grátis.')).toBeVisible();
  expect((await callApi(owner, 'GET', '/account')).entitlement.pro).toBe(false);
});
