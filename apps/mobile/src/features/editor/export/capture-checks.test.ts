import { expect, it } from 'vitest';

import { createStrokeOperation } from '../../../../../../test/editor/create-session';
import type { Point } from '../model/geometry';
import { applyOperations } from '../model/operations';
import { findBlankTile, SAMPLE_DIMENSIONS } from './capture-checks';
import { computeExportLayout } from './export-layout';

const DIAGONAL_STROKE = createStrokeOperation(
  Array.from({ length: 100 }, (_point, index) => ({ x: index * 40, y: index * 30 })),
);
const LAYOUT = computeExportLayout(applyOperations({ width: 4032, height: 3024 }, [DIAGONAL_STROKE]), {}, 3);

/** `getGray` receives the position as fractions of the picture. */
function createSample(getGray: (position: Point) => number): Uint8Array {
  const { width, height } = SAMPLE_DIMENSIONS;
  return Uint8Array.from({ length: width * height * 4 }, (_value, index) => {
    const cellIndex = Math.floor(index / 4);
    return index % 4 === 3
      ? 255
      : getGray({ x: (cellIndex % width) / width, y: Math.floor(cellIndex / width) / height });
  });
}

it('finds the one tile that is missing, although a stroke crosses it', () => {
  const samples = {
    expected: createSample(() => 128),
    captured: createSample(({ x, y }) => (x >= 0.5 && y >= 0.5 ? 0 : 128)),
  };

  expect(findBlankTile(samples, LAYOUT, {})?.pixelRect).toEqual({ x: 2016, y: 1512, width: 2016, height: 1512 });
});

it('finds nothing in the capture of a white page', () => {
  expect(
    findBlankTile({ expected: createSample(() => 254), captured: createSample(() => 255) }, LAYOUT, {}),
  ).toBeUndefined();
});

it('finds a white capture of a page with one line of print', () => {
  const samples = { expected: createSample(({ y }) => (y === 0.25 ? 200 : 255)), captured: createSample(() => 255) };

  expect(findBlankTile(samples, LAYOUT, {})).toBeDefined();
});
