import { expect } from '@playwright/test';
import { buildActiveTrip, buildCategory, buildEntry, buildSettlement, buildTruck } from '../../test/record-builders';
import { API_URL } from '../support/addresses';
import { chooseFixture, getButton, ROADSIDE_PHONE } from '../support/assistant-steps';
import { openApp } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { createDriver, createOwner, pushRecords, type TestUser } from '../support/test-users';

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

test.describe('with permissions', () => {
  test.use(ROADSIDE_PHONE);

  test('new entry', async ({ page, t, captureScreen }) => {
    const owner = await createOwner();
    await pushTrip(owner);
    await openApp(page, owner, '/entries/new');
    await getButton(page, t('common.save')).click();
    await captureScreen('entries-invalid');

    await page.getByLabel(t('entries.amount')).fill('620');
    await page.getByLabel(t('entries.liters')).fill('100');
    await captureScreen('entries-new');

    await page.getByRole('button', { name: `${t('entries.location.label')}: Rio Verde, GO` }).click();
    await captureScreen('entries-location');
    await page.getByRole('button', { name: t('entries.location.none') }).click();

    await page.getByRole('tab', { name: t('common.revenue') }).click();
    await page.getByLabel(t('entries.amount')).fill('12180');
    await chooseFixture(page, getButton(page, 'PDF'), 'fuel-receipt.pdf');
    await expect(page.getByText(t('entries.receipts.unsaved'))).toBeVisible();
    await getButton(page, t('common.save')).click();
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
  await chooseFixture(page, getButton(page, t('entries.receipts.gallery')), 'fuel-receipt.jpg');
  await expect(page.getByText(t('entries.receipts.unsaved'))).toBeVisible();
  await page.route(`${API_URL}/media`, (route) =>
    route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } }),
  );
  await getButton(page, t('common.save')).click();
  await page.getByTestId('entry-row').filter({ hasText: '620' }).click();
  await expect(page.getByText(t('entries.receipts.failed'))).toBeVisible();
  await chooseFixture(page, getButton(page, 'PDF'), 'fuel-receipt.pdf');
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

test('draft', async ({ page, t, captureScreen }) => {
  await openApp(page, await createOwner(), '/assistant');
  await chooseFixture(page, getButton(page, t('assistant.composer.pdf')), 'fuel-receipt.pdf');
  await getButton(page, t('common.edit')).click();
  await expect(page.getByText(t('entries.receipts.unsaved'))).toBeVisible();
  await captureScreen('entries-draft', { height: 1100 });
});

test('closed settlement', async ({ page, t, captureScreen }) => {
  const owner = await createOwner({ pro: true });
  const { driverId } = await createDriver(owner);
  await pushRecords(owner, {
    entry: [buildEntry({ id: 'entry-1', categoryId: 'food', amountCents: 4_200, paidByDriverId: driverId })],
    settlement: [buildSettlement({ driverId, items: [{ type: 'expense', sourceId: 'entry-1', amountCents: 4_200 }] })],
  });
  await openApp(page, owner, '/entries/entry-1/edit');
  await expect(page.getByText(t('entries.settled'))).toBeVisible();
  await captureScreen('entries-settled');
});

test('rejected', async ({ page, t, captureScreen }) => {
  await openApp(page, await createOwner(), '/entries/new');
  await page.route(`${API_URL}/sync`, (route) => {
    const body = route.request().postDataJSON();
    for (const change of body?.changes ?? []) change.data.occurredAt = '2100-01-01T00:00:00.000Z';
    return route.continue({ postData: body ?? undefined });
  });
  await page.getByLabel(t('entries.amount')).fill('87,30');
  await getButton(page, t('common.save')).click();
  await page.getByTestId('entry-row').click();
  await expect(page.getByText(t('entries.editTitle'))).toBeVisible();
  await expect(page.getByText(t('entries.pending'))).toBeHidden();
  await expect(page.getByText(t('entries.saved'))).toBeHidden();
  await captureScreen('entries-rejected');
});

test('first load', async ({ page, t, captureScreen }) => {
  await page.route(`${API_URL}/**`, () => {});
  await openApp(page, await createOwner(), '/entries/new');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('entries-first-load');
});

test('pending', async ({ page, context, t, captureScreen }) => {
  await openApp(page, await createOwner(), '/entries/new');
  await page.getByLabel(t('entries.amount')).fill('87,30');
  await context.setOffline(true);
  await getButton(page, t('common.save')).click();
  await page.getByTestId('entry-row').click();
  await expect(page.getByText(t('entries.pending'))).toBeVisible();
  await captureScreen('entries-pending');
});
