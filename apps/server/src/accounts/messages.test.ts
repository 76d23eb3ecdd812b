import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@pixmill/contract/languages';
import { describe, expect, it } from 'vitest';

import englishMessages from './locales/en.json';
import { insertDuration, loadMessages } from './messages';

const LOCALES_URL = new URL('locales/', import.meta.url);
const fileNames = readdirSync(LOCALES_URL);

function listPlaceholders(messages: Record<string, string>): Record<string, string[]> {
  return Object.fromEntries(Object.entries(messages).map(([key, text]) => [key, text.match(/\{\{.*?\}\}/g) ?? []]));
}

it('names each locale file after a supported language', () => {
  expect(LANGUAGES.map((language) => `${language}.json`)).toEqual(expect.arrayContaining(fileNames));
});

describe.each(LANGUAGES)('%s', (language) => {
  const messages = JSON.parse(readFileSync(new URL(`${language}.json`, LOCALES_URL), 'utf8'));

  it('has the keys and placeholders of English', () => {
    expect(listPlaceholders(messages)).toEqual(listPlaceholders(englishMessages));
  });

  it('is loaded for its language', async () => {
    expect(await loadMessages(language)).toEqual(messages);
  });
});

it('inserts a duration in the plural form of the language', () => {
  expect([1, 3, 10].map((count) => insertDuration('{{duration}}', 'ru', count))).toEqual([
    '1 минута',
    '3 минуты',
    '10 минут',
  ]);
});
