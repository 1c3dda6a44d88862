import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { buildActiveTrip, buildCategory, buildEntry, buildTruck } from '../../test/record-builders';
import { API_URL } from '../support/addresses';
import { openApp } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { createDriver, createOwner, pushRecords, type TestUser } from '../support/test-users';

const RIO_VERDE = { latitude: -17.79, longitude: -50.92 };
const PHOTO_PATH = 'server/test/fixtures/fuel-receipt.jpg';
const PDF_PATH = 'server/test/fixtures/fuel-receipt.pdf';

async function pushTrip(owner: TestUser, driverId = owner.driverId) {
  const occurredAt = new Date(Date.now() - 3_600_000).toISOString();
  const trip = buildActiveTrip({ driverId, startedAt: occurredAt, freightCents: 1_740_000 });
  const entry = buildEntry({
    id: 'entry-1',
    tripId: trip.id,
    occurredAt,
    amountCents: 62_000,
    liters: 100,
    placeName: 'Rio Verde, GO',
  });
  await pushRecords(owner, { truck: [buildTruck()], trip: [trip], entry: [entry] });
  return trip;
}

async function pickFile(page: Page, buttonName: string, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await fileChooser).setFiles(path);
}

function getSaveButton(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('common.save'), exact: true });
}

test.describe('with permissions', () => {
  test.use({ geolocation: RIO_VERDE, permissions: ['geolocation', 'camera'] });

  test('new entry', async ({ page, t, captureScreen }) => {
    const owner = await createOwner();
    await pushTrip(owner);
    await openApp(page, owner, '/entries/new');
    await getSaveButton(page, t).click();
    await captureScreen('entries-invalid');

    await page.getByLabel(t('entries.amount')).fill('620');
    await page.getByLabel(t('entries.liters')).fill('100');
    await captureScreen('entries-new');

    await page.getByRole('button', { name: `${t('entries.place.label')}: Rio Verde, GO` }).click();
    await captureScreen('entries-place');
    await page.getByRole('button', { name: t('entries.place.none') }).click();

    await page.getByRole('tab', { name: t('common.revenue') }).click();
    await page.getByLabel(t('entries.amount')).fill('17400');
    await getSaveButton(page, t).click();
    await captureScreen('entries-payment-question');
  });

  test('camera', async ({ page, t, captureScreen }) => {
    await openApp(page, await createOwner(), '/camera');
    await expect(page.getByRole('button', { name: t('media.takePhoto') })).toBeEnabled();
    await captureScreen('entries-camera');

    await page.goto('/camera?subject=licence');
    await page.getByRole('switch', { name: t('media.torch') }).click();
    await captureScreen('entries-camera-licence');
  });
});

test('camera denied', async ({ page, t, captureScreen }) => {
  await openApp(page, await createOwner(), '/camera');
  await expect(page.getByText(t('media.denied.title'))).toBeVisible();
  await captureScreen('entries-camera-denied');
});

test('receipts', async ({ page, t, captureScreen }) => {
  const owner = await createOwner();
  await pushTrip(owner);
  await openApp(page, owner, '/entries/entry-1/edit');
  await pickFile(page, t('entries.receipts.gallery'), PHOTO_PATH);
  await expect(page.getByText(t('entries.receipts.unsaved'))).toBeVisible();
  await page.route(`${API_URL}/media`, (route) =>
    route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } }),
  );
  await getSaveButton(page, t).click();
  await page.getByTestId('entry-row').filter({ hasText: '620' }).click();
  await expect(page.getByText(t('entries.receipts.failed'))).toBeVisible();
  await pickFile(page, 'PDF', PDF_PATH);
  await expect(page.getByText(t('entries.saved'))).toBeHidden();
  await captureScreen('entries-receipts', { height: 1200 });

  await page.getByRole('button', { name: t('entries.receipts.photo') }).click();
  await captureScreen('entries-viewer');
  await page.getByRole('img', { name: t('media.receipt.title') }).dblclick({ delay: 50 });
  await captureScreen('entries-viewer-zoomed');
});

test('fleet', async ({ page, t, captureScreen }) => {
  const owner = await createOwner({ pro: true });
  const driver = await createDriver(owner, { name: 'Carlos Eduardo de Albuquerque' });
  const trip = await pushTrip(owner, driver.driverId);
  const names = ['Arla 32', 'Borracharia e alinhamento', 'Chapa', 'Estacionamento'];
  await pushRecords(owner, {
    category: names.map((name, index) => buildCategory({ id: `category-${index}`, name, builtIn: false })),
  });
  await openApp(page, owner, '/entries/new');
  await page.getByLabel(t('entries.amount')).fill('1000000');
  await page.getByRole('radio', { name: 'Arla 32' }).click();
  await page.getByRole('switch', { name: t('entries.payer.label') }).click();
  await page.getByLabel(t('entries.note')).fill('Dois pneus da carreta trocados no acostamento da BR-163');
  await captureScreen('entries-fleet', { height: 1100 });

  await page.goto(`/entries/freight-${trip.id}/edit`);
  await expect(page.getByText(t('entries.freight.explanation'))).toBeVisible();
  await captureScreen('entries-freight');
});

test('read-only', async ({ page, t, captureScreen }) => {
  const owner = await createOwner({ pro: true });
  const driver = await createDriver(owner);
  await pushTrip(owner, driver.driverId);
  await openApp(page, driver, '/entries/entry-1/edit');
  await expect(page.getByText(t('entries.readOnly.otherUser'))).toBeVisible();
  await captureScreen('entries-read-only');
});

test('first load', async ({ page, t, captureScreen }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await openApp(page, await createOwner(), '/entries/new');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen('entries-first-load');
});

test('pending', async ({ page, context, t, captureScreen }) => {
  await openApp(page, await createOwner(), '/entries/new');
  await page.getByLabel(t('entries.amount')).fill('87,30');
  await context.setOffline(true);
  await getSaveButton(page, t).click();
  await page.getByTestId('entry-row').click();
  await expect(page.getByText(t('entries.pending'))).toBeVisible();
  await captureScreen('entries-pending');
});
