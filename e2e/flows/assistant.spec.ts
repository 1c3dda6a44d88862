import { expect, type Page } from '@playwright/test';
import { API_URL } from '../support/addresses';
import {
  chooseFixture,
  createOwnerOnTrip,
  exhaustFreeMessages,
  getButton,
  holdButton,
  READING_TIMEOUT,
  ROADSIDE_PHONE,
} from '../support/assistant-steps';
import { openApp, test } from '../support/fixtures';
import { createOwner, pullRecords } from '../support/test-users';

test.use(ROADSIDE_PHONE);

const getDraft = (page: Page) => page.getByRole('group', { name: 'Rascunho' });

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Mensagem' }).fill(text);
  await getButton(page, 'Enviar').click();
}

async function expectFuelDraft(page: Page) {
  await expect(getDraft(page)).toContainText('Combustível');
  await expect(getDraft(page)).toContainText(/R\$\s620,00/);
  await expect(getDraft(page)).toContainText('Rio Verde, GO');
  await expect(getDraft(page)).toContainText('Sorriso → Santos');
}

test('a typed expense becomes a draft whose confirmation lowers the profit of the trip', async ({ page }) => {
  const owner = await createOwnerOnTrip();
  await openApp(page, owner, '/assistant');

  await sendText(page, 'abasteci 620 reais');
  await expectFuelDraft(page);
  await getButton(page, 'Confirmar').click();

  await expect(page.getByLabel(/^Lucro da viagem: R\$\s5\.380,00$/)).toBeVisible();
  await expect(page.getByText('29 de 30 restantes')).toBeVisible();
  await expect
    .poll(() => pullRecords(owner, 'entry'))
    .toContainEqual(expect.objectContaining({ amountCents: 62_000, tripId: 'trip-1', source: 'text' }));
});

test('a spoken expense takes two touches from Home and raises the fuel total of the trip', async ({ page }) => {
  await openApp(page, await createOwnerOnTrip());

  await holdButton(page, getButton(page, 'Falar um gasto'));
  await page.mouse.up();
  await expectFuelDraft(page);
  await expect(page.getByText(/^Transcrição simulada/)).toBeVisible();
  await getButton(page, 'Confirmar').click();
  await expect(page.getByText('Salvo na viagem')).toBeVisible();

  await page.goto('/trips/trip-1');
  await expect(page.getByText(/^Combustível\s*−R\$\s3\.620,00$/)).toBeVisible();
});

test('sliding away from the microphone cancels the recording', async ({ page }) => {
  await openApp(page, await createOwner(), '/assistant');

  await holdButton(page, getButton(page, 'Gravar áudio'));
  await page.mouse.move(120, 740, { steps: 4 });
  await expect(page.getByText('Solte para cancelar')).toBeVisible();
  await page.mouse.up();

  await expect(page.getByRole('timer')).toBeHidden();
  await expect(page.getByText('Fale, fotografe ou escreva')).toBeVisible();
});

test('a receipt PDF gives a draft with its amount and date', async ({ page }) => {
  await openApp(page, await createOwner(), '/assistant');

  await chooseFixture(page, getButton(page, 'Enviar PDF'), 'fuel-receipt.pdf');

  await expect(getDraft(page)).toContainText(/R\$\s1\.290,00/, READING_TIMEOUT);
  await expect(getDraft(page)).toContainText(/8 jan( 2027)?, 14:32/);
});

test('a confirmed photo becomes the receipt of its entry', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner, '/assistant');

  await getButton(page, 'Fotografar recibo').click();
  await chooseFixture(page, getButton(page, 'Escolher da galeria'), 'fuel-receipt.jpg');
  await expect(getDraft(page)).toContainText(/R\$\s1\.290,00/, READING_TIMEOUT);
  await getButton(page, 'Confirmar').click();

  await expect.poll(() => pullRecords(owner, 'attachment')).toHaveLength(1);
  const [entry] = await pullRecords(owner, 'entry');
  expect(entry).toMatchObject({ amountCents: 129_000, source: 'photo', liters: 200 });
  expect(await pullRecords(owner, 'attachment')).toMatchObject([{ entryId: entry.id, mime: 'image/jpeg' }]);
});

test('a message sent offline survives a restart and is processed on reconnection', async ({ page, context }) => {
  await openApp(page, await createOwnerOnTrip(), '/assistant');
  await expect(page.getByText('Fale, fotografe ou escreva')).toBeVisible();
  await context.setOffline(true);
  await sendText(page, 'abasteci 620 reais');
  await expect(page.getByText('Será processado quando houver sinal')).toBeVisible();

  // The preview loads its code from the network, so only the API stays out of reach during the restart.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByText('Será processado quando houver sinal')).toBeVisible();
  await context.setOffline(true);
  await page.unrouteAll();
  await context.setOffline(false);

  await expect(getDraft(page)).toContainText(/R\$\s620,00/);
  await expect(getDraft(page)).toContainText('Sorriso → Santos');
});

test('at zero free messages, a message is kept and offers the plan and manual entry', async ({ page }) => {
  const owner = await createOwner();
  await exhaustFreeMessages(owner, 30);
  await openApp(page, owner, '/assistant');

  await sendText(page, 'abasteci 620 reais');

  await expect(page.getByText('0 de 30 restantes')).toBeVisible();
  await expect(page.getByText('Você chegou ao limite do plano grátis.')).toBeVisible();
  await expect(page.getByText('Lançar à mão', { exact: true })).toBeVisible();
  await getButton(page, 'Ver plano').last().click();
  await expect(page).toHaveURL(/\/plan\?reason=messages/);
});

test('an advance is saved as a payment and leaves the profit unchanged', async ({ page }) => {
  const owner = await createOwnerOnTrip();
  await openApp(page, owner, '/assistant');

  await sendText(page, 'recebi 7 mil de adiantamento');
  await expect(getDraft(page)).toContainText('Pagamento');
  await getButton(page, 'Confirmar').click();

  await expect(page.getByLabel(/^Lucro da viagem: R\$\s6\.000,00$/)).toBeVisible();
  await expect(page.getByLabel(/^A receber: R\$\s3\.000,00$/)).toBeVisible();
  await expect
    .poll(() => pullRecords(owner, 'payment'))
    .toMatchObject([{ tripId: 'trip-1', amountCents: 700_000, paymentType: 'advance' }]);
});
