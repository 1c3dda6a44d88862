import { expect, type Page } from '@playwright/test';
import { buildTrip, buildTruck } from '../../test/record-builders';
import { chooseFixture } from '../support/assistant-steps';
import { openApp, test } from '../support/fixtures';
import { createOwner, pullRecords, pushRecords } from '../support/test-users';

/** The first reading also loads the OCR models. */
const READING_TIMEOUT_MS = 60_000;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

test('a free owner who adds a second truck gets the Plan screen', async ({ page }) => {
  await openApp(page, await createOwner(), '/registry/trucks');
  await getButton(page, 'Novo caminhão').click();
  await page.getByLabel('Placa', { exact: true }).fill('abc-1234');
  await getButton(page, 'Salvar').click();
  await expect(getButton(page, /^ABC1234/)).toBeVisible();

  await getButton(page, 'Novo caminhão').click();

  await expect(page.getByRole('heading', { name: 'Plano', exact: true })).toBeVisible();
  await expect(page.getByText('O plano grátis tem 1 caminhão')).toBeVisible();
});

test('a scanned licence fills the driver form, and saving creates an invite code', async ({ page }) => {
  test.slow();
  const owner = await createOwner({ pro: true });
  await openApp(page, owner, '/registry/drivers/new');

  await getButton(page, 'Ler CNH').click();
  await chooseFixture(page, getButton(page, 'Escolher da galeria'), 'licence.jpg');

  await expect(page.getByLabel('Nome')).toHaveValue('Carlos Exemplo da Silva', { timeout: READING_TIMEOUT_MS });
  await expect(page.getByLabel('Nº de registro da CNH')).toHaveValue('47182936509');
  await expect(page.getByLabel('Validade')).toHaveValue('15/05/2035');

  await getButton(page, 'Salvar').click();

  await expect(page.getByTestId('invite-code')).toBeVisible();
  const inviteCode = (await page.getByTestId('invite-code').innerText()).replace('-', '');
  expect(await pullRecords(owner, 'driver')).toContainEqual(
    expect.objectContaining({ licenceCategory: 'AE', licenceExpiry: '2035-05-15', inviteCode }),
  );
});

test('a truck in use is archived, not deleted', async ({ page }) => {
  const owner = await createOwner();
  await pushRecords(owner, { truck: [buildTruck()], trip: [buildTrip({ driverId: owner.driverId })] });
  await openApp(page, owner, '/registry/trucks');
  await getButton(page, /Scania R450/).click();
  await expect(getButton(page, 'Arquivar')).toBeVisible();
  await expect(getButton(page, 'Excluir')).toHaveCount(0);

  await getButton(page, 'Arquivar').click();

  await expect(page.getByRole('heading', { name: 'Arquivados' })).toBeVisible();
  await expect.poll(() => pullRecords(owner, 'truck')).toMatchObject([{ plate: 'RTA4F21', archived: true }]);
});
