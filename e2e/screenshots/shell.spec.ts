import { expect } from '@playwright/test';
import { buildDriver } from '../../test/record-builders';
import { openApp, queueChanges } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { createOwner } from '../support/test-users';

test('unknown link and record', async ({ page, t, captureScreen }) => {
  await openApp(page, await createOwner(), '/no-such-screen');
  await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
  await captureScreen('shell-not-found');
  await page.goto('/registry/trucks/no-such-truck/edit');
  await expect(page.getByText(t('common.missing.title'))).toBeVisible();
  await captureScreen('shell-missing-record');
});

test('crash', async ({ page, t, captureScreen, consoleProblems }) => {
  await openApp(page, await createOwner(), '/registry');
  await expect(page.getByText(t('registry.hub.freePlan'))).toBeVisible();
  // The licence warnings throw on a date that they cannot parse.
  await queueChanges(page, { driver: [buildDriver({ licenceExpiry: 'invalid' })] });
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  // The development build covers the app with its own report of the error.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await captureScreen('shell-crash');
  consoleProblems.length = 0;
});
