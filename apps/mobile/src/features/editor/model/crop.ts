import type { Dimensions } from '@pixmill/contract/resize';

import {
  clampValue,
  containsPoint,
  createCenteredRect,
  expandRect,
  getCenter,
  type Point,
  type Rect,
} from './geometry';

export const CROP_RATIOS = ['free', 'original', '1:1', '4:3', '3:4', '16:9', '9:16'] as const;
export type CropRatio = (typeof CROP_RATIOS)[number];

const FIXED_RATIOS = {
  '1:1': { aspect: 1, rotated: '1:1' },
  '4:3': { aspect: 4 / 3, rotated: '3:4' },
  '3:4': { aspect: 3 / 4, rotated: '4:3' },
  '16:9': { aspect: 16 / 9, rotated: '9:16' },
  '9:16': { aspect: 9 / 16, rotated: '16:9' },
} as const;

/** -1 is the left or top side, 1 the right or bottom side, and 0 neither. */
type Side = -1 | 0 | 1;

/** A corner or an edge of the crop. `{ x: 0, y: 0 }` is its interior. */
export interface CropHandle {
  x: Side;
  y: Side;
}

/** Every crop function works in oriented px and returns an integer rect inside `bounds`. */
export interface CropConstraints {
  bounds: Dimensions;
  /** Width divided by height; undefined for a free crop. */
  aspect: number | undefined;
  minSide: number;
}

export function getCropAspect(ratio: CropRatio, bounds: Dimensions): number | undefined {
  if (ratio === 'free') return undefined;
  return ratio === 'original' ? bounds.width / bounds.height : FIXED_RATIOS[ratio].aspect;
}

export function rotateCropRatio(ratio: CropRatio): CropRatio {
  return ratio === 'free' || ratio === 'original' ? ratio : FIXED_RATIOS[ratio].rotated;
}

function snapInside(rect: Rect, bounds: Dimensions): Rect {
  const width = clampValue(Math.round(rect.width), 1, bounds.width);
  const height = clampValue(Math.round(rect.height), 1, bounds.height);
  return {
    x: clampValue(Math.round(rect.x), 0, bounds.width - width),
    y: clampValue(Math.round(rect.y), 0, bounds.height - height),
    width,
    height,
  };
}

/** Returns the largest crop with `aspect`, as close to the center of `crop` as `bounds` allow. */
export function fitCropToAspect(crop: Rect, aspect: number, bounds: Dimensions): Rect {
  const width = Math.min(bounds.width, bounds.height * aspect);
  return snapInside(createCenteredRect(getCenter(crop), { width, height: width / aspect }), bounds);
}

export function moveCrop(crop: Rect, delta: Point, bounds: Dimensions): Rect {
  return snapInside({ ...crop, x: crop.x + delta.x, y: crop.y + delta.y }, bounds);
}

/** Returns the largest length on one axis while the side opposite to `side` stays fixed. */
function getMaxLength(start: number, length: number, side: Side, boundsLength: number): number {
  if (side === 0) return boundsLength;
  return side === 1 ? boundsLength - start : start + length;
}

function limitDimensions(requested: Dimensions, max: Dimensions, { aspect, minSide }: CropConstraints): Dimensions {
  if (aspect === undefined) {
    return {
      width: Math.round(clampValue(requested.width, minSide, max.width)),
      height: Math.round(clampValue(requested.height, minSide, max.height)),
    };
  }
  const width = clampValue(requested.width, minSide * Math.max(1, aspect), Math.min(max.width, max.height * aspect));
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(width / aspect)) };
}

/** Moves `handle` by `delta`. The opposite side stays fixed; an axis without a dragged side keeps its center. */
export function dragCropHandle(crop: Rect, handle: CropHandle, delta: Point, constraints: CropConstraints): Rect {
  const { bounds, aspect } = constraints;
  if (handle.x === 0 && handle.y === 0) return moveCrop(crop, delta, bounds);

  const requested = { width: crop.width + handle.x * delta.x, height: crop.height + handle.y * delta.y };
  if (aspect !== undefined && handle.y !== 0) {
    // With a fixed aspect only the width is free. A corner follows the mean of both axes.
    requested.width = handle.x === 0 ? requested.height * aspect : (requested.width + requested.height * aspect) / 2;
  }
  const max = {
    width: getMaxLength(crop.x, crop.width, handle.x, bounds.width),
    height: getMaxLength(crop.y, crop.height, handle.y, bounds.height),
  };
  const { width, height } = limitDimensions(requested, max, constraints);
  const x = crop.x + ((crop.width - width) * (1 - handle.x)) / 2;
  const y = crop.y + ((crop.height - height) * (1 - handle.y)) / 2;
  return snapInside({ x, y, width, height }, bounds);
}

/** Adds `delta` to the width and the height around the center. With a fixed aspect, `delta.x` decides if not 0. */
export function growCrop(crop: Rect, delta: Point, constraints: CropConstraints): Rect {
  const { bounds, aspect } = constraints;
  const height = crop.height + delta.y;
  const width = aspect !== undefined && delta.x === 0 ? height * aspect : crop.width + delta.x;
  const dimensions = limitDimensions({ width, height }, bounds, constraints);
  return snapInside(createCenteredRect(getCenter(crop), dimensions), bounds);
}

function findSide(position: number, start: number, length: number, tolerance: number): Side {
  // The middle third always moves the crop, however small it is displayed.
  const innerTolerance = Math.min(tolerance, length / 3);
  if (position <= start + innerTolerance) return -1;
  return position >= start + length - innerTolerance ? 1 : 0;
}

/** Returns the handle within `tolerance` of `point`, or undefined if `point` is outside the crop. */
export function findCropHandle(crop: Rect, point: Point, tolerance: number): CropHandle | undefined {
  if (!containsPoint(expandRect(crop, tolerance), point)) return undefined;
  return { x: findSide(point.x, crop.x, crop.width, tolerance), y: findSide(point.y, crop.y, crop.height, tolerance) };
}
