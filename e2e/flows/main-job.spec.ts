import { expect, type Page } from '@playwright/test';
import { clickButton, getField, submitSignIn, submitSignUp } from '../support/account-steps';
import { test } from '../support/fixtures';
import { createTestEmail } from '../support/test-users';
import { chooseCity } from '../support/trip-steps';

async function createFirstTruckAndTrip(page: Page) {
  await clickButton(page, 'Cadastrar caminhão');
  await getField(page, 'Placa').fill('rta4f21');
  await clickButton(page, 'Salvar');
  await chooseCity(page, 'Origem', 'sorriso', 'Sorriso, MT');
  await chooseCity(page, 'Destino', 'santos', 'Santos, SP');
  await getField(page, 'Valor do frete').fill('5000');
  await clickButton(page, 'Salvar');
}

async function startTripWithoutTracking(page: Page) {
  await clickButton(page, 'Iniciar');
  await clickButton(page, 'Agora não');
}

async function confirmTypedExpense(page: Page, text: string) {
  await page.getByRole('tab', { name: 'Assistente' }).click();
  await page.getByRole('textbox', { name: 'Mensagem' }).fill(text);
  await clickButton(page, 'Enviar');
  await clickButton(page, 'Confirmar');
}

async function openTripFromHome(page: Page) {
  await page.getByRole('tab', { name: 'Início' }).click();
  await expect(page.getByText('Tudo sincronizado')).toBeVisible();
  await clickButton(page, 'Sorriso para Santos');
}

async function expectTripFigures(page: Page, expectedProfit: string, expectedCostPerKm: string) {
  await expect(page.getByTestId('trip-profit')).toHaveText(expectedProfit);
  await expect(page.getByTestId('trip-detail').getByLabel(/^Custo por km:/)).toContainText(expectedCostPerKm);
}

test("a newcomer's typed expense changes the trip's profit and cost per km on two phones", async ({
  page,
  createDevice,
}) => {
  test.slow();
  const email = createTestEmail();
  await page.goto('/');
  await clickButton(page, 'Dirijo meu próprio caminhão');
  await submitSignUp(page, 'João Batista', email);
  await createFirstTruckAndTrip(page);
  await startTripWithoutTracking(page);
  await expectTripFigures(page, 'R$ 5.000,00', 'R$ 0,00');
  await clickButton(page, 'Voltar');

  await confirmTypedExpense(page, 'abasteci 620 reais');

  // The estimated route has about 2,060 km.
  await openTripFromHome(page);
  await expectTripFigures(page, 'R$ 4.380,00', 'R$ 0,30');

  const secondPhone = await createDevice();
  await secondPhone.goto('/');
  await submitSignIn(secondPhone, email);
  await openTripFromHome(secondPhone);
  await expectTripFigures(secondPhone, 'R$ 4.380,00', 'R$ 0,30');
});
