import type { Dimensions } from '@pixmill/contract/resize';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createRectArbitrary, deltaArbitrary, dimensionsArbitrary } from '../../../../../../test/editor/arbitraries';
import {
  CROP_RATIOS,
  type CropHandle,
  dragCropHandle,
  findCropHandle,
  fitCropToAspect,
  getCropAspect,
  growCrop,
} from './crop';
import type { Rect } from './geometry';

const BOUNDS = { width: 4032, height: 3024 };
const FULL_CROP = { x: 0, y: 0, ...BOUNDS };
const FREE = { bounds: BOUNDS, aspect: undefined, minSide: 100 };

const sideArbitrary = fc.constantFrom<CropHandle['x']>(-1, 0, 1);
const dragArbitrary = dimensionsArbitrary.chain((bounds) =>
  fc.record({
    bounds: fc.constant(bounds),
    crop: createRectArbitrary(bounds),
    handle: fc.record({ x: sideArbitrary, y: sideArbitrary }),
    delta: deltaArbitrary,
    aspect: fc.constantFrom(...CROP_RATIOS).map((ratio) => getCropAspect(ratio, bounds)),
  }),
);

function isIntegerRectInside({ x, y, width, height }: Rect, bounds: Dimensions): boolean {
  const isInside = x >= 0 && y >= 0 && x + width <= bounds.width && y + height <= bounds.height;
  return isInside && width >= 1 && height >= 1 && [x, y, width, height].every(Number.isInteger);
}

describe('dragCropHandle', () => {
  it('returns an integer rect inside the picture for any drag', () => {
    fc.assert(
      fc.property(dragArbitrary, ({ bounds, crop, handle, delta, aspect }) =>
        isIntegerRectInside(dragCropHandle(crop, handle, delta, { bounds, aspect, minSide: 16 }), bounds),
      ),
      { numRuns: 1000 },
    );
  });

  it('keeps the side opposite to the handle fixed', () => {
    fc.assert(
      fc.property(dragArbitrary, ({ bounds, crop, handle, delta, aspect }) => {
        const dragged = dragCropHandle(crop, handle, delta, { bounds, aspect, minSide: 16 });
        if (handle.x === 1) expect(dragged.x).toBe(crop.x);
        if (handle.x === -1) expect(dragged.x + dragged.width).toBe(crop.x + crop.width);
        if (handle.y === 1) expect(dragged.y).toBe(crop.y);
        if (handle.y === -1) expect(dragged.y + dragged.height).toBe(crop.y + crop.height);
      }),
      { numRuns: 1000 },
    );
  });

  it('keeps a fixed aspect to within the rounding of each side', () => {
    fc.assert(
      fc.property(dragArbitrary, ({ bounds, crop, handle, delta, aspect }) => {
        fc.pre(aspect !== undefined && (handle.x !== 0 || handle.y !== 0));
        const { width, height } = dragCropHandle(crop, handle, delta, { bounds, aspect, minSide: 16 });
        expect(Math.abs(width - height * aspect)).toBeLessThanOrEqual(1 + aspect);
      }),
      { numRuns: 1000 },
    );
  });

  it('moves the top left corner by the delta', () => {
    expect(dragCropHandle(FULL_CROP, { x: -1, y: -1 }, { x: 32, y: 24 }, FREE)).toEqual({
      x: 32,
      y: 24,
      width: 4000,
      height: 3000,
    });
  });

  it('stops an edge at the minimum side instead of crossing the opposite edge', () => {
    expect(dragCropHandle(FULL_CROP, { x: 1, y: 0 }, { x: -9000, y: 50 }, FREE)).toEqual({
      x: 0,
      y: 0,
      width: 100,
      height: 3024,
    });
  });

  it('slides the whole crop up to the edge of the picture without resizing it', () => {
    const crop = { x: 0, y: 0, width: 1000, height: 1000 };
    expect(dragCropHandle(crop, { x: 0, y: 0 }, { x: 9000, y: 10 }, FREE)).toEqual({
      x: 3032,
      y: 10,
      width: 1000,
      height: 1000,
    });
  });
});

describe('fitCropToAspect', () => {
  it.each([
    [1, { x: 504, y: 0, width: 3024, height: 3024 }],
    [16 / 9, { x: 0, y: 378, width: 4032, height: 2268 }],
    [9 / 16, { x: 1166, y: 0, width: 1701, height: 3024 }],
  ])('returns the largest centered crop with aspect %f', (aspect, expected) => {
    expect(fitCropToAspect(FULL_CROP, aspect, BOUNDS)).toEqual(expected);
  });
});

describe('growCrop', () => {
  it('returns an integer rect inside the picture for any delta', () => {
    fc.assert(
      fc.property(dragArbitrary, ({ bounds, crop, delta, aspect }) =>
        isIntegerRectInside(growCrop(crop, delta, { bounds, aspect, minSide: 16 }), bounds),
      ),
    );
  });

  it('changes the width with the height under a fixed aspect', () => {
    expect(growCrop(FULL_CROP, { x: 0, y: -24 }, { ...FREE, aspect: 4 / 3 })).toEqual({
      x: 16,
      y: 12,
      width: 4000,
      height: 3000,
    });
  });
});

describe('findCropHandle', () => {
  it.each([
    ['a corner', { x: 90, y: 310 }, { x: -1, y: 1 }],
    ['an edge', { x: 290, y: 200 }, { x: 1, y: 0 }],
    ['the interior', { x: 200, y: 200 }, { x: 0, y: 0 }],
    ['nothing outside the tolerance', { x: 70, y: 200 }, undefined],
  ])('finds %s', (_name, point, expected) => {
    expect(findCropHandle({ x: 100, y: 100, width: 200, height: 200 }, point, 24)).toEqual(expected);
  });

  it('finds the interior of a crop that is smaller than the tolerance', () => {
    expect(findCropHandle({ x: 0, y: 0, width: 18, height: 18 }, { x: 9, y: 9 }, 24)).toEqual({ x: 0, y: 0 });
  });
});
