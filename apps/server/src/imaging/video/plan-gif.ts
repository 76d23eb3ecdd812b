import { MAX_PIXEL_COUNT } from '@pixmill/contract/limits';
import type { GifOptions } from '@pixmill/contract/options';
import { computeLockedHeight, type Dimensions } from '@pixmill/contract/resize';

import { assertOutputSize } from '../limits';
import { assertValidFile } from '../task-error';

const CENTISECONDS_PER_SECOND = 100;

export interface GifPlan extends Dimensions {
  startMs: number;
  fps: number;
  frameCount: number;
  /** The last frame's delay in centiseconds, which makes the rounded delays add up to `frameCount / fps`. */
  finalDelay: number;
  /** True if `MAX_PIXEL_COUNT`, and not `maxWidth`, set the dimensions. */
  isDownscaled: boolean;
}

/** Returns the frames of the GIF. A trim that ends after the video ends with it, and the video is never enlarged. */
export function planGif(video: Dimensions & { durationMs: number }, options: GifOptions): GifPlan {
  const { startMs, endMs, fps, maxWidth } = options;
  assertValidFile(startMs < video.durationMs, `startMs ${startMs} is not before durationMs ${video.durationMs}`);
  const frameCount = Math.max(1, Math.round(((Math.min(endMs, video.durationMs) - startMs) * fps) / 1000));

  const requestedWidth = Math.min(video.width, maxWidth);
  let width = requestedWidth;
  while (width > 1 && width * computeLockedHeight(video, width) * frameCount > MAX_PIXEL_COUNT) width -= 1;
  const size = { width, height: computeLockedHeight(video, width) };
  assertOutputSize('gif', size, frameCount);

  const getTimestamp = (frameIndex: number): number => Math.round((frameIndex * CENTISECONDS_PER_SECOND) / fps);
  const finalDelay = getTimestamp(frameCount) - getTimestamp(frameCount - 1);
  return { ...size, startMs, fps, frameCount, finalDelay, isDownscaled: width < requestedWidth };
}
