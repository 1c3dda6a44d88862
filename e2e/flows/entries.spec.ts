import { expect, type Page } from '@playwright/test';
import { buildEntry, buildTruck } from '../../test/record-builders';
import { API_URL } from '../support/addresses';
import { chooseFixture, getButton } from '../support/assistant-steps';
import { openApp, test } from '../support/fixtures';
import { createOwner, pullRecords, pushRecords, type TestUser } from '../support/test-users';

/** An owner with a R$ 50 toll this month, on Home. */
async function openHome(page: Page) {
  const owner = await createOwner();
  const toll = buildEntry({ categoryId: 'toll', amountCents: 5_000, occurredAt: new Date().toISOString() });
  await pushRecords(owner, { truck: [buildTruck()], entry: [toll] });
  await openApp(page, owner);
  await expect(getEntryRow(page, 'Pedágio')).toBeVisible();
  return owner;
}

function getEntryRow(page: Page, categoryName: string) {
  return page.getByTestId('entry-row').filter({ hasText: categoryName, visible: true });
}

async function fillNewEntry(page: Page, amount: string) {
  await page.getByRole('button', { name: 'Novo lançamento' }).click();
  await expect(page.getByRole('textbox', { name: 'Valor' })).toBeFocused();
  await page.keyboard.type(amount);
}

async function saveEntryWithPhoto(page: Page) {
  await fillNewEntry(page, '620');
  await chooseFixture(page, getButton(page, 'Galeria'), 'fuel-receipt.jpg');
  await expect(page.getByText('1 de 5')).toBeVisible();
  await getButton(page, 'Salvar').click();
  await expect(getEntryRow(page, 'Combustível').getByLabel('1 recibo')).toBeVisible();
}

async function waitForStorageKey(owner: TestUser): Promise<string> {
  await expect.poll(() => pullRecords(owner, 'attachment')).toHaveLength(1);
  return (await pullRecords(owner, 'attachment'))[0].storageKey;
}

async function getMediaStatus(owner: TestUser, storageKey: string) {
  const headers = { authorization: `Bearer ${owner.token}` };
  return (await fetch(`${API_URL}/media/${storageKey}`, { headers })).status;
}

test('an entry added offline is pending, then syncs on reconnect', async ({ page, context }) => {
  const owner = await openHome(page);
  await context.setOffline(true);
  await fillNewEntry(page, '620');
  await getButton(page, 'Salvar').click();
  await expect(getEntryRow(page, 'Combustível')).toContainText('pendente');

  await context.setOffline(false);

  await expect(getEntryRow(page, 'Combustível')).not.toContainText('pendente');
  expect(await pullRecords(owner, 'entry')).toContainEqual(expect.objectContaining({ amountCents: 62_000 }));
});

test('deleting an entry removes it from History and the totals, and its photo from the server', async ({ page }) => {
  const owner = await openHome(page);
  await saveEntryWithPhoto(page);
  const storageKey = await waitForStorageKey(owner);
  expect(await getMediaStatus(owner, storageKey)).toBe(200);
  await expect(page.getByTestId('month-profit')).toContainText('670,00');
  await page.getByRole('tab', { name: 'Histórico' }).click();
  await expect(page.getByRole('heading', { name: 'Histórico' })).toBeVisible();
  await getEntryRow(page, 'Combustível').last().click();

  await page.getByRole('button', { name: 'Excluir lançamento' }).click();

  await expect(getEntryRow(page, 'Pedágio').last()).toBeVisible();
  await expect(getEntryRow(page, 'Combustível')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Início' }).click();
  await expect(page.getByTestId('month-profit')).toContainText('50,00');
  await expect.poll(() => getMediaStatus(owner, storageKey), { timeout: 60_000 }).toBe(404);
});

test('a queued photo survives a reload while the API is unreachable, and uploads later', async ({ page }) => {
  const owner = await openHome(page);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await saveEntryWithPhoto(page);
  await page.waitForURL('/');
  await page.reload();
  await expect(getEntryRow(page, 'Combustível').getByLabel('1 recibo')).toBeVisible();

  await page.unrouteAll();

  expect(await getMediaStatus(owner, await waitForStorageKey(owner))).toBe(200);
});

test('a second phone downloads the photo and opens it full screen', async ({ page, createDevice }) => {
  const owner = await openHome(page);
  await saveEntryWithPhoto(page);
  await waitForStorageKey(owner);
  const secondPhone = await createDevice();
  await openApp(secondPhone, owner);
  await getEntryRow(secondPhone, 'Combustível').click();
  const receipt = secondPhone.getByRole('button', { name: 'Foto do recibo: Enviado' });
  await expect(receipt.locator('img')).toBeVisible();

  await receipt.click();

  await expect(secondPhone.getByRole('img', { name: 'Foto do recibo' })).toHaveJSProperty('complete', true);
});

test('a changed form asks before it closes', async ({ page }) => {
  await openHome(page);
  await fillNewEntry(page, '620');
  const closeButton = page.getByRole('button', { name: 'Fechar' }).first();

  await closeButton.click();
  await page.getByRole('button', { name: 'Continuar editando' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Valor' })).toHaveValue('620');

  await closeButton.click();
  await page.getByRole('button', { name: 'Sair sem salvar' }).click();
  await expect(page.getByRole('textbox', { name: 'Valor' })).toBeHidden();
});

test.describe('with the camera permission', () => {
  test.use({ permissions: ['camera'] });

  test('a photo from the camera becomes a receipt', async ({ page }) => {
    const owner = await openHome(page);
    await fillNewEntry(page, '620');

    await page.getByRole('button', { name: 'Foto', exact: true }).click();
    await page.getByRole('button', { name: 'Tirar foto' }).click();
    await getButton(page, 'Salvar').click();

    expect(await getMediaStatus(owner, await waitForStorageKey(owner))).toBe(200);
  });
});
