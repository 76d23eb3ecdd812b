import { describe, expect, it } from 'vitest';

import { computeTargetBytes, isTargetTooSmall } from './compress';

describe('computeTargetBytes', () => {
  it('counts 1000 bytes per KB', () => {
    expect(computeTargetBytes({ mode: 'target', targetKB: 500 }, 2_000_000)).toBe(500_000);
  });

  it('rounds a percentage of the input down', () => {
    expect(computeTargetBytes({ mode: 'percent', percent: 33 }, 1001)).toBe(330);
  });

  it('returns at least 1 byte for a percentage of a tiny input', () => {
    expect(computeTargetBytes({ mode: 'percent', percent: 1 }, 70)).toBe(1);
  });

  it('ignores the value of a mode that is not selected', () => {
    expect(computeTargetBytes({ mode: 'preset', targetKB: 500, percent: 50 }, 2_000_000)).toBeUndefined();
  });

  it('sets no size when lossless overrides the mode', () => {
    expect(computeTargetBytes({ mode: 'target', targetKB: 500, lossless: true }, 2_000_000)).toBeUndefined();
  });
});

describe('isTargetTooSmall', () => {
  it('is true for 200 KB of a 12 MP photo', () => {
    expect(isTargetTooSmall(200_000, 4032 * 3024)).toBe(true);
  });

  it('is false for 500 KB of a 12 MP photo', () => {
    expect(isTargetTooSmall(500_000, 4032 * 3024)).toBe(false);
  });
});
