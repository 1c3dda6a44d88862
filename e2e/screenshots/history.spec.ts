import { expect } from '@playwright/test';
import { buildEntry, buildFreightEntry } from '../../test/record-builders';
import { API_URL } from '../support/addresses';
import { openApp } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { createOwner, logInDemoUser, pushRecords } from '../support/test-users';

test('history list and search', async ({ page, t, captureScreen }) => {
  await openApp(page, await logInDemoUser('joao'), '/history');
  await expect(page.getByTestId('entry-row').first()).toBeVisible();
  await captureScreen('history-list');

  await page.getByRole('searchbox').fill('pedagio');
  await captureScreen('history-search');

  await page.getByRole('searchbox').fill('xyzw');
  await expect(page.getByText(t('history.noMatches.title'))).toBeVisible();
  await captureScreen('history-no-matches');
});

test('history filters', async ({ page, t, captureScreen }) => {
  await openApp(page, await logInDemoUser('marina'), '/history');
  await page.getByRole('button', { name: t('history.filters.categoryId'), exact: true }).click();
  await captureScreen('history-category-sheet');

  await page.getByRole('dialog').getByText(t('common.categories.fuel')).click();
  await page.getByRole('button', { name: t('history.filters.period'), exact: true }).click();
  await page.getByRole('tab', { name: t('reports.period.custom') }).click();
  await page.getByRole('button', { name: t('reports.period.last30Days') }).click();
  await captureScreen('history-filtered');
});

test('history offline with large amounts', async ({ page, context, captureScreen }) => {
  const owner = await createOwner();
  const occurredAt = new Date().toISOString();
  const note = 'Retífica completa do motor e troca da embreagem na oficina do Zé';
  await pushRecords(owner, {
    entry: [
      buildEntry({ categoryId: 'maintenance', amountCents: 100_000_000, note, occurredAt }),
      buildFreightEntry({ amountCents: 1_740_000, occurredAt: new Date(Date.now() - 86_400_000).toISOString() }),
    ],
  });
  await openApp(page, owner, '/history');
  await expect(page.getByTestId('entry-row')).toHaveCount(2);
  await context.setOffline(true);
  await captureScreen('history-offline');
});

test('history without entries', async ({ page, t, captureScreen }) => {
  await openApp(page, await createOwner(), '/history');
  await expect(page.getByText(t('history.empty.title'))).toBeVisible();
  await captureScreen('history-empty');
});

test('history first load', async ({ page, t, captureScreen }) => {
  await page.route(`${API_URL}/sync*`, () => {});
  await openApp(page, await createOwner(), '/history');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('history-loading');
});
