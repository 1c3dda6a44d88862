import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from './test-users';

/** The last visible match: a sheet's button comes after the screen's. */
export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).filter({ visible: true }).last().click();
}

export function getField(page: Page, name: string) {
  return page.getByLabel(name, { exact: true }).filter({ visible: true });
}

export async function submitSignUp(page: Page, name: string, email: string) {
  await getField(page, 'Seu nome').fill(name);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Senha').fill(TEST_PASSWORD);
  await clickButton(page, 'Criar conta');
}

/** From the welcome screen. */
export async function submitSignIn(page: Page, email: string, password = TEST_PASSWORD) {
  await clickButton(page, 'Entrar');
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Senha').fill(password);
  await clickButton(page, 'Entrar');
}

/** From Settings. */
export async function signOut(page: Page) {
  await clickButton(page, 'Sair da conta');
  await page.getByRole('dialog').getByRole('button', { name: 'Sair' }).click();
  await expectWelcome(page);
}

export function expectWelcome(page: Page) {
  return expect(page.getByRole('button', { name: 'Dirijo meu próprio caminhão' })).toBeVisible();
}

export function expectHome(page: Page) {
  return expect(page.getByRole('tab', { name: 'Início', selected: true })).toBeVisible();
}
