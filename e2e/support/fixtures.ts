import { type BrowserContext, test as base, expect, type Page } from '@playwright/test';
import type { RecordsByType, RecordType } from '@/domain/records';
import { callApi, type TestUser } from './test-users';

/** Chromium's own report of a request that a flow refuses or cuts off on purpose. */
const EXPECTED_CONSOLE_MESSAGE = /^Failed to load resource/;

async function watchContext(context: BrowserContext, consoleProblems: string[]) {
  // Hot reload would restart the app in mid-flow.
  await context.routeWebSocket(/\/(hot|message)/, () => {});
  context.on('weberror', (error) => consoleProblems.push(String(error.error().stack)));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type()) && !EXPECTED_CONSOLE_MESSAGE.test(message.text());
    if (isProblem) consoleProblems.push(message.text());
  });
}

interface Fixtures {
  consoleProblems: string[];
  /** Opens another phone, with its own storage. */
  createDevice: () => Promise<Page>;
}

/** Fails any flow in which the app logs an error or a warning. */
export const test = base.extend<Fixtures>({
  consoleProblems: [
    async ({ context }, provide) => {
      const consoleProblems: string[] = [];
      await watchContext(context, consoleProblems);
      await provide(consoleProblems);
      expect(consoleProblems).toEqual([]);
    },
    { auto: true },
  ],
  createDevice: async ({ browser, consoleProblems }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await watchContext(context, consoleProblems);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Opens the app at `path` on a phone where `user` has signed in. */
export async function openApp(page: Page, user: TestUser, path = '/') {
  const session = JSON.stringify({ account: await callApi(user, 'GET', '/account'), hasInvite: false });
  await page.addInitScript(
    ({ token, session }) => {
      if (localStorage.length > 0) return;
      localStorage.setItem('sessionToken', token);
      localStorage.setItem('device\\session', session);
    },
    { token: user.token, session },
  );
  await page.goto(path);
}

/** Restarts the open app with `records` in its outbox, unchecked, as if they had been saved without signal. */
export async function queueChanges(page: Page, records: { [Type in RecordType]?: RecordsByType[Type][] }) {
  const updatedAt = new Date().toISOString();
  const changes = Object.entries(records).flatMap(([type, items]) =>
    items.map((data) => ({ type, id: data.id, updatedAt, data })),
  );
  await page.evaluate((changes) => {
    const userId = JSON.parse(localStorage.getItem('device\\session')!).account.user.id;
    for (const change of changes) {
      localStorage.setItem(`${userId}.outbox\\${change.type}/${change.id}`, JSON.stringify(change));
    }
  }, changes);
  await page.reload();
}
