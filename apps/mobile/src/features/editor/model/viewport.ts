import type { Dimensions } from '@pixmill/contract/resize';

import {
  addPoints,
  chainMatrices,
  clampValue,
  createRect,
  createScaling,
  createTranslation,
  getCenter,
  type Matrix,
  type Point,
  type Rect,
  scalePoint,
  subtractPoints,
} from './geometry';

const MAX_ZOOM = 6;

export interface Viewport {
  /** 1 fits the whole frame in the canvas. */
  zoom: number;
  /** The offset in points of the frame's center from the canvas's center. */
  offset: Point;
}

export interface ViewportLayout {
  /** The displayed part of the picture, in oriented px. */
  frame: Rect;
  /** In points. */
  canvas: Dimensions;
  /** The space in points around the fitted frame. */
  padding: number;
}

/** One step of a pinch: the content at `from` moves to `to`, in canvas points, and is scaled by `factor`. */
export interface PinchStep {
  from: Point;
  to: Point;
  factor: number;
}

export const FITTED_VIEWPORT: Viewport = { zoom: 1, offset: { x: 0, y: 0 } };

function getPaddedCanvas({ canvas, padding }: ViewportLayout): Dimensions {
  return { width: Math.max(1, canvas.width - 2 * padding), height: Math.max(1, canvas.height - 2 * padding) };
}

/** Returns the points per px at zoom 1. */
function computeFitScale(layout: ViewportLayout): number {
  const { width, height } = getPaddedCanvas(layout);
  return Math.min(width / layout.frame.width, height / layout.frame.height);
}

/** Limits the offset so that a zoomed frame covers the canvas and a smaller one stays centered. */
function clampViewport({ zoom, offset }: Viewport, layout: ViewportLayout): Viewport {
  const scale = computeFitScale(layout) * zoom;
  const { width, height } = getPaddedCanvas(layout);
  const maxX = Math.max(0, (layout.frame.width * scale - width) / 2);
  const maxY = Math.max(0, (layout.frame.height * scale - height) / 2);
  return { zoom, offset: { x: clampValue(offset.x, -maxX, maxX), y: clampValue(offset.y, -maxY, maxY) } };
}

/** Returns the transform from oriented px to canvas points. */
export function createViewportMatrix(viewport: Viewport, layout: ViewportLayout): Matrix {
  const { zoom, offset } = clampViewport(viewport, layout);
  return chainMatrices(
    createTranslation(scalePoint(getCenter(layout.frame), -1)),
    createScaling(computeFitScale(layout) * zoom),
    createTranslation(addPoints(getCenter(createRect(layout.canvas)), offset)),
  );
}

export function pinchViewport(viewport: Viewport, { from, to, factor }: PinchStep, layout: ViewportLayout): Viewport {
  const canvasCenter = getCenter(createRect(layout.canvas));
  const frameCenter = addPoints(canvasCenter, clampViewport(viewport, layout).offset);
  const zoom = clampValue(viewport.zoom * factor, 1, MAX_ZOOM);
  const movedCenter = addPoints(to, scalePoint(subtractPoints(frameCenter, from), zoom / viewport.zoom));
  return clampViewport({ zoom, offset: subtractPoints(movedCenter, canvasCenter) }, layout);
}
