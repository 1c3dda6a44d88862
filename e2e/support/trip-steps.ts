import { expect, type Page } from '@playwright/test';

export async function chooseCity(page: Page, end: 'Origem' | 'Destino', query: string, cityName: string) {
  await page.getByRole('button', { name: `${end}:` }).click();
  const sheet = page.getByRole('dialog', { name: end });
  await sheet.getByRole('searchbox').fill(query);
  await sheet.getByRole('button', { name: cityName, exact: true }).click();
  await expect(sheet).toBeHidden();
}
