import type { Language } from '@pixmill/contract/languages';
import type { ResourceLanguage } from 'i18next';

// Metro bundles every file and evaluates one only when its `require` runs, so start-up loads a single locale.
const LOCALE_LOADERS: Record<Language, () => ResourceLanguage> = {
  en: () => require('./locales/en.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  hi: () => require('./locales/hi.json'),
  es: () => require('./locales/es.json'),
  ar: () => require('./locales/ar.json'),
  id: () => require('./locales/id.json'),
  'pt-BR': () => require('./locales/pt-BR.json'),
  ru: () => require('./locales/ru.json'),
  bn: () => require('./locales/bn.json'),
  ja: () => require('./locales/ja.json'),
  fr: () => require('./locales/fr.json'),
  ur: () => require('./locales/ur.json'),
  de: () => require('./locales/de.json'),
  fil: () => require('./locales/fil.json'),
  vi: () => require('./locales/vi.json'),
  tr: () => require('./locales/tr.json'),
  fa: () => require('./locales/fa.json'),
  it: () => require('./locales/it.json'),
  th: () => require('./locales/th.json'),
  ko: () => require('./locales/ko.json'),
  pl: () => require('./locales/pl.json'),
  ms: () => require('./locales/ms.json'),
  'zh-Hant': () => require('./locales/zh-Hant.json'),
  uk: () => require('./locales/uk.json'),
  nl: () => require('./locales/nl.json'),
};

export function loadLocale(language: Language): ResourceLanguage {
  return LOCALE_LOADERS[language]();
}
