import type { Dimensions } from '@pixmill/contract/resize';

import { computeBounds, expandRect, type Rect, transformRect } from '../model/geometry';
import type { Mark, TextMeasurements } from '../model/marks';
import { type ExportLayout, type ExportTile, getPaintBounds } from './export-layout';

const SAMPLE_SIDE = 96;
export const SAMPLE_DIMENSIONS: Dimensions = { width: SAMPLE_SIDE, height: SAMPLE_SIDE };

/** Resampling spreads a pixel over this many neighbouring cells. */
const BLEED_CELL_COUNT = 2;
/** The channel difference that compression can cause in a flat area, and the smallest one that is picture content. */
const NOISE_DIFFERENCE = 3;
const CONTENT_DIFFERENCE = 16;
/** Where nothing was drawn, a PNG is transparent, and a JPG is black on Android and white on iOS. */
const BLANK_COLORS = [
  [0, 0, 0, 0],
  [0, 0, 0, 255],
  [255, 255, 255, 255],
];

/** Throws unless the capture has one pixel for each device pixel of the surface, which covers the output. */
export function checkCaptureDimensions(capture: Dimensions, { output, surface, pixelRatio }: ExportLayout): void {
  for (const side of ['width', 'height'] as const) {
    const expected = surface[side] * pixelRatio;
    if (capture[side] < output[side] || Math.abs(capture[side] - expected) > 1) {
      throw new Error(`The capture has ${side} ${capture[side]}; expected ${Math.round(expected)}`);
    }
  }
}

/** Returns the indexes of the sample cells that `rect` in output px touches, after growing it by `margin` cells. */
function listCells(rect: Rect, output: Dimensions, margin: number): number[] {
  function listIndexes(start: number, length: number, outputLength: number): number[] {
    const first = Math.max(0, Math.floor((start / outputLength) * SAMPLE_SIDE) - margin);
    const end = Math.min(SAMPLE_SIDE, Math.ceil(((start + length) / outputLength) * SAMPLE_SIDE) + margin);
    return Array.from({ length: Math.max(0, end - first) }, (_cell, index) => first + index);
  }
  const columns = listIndexes(rect.x, rect.width, output.width);
  return listIndexes(rect.y, rect.height, output.height).flatMap((row) =>
    columns.map((column) => row * SAMPLE_SIDE + column),
  );
}

/** A stroke covers the area around each of its curves, which is far less than its bounds. */
function listCoveredRects(mark: Mark, measurements: TextMeasurements): Rect[] {
  if (mark.kind !== 'stroke') return [getPaintBounds(mark, measurements)];
  return mark.points.map((_point, index) =>
    expandRect(computeBounds(mark.points.slice(index, index + 3)), mark.width / 2),
  );
}

/** Returns the largest channel difference between a cell and `color`. A transparent cell has no colour. */
function getDifference(sample: Uint8Array, cellIndex: number, color: number[]): number {
  const differences = color.map((value, channel) => Math.abs((sample[cellIndex * 4 + channel] ?? 0) - value));
  return color[3] === 0 ? (differences[3] ?? 0) : Math.max(...differences);
}

interface Samples {
  /** The output without marks, resampled to `SAMPLE_DIMENSIONS`. */
  expected: Uint8Array;
  captured: Uint8Array;
}

/** Returns a tile that is blank in the capture where the picture is not. Cells under a mark say nothing either way. */
export function findBlankTile(
  { expected, captured }: Samples,
  layout: ExportLayout,
  measurements: TextMeasurements,
): ExportTile | undefined {
  const { output, tiles, sourceToOutput } = layout;
  const coveredCells = new Set<number>();
  for (const mark of new Set(tiles.flatMap(({ marks }) => marks))) {
    for (const rect of listCoveredRects(mark, measurements)) {
      for (const cell of listCells(transformRect(sourceToOutput, rect), output, BLEED_CELL_COUNT))
        coveredCells.add(cell);
    }
  }
  return tiles.find(({ pixelRect }) => {
    const cells = listCells(pixelRect, output, -BLEED_CELL_COUNT).filter((cell) => !coveredCells.has(cell));
    return BLANK_COLORS.some(
      (color) =>
        cells.every((cell) => getDifference(captured, cell, color) <= NOISE_DIFFERENCE) &&
        cells.some((cell) => getDifference(expected, cell, color) >= CONTENT_DIFFERENCE),
    );
  });
}
