import { createInstance, type TFunction } from 'i18next';
import { english } from '@/translations/english';
import { portuguese } from '@/translations/portuguese';
import { test as base } from './fixtures';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const SETTLE_DELAY_MS = 400;

interface Fixtures {
  /** Translates into the language of this run. */
  t: TFunction;
  /** Writes the current screen in both themes and both widths. `height` shows more of a screen that scrolls. */
  captureScreen: (name: string, options?: { height?: number }) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  t: async ({ locale }, provide) => {
    const resources = { 'pt-BR': { translation: portuguese }, en: { translation: english } };
    await provide(await createInstance().init({ resources, lng: locale, interpolation: { escapeValue: false } }));
  },
  captureScreen: async ({ page, locale }, provide) => {
    await provide(async (name, options = {}) => {
      // A sheet that is resized while it opens stops short of its position.
      await page.waitForTimeout(SETTLE_DELAY_MS);
      for (const { width, height } of VIEWPORTS) {
        await page.setViewportSize({ width, height: options.height ?? height });
        await page.waitForTimeout(SETTLE_DELAY_MS);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({ path: `screenshots/${name}.${locale}.${colorScheme}.${width}.png` });
        }
      }
    });
  },
});
