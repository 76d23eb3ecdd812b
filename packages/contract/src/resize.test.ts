import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeLockedHeight, computeLockedWidth, computeResizedDimensions, limitLongSide } from './resize';

const PARAMETERS = { seed: 1, numRuns: 1000 };
const sides = fc.integer({ min: 1, max: 16_000 });
const dimensions = fc.record({ width: sides, height: sides });

describe('computeLockedHeight', () => {
  it('returns 600 for a 4000x3000 image at width 800', () => {
    expect(computeLockedHeight({ width: 4000, height: 3000 }, 800)).toBe(600);
  });

  it('returns 1 when the exact height rounds to 0', () => {
    expect(computeLockedHeight({ width: 16_000, height: 2 }, 100)).toBe(1);
  });

  it('returns the positive integer nearest to the exact height', () => {
    fc.assert(
      fc.property(dimensions, sides, (source, width) => {
        const height = computeLockedHeight(source, width);

        expect(Number.isInteger(height)).toBe(true);
        expect(Math.abs(height - Math.max(1, (source.height * width) / source.width))).toBeLessThanOrEqual(0.5);
      }),
      PARAMETERS,
    );
  });
});

describe('computeLockedWidth', () => {
  it('returns 810 for a 3024x4032 image at height 1080', () => {
    expect(computeLockedWidth({ width: 3024, height: 4032 }, 1080)).toBe(810);
  });
});

describe('computeResizedDimensions', () => {
  it('fits inside both sides and reaches one of them with keepAspect', () => {
    fc.assert(
      fc.property(dimensions, dimensions, (source, box) => {
        const { width, height } = computeResizedDimensions(source, { ...box, keepAspect: true });

        expect(Math.min(box.width - width, box.height - height)).toBe(0);
      }),
      PARAMETERS,
    );
  });

  it('returns the source when a locked side is unchanged', () => {
    fc.assert(
      fc.property(dimensions, (source) => {
        expect(computeResizedDimensions(source, { width: source.width, keepAspect: true })).toEqual(source);
        expect(computeResizedDimensions(source, { height: source.height, keepAspect: true })).toEqual(source);
      }),
      PARAMETERS,
    );
  });

  it('leaves a missing side as it is without keepAspect', () => {
    fc.assert(
      fc.property(dimensions, sides, (source, width) => {
        expect(computeResizedDimensions(source, { width, keepAspect: false })).toEqual({ ...source, width });
      }),
      PARAMETERS,
    );
  });
});

describe('limitLongSide', () => {
  it('makes the long side the smaller of its length and maxSide, and enlarges neither side', () => {
    fc.assert(
      fc.property(dimensions, sides, (source, maxSide) => {
        const { width, height } = limitLongSide(source, maxSide);

        expect(Math.max(width, height)).toBe(Math.min(maxSide, Math.max(source.width, source.height)));
        expect(width).toBeLessThanOrEqual(source.width);
        expect(height).toBeLessThanOrEqual(source.height);
      }),
      PARAMETERS,
    );
  });
});
