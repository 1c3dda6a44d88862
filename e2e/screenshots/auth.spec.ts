import { expect } from '@playwright/test';
import { openApp } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { callApi, createOwner, createTestEmail, readSignInCode, TEST_PASSWORD } from '../support/test-users';

test('welcome and sign-up', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByText(t('auth.welcome.title'))).toBeVisible();
  await captureScreen('auth-welcome');

  await page.getByRole('button', { name: t('auth.welcome.driver') }).click();
  await page.getByRole('button', { name: t('auth.signUp.submit') }).click();
  await captureScreen('auth-sign-up-invalid');

  await page.getByLabel(t('auth.fields.name')).fill('Carlos Souza');
  await page.getByLabel(t('auth.fields.email')).fill(createTestEmail());
  await page.getByLabel(t('auth.fields.password'), { exact: true }).fill(TEST_PASSWORD);
  await page.route('**/auth/signup', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: t('auth.signUp.submit') }).click();
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await captureScreen('auth-sign-up-offline');

  await page.getByRole('button', { name: t('common.retry') }).click();
  await page.getByLabel(t('auth.invite.label')).fill('k7mpq3xw9r');
  await page.getByRole('button', { name: t('auth.invite.submit') }).click();
  await expect(page.getByText(t('errors.invalid_invite'))).toBeVisible();
  await captureScreen('auth-invite');
});

test('sign-in by code', async ({ page, t, captureScreen }) => {
  const email = createTestEmail();
  await page.goto('/sign-in');
  await page.getByLabel(t('auth.fields.email')).fill(email);
  await captureScreen('auth-sign-in');

  await page.getByRole('button', { name: t('auth.signIn.forgotPassword') }).click();
  await captureScreen('auth-forgot-password');

  await page.getByRole('button', { name: t('auth.signIn.sendCode') }).click();
  await page.getByLabel(t('auth.code.label')).fill('4829');
  await captureScreen('auth-code');

  await page.getByLabel(t('auth.code.label')).fill(await readSignInCode(email));
  await page.getByLabel(t('auth.fields.name')).fill('João Batista');
  await captureScreen('auth-name');

  await page.getByRole('button', { name: t('common.continue') }).click();
  await expect(page.getByText(t('auth.password.title'))).toBeVisible();
  await captureScreen('auth-new-password');
});

test('expired session', async ({ page, t, captureScreen }) => {
  const owner = await createOwner();
  await openApp(page, owner);
  await callApi(owner, 'POST', '/auth/logout');
  await page.reload();
  await expect(page.getByText(t('auth.notices.expired'))).toBeVisible();
  await captureScreen('auth-expired');
});
