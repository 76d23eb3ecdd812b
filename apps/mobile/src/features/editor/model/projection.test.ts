import fc from 'fast-check';
import { expect, it } from 'vitest';

import { compositionArbitrary, deltaArbitrary } from '../../../../../../test/editor/arbitraries';
import { containsPoint, getDistance, transformPoint, transformRect } from './geometry';
import { applyOperations } from './operations';
import { createProjection } from './projection';
import { FITTED_VIEWPORT, pinchViewport } from './viewport';

const CANVAS = { width: 432, height: 332 };
const COMPOSITION = applyOperations({ width: 4000, height: 3000 }, []);
const viewportArbitrary = fc.record({ zoom: fc.double({ min: 1, max: 6, noNaN: true }), offset: deltaArbitrary });

it('maps a source point to the canvas and back at any crop, orientation and zoom', () => {
  fc.assert(
    fc.property(
      compositionArbitrary,
      viewportArbitrary,
      deltaArbitrary,
      fc.boolean(),
      (composition, viewport, point, isCropping) => {
        const { sourceToCanvas, canvasToSource } = createProjection(composition, viewport, CANVAS, isCropping);
        return getDistance(transformPoint(canvasToSource, transformPoint(sourceToCanvas, point)), point) < 1e-6;
      },
    ),
  );
});

it('keeps the picture under the center of the canvas at any offset', () => {
  fc.assert(
    fc.property(compositionArbitrary, viewportArbitrary, (composition, viewport) => {
      const { sourceToCanvas } = createProjection(composition, viewport, CANVAS, false);
      return containsPoint(transformRect(sourceToCanvas, composition.crop), { x: 216, y: 166 });
    }),
  );
});

it('fits the crop in the canvas with 16 points of padding', () => {
  const { sourceToCanvas } = createProjection(COMPOSITION, FITTED_VIEWPORT, CANVAS, false);

  expect(transformRect(sourceToCanvas, COMPOSITION.crop)).toEqual({ x: 16, y: 16, width: 400, height: 300 });
});

it('keeps the pinched source point under the fingers', () => {
  const layout = createProjection(COMPOSITION, FITTED_VIEWPORT, CANVAS, false);

  const viewport = pinchViewport(
    FITTED_VIEWPORT,
    { from: { x: 116, y: 116 }, to: { x: 130, y: 100 }, factor: 2 },
    layout,
  );

  const { sourceToCanvas } = createProjection(COMPOSITION, viewport, CANVAS, false);
  expect(transformPoint(sourceToCanvas, { x: 1000, y: 1000 })).toEqual({ x: 130, y: 100 });
});
