import type { ResizeOptions } from './options';

/** Displayed dimensions in px, after orientation is applied. */
export interface Dimensions {
  width: number;
  height: number;
}

/** Returns the height in px that keeps the aspect ratio of `source` at `width`; never less than 1. */
export function computeLockedHeight(source: Dimensions, width: number): number {
  return Math.max(1, Math.round((source.height * width) / source.width));
}

/** Returns the width in px that keeps the aspect ratio of `source` at `height`; never less than 1. */
export function computeLockedWidth(source: Dimensions, height: number): number {
  return computeLockedHeight({ width: source.height, height: source.width }, height);
}

/** Returns the output dimensions. With `keepAspect` and both sides, the output fits inside them. */
export function computeResizedDimensions(
  source: Dimensions,
  { width, height, keepAspect }: Pick<ResizeOptions, 'width' | 'height' | 'keepAspect'>,
): Dimensions {
  if (!keepAspect) return { width: width ?? source.width, height: height ?? source.height };
  if (width !== undefined && (height === undefined || computeLockedHeight(source, width) <= height)) {
    return { width, height: computeLockedHeight(source, width) };
  }
  if (height !== undefined) return { width: computeLockedWidth(source, height), height };
  return { width: source.width, height: source.height };
}

/** Returns `source` reduced so that its long side is at most `maxSide` px; never enlarges. */
export function limitLongSide(source: Dimensions, maxSide: number): Dimensions {
  const side = source.width >= source.height ? 'width' : 'height';
  return computeResizedDimensions(source, { [side]: Math.min(source[side], maxSide), keepAspect: true });
}
