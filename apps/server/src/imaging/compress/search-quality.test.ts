import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { type QualityEncoder, searchQuality } from './search-quality';

const PARAMETERS = { seed: 1, numRuns: 500 };
const FULL_RANGE = { min: 1, max: 100 };

/** `sizes` and `estimates` are indexed by `quality - 1`. */
function createEncoder(sizes: number[], estimates: number[]): QualityEncoder & { encodedQualities: number[] } {
  const encodedQualities: number[] = [];
  return {
    encodedQualities,
    encode: async (quality) => {
      encodedQualities.push(quality);
      return Buffer.allocUnsafe(sizes[quality - 1]!);
    },
    estimateBytes: async (quality) => estimates[quality - 1]!,
  };
}

const unorderedSizes = fc.array(fc.integer({ min: 1, max: 10_000 }), { minLength: 100, maxLength: 100 });
const ascendingSizes = unorderedSizes.map((sizes) => sizes.toSorted((first, second) => first - second));
const limits = fc.integer({ min: 1, max: 11_000 });

describe('searchQuality', () => {
  it('returns the highest quality that fits when the estimates are off by a constant factor', async () => {
    await fc.assert(
      fc.asyncProperty(ascendingSizes, limits, fc.constantFrom(0.5, 1, 2), async (sizes, maxBytes, factor) => {
        const estimates = sizes.map((size) => size * factor);

        const { quality } = await searchQuality(createEncoder(sizes, estimates), FULL_RANGE, maxBytes);

        expect(quality).toBe(Math.max(1, sizes.findLastIndex((size) => size <= maxBytes) + 1));
      }),
      PARAMETERS,
    );
  });

  it('returns the highest fit, or one that fills 90% of the limit, whatever the estimates are', async () => {
    await fc.assert(
      fc.asyncProperty(ascendingSizes, unorderedSizes, limits, async (sizes, estimates, maxBytes) => {
        const highestFitBytes = sizes.findLast((size) => size <= maxBytes);
        fc.pre(highestFitBytes !== undefined);

        const { data } = await searchQuality(createEncoder(sizes, estimates), FULL_RANGE, maxBytes);

        expect(data.length).toBeLessThanOrEqual(maxBytes);
        expect(data.length).toBeGreaterThanOrEqual(Math.min(highestFitBytes, 0.9 * maxBytes));
      }),
      PARAMETERS,
    );
  });

  it('exceeds the limit only at the lowest quality, in at most 11 encodes, even if sizes are unordered', async () => {
    await fc.assert(
      fc.asyncProperty(unorderedSizes, unorderedSizes, limits, async (sizes, estimates, maxBytes) => {
        const encoder = createEncoder(sizes, estimates);

        const { quality, data } = await searchQuality(encoder, FULL_RANGE, maxBytes);

        expect(data.length <= maxBytes || quality === 1).toBe(true);
        expect(encoder.encodedQualities.length).toBeLessThanOrEqual(11);
      }),
      PARAMETERS,
    );
  });

  it('needs two encodes when every estimate is 20% too low', async () => {
    const sizes = Array.from({ length: 100 }, (_, index) => (index + 1) * 100);
    const encoder = createEncoder(
      sizes,
      sizes.map((size) => size * 0.8),
    );

    await searchQuality(encoder, FULL_RANGE, 4050);

    expect(encoder.encodedQualities).toEqual([50, 40]);
  });

  it('stays inside the given range', async () => {
    const sizes = Array.from({ length: 100 }, (_, index) => index + 1);
    const range = { min: 30, max: 60 };

    expect((await searchQuality(createEncoder(sizes, sizes), range, 5)).quality).toBe(30);
    expect((await searchQuality(createEncoder(sizes, sizes), range, 500)).quality).toBe(60);
  });
});
