import { expect, type Page } from '@playwright/test';
import { buildEntry, buildTruck } from '../../test/record-builders';
import { clickButton, expectHome, signOut, submitSignIn } from '../support/account-steps';
import { openApp, queueChanges, test } from '../support/fixtures';
import { callApi, createOwner, logInUser, pullRecords, pushRecords } from '../support/test-users';

const DELETED_NOTICE = 'A conta foi excluída';

/** The keys of the phone's stores, keychain and files, but for the public list of cities. */
async function listStoredKeys(page: Page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const keys = origins.flatMap(({ localStorage, indexedDB = [] }) => [
    ...localStorage.map(({ name }) => name),
    ...indexedDB.flatMap(({ stores }) => stores.flatMap(({ records }) => records.map(({ key }) => String(key)))),
  ]);
  return keys.filter((key) => !key.startsWith('cities\\'));
}

/** As a downloaded receipt would be, in the database that the preview's file storage uses. */
function storeUserFile(page: Page) {
  return page.evaluate(async () => {
    const userId = JSON.parse(localStorage.getItem('device\\session')!).account.user.id;
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    transaction.objectStore('keyval').put('receipt', `${userId}/receipt.jpg`);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  });
}

async function openSyncedPhone(page: Page, path: string) {
  const owner = await createOwner();
  await pushRecords(owner, { truck: [buildTruck()], entry: [buildEntry({ id: 'entry-1', tripId: null })] });
  await openApp(page, owner, path);
  await expect(page.getByText('Tudo sincronizado').filter({ visible: true }).last()).toBeVisible();
  return owner;
}

test('a rejected change is discarded', async ({ page }) => {
  const owner = await openSyncedPhone(page, '/settings/sync');
  await queueChanges(page, { truck: [buildTruck({ id: 'truck-2', plate: 'QBX7J45' })] });
  await expect(page.getByText('O plano grátis não cobre isso.')).toBeVisible();

  await clickButton(page, 'Descartar');
  await page.getByRole('dialog').getByRole('button', { name: 'Descartar' }).click();

  await expect(page.getByText('Tudo sincronizado').filter({ visible: true }).last()).toBeVisible();
  await expect(page.getByText('QBX7J45')).toHaveCount(0);
  expect(await pullRecords(owner, 'truck')).toHaveLength(1);
});

test('a change that was unsent at sign-out arrives after the next sign-in', async ({ page }) => {
  const owner = await openSyncedPhone(page, '/settings');
  await page.route('**/sync*', (route) => route.abort());
  await queueChanges(page, {
    entry: [buildEntry({ id: 'entry-2', tripId: null, occurredAt: new Date().toISOString() })],
  });
  await signOut(page);
  await page.unroute('**/sync*');

  await submitSignIn(page, owner.email);

  await expectHome(page);
  const otherPhone = await logInUser(owner.email);
  await expect.poll(() => pullRecords(otherPhone, 'entry')).toHaveLength(2);
});

test("deleting the account leaves nothing of it in the phone's storage", async ({ page }) => {
  const owner = await openSyncedPhone(page, '/settings');
  await storeUserFile(page);
  expect(await listStoredKeys(page)).toContainEqual(expect.stringContaining('entry-1'));
  expect(await listStoredKeys(page)).toContainEqual(expect.stringContaining('receipt.jpg'));

  await clickButton(page, 'Excluir conta');
  await clickButton(page, 'Excluir minha conta');
  await clickButton(page, 'Excluir de vez');

  await expect(page.getByText(DELETED_NOTICE)).toBeVisible();
  await expect.poll(() => listStoredKeys(page)).toEqual([]);
  await expect(callApi(owner, 'GET', '/account')).rejects.toThrow('account_deleted');
});

test('a second phone erases itself at its next sync after the account is deleted', async ({ page }) => {
  const { email } = await openSyncedPhone(page, '/settings/sync');
  const firstPhone = await logInUser(email);
  await callApi(firstPhone, 'DELETE', '/account');

  await page.reload();

  await expect(page.getByText(DELETED_NOTICE)).toBeVisible();
  await expect.poll(() => listStoredKeys(page)).toEqual([]);
});
