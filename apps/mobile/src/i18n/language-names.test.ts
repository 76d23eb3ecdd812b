import { describe, expect, it } from 'vitest';

import { searchLanguages } from './language-names';

describe('searchLanguages', () => {
  it.each([
    ['deutsch', ['de']],
    ['German', ['de']],
    ['espanol', ['es']],
    [' 中文 ', ['zh-Hans', 'zh-Hant']],
    ['xyz', []],
  ])('finds %j', (query, expected) => {
    expect(searchLanguages(query)).toEqual(expected);
  });

  it('lists all 25 languages for an empty query', () => {
    expect(searchLanguages('')).toHaveLength(25);
  });
});
