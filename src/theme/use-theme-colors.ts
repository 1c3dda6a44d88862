import { useMemo } from 'react';
import { useCSSVariable, useUniwind } from 'uniwind';

/** The colour tokens of global.css, for props that take a value instead of a class. */
const COLOR_VARIABLES = {
  background: '--color-background',
  gradientStart: '--color-gradient-start',
  card: '--color-card',
  inset: '--color-inset',
  border: '--color-border',
  foreground: '--color-foreground',
  muted: '--color-muted',
  accent: '--color-accent',
  onAccent: '--color-on-accent',
  accentTint: '--color-accent-tint',
  positive: '--color-positive',
  negative: '--color-negative',
  warning: '--color-warning',
  freight: '--color-category-freight',
  fuel: '--color-category-fuel',
  toll: '--color-category-toll',
  maintenance: '--color-category-maintenance',
  food: '--color-category-food',
  lodging: '--color-category-lodging',
  commission: '--color-category-commission',
  other: '--color-category-other',
} as const;

export type ColorToken = keyof typeof COLOR_VARIABLES;
export type ThemeColors = Record<ColorToken, string>;

const COLOR_TOKENS = Object.keys(COLOR_VARIABLES);
const VARIABLE_NAMES: string[] = Object.values(COLOR_VARIABLES);

export function useThemeColor(token: ColorToken): string {
  return String(useCSSVariable(COLOR_VARIABLES[token]));
}

export function useThemeColors(): ThemeColors {
  const values = useCSSVariable(VARIABLE_NAMES);
  return useMemo(
    () => Object.fromEntries(COLOR_TOKENS.map((token, index) => [token, String(values[index])])) as ThemeColors,
    [values],
  );
}

export function useColorScheme(): 'light' | 'dark' {
  return useUniwind().theme === 'dark' ? 'dark' : 'light';
}
