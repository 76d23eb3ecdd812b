import { type ConvertFormat, FORMAT_CAPABILITIES } from '@pixmill/contract/formats';
import { MAX_PIXEL_COUNT } from '@pixmill/contract/limits';
import type { Dimensions } from '@pixmill/contract/resize';

import { TaskError } from './task-error';

/** Throws `FILE_TOO_LARGE` if `value` exceeds `limit`. */
export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new TaskError('FILE_TOO_LARGE', `${name} ${value} exceeds the limit ${limit}`);
}

export function assertPixelCount({ width, height }: Dimensions, frameCount: number): void {
  assertWithinLimit('pixelCount', width * height * frameCount, MAX_PIXEL_COUNT);
}

export function assertOutputSize(format: ConvertFormat, size: Dimensions, frameCount: number): void {
  assertWithinLimit(`${format} side`, Math.max(size.width, size.height), FORMAT_CAPABILITIES[format].maxSide);
  assertPixelCount(size, frameCount);
}
