import type { Dimensions } from '@pixmill/contract/resize';
import fc, { type Arbitrary } from 'fast-check';

import type { Point, Rect } from '@/features/editor/model/geometry';
import { applyOperations, type Composition, type Operation } from '@/features/editor/model/operations';

export const dimensionsArbitrary: Arbitrary<Dimensions> = fc.record({
  width: fc.integer({ min: 1, max: 9000 }),
  height: fc.integer({ min: 1, max: 9000 }),
});

export const deltaArbitrary: Arbitrary<Point> = fc.record({
  x: fc.double({ min: -10_000, max: 10_000, noNaN: true }),
  y: fc.double({ min: -10_000, max: 10_000, noNaN: true }),
});

export function createRectArbitrary(bounds: Dimensions): Arbitrary<Rect> {
  return fc
    .tuple(fc.integer({ min: 1, max: bounds.width }), fc.integer({ min: 1, max: bounds.height }))
    .chain(([width, height]) =>
      fc.tuple(fc.nat(bounds.width - width), fc.nat(bounds.height - height)).map(([x, y]) => ({ x, y, width, height })),
    );
}

/** Any sequence of crops, rotations and flips of `source`. */
export function createOperationsArbitrary(source: Dimensions): Arbitrary<Operation[]> {
  const crop = createRectArbitrary(source).map((rect): Operation => ({
    type: 'crop',
    params: { rect, ratio: 'free' },
  }));
  return fc.array(fc.oneof(crop, fc.constantFrom<Operation>({ type: 'rotate' }, { type: 'flip' })), { maxLength: 8 });
}

export const compositionArbitrary: Arbitrary<Composition> = dimensionsArbitrary.chain((source) =>
  createOperationsArbitrary(source).map((operations) => applyOperations(source, operations)),
);
