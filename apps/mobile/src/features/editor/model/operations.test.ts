import fc from 'fast-check';
import { expect, it } from 'vitest';

import { compositionArbitrary } from '../../../../../../test/editor/arbitraries';
import { createStrokeOperation } from '../../../../../../test/editor/create-session';
import { createRect, type Point, transformPoint, transformRect } from './geometry';
import { applyOperation, applyOperations, type Composition, getOrientedCrop, type Operation } from './operations';
import { createOrientationMatrix, getDisplayedTurns, getUprightTurns } from './orientation';
import { getOrientedDimensions } from './projection';

const SOURCE = { width: 400, height: 300 };
const ROTATE: Operation = { type: 'rotate' };
const FLIP: Operation = { type: 'flip' };

function getDisplayedPoint({ source, orientation }: Composition, point: Point): Point {
  return transformPoint(createOrientationMatrix(source, orientation), point);
}

it('maps the source onto the whole displayed picture in every orientation', () => {
  fc.assert(
    fc.property(compositionArbitrary, (composition) => {
      const matrix = createOrientationMatrix(composition.source, composition.orientation);
      expect(transformRect(matrix, createRect(composition.source))).toEqual(
        createRect(getOrientedDimensions(composition)),
      );
    }),
  );
});

it('turns what is displayed clockwise on a rotation, whatever came before', () => {
  fc.assert(
    fc.property(compositionArbitrary, (composition) => {
      const { x, y } = getDisplayedPoint(composition, composition.crop);
      const { height } = getOrientedDimensions(composition);
      expect(getDisplayedPoint(applyOperation(composition, ROTATE), composition.crop)).toEqual({ x: height - y, y: x });
    }),
  );
});

it('mirrors what is displayed horizontally on a flip, whatever came before', () => {
  fc.assert(
    fc.property(compositionArbitrary, (composition) => {
      const { x, y } = getDisplayedPoint(composition, composition.crop);
      const { width } = getOrientedDimensions(composition);
      expect(getDisplayedPoint(applyOperation(composition, FLIP), composition.crop)).toEqual({ x: width - x, y });
    }),
  );
});

it.each([
  ['four rotations', [ROTATE, ROTATE, ROTATE, ROTATE]],
  ['two flips', [FLIP, FLIP]],
])('restores the composition after %s', (_name, operations) => {
  fc.assert(
    fc.property(
      compositionArbitrary,
      (composition) => void expect(operations.reduce(applyOperation, composition)).toEqual(composition),
    ),
  );
});

it('displays a new mark upright in every orientation, and still after a flip', () => {
  fc.assert(
    fc.property(compositionArbitrary, (composition) => {
      const sourceTurns = getUprightTurns(composition.orientation);
      expect(getDisplayedTurns(composition.orientation, sourceTurns)).toBe(0);
      expect(getDisplayedTurns(applyOperation(composition, FLIP).orientation, sourceTurns)).toBe(0);
      expect(getDisplayedTurns(applyOperation(composition, ROTATE).orientation, sourceTurns)).toBe(1);
    }),
  );
});

it('swaps the sides and the ratio of the crop on a rotation', () => {
  const crop: Operation = { type: 'crop', params: { rect: { x: 0, y: 0, width: 160, height: 90 }, ratio: '16:9' } };

  const composition = applyOperations(SOURCE, [crop, ROTATE]);

  expect(getOrientedCrop(composition)).toEqual({ x: 210, y: 0, width: 90, height: 160 });
  expect(composition.cropRatio).toBe('9:16');
});

it('keeps the marks when the frame is reset', () => {
  const composition = applyOperations(SOURCE, [
    createStrokeOperation([{ x: 5, y: 6 }]),
    ROTATE,
    { type: 'resetFrame' },
  ]);

  expect(composition).toMatchObject({ orientation: { quarterTurns: 0 }, marks: [{ points: [{ x: 5, y: 6 }] }] });
});
