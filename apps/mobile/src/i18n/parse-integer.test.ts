import { describe, expect, it } from 'vitest';

import { parseInteger } from './parse-integer';

describe('parseInteger', () => {
  it.each([
    ['800', 800],
    [' 800 ', 800],
    ['1 200', 1200],
    ['1\u202F200', 1200],
    ['1,200', 1200],
    ['1.200', 1200],
    ["1'200", 1200],
    ['1,00,000', 100_000],
    ['١٢٠٠', 1200],
    ['١٬٢٠٠', 1200],
    ['۱۲۰۰', 1200],
    ['১২০০', 1200],
    ['१२००', 1200],
    ['๑๒๐๐', 1200],
    ['１２００', 1200],
    ['\u200F800', 800],
  ])('reads %j as %d', (text, expected) => {
    expect(parseInteger(text)).toBe(expected);
  });

  it.each(['1.5', '1,5', '12.50', '0.500', '-5', '1e3', 'abc', '800,'])('returns NaN for %j', (text) => {
    expect(parseInteger(text)).toBeNaN();
  });

  it('returns undefined for blank text', () => {
    expect(parseInteger('  ')).toBeUndefined();
  });
});
