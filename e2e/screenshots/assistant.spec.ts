import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { buildActiveTrip, buildDraft, buildTruck } from '../../test/record-builders';
import {
  chooseFixture,
  createOwnerOnTrip,
  exhaustFreeMessages,
  getButton,
  holdButton,
  READING_TIMEOUT,
  ROADSIDE_PHONE,
} from '../support/assistant-steps';
import { openApp } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { createDriver, createOwner, pushRecords } from '../support/test-users';

const MESSAGES_URL = '**/assistant/messages';

async function sendText(page: Page, t: TFunction, text: string) {
  await page.getByRole('textbox', { name: t('assistant.composer.label') }).fill(text);
  await getButton(page, t('assistant.composer.send')).click();
}

async function scriptAnswer(page: Page, status: number, json: object) {
  await page.route(MESSAGES_URL, (route) => route.fulfill({ status, json }), { times: 1 });
}

test.describe('with permissions', () => {
  test.use(ROADSIDE_PHONE);

  test('assistant drafts', async ({ page, t, captureScreen }) => {
    await openApp(page, await createOwnerOnTrip(), '/assistant');
    const confirmButton = getButton(page, t('common.confirm'));
    await expect(page.getByText(t('assistant.welcome.title'))).toBeVisible();
    await captureScreen('assistant-empty');

    await sendText(page, t, t('assistant.welcome.examples.fuel'));
    await expect(confirmButton).toBeVisible();
    await captureScreen('assistant-draft');
    await confirmButton.click();

    await sendText(page, t, t('assistant.welcome.examples.toll'));
    await expect(confirmButton).toHaveCount(2);
    await confirmButton.first().click();
    await getButton(page, t('common.discard')).click();
    await captureScreen('assistant-saved');

    await sendText(page, t, t('assistant.welcome.examples.advance'));
    await expect(page.getByText(t('assistant.payment.explanation'))).toBeVisible();
    await captureScreen('assistant-payment');
  });

  test('assistant media', async ({ page, t, captureScreen }) => {
    await openApp(page, await createOwnerOnTrip(), '/assistant');
    const confirmButton = getButton(page, t('common.confirm'));
    await getButton(page, t('assistant.voice.record')).click();
    await expect(page.getByRole('timer')).toContainText(/0:(?!00)\d\d/);
    await captureScreen('assistant-recording');
    await getButton(page, t('assistant.voice.send')).click();
    await expect(confirmButton).toBeVisible();
    await captureScreen('assistant-voice');
    await confirmButton.click();

    await chooseFixture(page, getButton(page, t('assistant.composer.pdf')), 'fuel-receipt.pdf');
    await confirmButton.click(READING_TIMEOUT);
    await getButton(page, t('assistant.composer.photo')).click();
    await chooseFixture(page, getButton(page, t('media.chooseFromGallery')), 'fuel-receipt.jpg');
    await expect(confirmButton).toBeVisible(READING_TIMEOUT);
    await captureScreen('assistant-duplicate', { height: 1200 });
  });

  test('assistant driver', async ({ page, t, captureScreen }) => {
    const owner = await createOwner({ pro: true });
    const driver = await createDriver(owner);
    const trip = buildActiveTrip({ driverId: driver.driverId, startedAt: new Date(Date.now() - 60_000).toISOString() });
    await pushRecords(owner, { truck: [buildTruck()], trip: [trip] });
    await openApp(page, driver, '/assistant');
    await sendText(page, t, t('assistant.welcome.examples.fuel'));
    await getButton(page, t('common.confirm')).click();
    await expect(page.getByText(t('assistant.saved.onTrip'))).toBeVisible();
    await captureScreen('assistant-driver');
  });

  test('assistant payment proof', async ({ page, t, captureScreen }) => {
    await openApp(page, await createOwnerOnTrip(), '/assistant');
    const draft = buildDraft({ kind: 'revenue', categoryId: 'freight', amountCents: 1_000_000, tripId: 'trip-1' });
    await scriptAnswer(page, 200, { transcript: null, drafts: [draft] });
    await chooseFixture(page, getButton(page, t('assistant.composer.pdf')), 'fuel-receipt.pdf');
    await expect(page.getByText(t('assistant.payment.fileStaysInChat'))).toBeVisible();
    await captureScreen('assistant-payment-proof');

    await page.getByText(t('assistant.payment.asRevenue')).click();
    await captureScreen('assistant-freight');
  });

  test('assistant hold on Home', async ({ page, t, captureScreen }) => {
    await openApp(page, await createOwnerOnTrip());
    await holdButton(page, getButton(page, t('assistant.voice.speak')));
    await captureScreen('assistant-home-recording');
  });
});

test('assistant failures', async ({ page, context, t, captureScreen }) => {
  await openApp(page, await createOwner({ pro: true }), '/assistant');
  await scriptAnswer(page, 422, { code: 'password_protected_pdf' });
  await chooseFixture(page, getButton(page, t('assistant.composer.pdf')), 'fuel-receipt.pdf');
  await expect(page.getByText(t('errors.password_protected_pdf'))).toBeVisible();
  await scriptAnswer(page, 502, { code: 'processing_failed' });
  await sendText(page, t, t('assistant.welcome.examples.fuel'));
  await expect(page.getByText(t('errors.processing_failed'))).toBeVisible();
  await captureScreen('assistant-failed');

  await sendText(page, t, 'Ok');
  await expect(page.getByText(t('assistant.message.noEntry'))).toBeVisible();
  await page.route(MESSAGES_URL, () => {});
  await sendText(page, t, t('assistant.welcome.examples.toll'));
  await expect(page.getByText(t('assistant.message.working.text'))).toBeVisible();
  await captureScreen('assistant-typing');
  await context.setOffline(true);
  await expect(page.getByText(t('assistant.message.willProcess'))).toBeVisible();
  await captureScreen('assistant-offline');
});

test('assistant limits', async ({ page, t, captureScreen }) => {
  const owner = await createOwner();
  await exhaustFreeMessages(owner, 30);
  await openApp(page, owner, '/assistant');
  await sendText(page, t, t('assistant.welcome.examples.fuel'));
  await expect(page.getByText(t('assistant.message.planLimit'))).toBeVisible();
  await captureScreen('assistant-quota');

  await getButton(page, t('assistant.voice.record')).click();
  await expect(page.getByText(t('assistant.voice.deniedTitle'))).toBeVisible();
  await captureScreen('assistant-microphone-denied');
});

test('assistant amount', async ({ page, t, captureScreen }) => {
  await openApp(page, await createOwner(), '/assistant');
  const draft = buildDraft({
    categoryId: 'maintenance',
    amountCents: null,
    placeName: 'Vila Bela da Santíssima Trindade, MT',
  });
  await scriptAnswer(page, 200, { transcript: null, drafts: [draft] });
  await sendText(page, t, t('common.categories.maintenance'));
  await expect(page.getByText(t('assistant.draft.amountMissing'))).toBeVisible();
  await captureScreen('assistant-no-amount');

  await getButton(page, t('assistant.draft.enterAmount')).click();
  await page.getByRole('textbox', { name: t('entries.amount') }).fill('1000000');
  await captureScreen('assistant-amount-sheet');
  await getButton(page, t('assistant.draft.useAmount')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('assistant-large-amount');
});
