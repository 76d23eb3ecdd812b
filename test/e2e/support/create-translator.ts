import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Language } from '@pixmill/contract/languages';
import { createInstance } from 'i18next';

export type Translate = (key: string, values?: Record<string, unknown>) => string;

const LOCALES_DIRECTORY = path.resolve(import.meta.dirname, '../../../apps/mobile/src/i18n/locales');

async function readLocale(language: Language): Promise<{ translation: object }> {
  const text = await readFile(path.join(LOCALES_DIRECTORY, `${language}.json`), 'utf8').catch(() => '{}');
  return { translation: JSON.parse(text) as object };
}

/** Returns a lookup in the app's strings, so that one scenario runs in every language. An unknown key throws. */
export async function createTranslator(language: Language): Promise<Translate> {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: await readLocale('en'), [language]: await readLocale(language) },
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  return (key, values) => {
    if (!i18n.exists(key, values)) throw new Error(`Translation key ${key} does not exist`);
    return String(i18n.t(key, values));
  };
}
