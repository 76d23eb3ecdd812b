import type { Language } from '@pixmill/contract/languages';
import type { ResourceLanguage } from 'i18next';

// Metro bundles every file and evaluates one only when its `require` runs, so start-up loads a single locale.
const LOCALE_LOADERS: Partial<Record<Language, () => ResourceLanguage>> = {
  en: () => require('./locales/en.json'),
};

export function loadLocale(language: Language): ResourceLanguage {
  return LOCALE_LOADERS[language]?.() ?? require('./locales/en.json');
}
