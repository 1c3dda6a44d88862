import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { buildClient, buildEntry, buildFinishedTrip, buildTruck } from '../../test/record-builders';
import { openApp, test } from '../support/fixtures';
import { createOwner, pushRecords } from '../support/test-users';

const YEAR = 2025;

/** Opens the report of a January in the past, so that the flows give the same figures on any date. */
async function openJanuaryReport(page: Page, { pro = false } = {}) {
  const owner = await createOwner({ pro });
  const tripTimes = { startedAt: `${YEAR}-01-08T09:00:00.000Z`, finishedAt: `${YEAR}-01-10T21:00:00.000Z` };
  await pushRecords(owner, {
    truck: [buildTruck()],
    client: [buildClient()],
    trip: [buildFinishedTrip({ ...tripTimes, driverId: owner.driverId, clientId: 'client-1', drivenKm: 600 })],
    entry: [
      buildEntry({ tripId: 'trip-1', amountCents: 62_050, liters: 100.5, occurredAt: `${YEAR}-01-09T11:12:00.000Z` }),
      buildEntry({ categoryId: 'toll', amountCents: 5_880, note: '=1+1', occurredAt: `${YEAR}-02-01T01:30:00.000Z` }),
      buildEntry({ amountCents: 99_900, occurredAt: `${YEAR}-02-01T03:00:00.000Z` }),
    ],
  });
  await openApp(page, owner, '/reports');
  await page.getByRole('button', { name: 'Período:' }).click();
  const currentYear = Number(
    await page
      .getByRole('dialog')
      .getByText(/^\d{4}$/)
      .innerText(),
  );
  for (let year = currentYear; year > YEAR; year--) {
    await page.getByRole('button', { name: 'Ano anterior' }).click();
  }
  await page.getByRole('button', { name: `janeiro ${YEAR}`, exact: true }).click();
}

test('opens the entries behind a category', async ({ page }) => {
  await openJanuaryReport(page);

  await page.getByRole('button', { name: /Combustível.*620,50/ }).click();

  await expect(page.getByTestId('history-total')).toHaveText('−R$ 620,50');
  await expect(page.getByRole('button', { name: `Tirar o filtro jan ${YEAR}` })).toBeVisible();
});

test("exports the period's entries as CSV while offline", async ({ page, context }) => {
  await openJanuaryReport(page, { pro: true });
  await context.setOffline(true);

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Exportar planilha' }).click();
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toBe(`trecho-lancamentos-${YEAR}-01.csv`);
  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    '\ufeffData;Hora;Tipo;Categoria;Valor (R$);Viagem;Placa;Cliente;Motorista;Local;Litros;Observação',
    `08/01/${YEAR};06:00;Receita;Frete;5000,00;Sorriso → Santos;RTA4F21;Grãos do Norte;João Batista;;;`,
    `09/01/${YEAR};08:12;Despesa;Combustível;-620,50;Sorriso → Santos;RTA4F21;Grãos do Norte;João Batista;;100,5;`,
    `31/01/${YEAR};22:30;Despesa;Pedágio;-58,80;;;;;;;'=1+1`,
  ]);
});

test('leads a free user from the truck report to Plan', async ({ page }) => {
  await openApp(page, await createOwner(), '/reports');
  await page.getByRole('tab', { name: 'Caminhões' }).click();

  await page.getByRole('button', { name: 'Conhecer o Pro' }).click();

  await expect(page).toHaveURL(/\/plan$/);
  await expect(page.getByRole('button', { name: /Restaurar/ })).toBeVisible();
});
