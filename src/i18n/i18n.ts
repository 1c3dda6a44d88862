// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LIMITS } from '@/api/generated/limits';
import { english } from '@/translations/english';
import { portuguese } from '@/translations/portuguese';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof portuguese };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { 'pt-BR': { translation: portuguese }, en: { translation: english } },
  lng: 'pt-BR',
  fallbackLng: false,
  initAsync: false,
  interpolation: {
    // Texts go to native views, never into HTML.
    escapeValue: false,
    // An error's text is looked up by its code alone, so no caller passes these.
    defaultVariables: {
      maxFileMegabytes: LIMITS.maxMediaBytes / (1024 * 1024),
      maxReceiptCount: LIMITS.maxAttachmentsPerEntry,
    },
  },
});
