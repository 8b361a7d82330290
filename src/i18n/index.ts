// Hermes has no Intl.PluralRules, and i18next caches its absence, so the polyfill loads first.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en-US',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes text, and the report templates escape their own.
  interpolation: { escapeValue: false },
});

/** For code outside components. Components use `useTranslation`. */
export const { t } = i18n;
