import { expect, type Page } from '@playwright/test';
import { clickButton } from '../support/account-steps';
import { openApp, test } from '../support/fixtures';
import { disconnectPhone, reconnectPhone } from '../support/offline-phones';
import { createSettlementFleet } from '../support/settlement-fleet';
import { pullRecords, type TestUser } from '../support/test-users';

const getDueAmount = (page: Page) => page.getByTestId('settlement-due').filter({ visible: true });

async function closeSettlement(page: Page) {
  await clickButton(page, 'Fechar acerto');
  await page.getByRole('dialog').getByRole('button', { name: 'Fechar acerto' }).click();
  await expect(page.getByText('Fechado', { exact: true })).toBeVisible();
}

async function pullCommissions(owner: TestUser) {
  return (await pullRecords(owner, 'entry')).filter(({ categoryId }) => categoryId === 'commission');
}

test('closing R$ 330 on two offline phones books the commission once', async ({ page, createDevice }) => {
  const { owner, settlementPath } = await createSettlementFleet();
  const phones = [page, await createDevice()];
  for (const phone of phones) {
    await openApp(phone, owner, settlementPath);
    await expect(getDueAmount(phone)).toHaveText('R$ 330,00');
    await disconnectPhone(phone);
    await closeSettlement(phone);
  }

  for (const phone of phones) await reconnectPhone(phone);

  expect(await pullCommissions(owner)).toMatchObject([{ amountCents: 63_000 }]);
  expect(await pullRecords(owner, 'settlement')).toHaveLength(1);
  for (const phone of phones) await expect(phone.getByText(/pendente|não aceito/)).toHaveCount(0);
});

test('reopening a settlement removes its commission', async ({ page }) => {
  const { owner, settlementPath } = await createSettlementFleet();
  await openApp(page, owner, settlementPath);
  await closeSettlement(page);
  await expect.poll(() => pullCommissions(owner)).toHaveLength(1);

  await clickButton(page, 'Reabrir acerto');
  await page.getByRole('dialog').getByRole('button', { name: 'Reabrir' }).click();

  await expect.poll(() => pullCommissions(owner)).toEqual([]);
  await expect(getDueAmount(page)).toHaveText('R$ 330,00');
});

test('a driver opens their own settlement from Home', async ({ page }) => {
  const { driver } = await createSettlementFleet();
  await openApp(page, driver);

  await clickButton(page, 'Meu acerto');

  await expect(getDueAmount(page)).toHaveText('R$ 330,00');
});
