import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { API_URL, APP_URL } from './e2e/support/addresses';

const startsServers = process.env.E2E_APP_URL === undefined;

const previewServer = {
  command: `expo start dev --localhost --port ${new URL(APP_URL).port}`,
  env: {
    EXPO_PUBLIC_API_URL: API_URL,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  },
  url: APP_URL,
  timeout: 300_000,
};

export default defineConfig({
  fullyParallel: true,
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalSetup: startsServers ? ['./e2e/support/start-api.ts', './e2e/support/build-preview.ts'] : [],
  webServer: startsServers ? previewServer : undefined,
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium || command -v chromium-browser').toString().trim(),
      args: ['--use-fake-device-for-media-stream', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    ...['pt-BR', 'en'].map((locale) => ({
      name: `screenshots-${locale}`,
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { locale, deviceScaleFactor: 2 },
    })),
  ],
});
