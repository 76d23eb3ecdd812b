import type { Dimensions } from '@pixmill/contract/resize';

import { chainMatrices, type Matrix } from './geometry';

/** How the source is displayed: mirrored horizontally if `isFlipped`, then rotated clockwise. */
export interface Orientation {
  isFlipped: boolean;
  /** From 0 to 3. */
  quarterTurns: number;
}

export const UPRIGHT: Orientation = { isFlipped: false, quarterTurns: 0 };

function normalizeTurns(quarterTurns: number): number {
  return ((quarterTurns % 4) + 4) % 4;
}

export function rotateOrientation({ isFlipped, quarterTurns }: Orientation): Orientation {
  return { isFlipped, quarterTurns: normalizeTurns(quarterTurns + 1) };
}

/** Mirrors the displayed picture horizontally, which reverses the direction of its rotation. */
export function flipOrientation({ isFlipped, quarterTurns }: Orientation): Orientation {
  return { isFlipped: !isFlipped, quarterTurns: normalizeTurns(-quarterTurns) };
}

export function rotateDimensions({ width, height }: Dimensions, quarterTurns: number): Dimensions {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the transform from source px to oriented px: those of the whole picture as it is displayed. */
export function createOrientationMatrix(source: Dimensions, { isFlipped, quarterTurns }: Orientation): Matrix {
  let matrix: Matrix = isFlipped ? [-1, 0, 0, 1, source.width, 0] : [1, 0, 0, 1, 0, 0];
  for (let turnIndex = 0; turnIndex < quarterTurns; turnIndex++) {
    matrix = chainMatrices(matrix, [0, 1, -1, 0, rotateDimensions(source, turnIndex).height, 0]);
  }
  return matrix;
}

/** Returns the displayed rotation of an object that is rotated by `sourceTurns` relative to the source. */
export function getDisplayedTurns({ isFlipped, quarterTurns }: Orientation, sourceTurns: number): number {
  return normalizeTurns(quarterTurns + (isFlipped ? -sourceTurns : sourceTurns));
}

/** Returns the rotation relative to the source with which an object is displayed upright. */
export function getUprightTurns({ isFlipped, quarterTurns }: Orientation): number {
  return normalizeTurns(isFlipped ? quarterTurns : -quarterTurns);
}
