import type { Language } from '@pixmill/contract/languages';

import type englishMessages from './locales/en.json';

export type Messages = typeof englishMessages;

/** Returns the strings of the sign-in page and email. */
export async function loadMessages(language: Language): Promise<Messages> {
  // esbuild bundles every file that this template can name.
  const locale: { default: Messages } = await import(`./locales/${language}.json`);
  return locale.default;
}

/** Returns `message` with its `{{duration}}` placeholder replaced, so that no locale needs plural forms. */
export function insertDuration(message: string, language: Language, minuteCount: number): string {
  const format = new Intl.NumberFormat(language, { style: 'unit', unit: 'minute', unitDisplay: 'long' });
  return message.replace('{{duration}}', format.format(minuteCount));
}
