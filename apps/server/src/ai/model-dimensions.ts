import type { Dimensions } from '@pixmill/contract/resize';

/** U-Net diffusion models accept only sides that are a multiple of 64 px; later architectures accept these too. */
export const MODEL_SIDE_MULTIPLE = 64;
/** Keeps the long side of a panorama within what a model can generate. */
const MAX_LONG_SIDE_FACTOR = 2;

function roundToMultiple(side: number): number {
  return Math.max(1, Math.round(side / MODEL_SIDE_MULTIPLE)) * MODEL_SIDE_MULTIPLE;
}

/** Returns the size to request from a model: near the aspect ratio of `shape` and near `nativeSide` squared in area. */
export function computeModelDimensions(shape: Dimensions, nativeSide: number): Dimensions {
  const elongation = Math.max(shape.width, shape.height) / Math.min(shape.width, shape.height);
  const longSide = roundToMultiple(nativeSide * Math.min(Math.sqrt(elongation), MAX_LONG_SIDE_FACTOR));
  const shortSide = roundToMultiple(longSide / elongation);
  return shape.width >= shape.height ? { width: longSide, height: shortSide } : { width: shortSide, height: longSide };
}
