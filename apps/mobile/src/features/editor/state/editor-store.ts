import type { Dimensions } from '@pixmill/contract/resize';
import { createStore, type StoreApi } from 'zustand';

import { appendOperation, composeSession, type EditSession } from '../model/edit-session';
import { areRectsEqual, type Point } from '../model/geometry';
import { isPlacedMark, type PlacedMark, type StrokeMark, type TextMeasurements } from '../model/marks';
import { applyOperation, type Composition, type Operation } from '../model/operations';
import { MARK_COLORS, PEN_WIDTHS } from '../model/pen';
import { createProjection, type Projection } from '../model/projection';
import { FITTED_VIEWPORT, type Viewport } from '../model/viewport';

export const EDITOR_MODES = ['crop', 'draw', 'text', 'sign'] as const;
export type EditorMode = (typeof EDITOR_MODES)[number];
export type MarkMode = Exclude<EditorMode, 'crop'>;

/** What the text field edits: an existing mark, or a new one whose center is at a point in source px. */
type TextTarget = { markId: string } | { center: Point };

export interface EditorState {
  session: EditSession;
  /** The operation of the gesture in progress. It is displayed, but not yet part of `session`. */
  draft: Operation | undefined;
  /** `session` with `draft` applied. */
  composition: Composition;
  /** Separate from `draft`, so that drawing does not render the picture again. */
  liveStroke: StrokeMark | undefined;
  mode: EditorMode;
  selectedMarkId: string | undefined;
  textTarget: TextTarget | undefined;
  textMeasurements: TextMeasurements;
  colors: Record<MarkMode, string>;
  /** One of `PEN_WIDTHS`. */
  penWidth: number;
  viewport: Viewport;
  /** In points; undefined until the first layout. */
  canvas: Dimensions | undefined;
  /** True while the buttons that replace the gestures are shown. */
  isAdjusting: boolean;
  /** Where those buttons hold the pen, in source px; undefined for the center of the view. */
  penPoint: Point | undefined;
  isPenDown: boolean;
  createId: () => string;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(session: EditSession, createId: () => string): EditorStore {
  return createStore<EditorState>(() => ({
    session,
    draft: undefined,
    composition: composeSession(session),
    liveStroke: undefined,
    // A recovered session opens on its result, which the crop mode does not show.
    mode: session.appliedCount === 0 ? 'crop' : 'draw',
    selectedMarkId: undefined,
    textTarget: undefined,
    textMeasurements: {},
    colors: { draw: MARK_COLORS.red, text: MARK_COLORS.white, sign: MARK_COLORS.navy },
    penWidth: PEN_WIDTHS[1],
    viewport: FITTED_VIEWPORT,
    canvas: undefined,
    isAdjusting: false,
    penPoint: undefined,
    isPenDown: false,
    createId,
  }));
}

export function getSelectedMark({ composition, selectedMarkId }: EditorState): PlacedMark | undefined {
  return composition.marks.filter(isPlacedMark).find(({ id }) => id === selectedMarkId);
}

/** Before the first layout, one source px stands for one point. */
export function getProjection({
  composition,
  viewport,
  canvas,
  mode,
}: Pick<EditorState, 'composition' | 'viewport' | 'canvas' | 'mode'>): Projection {
  return createProjection(composition, viewport, canvas ?? composition.source, mode === 'crop');
}

/** Replaces the session with the result of `update`, and ends the gesture in progress. */
export function updateSession(store: EditorStore, update: (session: EditSession) => EditSession): void {
  const previous = store.getState();
  const session = update(previous.session);
  const composition = composeSession(session);
  const hasSameFrame = areRectsEqual(getProjection(previous).frame, getProjection({ ...previous, composition }).frame);
  store.setState({
    session,
    composition,
    draft: undefined,
    liveStroke: undefined,
    ...(!hasSameFrame && { viewport: FITTED_VIEWPORT, penPoint: undefined }),
  });
}

export function commitOperation(store: EditorStore, operation: Operation): void {
  updateSession(store, (session) => appendOperation(session, operation));
}

export function setDraft(store: EditorStore, draft: Operation | undefined): void {
  const composition = composeSession(store.getState().session);
  store.setState({ draft, composition: draft ? applyOperation(composition, draft) : composition });
}

/** Commits the draft as one operation, unless it changes nothing. */
export function commitDraft(store: EditorStore): void {
  const { session, composition, draft } = store.getState();
  if (!draft) return;
  if (isSameResult(composeSession(session), composition)) setDraft(store, undefined);
  else commitOperation(store, draft);
}

function isSameResult(first: Composition, second: Composition): boolean {
  return (
    areRectsEqual(first.crop, second.crop) &&
    first.cropRatio === second.cropRatio &&
    first.marks.length === second.marks.length &&
    first.marks.every(
      (mark, index) => mark === second.marks[index] || JSON.stringify(mark) === JSON.stringify(second.marks[index]),
    )
  );
}

/** Commits a crop or a mark, unless it changes nothing and would be an undo step without an effect. */
export function commitChange(store: EditorStore, operation: Extract<Operation, { type: 'crop' | 'putMark' }>): void {
  setDraft(store, operation);
  commitDraft(store);
}

export function setMode(store: EditorStore, mode: EditorMode): void {
  const previousMode = store.getState().mode;
  if (mode === previousMode) return;
  const hasSameFrame = mode !== 'crop' && previousMode !== 'crop';
  store.setState({
    mode,
    selectedMarkId: undefined,
    isAdjusting: false,
    isPenDown: false,
    ...(!hasSameFrame && { viewport: FITTED_VIEWPORT, penPoint: undefined }),
  });
}
