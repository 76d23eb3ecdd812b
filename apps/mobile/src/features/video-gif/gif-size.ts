import type { GifOptions } from '@pixmill/contract/options';
import { computeResizedDimensions, type Dimensions } from '@pixmill/contract/resize';

/** Handheld camera footage measures 0.3 to 0.6. A still scene or a screen recording comes out much smaller. */
const BYTES_PER_PIXEL = 0.45;

/** Returns the dimensions of the GIF; never larger than the video. */
export function computeGifDimensions(video: Dimensions, maxWidth: number): Dimensions {
  return computeResizedDimensions(video, { width: Math.min(video.width, maxWidth), keepAspect: true });
}

export function estimateGifBytes(
  { width, height }: Dimensions,
  { startMs, endMs, fps }: Pick<GifOptions, 'startMs' | 'endMs' | 'fps'>,
): number {
  const frameCount = Math.max(1, Math.round(((endMs - startMs) * fps) / 1000));
  return Math.round(width * height * frameCount * BYTES_PER_PIXEL);
}
