import type { Dimensions } from '@pixmill/contract/resize';

import {
  clampPoint,
  clampValue,
  createRect,
  getCenter,
  intersectRects,
  type Point,
  type Rect,
  transformPoint,
  transformRect,
} from '../model/geometry';
import {
  getContentDimensions,
  isPlacedMark,
  type PlacedMark,
  type Signature,
  type StrokeMark,
  type TextMark,
} from '../model/marks';
import { getUprightTurns, rotateDimensions } from '../model/orientation';
import { roundPoint } from '../model/stroke-path';
import { estimateTextDimensions } from '../model/text-layout';
import {
  commitChange,
  commitOperation,
  type EditorState,
  type EditorStore,
  getProjection,
  getSelectedMark,
  type MarkMode,
  setMode,
} from './editor-store';

/** The wrap width in em of new text, which fills `NEW_TEXT_WIDTH` of the view. */
const NEW_TEXT_WRAP_WIDTH = 13;
const NEW_TEXT_WIDTH = 0.9;
/** A new signature fits in these fractions of the view. */
const NEW_SIGNATURE_BOX: Dimensions = { width: 0.45, height: 0.25 };
/** The range of a font size or a signature's height, as fractions of the crop's long side. */
const MIN_MARK_HEIGHT = 0.005;
const MAX_FONT_SIZE = 0.4;

export const SCALE_STEP = 1.12;

/** Returns the part of the crop that is on the canvas, in source px. */
function getVisibleRect(state: EditorState): Rect {
  const { canvas, canvasToSource } = getProjection(state);
  const { crop } = state.composition;
  return intersectRects(transformRect(canvasToSource, createRect(canvas)), crop) ?? crop;
}

function getVisibleDimensions(state: EditorState): Dimensions {
  return rotateDimensions(getVisibleRect(state), state.composition.orientation.quarterTurns);
}

export function getVisibleCenter(state: EditorState): Point {
  return getCenter(getVisibleRect(state));
}

function getCropLongSide({ composition: { crop } }: EditorState): number {
  return Math.max(crop.width, crop.height);
}

export function createStroke(state: EditorState, points: Point[]): StrokeMark {
  return {
    kind: 'stroke',
    id: state.createId(),
    color: state.colors.draw,
    width: state.penWidth * getCropLongSide(state),
    points: points.map(roundPoint),
  };
}

/** Returns `mark` moved by `delta` in canvas points. Its center stays inside the crop, so that it stays reachable. */
export function moveMark(state: EditorState, mark: PlacedMark, delta: Point): PlacedMark {
  const { sourceToCanvas, canvasToSource } = getProjection(state);
  const { x, y } = transformPoint(sourceToCanvas, mark.center);
  const center = transformPoint(canvasToSource, { x: x + delta.x, y: y + delta.y });
  return { ...mark, center: roundPoint(clampPoint(center, state.composition.crop)) };
}

export function scaleMark(state: EditorState, mark: PlacedMark, factor: number): PlacedMark {
  const longSide = getCropLongSide(state);
  const { width, height } = getContentDimensions(mark, state.textMeasurements);
  const [min, max] =
    mark.kind === 'text'
      ? [longSide * MIN_MARK_HEIGHT, longSide * MAX_FONT_SIZE]
      : [(longSide * MIN_MARK_HEIGHT) / height, longSide / Math.max(width, height)];
  // A later crop can leave a mark outside the range; it then moves toward the range without a jump.
  return { ...mark, scale: clampValue(mark.scale * factor, Math.min(min, mark.scale), Math.max(max, mark.scale)) };
}

export function selectMark(store: EditorStore, mark: PlacedMark): void {
  setMode(store, mark.kind === 'text' ? 'text' : 'sign');
  store.setState({ selectedMarkId: mark.id });
}

export function selectNextMark(store: EditorStore): void {
  const { composition, selectedMarkId, isAdjusting } = store.getState();
  const marks = composition.marks.filter(isPlacedMark);
  const nextMark = marks[(marks.findIndex(({ id }) => id === selectedMarkId) + 1) % marks.length];
  if (nextMark) selectMark(store, nextMark);
  store.setState({ isAdjusting });
}

export function updateSelectedMark(store: EditorStore, update: (mark: PlacedMark) => PlacedMark): void {
  const mark = getSelectedMark(store.getState());
  if (mark) commitChange(store, { type: 'putMark', params: { mark: update(mark) } });
}

export function scaleSelectedMark(store: EditorStore, factor: number): void {
  updateSelectedMark(store, (mark) => scaleMark(store.getState(), mark, factor));
}

export function deleteSelectedMark(store: EditorStore): void {
  const mark = getSelectedMark(store.getState());
  if (mark) commitOperation(store, { type: 'deleteMark', params: { markId: mark.id } });
  store.setState({ selectedMarkId: undefined });
}

/** Sets the colour of the next marks of `mode`, and of the selected mark. */
export function setMarkColor(store: EditorStore, mode: MarkMode, color: string): void {
  store.setState(({ colors }) => ({ colors: { ...colors, [mode]: color } }));
  updateSelectedMark(store, (mark) => ({ ...mark, color }));
}

export function placeSignature(store: EditorStore, signature: Signature): void {
  const state = store.getState();
  const { width, height } = getVisibleDimensions(state);
  const mark: PlacedMark = {
    kind: 'signature',
    id: state.createId(),
    color: state.colors.sign,
    signature,
    center: roundPoint(getVisibleCenter(state)),
    scale: Math.min(
      (width * NEW_SIGNATURE_BOX.width) / signature.width,
      (height * NEW_SIGNATURE_BOX.height) / signature.height,
    ),
    quarterTurns: getUprightTurns(state.composition.orientation),
  };
  commitOperation(store, { type: 'putMark', params: { mark } });
  selectMark(store, mark);
}

/** Opens the text field for new text at `center` in source px, or at the center of the view. */
export function startNewText(store: EditorStore, center?: Point): void {
  setMode(store, 'text');
  store.setState((state) => ({ selectedMarkId: undefined, textTarget: { center: center ?? getVisibleCenter(state) } }));
}

export function getEditedText({ composition, textTarget }: EditorState): TextMark | undefined {
  if (!textTarget || !('markId' in textTarget)) return undefined;
  return composition.marks.filter((mark) => mark.kind === 'text').find(({ id }) => id === textTarget.markId);
}

/** Returns a text mark that fits in the view, as close to `center` as that allows. */
function createText(state: EditorState, text: string, color: string, center: Point): TextMark {
  const view = getVisibleDimensions(state);
  const content = estimateTextDimensions(text, NEW_TEXT_WRAP_WIDTH);
  const scale =
    NEW_TEXT_WIDTH * Math.min(view.width / Math.max(NEW_TEXT_WRAP_WIDTH, content.width), view.height / content.height);
  const quarterTurns = getUprightTurns(state.composition.orientation);
  const bounds = rotateDimensions({ width: content.width * scale, height: content.height * scale }, quarterTurns);
  const { x, y, width, height } = getVisibleRect(state);
  const centers = {
    x: x + bounds.width / 2,
    y: y + bounds.height / 2,
    width: width - bounds.width,
    height: height - bounds.height,
  };
  const id = state.createId();
  return {
    kind: 'text',
    id,
    text,
    color,
    scale,
    quarterTurns,
    wrapWidth: NEW_TEXT_WRAP_WIDTH,
    center: roundPoint(clampPoint(center, centers)),
  };
}

/** Closes the text field. Blank text adds nothing, and deletes an existing mark. */
export function finishText(store: EditorStore, input: string, color: string): void {
  const state = store.getState();
  const { textTarget } = state;
  const editedMark = getEditedText(state);
  const text = input.trim();
  store.setState({ textTarget: undefined, colors: { ...state.colors, text: color } });
  if (editedMark) {
    if (text === '') deleteSelectedMark(store);
    else commitChange(store, { type: 'putMark', params: { mark: { ...editedMark, text, color } } });
  } else if (text !== '' && textTarget && 'center' in textTarget) {
    const mark = createText(state, text, color, textTarget.center);
    commitOperation(store, { type: 'putMark', params: { mark } });
    selectMark(store, mark);
  }
}

/** Stores the dimensions in em of a text mark. Ignores the rounding differences between zoom levels. */
export function setTextMeasurement(store: EditorStore, markId: string, dimensions: Dimensions): void {
  const { textMeasurements } = store.getState();
  const previous = textMeasurements[markId];
  if (previous && Math.hypot(previous.width - dimensions.width, previous.height - dimensions.height) < 0.2) return;
  store.setState({ textMeasurements: { ...textMeasurements, [markId]: dimensions } });
}
