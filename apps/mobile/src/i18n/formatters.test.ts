import { createInstance } from 'i18next';
import { describe, expect, it } from 'vitest';

import { createFormatters } from './formatters';
import english from './locales/en.json';

async function createTestFormatters(language = 'en', isRtl = false) {
  const t = await createInstance().init({
    lng: 'en',
    resources: { en: { translation: english } },
    showSupportNotice: false,
  });
  return createFormatters(t, language, language, isRtl);
}

describe('formatters', () => {
  it.each([
    [0, '0 B'],
    [999, '999 B'],
    [1000, '1 KB'],
    [492_300, '492 KB'],
    [999_600, '1 MB'],
    [4_109_525, '4.1 MB'],
    [2_500_000_000, '2.5 GB'],
  ])('formats %d bytes as %s', async (sizeBytes, expected) => {
    const { formatBytes } = await createTestFormatters();

    expect(formatBytes(sizeBytes).replace('\u00A0', ' ')).toBe(expected);
  });

  it('uses the decimal separator of the language', async () => {
    const { splitBytes } = await createTestFormatters('de');

    expect(splitBytes(4_109_525).value).toBe('4,1');
  });

  it.each([
    [1000, 120, '−88%'],
    [1000, 1500, '+50%'],
    [1000, 1000, '0%'],
    [1000, 1, '−99%'],
  ])('formats the change from %d to %d as %s', async (before, after, expected) => {
    const { formatChange } = await createTestFormatters();

    expect(formatChange(before, after)).toBe(expected);
  });

  it('separates a Latin detail from the number after it in a right-to-left layout', async () => {
    const { joinDetails } = await createTestFormatters('ar', true);

    expect(joinDetails('PDF', undefined, '4 صفحات')).toBe('PDF \u200F· 4 صفحات');
  });

  it('keeps the width first in a right-to-left layout', async () => {
    const { formatDimensions } = await createTestFormatters('ur', true);

    expect(formatDimensions({ width: 4032, height: 3024 })).toBe('\u20664032 × 3024\u2069');
  });
});
