import { readFileSync } from 'node:fs';
import { Uniwind } from 'uniwind';

// Jest does not compile CSS, so this stands in for global.css and gives Uniwind its colour tokens.
const [staticCss, lightCss, darkCss] = readFileSync('src/global.css', 'utf8').split('@variant');

function parseColorVariables(css: string) {
  return Object.fromEntries([...css.matchAll(/(--color-[\w-]+): (#\w+);/g)].map(([, name, value]) => [name, value]));
}

Uniwind.updateCSSVariables('light', parseColorVariables(staticCss + lightCss));
Uniwind.updateCSSVariables('dark', parseColorVariables(staticCss + darkCss));
