import type { Dimensions } from '@pixmill/contract/resize';
import { z } from 'zod';

export const pointSchema = z.object({ x: z.number(), y: z.number() });
export const rectSchema = pointSchema.extend({ width: z.number().positive(), height: z.number().positive() });

export type Point = z.infer<typeof pointSchema>;
export type Rect = z.infer<typeof rectSchema>;

/** An affine transform in SVG order: x' = a·x + c·y + e and y' = b·x + d·y + f. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function scalePoint(point: Point, factor: number): Point {
  return { x: point.x * factor, y: point.y * factor };
}

export function getMidpoint(first: Point, second: Point): Point {
  return scalePoint(addPoints(first, second), 0.5);
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function createRect({ width, height }: Dimensions): Rect {
  return { x: 0, y: 0, width, height };
}

export function getCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function getBottomRight(rect: Rect): Point {
  return { x: rect.x + rect.width, y: rect.y + rect.height };
}

export function createCenteredRect(center: Point, { width, height }: Dimensions): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Returns `rect` with each side moved outward by `margin`. */
export function expandRect(rect: Rect, margin: number): Rect {
  return { x: rect.x - margin, y: rect.y - margin, width: rect.width + 2 * margin, height: rect.height + 2 * margin };
}

export function clampPoint(point: Point, rect: Rect): Point {
  return { x: clampValue(point.x, rect.x, rect.x + rect.width), y: clampValue(point.y, rect.y, rect.y + rect.height) };
}

export function containsPoint(rect: Rect, point: Point): boolean {
  return getDistance(clampPoint(point, rect), point) === 0;
}

export function areRectsEqual(first: Rect, second: Rect): boolean {
  return first.x === second.x && first.y === second.y && first.width === second.width && first.height === second.height;
}

/** Returns the common area of two rects, or undefined if they have none. */
export function intersectRects(first: Rect, second: Rect): Rect | undefined {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

/** Returns the smallest rect that contains `points`, which must not be empty. */
export function computeBounds(points: Point[]): Rect {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const { x, y } of points) {
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  return { ...min, width: max.x - min.x, height: max.y - min.y };
}

export function createTranslation({ x, y }: Point): Matrix {
  return [1, 0, 0, 1, x, y];
}

export function createScaling(factor: number): Matrix {
  return [factor, 0, 0, factor, 0, 0];
}

/** Returns the transform that applies `first`, then each of `others` in order. */
export function chainMatrices(first: Matrix, ...others: Matrix[]): Matrix {
  return others.reduce(
    ([a1, b1, c1, d1, e1, f1], [a2, b2, c2, d2, e2, f2]) => [
      a2 * a1 + c2 * b1,
      b2 * a1 + d2 * b1,
      a2 * c1 + c2 * d1,
      b2 * c1 + d2 * d1,
      a2 * e1 + c2 * f1 + e2,
      b2 * e1 + d2 * f1 + f2,
    ],
    first,
  );
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

/** Returns the factor by which `matrix` multiplies lengths. `matrix` must scale both axes equally. */
export function getMatrixScale([a, b]: Matrix): number {
  return Math.hypot(a, b);
}

export function transformPoint([a, b, c, d, e, f]: Matrix, { x, y }: Point): Point {
  // Adding 0 turns -0 into 0.
  return { x: a * x + c * y + e + 0, y: b * x + d * y + f + 0 };
}

/** `matrix` must keep edges parallel to the axes. */
export function transformRect(matrix: Matrix, rect: Rect): Rect {
  return computeBounds([transformPoint(matrix, rect), transformPoint(matrix, getBottomRight(rect))]);
}
