import { expect } from '@playwright/test';
import { buildActiveTrip, buildEntry, buildTruck } from '../../test/record-builders';
import { clickButton } from '../support/account-steps';
import { openApp, test } from '../support/fixtures';
import { disconnectPhone, reconnectPhone } from '../support/offline-phones';
import { createOwner, pullRecords, pushRecords } from '../support/test-users';

async function createOwnerWithFreight() {
  const owner = await createOwner();
  await pushRecords(owner, {
    truck: [buildTruck()],
    trip: [buildActiveTrip({ driverId: owner.driverId, freightCents: 1_000_000 })],
    entry: [buildEntry({ tripId: 'trip-1', amountCents: 400_000 })],
  });
  return owner;
}

test('an advance and then the balance leave the profit unchanged', async ({ page }) => {
  const owner = await createOwnerWithFreight();
  await openApp(page, owner, '/trips/trip-1');
  const card = page.getByTestId('trip-payments');

  await clickButton(page, 'Registrar pagamento');
  await clickButton(page, '70%');
  await clickButton(page, 'Salvar');
  await expect(card.getByLabel(/^A receber/)).toContainText('R$ 3.000,00');
  await clickButton(page, 'Recebi tudo');

  await expect(card.getByText('Pago', { exact: true })).toBeVisible();
  await expect.poll(() => pullRecords(owner, 'payment')).toHaveLength(2);
  await expect(page.getByTestId('trip-profit')).toHaveText('R$ 6.000,00');
});

test('a tap outside the payment sheet asks before it discards the typed amount', async ({ page }) => {
  await openApp(page, await createOwnerWithFreight(), '/trips/trip-1');
  await clickButton(page, 'Registrar pagamento');
  await page.getByLabel('Valor', { exact: true }).fill('7.000,00');

  await page.getByRole('button', { name: 'Fechar' }).click({ position: { x: 20, y: 20 } });
  await clickButton(page, 'Continuar editando');
  await clickButton(page, 'Salvar');

  await expect(page.getByTestId('trip-payments').getByLabel(/^A receber/)).toContainText('R$ 3.000,00');
});

test('marking a trip as paid on two offline phones records the balance once', async ({ page, createDevice }) => {
  const owner = await createOwnerWithFreight();
  const phones = [page, await createDevice()];
  for (const phone of phones) {
    await openApp(phone, owner, '/receivables');
    await expect(phone.getByTestId('receivables-total')).toHaveText('R$ 10.000,00');
    await disconnectPhone(phone);
    await clickButton(phone, 'Já recebi:');
  }

  for (const phone of phones) await reconnectPhone(phone);

  expect(await pullRecords(owner, 'payment')).toMatchObject([{ amountCents: 1_000_000 }]);
});
