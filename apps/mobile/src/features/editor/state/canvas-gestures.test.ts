import { describe, expect, it } from 'vitest';

import { createTestSession } from '../../../../../../test/editor/create-session';
import { undoOperation } from '../model/edit-session';
import { createSignature, getMarkBounds } from '../model/marks';
import type { Operation } from '../model/operations';
import { moveTarget, scaleTarget } from './adjust-actions';
import { createCanvasGestures } from './canvas-gestures';
import { setCropRatio } from './crop-actions';
import {
  createEditorStore,
  type EditorMode,
  type EditorStore,
  getProjection,
  getSelectedMark,
  updateSession,
} from './editor-store';
import { finishText, placeSignature, startNewText } from './mark-actions';
import { createTouchTracker, type Touch } from './touch-tracker';

type Position = [x: number, y: number];

/** The picture is 400 points wide inside the padding of `mode`, so one point is 10 source px. */
function createEditor(mode: EditorMode, operations: Operation[] = []): EditorStore {
  let idCount = 0;
  const store = createEditorStore(
    createTestSession({ width: 4000, height: 4000 }, operations),
    () => `mark-${++idCount}`,
  );
  const side = mode === 'crop' ? 456 : 432;
  store.setState({ mode, canvas: { width: side, height: side } });
  return store;
}

/** Its bounds are 1800 x 900 source px around the center. */
function createSignedEditor(): EditorStore {
  const store = createEditor('sign');
  placeSignature(
    store,
    createSignature(
      [
        [
          { x: 50, y: 50 },
          { x: 248, y: 148 },
        ],
      ],
      2,
    ),
  );
  return store;
}

function createTouch(store: EditorStore, [x, y]: Position, id = 0): Touch {
  const { padding } = getProjection(store.getState());
  return { id, x: x + padding, y: y + padding };
}

/** Positions are in points from the top left of the fitted picture. */
function dragFinger(store: EditorStore, start: Position, ...positions: Position[]): void {
  const tracker = createTouchTracker(createCanvasGestures(store));
  tracker.addTouches([createTouch(store, start)]);
  for (const position of positions) tracker.moveTouches([createTouch(store, position)]);
  tracker.removeTouches([createTouch(store, positions.at(-1) ?? start)]);
}

/** Doubles the distance of two fingers around the center, lifts one and moves the other. */
function pinchCenter(store: EditorStore): void {
  const tracker = createTouchTracker(createCanvasGestures(store));
  tracker.addTouches([createTouch(store, [180, 200])]);
  tracker.addTouches([createTouch(store, [220, 200], 1)]);
  tracker.moveTouches([createTouch(store, [160, 200]), createTouch(store, [240, 200], 1)]);
  tracker.removeTouches([createTouch(store, [240, 200], 1)]);
  tracker.moveTouches([createTouch(store, [100, 100])]);
  tracker.removeTouches([createTouch(store, [100, 100])]);
}

describe('crop', () => {
  it('commits a drag of a corner as one operation', () => {
    const store = createEditor('crop');

    dragFinger(store, [0, 0], [20, 20], [50, 100]);

    expect(store.getState().session.operations).toEqual([
      { type: 'crop', params: { rect: { x: 500, y: 1000, width: 3500, height: 3000 }, ratio: 'free' } },
    ]);
  });

  it('crops the bottom of the source when the left edge of the rotated picture is dragged', () => {
    const store = createEditor('crop', [{ type: 'rotate' }]);

    dragFinger(store, [0, 200], [100, 200]);

    expect(store.getState().composition.crop).toEqual({ x: 0, y: 0, width: 4000, height: 3000 });
  });

  it('adds no undo step for a drag or a ratio that changes nothing', () => {
    const store = createEditor('crop');

    dragFinger(store, [200, 200], [300, 300]);
    setCropRatio(store, 'free');

    expect(store.getState().session.operations).toEqual([]);
  });

  it('restores the crop when the system cancels the touch', () => {
    const store = createEditor('crop');
    const tracker = createTouchTracker(createCanvasGestures(store));
    tracker.addTouches([createTouch(store, [0, 0])]);
    tracker.moveTouches([createTouch(store, [100, 100])]);

    tracker.cancelTouches();

    expect(store.getState().composition.crop).toEqual({ x: 0, y: 0, width: 4000, height: 4000 });
  });
});

describe('draw', () => {
  it('stores a stroke on the flipped picture in source px', () => {
    const store = createEditor('draw', [{ type: 'flip' }]);

    dragFinger(store, [10, 20], [30, 40]);

    expect(store.getState().composition.marks).toMatchObject([
      {
        width: 28,
        points: [
          { x: 3900, y: 200 },
          { x: 3700, y: 400 },
        ],
      },
    ]);
  });

  it('zooms with two fingers and leaves no stroke', () => {
    const store = createEditor('draw');

    pinchCenter(store);

    expect(store.getState()).toMatchObject({
      viewport: { zoom: 2 },
      liveStroke: undefined,
      session: { operations: [] },
    });
  });

  it('stores a dot under the finger after a zoom', () => {
    const store = createEditor('draw');
    pinchCenter(store);

    dragFinger(store, [0, 0]);

    expect(store.getState().composition.marks).toMatchObject([{ points: [{ x: 1000, y: 1000 }] }]);
  });

  it('ignores a stroke beside the picture', () => {
    const store = createEditor('draw');

    dragFinger(store, [-10, 0], [-10, 100]);

    expect(store.getState().session.operations).toEqual([]);
  });

  it('draws with the buttons only while the pen is down', () => {
    const store = createEditor('draw');
    moveTarget(store, { x: 1, y: 0 });
    store.setState({ isPenDown: true });

    moveTarget(store, { x: 0, y: -1 });

    expect(store.getState().composition.marks).toMatchObject([
      {
        points: [
          { x: 2100, y: 2000 },
          { x: 2100, y: 1900 },
        ],
      },
    ]);
  });
});

describe('signature', () => {
  it('moves with a drag, and moves back on undo', () => {
    const store = createSignedEditor();

    dragFinger(store, [200, 200], [220, 250], [250, 300]);
    expect(getSelectedMark(store.getState())?.center).toEqual({ x: 2500, y: 3000 });

    updateSession(store, undoOperation);
    expect(getSelectedMark(store.getState())?.center).toEqual({ x: 2000, y: 2000 });
  });

  it('cannot be dragged off the picture', () => {
    const store = createSignedEditor();

    dragFinger(store, [200, 200], [900, 200]);

    expect(getSelectedMark(store.getState())?.center).toEqual({ x: 4000, y: 2000 });
  });

  it.each([
    ['its handle', (store: EditorStore) => dragFinger(store, [300, 255], [390, 300])],
    ['a pinch', pinchCenter],
  ])('doubles in size with %s', (_name, performGesture) => {
    const store = createSignedEditor();

    performGesture(store);

    expect(store.getState().composition.marks.map((mark) => getMarkBounds(mark, {}))).toEqual([
      { x: 200, y: 1100, width: 3600, height: 1800 },
    ]);
  });

  it('moves and scales with the buttons', () => {
    const store = createSignedEditor();

    moveTarget(store, { x: -1, y: 0 });
    scaleTarget(store, 1);

    expect(getSelectedMark(store.getState())).toMatchObject({
      center: { x: 1900, y: 2000 },
      scale: expect.closeTo(10.08),
    });
  });

  it('is deselected by a tap beside it', () => {
    const store = createSignedEditor();

    dragFinger(store, [20, 20]);

    expect(getSelectedMark(store.getState())).toBeUndefined();
  });
});

describe('text', () => {
  it('starts at the tapped point, moved inward until it fits', () => {
    const store = createEditor('text');

    dragFinger(store, [0, 100]);
    finishText(store, ' Hello ', '#111111');

    const [bounds] = store.getState().composition.marks.map((mark) => getMarkBounds(mark, {}));
    expect(getSelectedMark(store.getState())).toMatchObject({ text: 'Hello', color: '#111111', center: { y: 1000 } });
    expect(bounds?.x).toBeCloseTo(0, 1);
  });

  it('is edited again by a tap while it is selected', () => {
    const store = createEditor('text');
    startNewText(store);
    finishText(store, 'Hello', '#111111');

    dragFinger(store, [200, 200]);
    finishText(store, 'Goodbye', '#111111');

    expect(store.getState().composition.marks).toMatchObject([{ id: 'mark-1', text: 'Goodbye' }]);
  });

  it('is deleted when it is emptied', () => {
    const store = createEditor('text');
    startNewText(store);
    finishText(store, 'Hello', '#111111');

    dragFinger(store, [200, 200]);
    finishText(store, ' \n', '#111111');

    expect(store.getState().composition.marks).toEqual([]);
  });
});
