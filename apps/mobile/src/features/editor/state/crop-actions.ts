import { type CropConstraints, type CropRatio, fitCropToAspect, getCropAspect } from '../model/crop';
import { invertMatrix, type Rect, transformRect } from '../model/geometry';
import { type Composition, getOrientedCrop, type Operation } from '../model/operations';
import { createOrientationMatrix } from '../model/orientation';
import { getOrientedDimensions } from '../model/projection';
import { commitChange, type EditorStore } from './editor-store';

/** As a fraction of the picture's short side. */
const MIN_CROP_SIDE = 0.04;

export function getCropConstraints(composition: Composition): CropConstraints {
  const bounds = getOrientedDimensions(composition);
  const minSide = Math.ceil(Math.min(bounds.width, bounds.height) * MIN_CROP_SIDE);
  return { bounds, aspect: getCropAspect(composition.cropRatio, bounds), minSide };
}

export function createCropOperation(
  composition: Composition,
  orientedCrop: Rect,
  ratio: CropRatio = composition.cropRatio,
): Extract<Operation, { type: 'crop' }> {
  const orientedToSource = invertMatrix(createOrientationMatrix(composition.source, composition.orientation));
  return { type: 'crop', params: { rect: transformRect(orientedToSource, orientedCrop), ratio } };
}

export function setCropRatio(store: EditorStore, ratio: CropRatio): void {
  const { composition } = store.getState();
  const bounds = getOrientedDimensions(composition);
  const aspect = getCropAspect(ratio, bounds);
  const crop = getOrientedCrop(composition);
  const fittedCrop = aspect === undefined ? crop : fitCropToAspect(crop, aspect, bounds);
  commitChange(store, createCropOperation(composition, fittedCrop, ratio));
}
