import { getDistance, getMidpoint, type Point } from '../model/geometry';
import type { PinchStep } from '../model/viewport';

/** A touch that stays within this distance in points is a tap. */
const TAP_SLOP = 6;

export interface Touch extends Point {
  id: number;
}

export interface DragHandler {
  /** `isTap` is true while the finger has stayed near its start. */
  move(point: Point, isTap: boolean): void;
  finish(isTap: boolean): void;
  cancel(): void;
}

export interface PinchHandler {
  move(step: PinchStep): void;
  finish(): void;
}

export interface GestureHandlers {
  startDrag(point: Point): DragHandler | undefined;
  startPinch?(focalPoint: Point): PinchHandler;
}

export interface TouchTracker {
  addTouches(touches: Touch[]): void;
  moveTouches(touches: Touch[]): void;
  removeTouches(touches: Touch[]): void;
  cancelTouches(): void;
}

/**
 * Turns touches into a drag with one finger and a pinch with two. A second finger cancels the drag, so that the start
 * of a pinch leaves no mark, and the finger that remains after a pinch starts nothing.
 */
export function createTouchTracker({ startDrag, startPinch }: GestureHandlers): TouchTracker {
  const points = new Map<number, Point>();
  let drag: { touchId: number; start: Point; isTap: boolean; handler: DragHandler } | undefined;
  let pinch: PinchHandler | undefined;

  function getSpan(): { focalPoint: Point; distance: number } | undefined {
    const [first, second] = points.values();
    return (
      first && second && { focalPoint: getMidpoint(first, second), distance: Math.max(1, getDistance(first, second)) }
    );
  }

  function addTouch({ id, x, y }: Touch): void {
    const point = { x, y };
    points.set(id, point);
    const span = getSpan();
    if (!span) {
      const handler = startDrag(point);
      drag = handler && { touchId: id, start: point, isTap: true, handler };
    } else if (startPinch && !pinch) {
      drag?.handler.cancel();
      drag = undefined;
      pinch = startPinch(span.focalPoint);
    }
  }

  return {
    addTouches: (touches) => touches.forEach(addTouch),
    moveTouches(touches) {
      const before = getSpan();
      for (const { id, x, y } of touches) {
        if (points.has(id)) points.set(id, { x, y });
        if (drag?.touchId !== id) continue;
        drag.isTap &&= getDistance(drag.start, { x, y }) <= TAP_SLOP;
        drag.handler.move({ x, y }, drag.isTap);
      }
      const after = getSpan();
      if (before && after)
        pinch?.move({ from: before.focalPoint, to: after.focalPoint, factor: after.distance / before.distance });
    },
    removeTouches(touches) {
      for (const { id } of touches) points.delete(id);
      if (drag && !points.has(drag.touchId)) {
        drag.handler.finish(drag.isTap);
        drag = undefined;
      }
      if (points.size < 2) {
        pinch?.finish();
        pinch = undefined;
      }
    },
    cancelTouches() {
      points.clear();
      drag?.handler.cancel();
      pinch?.finish();
      drag = undefined;
      pinch = undefined;
    },
  };
}
