import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { compositionArbitrary } from '../../../../../../test/editor/arbitraries';
import { createStrokeOperation } from '../../../../../../test/editor/create-session';
import { createRect, getDistance, intersectRects, transformPoint, transformRect } from '../model/geometry';
import { applyOperations } from '../model/operations';
import { checkCaptureDimensions } from './capture-checks';
import { computeExportLayout } from './export-layout';

const PHOTO = applyOperations({ width: 4032, height: 3024 }, []);

describe.each([
  { pixelRatio: 2, surface: { width: 2016, height: 1512 }, surface48Mp: { width: 4032, height: 3024 } },
  { pixelRatio: 2.625, surface: { width: 1536, height: 1152 }, surface48Mp: { width: 3072, height: 2304 } },
  { pixelRatio: 3, surface: { width: 1344, height: 1008 }, surface48Mp: { width: 2688, height: 2016 } },
])('at pixel ratio $pixelRatio', ({ pixelRatio, surface, surface48Mp }) => {
  it('lays out a 12 MP photo at one device pixel per source pixel', () => {
    expect(computeExportLayout(PHOTO, {}, pixelRatio)).toMatchObject({
      output: { width: 4032, height: 3024 },
      surface,
    });
  });

  it('splits a 48 MP photo into 12 tiles of 16 MB', () => {
    const layout = computeExportLayout(applyOperations({ width: 8064, height: 6048 }, []), {}, pixelRatio);

    expect(layout.surface).toEqual(surface48Mp);
    expect(layout.tiles.map(({ pixelRect }) => pixelRect.width * pixelRect.height * 4)).toEqual(
      Array(12).fill(16_257_024),
    );
  });

  it('puts every tile on the device pixel grid, even at the single precision of the layout engine', () => {
    fc.assert(
      fc.property(compositionArbitrary, (composition) => {
        for (const { frame, pixelRect } of computeExportLayout(composition, {}, pixelRatio).tiles) {
          const [x, y, width, height] = [frame.x, frame.y, frame.width, frame.height].map((points) =>
            Math.round(Math.fround(points) * pixelRatio),
          );
          expect({ x, y, width, height }).toEqual(pixelRect);
        }
      }),
    );
  });

  it('accepts the capture of any output, whichever way the platform rounds', () => {
    fc.assert(
      fc.property(compositionArbitrary, fc.constantFrom(Math.floor, Math.ceil), (composition, round) => {
        const layout = computeExportLayout(composition, {}, pixelRatio);
        checkCaptureDimensions(
          { width: round(layout.surface.width * pixelRatio), height: round(layout.surface.height * pixelRatio) },
          layout,
        );
      }),
    );
  });

  it('draws a source point on the same output pixel from every tile', () => {
    fc.assert(
      fc.property(compositionArbitrary, (composition) => {
        const { tiles, sourceToOutput } = computeExportLayout(composition, {}, pixelRatio);
        const expected = transformPoint(sourceToOutput, composition.crop);
        return tiles.every(({ frame, sourceToTile }) => {
          const { x, y } = transformPoint(sourceToTile, composition.crop);
          return getDistance({ x: (frame.x + x) * pixelRatio, y: (frame.y + y) * pixelRatio }, expected) < 1e-6;
        });
      }),
    );
  });
});

it('covers exactly the crop with tiles that do not overlap and have no side over 2048 px', () => {
  fc.assert(
    fc.property(compositionArbitrary, (composition) => {
      const { output, tiles, sourceToOutput } = computeExportLayout(composition, {}, 3);
      const rects = tiles.map(({ pixelRect }) => pixelRect);
      expect(transformRect(sourceToOutput, composition.crop)).toEqual(createRect(output));
      expect(rects.reduce((area, { width, height }) => area + width * height, 0)).toBe(output.width * output.height);
      for (const rect of rects) {
        expect(intersectRects(rect, createRect(output))).toEqual(rect);
        expect(rects.filter((other) => intersectRects(rect, other))).toEqual([rect]);
        expect(Math.max(rect.width, rect.height)).toBeLessThanOrEqual(2048);
      }
    }),
  );
});

it('gives a mark only to the tiles that it reaches, after a rotation', () => {
  const stroke = createStrokeOperation([
    { x: 100, y: 100 },
    { x: 3000, y: 100 },
  ]);

  const { tiles } = computeExportLayout(applyOperations(PHOTO.source, [stroke, { type: 'rotate' }]), {}, 3);

  expect(tiles.map(({ marks }) => marks.length)).toEqual([0, 1, 0, 1]);
});
