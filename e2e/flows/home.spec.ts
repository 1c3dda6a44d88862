import { expect } from '@playwright/test';
import { buildActiveTrip, buildTruck } from '../../test/record-builders';
import { openApp, test } from '../support/fixtures';
import { createDriver, createOwner, pushRecords } from '../support/test-users';

test('a new owner sees zero totals and the first-truck prompt', async ({ page }) => {
  await openApp(page, await createOwner());

  await expect(page.getByTestId('month-profit')).toHaveText('R$ 0,00');
  await expect(page.getByRole('button', { name: 'Receitas' })).toContainText('R$ 0,00');
  await expect(page.getByRole('button', { name: 'Despesas' })).toContainText('R$ 0,00');
  await expect(
    page.getByRole('heading', { name: 'Cadastre seu primeiro caminhão e sua primeira viagem' }),
  ).toBeVisible();
});

test('the action row stays in view on a small phone with three active trips', async ({ page }) => {
  const owner = await createOwner({ pro: true });
  const drivers = [owner, await createDriver(owner), await createDriver(owner)];
  const trip = drivers.map(({ driverId }) => buildActiveTrip({ id: `trip-${driverId}`, driverId }));
  await pushRecords(owner, { truck: [buildTruck()], trip });
  await page.setViewportSize({ width: 320, height: 640 });

  await openApp(page, owner);

  await expect(page.getByTestId('trip-card')).toHaveCount(3);
  await expect(page.getByRole('button', { name: 'Novo lançamento' })).toBeInViewport({ ratio: 1 });
});
