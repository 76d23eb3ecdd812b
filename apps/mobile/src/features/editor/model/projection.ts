import type { Dimensions } from '@pixmill/contract/resize';

import { chainMatrices, createRect, invertMatrix, type Matrix } from './geometry';
import { type Composition, getOrientedCrop } from './operations';
import { createOrientationMatrix, rotateDimensions } from './orientation';
import { createViewportMatrix, type Viewport, type ViewportLayout } from './viewport';

const PICTURE_PADDING = 16;
/** Keeps the crop handles out of the edge zone of Android's back gesture. */
const CROP_PADDING = 28;

/** The transforms between source px, oriented px and canvas points. */
export interface Projection extends ViewportLayout {
  orientedToCanvas: Matrix;
  sourceToCanvas: Matrix;
  canvasToSource: Matrix;
}

/** Returns the dimensions of the whole picture as it is displayed. */
export function getOrientedDimensions({ source, orientation }: Composition): Dimensions {
  return rotateDimensions(source, orientation.quarterTurns);
}

/** The canvas displays the whole picture if `isCropping`, and only the crop otherwise. */
export function createProjection(
  composition: Composition,
  viewport: Viewport,
  canvas: Dimensions,
  isCropping: boolean,
): Projection {
  const frame = isCropping ? createRect(getOrientedDimensions(composition)) : getOrientedCrop(composition);
  const layout = { frame, canvas, padding: isCropping ? CROP_PADDING : PICTURE_PADDING };
  const orientedToCanvas = createViewportMatrix(viewport, layout);
  const sourceToCanvas = chainMatrices(
    createOrientationMatrix(composition.source, composition.orientation),
    orientedToCanvas,
  );
  return { ...layout, orientedToCanvas, sourceToCanvas, canvasToSource: invertMatrix(sourceToCanvas) };
}
