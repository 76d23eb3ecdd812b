import { describe, expect, it } from 'vitest';

import { matchLanguage } from './languages';

describe('matchLanguage', () => {
  it.each([
    ['de-AT', 'de'],
    ['zh-TW', 'zh-Hant'],
    ['zh-HK', 'zh-Hant'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['zh', 'zh-Hans'],
    ['pt-PT', 'pt-BR'],
    ['tl-PH', 'fil'],
    ['in_ID', 'id'],
    ['sv-SE', 'en'],
  ])('matches %s to %s', (tag, expected) => {
    expect(matchLanguage([tag])).toBe(expected);
  });

  it('uses the first supported preference', () => {
    expect(matchLanguage(['sv-SE', 'fr-FR', 'en-US'])).toBe('fr');
  });
});
