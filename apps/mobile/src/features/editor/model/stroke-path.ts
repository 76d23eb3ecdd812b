import { getMidpoint, type Point } from './geometry';

/** In points. Closer samples record the finger's tremor rather than its path. */
export const MIN_SAMPLE_DISTANCE = 2;

/** Two decimals are invisible at any zoom and keep a stored session small. */
export function roundPoint({ x, y }: Point): Point {
  return { x: Math.round(x * 100) / 100, y: Math.round(y * 100) / 100 };
}

function formatPoint(point: Point): string {
  const { x, y } = roundPoint(point);
  return `${x} ${y}`;
}

/**
 * Returns SVG path data for a smooth line from the first to the last of `points`: quadratic curves between the
 * midpoints of the samples, with each sample as a control point.
 */
export function createStrokePath(points: Point[]): string {
  const [first] = points;
  if (!first) return '';
  // Not every renderer draws the round caps of a zero-length line.
  if (points.length === 1) return `M${formatPoint(first)}h0.01`;
  const segments = points.slice(1).map((point, index) => {
    const next = points[index + 2];
    return next ? `Q${formatPoint(point)} ${formatPoint(getMidpoint(point, next))}` : `L${formatPoint(point)}`;
  });
  return `M${formatPoint(first)}${segments.join('')}`;
}
