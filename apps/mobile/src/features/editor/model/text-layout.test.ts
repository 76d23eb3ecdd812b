import fc from 'fast-check';
import { expect, it } from 'vitest';

import { wrapText } from './text-layout';

it.each([
  ['keeps typed line breaks and blank lines', 'one\n\ntwo', ['one', '', 'two']],
  ['wraps at spaces', 'meet me at the lake', ['meet me at', 'the lake']],
  ['wraps Arabic at spaces', 'نلتقي عند البحيرة', ['نلتقي عند', 'البحيرة']],
  [
    'wraps Chinese between characters, but not before punctuation',
    '明天上午十点，湖边见',
    ['明天上午十', '点，湖边见'],
  ],
  ['never splits a word', 'Donaudampfschifffahrt', ['Donaudampfschifffahrt']],
])('%s', (_name, text, expected) => {
  expect(wrapText(text, 6.1)).toEqual(expected);
});

it('loses no visible character of any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 80 }), (text) => {
      expect(wrapText(text, 6).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
  );
});
