import { expect, type Page } from '@playwright/test';
import { buildDriver, buildTrip, buildTruck } from '../../test/record-builders';
import {
  clickButton,
  expectHome,
  expectWelcome,
  getField,
  signOut,
  submitSignIn,
  submitSignUp,
} from '../support/account-steps';
import { openApp, test } from '../support/fixtures';
import {
  callApi,
  createDriver,
  createOwner,
  createTestEmail,
  pushRecords,
  readSignInCode,
} from '../support/test-users';

async function submitMailedCode(page: Page, email: string) {
  await getField(page, 'E-mail').fill(email);
  await clickButton(page, 'Enviar código');
  await expect(page.getByText('Confira seu e-mail')).toBeVisible();
  await getField(page, 'Código do e-mail').fill(await readSignInCode(email));
}

test('a new owner signs up, signs out and signs in again', async ({ page }) => {
  const email = createTestEmail();
  await page.goto('/');
  await clickButton(page, 'Dirijo meu próprio caminhão');
  await submitSignUp(page, 'João Batista', email);
  await expectHome(page);
  await page.goto('/settings');
  await signOut(page);

  await submitSignIn(page, ` ${email.toUpperCase()} `);

  await expectHome(page);
});

test('a wrong password is refused and the e-mail stays typed', async ({ page }) => {
  const { email } = await createOwner();
  await page.goto('/');

  await submitSignIn(page, email, 'senha errada');

  await expect(page.getByText('E-mail ou senha incorretos.')).toBeVisible();
  await expect(getField(page, 'E-mail')).toHaveValue(email);
});

test('a one-time code signs a new user in, who then gives a name', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('tab', { name: 'Com código' }).click();

  await submitMailedCode(page, createTestEmail());
  await getField(page, 'Seu nome').fill('Rita Lopes');
  await clickButton(page, 'Continuar');

  await expectHome(page);
});

test('a forgotten password is replaced after a one-time code', async ({ page }) => {
  const { email } = await createOwner();
  await page.goto('/sign-in');
  await clickButton(page, 'Esqueci a senha');

  await submitMailedCode(page, email);
  await getField(page, 'Nova senha').fill('boleia nova');
  await clickButton(page, 'Salvar senha');

  await expectHome(page);
  expect(await callApi(null, 'POST', '/auth/login', { email, password: 'boleia nova' })).toHaveProperty('token');
});

test('a driver who joins by invite sees only their own trips, and no Reports', async ({ page }) => {
  const owner = await createOwner({ pro: true });
  const [{ record: driver }] = await pushRecords(owner, {
    driver: [buildDriver({ id: 'driver-carlos', name: 'Carlos Souza' })],
    truck: [buildTruck()],
    trip: [
      buildTrip({ id: 'trip-1', driverId: 'driver-carlos', destName: 'Paranaguá, PR' }),
      buildTrip({ id: 'trip-2', driverId: owner.driverId, destName: 'Itajaí, SC' }),
    ],
  });
  await page.goto('/');

  await clickButton(page, 'Tenho um código de convite');
  await submitSignUp(page, 'Carlos Souza', createTestEmail());
  await getField(page, 'Código de convite').fill(driver.data.inviteCode.toLowerCase());
  await clickButton(page, 'Entrar na frota');
  await page.getByRole('tab', { name: 'Viagens' }).click();

  await expect(page.getByText('Paranaguá').filter({ visible: true }).last()).toBeVisible();
  await expect(page.getByText('Itajaí')).toHaveCount(0);
  await expect(page.getByRole('tab', { name: 'Relatórios' })).toHaveCount(0);
});

for (const path of ['/reports', '/registry', '/registry/trucks/new']) {
  test(`a driver's link to ${path} opens Home`, async ({ page }) => {
    const driver = await createDriver(await createOwner({ pro: true }));

    await openApp(page, driver, path);

    await expectHome(page);
  });
}

test('a signed-out link opens the welcome screen', async ({ page }) => {
  await page.goto('/settings/sync');

  await expectWelcome(page);
});
