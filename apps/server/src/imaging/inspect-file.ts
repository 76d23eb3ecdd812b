import { stat } from 'node:fs/promises';

import { isVideoFormat } from '@pixmill/contract/formats';
import { MAX_VIDEO_BYTES, MAX_VIDEO_DURATION_MS } from '@pixmill/contract/limits';

import { readImageHeader } from './decode/read-image-header';
import { detectFormat } from './detect-format';
import { assertPixelCount, assertWithinLimit } from './limits';
import type { FileInfo } from './types';
import { inspectVideo } from './video/inspect-video';

/** Containers round the duration up to a whole frame or audio packet, so a 60 s recording declares slightly more. */
const DURATION_TOLERANCE_MS = 500;

/** Reads the header of an image or a video and checks it against the limits. Decodes no pixels. */
export async function inspectFile(path: string): Promise<FileInfo> {
  const [{ format }, { size: sizeBytes }] = await Promise.all([detectFormat(path), stat(path)]);
  if (!isVideoFormat(format)) {
    const { width, height, frameCount } = await readImageHeader(path, format, sizeBytes);
    return { format, sizeBytes, width, height, frameCount };
  }
  assertWithinLimit('sizeBytes', sizeBytes, MAX_VIDEO_BYTES);
  const { width, height, durationMs } = await inspectVideo(path);
  assertWithinLimit('durationMs', durationMs, MAX_VIDEO_DURATION_MS + DURATION_TOLERANCE_MS);
  assertPixelCount({ width, height }, 1);
  return { format, sizeBytes, width, height, frameCount: 1, durationMs };
}
