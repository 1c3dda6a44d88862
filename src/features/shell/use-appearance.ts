import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Uniwind } from 'uniwind';
import { usePreferences } from '@/data/hooks/use-preferences';
import { i18n } from '@/i18n/i18n';

/** Applies the chosen theme and language. A phone in any language but English gets Portuguese. */
export function useAppearance(): void {
  const { language, theme } = usePreferences();
  const [deviceLocale] = useLocales();
  const deviceLanguage = deviceLocale.languageCode === 'en' ? 'en' : 'pt-BR';
  const activeLanguage = language === 'system' ? deviceLanguage : language;

  useLayoutEffect(() => Uniwind.setTheme(theme), [theme]);
  useLayoutEffect(() => void i18n.changeLanguage(activeLanguage), [activeLanguage]);
}
