import { describe, expect, it } from 'vitest';

import { computeModelDimensions } from './model-dimensions';

describe('computeModelDimensions', () => {
  it.each([
    ['a square', { width: 1, height: 1 }, { width: 1024, height: 1024 }],
    ['a 200 MP portrait photo', { width: 12_240, height: 16_320 }, { width: 896, height: 1152 }],
    ['a 16:9 image', { width: 16, height: 9 }, { width: 1344, height: 768 }],
    ['a panorama', { width: 16_000, height: 2000 }, { width: 2048, height: 256 }],
    ['a line of 1 px', { width: 1, height: 5000 }, { width: 64, height: 2048 }],
  ])('returns multiples of 64 near 1 MP for %s', (_name, shape, expected) => {
    expect(computeModelDimensions(shape, 1024)).toEqual(expected);
  });
});
