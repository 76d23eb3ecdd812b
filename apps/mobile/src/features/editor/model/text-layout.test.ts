import fc from 'fast-check';
import { expect, it } from 'vitest';

import { wrapText } from './text-layout';

it.each([
  ['keeps typed line breaks and blank lines', 'one\n\ntwo', ['one', '', 'two']],
  ['wraps at spaces', 'meet me at the lake', ['meet me at', 'the lake']],
  [
    'keeps every line of an Arabic paragraph right to left',
    'نلتقي عند Lake',
    ['\u2067نلتقي عند\u2069', '\u2067Lake\u2069'],
  ],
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
      expect(
        wrapText(text, 6)
          .join('')
          .replace(/[\s\u2066-\u2069]/g, ''),
      ).toBe(text.replace(/[\s\u2066-\u2069]/g, ''));
    }),
  );
});
