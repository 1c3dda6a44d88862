import { expect, type Locator, type Page } from '@playwright/test';
import { buildActiveTrip, buildEntry, buildTruck } from '../../test/record-builders';
import { callApi, createOwner, pushRecords, type TestUser } from './test-users';

const HOUR_MS = 3_600_000;

/** Reading waits for the OCR worker to start. */
export const READING_TIMEOUT = { timeout: 80_000 };

/** A phone in Rio Verde, GO, with the microphone, the camera and the position allowed. */
export const ROADSIDE_PHONE = {
  permissions: ['microphone', 'camera', 'geolocation'],
  geolocation: { latitude: -17.79, longitude: -50.92 },
};

/** Sorriso to Santos, 2,000 km, with R$ 10,000 of freight and R$ 4,000 of expenses, of which R$ 3,000 is fuel. */
export async function createOwnerOnTrip(): Promise<TestUser> {
  const owner = await createOwner();
  const startedAt = new Date(Date.now() - HOUR_MS).toISOString();
  const expense = { tripId: 'trip-1', occurredAt: startedAt };
  const routeGeometry = {
    type: 'LineString' as const,
    coordinates: [
      [-55.7211, -12.5425],
      [-46.3336, -23.9608],
    ],
  };
  const route = { routeGeometry, routeKm: 2_000, routeSource: 'estimate' as const };
  await pushRecords(owner, {
    truck: [buildTruck()],
    trip: [buildActiveTrip({ driverId: owner.driverId, freightCents: 1_000_000, startedAt, ...route })],
    entry: [
      buildEntry({ ...expense, amountCents: 300_000 }),
      buildEntry({ ...expense, categoryId: 'toll', amountCents: 100_000 }),
    ],
  });
  return owner;
}

export async function exhaustFreeMessages(user: TestUser, messageCount: number) {
  for (let index = 0; index < messageCount; index += 1) {
    await callApi(user, 'POST', '/assistant/messages', { id: `m${index}`, text: 'oi', sentAt: new Date() });
  }
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses `button` until the timer shows one second, and leaves it pressed. */
export async function holdButton(page: Page, button: Locator) {
  await button.hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toContainText(/0:(?!00)\d\d/);
}

export async function chooseFixture(page: Page, button: Locator, fileName: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(`server/test/fixtures/${fileName}`);
}
