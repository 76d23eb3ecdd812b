import type { Dimensions } from '@pixmill/contract/resize';
import { z } from 'zod';

import { computeBounds, createCenteredRect, expandRect, type Point, pointSchema, type Rect } from './geometry';
import { rotateDimensions } from './orientation';
import { roundPoint } from './stroke-path';
import { estimateTextDimensions } from './text-layout';

const pointsSchema = z.array(pointSchema).min(1);

/** Strokes in the pad's own units, with the origin at the top left of their bounds. */
export const signatureSchema = z.object({
  strokes: z.array(pointsSchema).min(1),
  strokeWidth: z.number().positive(),
  width: z.number().positive(),
  height: z.number().positive(),
});

// All positions and lengths of a mark are in source px, so no crop, rotation or flip changes a mark.
const baseMarkSchema = z.object({ id: z.string(), color: z.string() });
const strokeMarkSchema = baseMarkSchema.extend({
  kind: z.literal('stroke'),
  points: pointsSchema,
  width: z.number().positive(),
});
const placedMarkSchema = baseMarkSchema.extend({
  center: pointSchema,
  /** Source px per unit of the content. The unit of text is the em, so this is its font size. */
  scale: z.number().positive(),
  /** The clockwise rotation relative to the source. */
  quarterTurns: z.int().min(0).max(3),
});
const textMarkSchema = placedMarkSchema.extend({
  kind: z.literal('text'),
  text: z.string(),
  /** The line length in em at which the text wraps. */
  wrapWidth: z.number().positive(),
});
const signatureMarkSchema = placedMarkSchema.extend({ kind: z.literal('signature'), signature: signatureSchema });

export const markSchema = z.discriminatedUnion('kind', [strokeMarkSchema, textMarkSchema, signatureMarkSchema]);

export type Signature = z.infer<typeof signatureSchema>;
export type StrokeMark = z.infer<typeof strokeMarkSchema>;
export type TextMark = z.infer<typeof textMarkSchema>;
export type SignatureMark = z.infer<typeof signatureMarkSchema>;
/** A mark that can be selected, moved and scaled. */
export type PlacedMark = TextMark | SignatureMark;
export type Mark = z.infer<typeof markSchema>;

/** The dimensions in em that the text engine reported, by mark id. */
export type TextMeasurements = Record<string, Dimensions>;

export function isPlacedMark(mark: Mark): mark is PlacedMark {
  return mark.kind !== 'stroke';
}

/** Returns `strokes`, which must not be empty, without the blank area around them. */
export function createSignature(strokes: Point[][], strokeWidth: number): Signature {
  const { x, y, width, height } = expandRect(computeBounds(strokes.flat()), strokeWidth / 2);
  const movedStrokes = strokes.map((points) => points.map((point) => roundPoint({ x: point.x - x, y: point.y - y })));
  return { strokes: movedStrokes, strokeWidth, width, height };
}

/** Returns the dimensions of the content of `mark` in its own units, before rotation. */
export function getContentDimensions(mark: PlacedMark, measurements: TextMeasurements): Dimensions {
  if (mark.kind === 'signature') return mark.signature;
  return measurements[mark.id] ?? estimateTextDimensions(mark.text, mark.wrapWidth);
}

/** Returns the area that `mark` covers, in source px. */
export function getMarkBounds(mark: Mark, measurements: TextMeasurements): Rect {
  if (mark.kind === 'stroke') return expandRect(computeBounds(mark.points), mark.width / 2);
  const { width, height } = rotateDimensions(getContentDimensions(mark, measurements), mark.quarterTurns);
  return createCenteredRect(mark.center, { width: width * mark.scale, height: height * mark.scale });
}
