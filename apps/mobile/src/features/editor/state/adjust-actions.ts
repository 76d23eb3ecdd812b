import { growCrop, moveCrop } from '../model/crop';
import {
  addPoints,
  clampPoint,
  createRect,
  getCenter,
  type Point,
  scalePoint,
  subtractPoints,
  transformPoint,
  transformRect,
} from '../model/geometry';
import { getOrientedCrop } from '../model/operations';
import { type PinchStep, pinchViewport } from '../model/viewport';
import { createCropOperation, getCropConstraints } from './crop-actions';
import {
  commitChange,
  commitOperation,
  type EditorState,
  type EditorStore,
  getProjection,
  getSelectedMark,
} from './editor-store';
import {
  createStroke,
  getVisibleCenter,
  moveMark,
  SCALE_STEP,
  scaleSelectedMark,
  updateSelectedMark,
} from './mark-actions';

/** In canvas points, so that zooming in makes a step finer. */
const MOVE_STEP = 10;
const PAN_STEP = 60;
const ZOOM_STEP = 1.5;
/** As a fraction of the picture's side. */
const CROP_STEP = 0.04;

/** What the adjustment buttons act on. */
type AdjustTarget = 'crop' | 'mark' | 'pen' | 'view';

function getAdjustTarget(state: EditorState): AdjustTarget {
  if (state.mode === 'crop') return 'crop';
  if (state.mode === 'draw') return 'pen';
  return getSelectedMark(state) ? 'mark' : 'view';
}

/** Returns true if `scaleTarget` zooms the view. */
export function isZoomTarget(state: EditorState): boolean {
  return ['pen', 'view'].includes(getAdjustTarget(state));
}

export function getPenPoint(state: EditorState): Point {
  return state.penPoint ?? getVisibleCenter(state);
}

export function applyPinch(store: EditorStore, step: PinchStep): void {
  store.setState((state) => ({ viewport: pinchViewport(state.viewport, step, getProjection(state)) }));
}

/** Brings `sourcePoint` as close to the canvas's center as the viewport allows, and zooms by `factor`. */
function centerViewport(store: EditorStore, sourcePoint: Point, factor: number): void {
  const { canvas, sourceToCanvas } = getProjection(store.getState());
  applyPinch(store, { from: transformPoint(sourceToCanvas, sourcePoint), to: getCenter(createRect(canvas)), factor });
}

function getCropDelta({ composition }: EditorState, direction: Point): Point {
  const { width, height } = getCropConstraints(composition).bounds;
  return { x: direction.x * Math.ceil(width * CROP_STEP), y: direction.y * Math.ceil(height * CROP_STEP) };
}

/** Each axis of `direction` is 1 to grow, -1 to shrink or 0. */
export function resizeCrop(store: EditorStore, direction: Point): void {
  const state = store.getState();
  const { composition } = state;
  const crop = growCrop(getOrientedCrop(composition), getCropDelta(state, direction), getCropConstraints(composition));
  commitChange(store, createCropOperation(composition, crop));
}

function movePen(store: EditorStore, delta: Point): void {
  const state = store.getState();
  const { sourceToCanvas, canvasToSource } = getProjection(state);
  const start = getPenPoint(state);
  const movedPoint = transformPoint(canvasToSource, addPoints(transformPoint(sourceToCanvas, start), delta));
  const penPoint = clampPoint(movedPoint, state.composition.crop);
  if (state.isPenDown)
    commitOperation(store, { type: 'putMark', params: { mark: createStroke(state, [start, penPoint]) } });
  store.setState({ penPoint });
  centerViewport(store, penPoint, 1);
}

/** `direction` is a unit vector on the screen. */
export function moveTarget(store: EditorStore, direction: Point): void {
  const state = store.getState();
  const { composition } = state;
  switch (getAdjustTarget(state)) {
    case 'crop': {
      const crop = moveCrop(
        getOrientedCrop(composition),
        getCropDelta(state, direction),
        getCropConstraints(composition).bounds,
      );
      return commitChange(store, createCropOperation(composition, crop));
    }
    case 'mark':
      return updateSelectedMark(store, (mark) => moveMark(state, mark, scalePoint(direction, MOVE_STEP)));
    case 'pen':
      return movePen(store, scalePoint(direction, MOVE_STEP));
    case 'view':
      return applyPinch(store, { from: scalePoint(direction, PAN_STEP), to: { x: 0, y: 0 }, factor: 1 });
  }
}

/** Enlarges the target if `sign` is 1 and reduces it if -1. For the pen and the view, it zooms. */
export function scaleTarget(store: EditorStore, sign: 1 | -1): void {
  const state = store.getState();
  switch (getAdjustTarget(state)) {
    case 'crop':
      return resizeCrop(store, { x: sign, y: sign });
    case 'mark':
      return scaleSelectedMark(store, SCALE_STEP ** sign);
    case 'pen':
      return centerViewport(store, getPenPoint(state), ZOOM_STEP ** sign);
    case 'view':
      return centerViewport(store, getVisibleCenter(state), ZOOM_STEP ** sign);
  }
}

/** Returns the position of the target's center as fractions of the displayed picture, from its top left. */
export function getTargetPosition(state: EditorState): Point {
  const { frame, orientedToCanvas, sourceToCanvas } = getProjection(state);
  const centers = {
    crop: getCenter(state.composition.crop),
    mark: getSelectedMark(state)?.center,
    pen: state.penPoint,
    view: undefined,
  };
  const center = centers[getAdjustTarget(state)] ?? getVisibleCenter(state);
  const picture = transformRect(orientedToCanvas, frame);
  const { x, y } = subtractPoints(transformPoint(sourceToCanvas, center), picture);
  return { x: x / picture.width, y: y / picture.height };
}
