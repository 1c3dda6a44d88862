import { expect } from '@playwright/test';
import { buildFinishedTrip, buildPayment, buildTruck } from '../../test/record-builders';
import { openApp } from '../support/fixtures';
import { test } from '../support/screenshot-fixtures';
import { createOwner, logInDemoUser, pushRecords } from '../support/test-users';

async function openTripPayments(page, amountsCents: number[]) {
  const owner = await createOwner();
  const trip = buildFinishedTrip({ driverId: owner.driverId, freightCents: 1_740_000, paymentDueDate: '2025-12-20' });
  const payment = amountsCents.map((amountCents, index) =>
    buildPayment({ amountCents, paymentType: index === 0 ? 'advance' : 'balance' }),
  );
  await pushRecords(owner, { truck: [buildTruck()], trip: [trip], payment });
  await openApp(page, owner, `/trips/${trip.id}`);
  await page.getByTestId('trip-payments').scrollIntoViewIfNeeded();
}

test('receivables of the demo fleet', async ({ page, captureScreen }) => {
  await openApp(page, await logInDemoUser('marina'), '/receivables');
  await expect(page.getByTestId('receivables-total')).toBeVisible();
  await captureScreen('payments-receivables');
});

test('receivables when nobody owes', async ({ page, t, captureScreen }) => {
  await openApp(page, await createOwner(), '/receivables');
  await expect(page.getByText(t('payments.receivables.empty.title'))).toBeVisible();
  await captureScreen('payments-receivables-empty');
});

test('trip with an overdue balance', async ({ page, captureScreen }) => {
  await openTripPayments(page, [1_218_000]);
  await captureScreen('payments-overdue', { height: 1100 });
});

test('trip with an overpayment', async ({ page, captureScreen }) => {
  await openTripPayments(page, [1_218_000, 550_000]);
  await captureScreen('payments-overpaid', { height: 1100 });
});

test('trip with the payment sheet', async ({ page, t, captureScreen }) => {
  await openTripPayments(page, []);
  await page.getByRole('button', { name: t('payments.form.newTitle') }).click();
  await expect(page.getByRole('button', { name: t('common.save') })).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: '70%' }).click();
  await captureScreen('payments-sheet');
});
