import { BYTES_PER_KB } from './limits';
import type { CompressOptions } from './options';

/** Below this rate a typical camera photo needs a JPEG quality under 25, which shows blocks and banding. */
const MIN_BITS_PER_PIXEL = 0.25;

/** Returns the largest output size in bytes that `options` allow, or undefined if they set no size. */
export function computeTargetBytes(
  options: Pick<CompressOptions, 'mode' | 'targetKB' | 'percent'> & { lossless?: boolean },
  inputSizeBytes: number,
): number | undefined {
  const { mode, targetKB, percent, lossless } = options;
  if (lossless) return undefined;
  if (mode === 'target' && targetKB !== undefined) return targetKB * BYTES_PER_KB;
  if (mode === 'percent' && percent !== undefined) return Math.max(1, Math.floor((inputSizeBytes * percent) / 100));
  return undefined;
}

/** Predicts whether a photo of `pixelCount` pixels fits in `targetBytes` only with visible damage. */
export function isTargetTooSmall(targetBytes: number, pixelCount: number): boolean {
  return (targetBytes * 8) / pixelCount < MIN_BITS_PER_PIXEL;
}
