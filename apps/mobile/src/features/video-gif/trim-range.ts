import { MAX_GIF_DURATION_MS } from '@pixmill/contract/limits';
import type { GifOptions } from '@pixmill/contract/options';

export type TrimRange = Pick<GifOptions, 'startMs' | 'endMs'>;
/** The part of a range that a gesture moves. */
export type TrimTarget = 'start' | 'end' | 'range';

const FIRST_LENGTH_MS = 5000;
/** Gives at least two frames at the lowest frame rate. */
const MIN_LENGTH_MS = 500;
const RESOLUTION_MS = 100;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function roundTime(timeMs: number): number {
  return Math.round(timeMs / RESOLUTION_MS) * RESOLUTION_MS;
}

export function getFirstRange(durationMs: number): TrimRange {
  return { startMs: 0, endMs: Math.min(durationMs, FIRST_LENGTH_MS) };
}

/** Moves `target` by `deltaMs` within the video. The other edge follows once the length reaches a limit. */
export function moveRange(range: TrimRange, target: TrimTarget, deltaMs: number, durationMs: number): TrimRange {
  const minLengthMs = Math.min(MIN_LENGTH_MS, durationMs);
  if (target === 'start') {
    const startMs = clamp(roundTime(range.startMs + deltaMs), 0, durationMs - minLengthMs);
    return { startMs, endMs: clamp(range.endMs, startMs + minLengthMs, startMs + MAX_GIF_DURATION_MS) };
  }
  if (target === 'end') {
    const endMs = clamp(roundTime(range.endMs + deltaMs), minLengthMs, durationMs);
    return { startMs: clamp(range.startMs, endMs - MAX_GIF_DURATION_MS, endMs - minLengthMs), endMs };
  }
  const lengthMs = range.endMs - range.startMs;
  const startMs = clamp(roundTime(range.startMs + deltaMs), 0, durationMs - lengthMs);
  return { startMs, endMs: startMs + lengthMs };
}
