import type { Dimensions } from '@pixmill/contract/resize';
import { z } from 'zod';

import { CROP_RATIOS, type CropRatio, rotateCropRatio } from './crop';
import { areRectsEqual, createRect, type Rect, rectSchema, transformRect } from './geometry';
import { type Mark, markSchema } from './marks';
import { createOrientationMatrix, flipOrientation, type Orientation, rotateOrientation, UPRIGHT } from './orientation';

export const operationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('crop'), params: z.object({ rect: rectSchema, ratio: z.enum(CROP_RATIOS) }) }),
  z.object({ type: z.literal('rotate') }),
  z.object({ type: z.literal('flip') }),
  /** Removes the crop, the rotation and the flip. */
  z.object({ type: z.literal('resetFrame') }),
  /** Adds a mark, or replaces the mark with the same id. */
  z.object({ type: z.literal('putMark'), params: z.object({ mark: markSchema }) }),
  z.object({ type: z.literal('deleteMark'), params: z.object({ markId: z.string() }) }),
]);

export type Operation = z.infer<typeof operationSchema>;

/** The result of a list of operations. */
export interface Composition {
  source: Dimensions;
  /** In source px. */
  crop: Rect;
  /** The ratio of the crop as it is displayed. */
  cropRatio: CropRatio;
  orientation: Orientation;
  marks: Mark[];
}

function createComposition({ width, height }: Dimensions): Composition {
  const source = { width, height };
  return { source, crop: createRect(source), cropRatio: 'free', orientation: UPRIGHT, marks: [] };
}

function putMark(marks: Mark[], mark: Mark): Mark[] {
  if (!marks.some(({ id }) => id === mark.id)) return [...marks, mark];
  return marks.map((existing) => (existing.id === mark.id ? mark : existing));
}

export function applyOperation(composition: Composition, operation: Operation): Composition {
  const { source, cropRatio, orientation, marks } = composition;
  switch (operation.type) {
    case 'crop':
      return { ...composition, crop: operation.params.rect, cropRatio: operation.params.ratio };
    case 'rotate':
      return { ...composition, orientation: rotateOrientation(orientation), cropRatio: rotateCropRatio(cropRatio) };
    case 'flip':
      return { ...composition, orientation: flipOrientation(orientation) };
    case 'resetFrame':
      return { ...createComposition(source), marks };
    case 'putMark':
      return { ...composition, marks: putMark(marks, operation.params.mark) };
    case 'deleteMark':
      return { ...composition, marks: marks.filter(({ id }) => id !== operation.params.markId) };
  }
}

export function applyOperations(source: Dimensions, operations: Operation[]): Composition {
  return operations.reduce(applyOperation, createComposition(source));
}

/** Returns the crop in oriented px. Its dimensions are those of the export. */
export function getOrientedCrop({ source, crop, orientation }: Composition): Rect {
  return transformRect(createOrientationMatrix(source, orientation), crop);
}

/** Returns true if `resetFrame` would change nothing. */
export function hasOriginalFrame({ source, crop, cropRatio, orientation }: Composition): boolean {
  return (
    areRectsEqual(crop, createRect(source)) &&
    cropRatio === 'free' &&
    !orientation.isFlipped &&
    orientation.quarterTurns === 0
  );
}
