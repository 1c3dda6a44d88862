import { readFileSync } from 'node:fs';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'card', 'inset'];
const TEXT_PAIRS = [
  ...['foreground', 'muted', 'accent', 'positive', 'negative', 'warning'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...['accent', 'positive', 'negative', 'warning'].map((text) => [text, `${text}-tint`]),
  ['muted', 'gradient-start'],
  ['on-accent', 'accent'],
];

const [, light, dark] = readFileSync('src/global.css', 'utf8').split('@variant');

/** Relative luminance, by WCAG 2. */
function getLuminance(themeCss, token) {
  const channels = themeCss.match(`--color-${token}: #(..)(..)(..);`).slice(1);
  const [red, green, blue] = channels
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries({ light, dark }))('%s theme', (_name, themeCss) => {
  it.each(TEXT_PAIRS)('keeps %s text legible on %s', (text, surface) => {
    const luminances = [getLuminance(themeCss, text), getLuminance(themeCss, surface)];

    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
