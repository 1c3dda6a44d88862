import { expect } from '@playwright/test';
import { buildClient, buildEntry, buildFinishedTrip, buildTruck } from '../../test/record-builders';
import { openApp } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { createOwner, logInDemoUser, pushRecords } from '../support/test-users';

test('reports of a fleet', async ({ page, t, captureScreen }) => {
  await openApp(page, await logInDemoUser('marina'), '/reports');
  await expect(page.getByTestId('report-profit')).toBeVisible();
  await captureScreen('reports-summary', { height: 1100 });

  for (const segment of ['route', 'client', 'truck'] as const) {
    await page.getByRole('tab', { name: t(`reports.segments.${segment}`) }).click();
    await captureScreen(`reports-by-${segment}`);
  }

  await page.getByTestId('breakdown-card').first().click();
  await expect(page.getByTestId('trip-card').first()).toBeVisible();
  await captureScreen('reports-trips');
});

test('reports period picker', async ({ page, t, captureScreen }) => {
  await openApp(page, await logInDemoUser('marina'), '/reports');
  await page.getByRole('button', { name: `${t('reports.period.title')}:` }).click();
  await captureScreen('reports-period-month');

  await page.getByRole('tab', { name: t('reports.period.custom') }).click();
  await captureScreen('reports-period-custom');

  await page.getByRole('button', { name: t('reports.period.last30Days') }).click();
  await captureScreen('reports-custom-summary');
});

test('reports of a new free account', async ({ page, t, captureScreen }) => {
  await openApp(page, await createOwner(), '/reports');
  await expect(page.getByText(t('reports.empty.title'))).toBeVisible();
  await captureScreen('reports-empty');

  await page.getByRole('tab', { name: t('reports.segments.route') }).click();
  await captureScreen('reports-no-trips');

  await page.getByRole('tab', { name: t('reports.segments.truck') }).click();
  await captureScreen('reports-locked');

  await page.getByRole('button', { name: t('reports.export.action') }).click();
  await captureScreen('reports-locked-export');
});

test('reports with a large loss', async ({ page, t, captureScreen }) => {
  const owner = await createOwner({ pro: true });
  const now = new Date().toISOString();
  await pushRecords(owner, {
    truck: [buildTruck()],
    client: [buildClient({ name: 'Cooperativa Agroindustrial dos Produtores de Grãos do Norte' })],
    trip: [
      buildFinishedTrip({
        driverId: owner.driverId,
        clientId: 'client-1',
        startedAt: now,
        finishedAt: now,
        drivenKm: 2_010,
      }),
    ],
    entry: [
      buildEntry({ tripId: 'trip-1', categoryId: 'maintenance', amountCents: 100_000_000, occurredAt: now }),
      buildEntry({ tripId: 'trip-1', amountCents: 540_000, liters: 870, occurredAt: now }),
    ],
  });
  await openApp(page, owner, '/reports');
  await expect(page.getByTestId('report-profit')).toBeVisible();
  await captureScreen('reports-loss', { height: 900 });

  await page.getByRole('tab', { name: t('reports.segments.client') }).click();
  await captureScreen('reports-loss-by-client');
});
