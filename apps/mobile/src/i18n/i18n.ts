// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import type { Language } from '@pixmill/contract/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { loadLocale } from './load-locale';

/** For code outside React; components use `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {},
  load: 'currentOnly',
  // Every locale is complete, which a test enforces.
  fallbackLng: false,
  initAsync: false,
  showSupportNotice: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

/** Loads the strings of `language` and switches to them synchronously. */
export function activateLanguage(language: Language): void {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', loadLocale(language));
  }
  void i18n.changeLanguage(language);
}
