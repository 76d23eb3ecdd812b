import type { Dimensions } from '@pixmill/contract/resize';

import {
  chainMatrices,
  createScaling,
  createTranslation,
  expandRect,
  intersectRects,
  type Matrix,
  type Rect,
  scalePoint,
  transformRect,
} from '../model/geometry';
import { getMarkBounds, type Mark, type TextMeasurements } from '../model/marks';
import { type Composition, getOrientedCrop } from '../model/operations';
import { createOrientationMatrix } from '../model/orientation';

/** A tile is one bitmap of at most 16 MB. Android refuses to draw a bitmap of more than 100 MB. */
const MAX_TILE_SIDE = 2048;

export interface ExportTile {
  /** In output px; integers. */
  pixelRect: Rect;
  /** The same area in points. */
  frame: Rect;
  /** From source px to the tile's own points. */
  sourceToTile: Matrix;
  /** The marks that reach into the tile. */
  marks: Mark[];
}

export interface ExportLayout {
  /** The crop's dimensions in source px, after rotation. */
  output: Dimensions;
  /**
   * The captured view, in whole points. The platforms round a fractional size differently, so the view is up to one
   * point larger than the output and the capture is trimmed.
   */
  surface: Dimensions;
  pixelRatio: number;
  sourceToOutput: Matrix;
  tiles: ExportTile[];
}

/** Splits `length` into the fewest spans of nearly equal length. */
function splitLength(length: number): { start: number; length: number }[] {
  const spanCount = Math.ceil(length / MAX_TILE_SIDE);
  return Array.from({ length: spanCount }, (_span, index) => {
    const start = Math.round((index * length) / spanCount);
    return { start, length: Math.round(((index + 1) * length) / spanCount) - start };
  });
}

/** Returns the area in source px outside which `mark` draws nothing. Glyphs can overhang the box of their text. */
export function getPaintBounds(mark: Mark, measurements: TextMeasurements): Rect {
  if (mark.kind !== 'text') return expandRect(getMarkBounds(mark, measurements), 1);
  const bounds = getMarkBounds(mark, measurements);
  return expandRect(bounds, mark.scale + Math.max(bounds.width, bounds.height) / 4);
}

/** Lays out a view in which one device pixel is one source pixel. */
export function computeExportLayout(
  composition: Composition,
  measurements: TextMeasurements,
  pixelRatio: number,
): ExportLayout {
  const crop = getOrientedCrop(composition);
  const sourceToOutput = chainMatrices(
    createOrientationMatrix(composition.source, composition.orientation),
    createTranslation(scalePoint(crop, -1)),
  );
  const pixelsToPoints = createScaling(1 / pixelRatio);
  const paintedMarks = composition.marks.map((mark) => ({
    mark,
    bounds: transformRect(sourceToOutput, getPaintBounds(mark, measurements)),
  }));

  function createTile(pixelRect: Rect): ExportTile {
    return {
      pixelRect,
      frame: transformRect(pixelsToPoints, pixelRect),
      sourceToTile: chainMatrices(sourceToOutput, createTranslation(scalePoint(pixelRect, -1)), pixelsToPoints),
      marks: paintedMarks.filter(({ bounds }) => intersectRects(bounds, pixelRect)).map(({ mark }) => mark),
    };
  }

  return {
    output: { width: crop.width, height: crop.height },
    surface: { width: Math.ceil(crop.width / pixelRatio), height: Math.ceil(crop.height / pixelRatio) },
    pixelRatio,
    sourceToOutput,
    tiles: splitLength(crop.height).flatMap((row) =>
      splitLength(crop.width).map((column) =>
        createTile({ x: column.start, y: row.start, width: column.length, height: row.length }),
      ),
    ),
  };
}
