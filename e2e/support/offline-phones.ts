import { expect, type Page } from '@playwright/test';

export async function disconnectPhone(page: Page) {
  await page.context().setOffline(true);
  await expect(page.getByText(/^Sem sinal/).filter({ visible: true })).toBeVisible();
}

/** Resolves once the server has answered the phone's push. */
export async function reconnectPhone(page: Page) {
  const push = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/sync'),
  );
  await page.context().setOffline(false);
  await push;
}
