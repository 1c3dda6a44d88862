import { expect, type Page } from '@playwright/test';
import { buildEntry } from '../../test/record-builders';
import { openApp, test } from '../support/fixtures';
import { createOwner, pushRecords } from '../support/test-users';

async function openHistory(page: Page) {
  const owner = await createOwner();
  const occurredAt = new Date().toISOString();
  await pushRecords(owner, {
    entry: [
      buildEntry({ amountCents: 62_000, placeName: 'Rondonópolis, MT', occurredAt }),
      buildEntry({ amountCents: 5_880, placeName: 'Rondonópolis, MT', categoryId: 'toll', occurredAt }),
      buildEntry({ amountCents: 4_200, placeName: 'Jataí, GO', categoryId: 'food', occurredAt }),
    ],
  });
  await openApp(page, owner, '/history');
}

test('finds a city typed without its accent and with a typo', async ({ page }) => {
  await openHistory(page);

  await page.getByRole('searchbox').pressSequentially('rondonoplis');

  await expect(page.getByTestId('history-total')).toHaveText('−R$ 678,80');
  await expect(page.getByText('2 lançamentos')).toBeVisible();
});

test('widens a search again when its filter is removed', async ({ page }) => {
  await openHistory(page);
  await page.getByRole('searchbox').fill('rondonopolis');
  await page.getByRole('button', { name: 'Categoria', exact: true }).click();
  await page.getByRole('dialog').getByText('Pedágio').click();
  await expect(page.getByTestId('history-total')).toHaveText('−R$ 58,80');

  await page.getByRole('button', { name: 'Tirar o filtro Pedágio' }).click();

  await expect(page.getByTestId('history-total')).toHaveText('−R$ 678,80');
});

test('keeps the search after a visit to an entry', async ({ page }) => {
  await openHistory(page);
  await page.getByRole('searchbox').fill('jatai');

  await page.getByRole('button', { name: /Alimentação/ }).click();
  await page.getByRole('button', { name: 'Fechar' }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('jatai');
});
