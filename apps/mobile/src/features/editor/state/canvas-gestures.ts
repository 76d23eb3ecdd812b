import { dragCropHandle, findCropHandle } from '../model/crop';
import {
  containsPoint,
  expandRect,
  getBottomRight,
  getCenter,
  getDistance,
  getMatrixScale,
  type Point,
  type Rect,
  scalePoint,
  subtractPoints,
  transformPoint,
  transformRect,
} from '../model/geometry';
import { getMarkBounds, isPlacedMark, type PlacedMark } from '../model/marks';
import { getOrientedCrop } from '../model/operations';
import { MIN_SAMPLE_DISTANCE, roundPoint } from '../model/stroke-path';
import { applyPinch } from './adjust-actions';
import { createCropOperation, getCropConstraints } from './crop-actions';
import {
  commitDraft,
  commitOperation,
  type EditorState,
  type EditorStore,
  getProjection,
  getSelectedMark,
  setDraft,
} from './editor-store';
import { createStroke, moveMark, scaleMark, selectMark, startNewText } from './mark-actions';
import type { DragHandler, GestureHandlers, PinchHandler } from './touch-tracker';

/** In points: half of the touch target of a handle. */
const HANDLE_RADIUS = 24;
const SELECTION_MARGIN = 10;

/** Returns the outline of `mark` in canvas points. Its bottom right corner is the scale handle. */
export function getSelectionRect(state: EditorState, mark: PlacedMark): Rect {
  const bounds = getMarkBounds(mark, state.textMeasurements);
  return expandRect(transformRect(getProjection(state).sourceToCanvas, bounds), SELECTION_MARGIN);
}

function isOverMark(state: EditorState, mark: PlacedMark, point: Point): boolean {
  return containsPoint(expandRect(getSelectionRect(state, mark), SELECTION_MARGIN), point);
}

function isOverPicture(state: EditorState, point: Point): boolean {
  return containsPoint(state.composition.crop, transformPoint(getProjection(state).canvasToSource, point));
}

function setMarkDraft(store: EditorStore, mark: PlacedMark): void {
  setDraft(store, { type: 'putMark', params: { mark } });
}

function createDraftDrag(store: EditorStore, updateDraft: (point: Point) => void, handleTap?: () => void): DragHandler {
  return {
    move(point, isTap) {
      if (!isTap) updateDraft(point);
    },
    finish: (isTap) => (isTap ? handleTap?.() : commitDraft(store)),
    cancel: () => setDraft(store, undefined),
  };
}

function startPan(store: EditorStore, start: Point, handleTap?: () => void): DragHandler {
  let from = start;
  return {
    move(to) {
      applyPinch(store, { from, to, factor: 1 });
      from = to;
    },
    finish: (isTap) => (isTap ? handleTap?.() : undefined),
    cancel: () => undefined,
  };
}

function startCropDrag(store: EditorStore, start: Point): DragHandler {
  const state = store.getState();
  const { composition } = state;
  const { orientedToCanvas } = getProjection(state);
  const crop = getOrientedCrop(composition);
  const handle = findCropHandle(transformRect(orientedToCanvas, crop), start, HANDLE_RADIUS);
  if (!handle) return startPan(store, start);
  return createDraftDrag(store, (point) => {
    const delta = scalePoint(subtractPoints(point, start), 1 / getMatrixScale(orientedToCanvas));
    const draggedCrop = dragCropHandle(crop, handle, delta, getCropConstraints(composition));
    setDraft(store, createCropOperation(composition, draggedCrop));
  });
}

function startStroke(store: EditorStore, start: Point): DragHandler {
  const state = store.getState();
  const { canvasToSource } = getProjection(state);
  let stroke = createStroke(state, [transformPoint(canvasToSource, start)]);
  let lastSample = start;
  let hasTouchedPicture = isOverPicture(state, start);
  store.setState({ liveStroke: stroke });

  function cancel(): void {
    store.setState({ liveStroke: undefined });
  }

  return {
    move(point) {
      if (getDistance(point, lastSample) < MIN_SAMPLE_DISTANCE) return;
      lastSample = point;
      hasTouchedPicture ||= isOverPicture(state, point);
      stroke = { ...stroke, points: [...stroke.points, roundPoint(transformPoint(canvasToSource, point))] };
      store.setState({ liveStroke: stroke });
    },
    finish: () =>
      hasTouchedPicture ? commitOperation(store, { type: 'putMark', params: { mark: stroke } }) : cancel(),
    cancel,
  };
}

function startScaleDrag(store: EditorStore, mark: PlacedMark, start: Point): DragHandler {
  const state = store.getState();
  const contentRect = expandRect(getSelectionRect(state, mark), -SELECTION_MARGIN);
  const diagonal = subtractPoints(getBottomRight(contentRect), getCenter(contentRect));
  return createDraftDrag(store, (point) => {
    // The corner follows the finger's movement along the diagonal.
    const delta = subtractPoints(point, start);
    const factor = 1 + (delta.x * diagonal.x + delta.y * diagonal.y) / (diagonal.x ** 2 + diagonal.y ** 2);
    setMarkDraft(store, scaleMark(state, mark, factor));
  });
}

function isOverScaleHandle(state: EditorState, mark: PlacedMark, point: Point): boolean {
  const rect = getSelectionRect(state, mark);
  // The center of a small mark still moves it.
  return getDistance(point, getBottomRight(rect)) <= Math.min(HANDLE_RADIUS, getDistance(point, getCenter(rect)));
}

function startMarkDrag(store: EditorStore, start: Point): DragHandler {
  const state = store.getState();
  const selectedMark = getSelectedMark(state);
  if (selectedMark && isOverScaleHandle(state, selectedMark, start)) return startScaleDrag(store, selectedMark, start);

  const candidates = [
    ...(selectedMark ? [selectedMark] : []),
    ...state.composition.marks.filter(isPlacedMark).reverse(),
  ];
  const mark = candidates.find((candidate) => isOverMark(state, candidate, start));
  if (!mark) {
    return startPan(store, start, () => {
      if (selectedMark) store.setState({ selectedMarkId: undefined });
      else if (state.mode === 'text' && isOverPicture(state, start)) {
        startNewText(store, transformPoint(getProjection(state).canvasToSource, start));
      }
    });
  }

  selectMark(store, mark);
  return createDraftDrag(
    store,
    (point) => setMarkDraft(store, moveMark(state, mark, subtractPoints(point, start))),
    () => {
      if (mark === selectedMark && mark.kind === 'text') store.setState({ textTarget: { markId: mark.id } });
    },
  );
}

/** A pinch over the selected mark scales and moves the mark; any other pinch zooms and pans the view. */
function startPinch(store: EditorStore, focalPoint: Point): PinchHandler {
  const state = store.getState();
  const selectedMark = getSelectedMark(state);
  if (!selectedMark || !isOverMark(state, selectedMark, focalPoint)) {
    return { move: (step) => applyPinch(store, step), finish: () => undefined };
  }
  let mark = selectedMark;
  return {
    move({ from, to, factor }) {
      mark = scaleMark(state, moveMark(state, mark, subtractPoints(to, from)), factor);
      setMarkDraft(store, mark);
    },
    finish: () => commitDraft(store),
  };
}

export function createCanvasGestures(store: EditorStore): GestureHandlers {
  const dragStarters = { crop: startCropDrag, draw: startStroke, text: startMarkDrag, sign: startMarkDrag };
  return {
    startDrag: (point) => dragStarters[store.getState().mode](store, point),
    startPinch: (focalPoint) => startPinch(store, focalPoint),
  };
}
