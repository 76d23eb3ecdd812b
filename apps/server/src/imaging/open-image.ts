import { stat } from 'node:fs/promises';

import { isImageInputFormat } from '@pixmill/contract/formats';

import { readImageHeader } from './decode/read-image-header';
import { detectFormat } from './detect-format';
import { readMetadata } from './metadata/read-metadata';
import { TaskError } from './task-error';
import type { SourceImage } from './types';

/** Checks the file at `path` against the limits and prepares it for `createPipeline`. */
export async function openImage(path: string, signal: AbortSignal): Promise<SourceImage> {
  signal.throwIfAborted();
  const [{ format, isSequence }, { size: sizeBytes }] = await Promise.all([detectFormat(path), stat(path)]);
  if (!isImageInputFormat(format)) throw new TaskError('UNSUPPORTED_FORMAT', `format ${format} is not an image format`);
  const { width, height, frameCount, load } = await readImageHeader(path, format, sizeBytes);
  const image = await load(signal);
  const { hasAlpha, space, depth, icc, orientation = 1, pages = 1 } = image.properties;
  return {
    path,
    format,
    sizeBytes,
    width,
    height,
    frameCount,
    input: image.input,
    hasAlpha,
    isGrayscale: space === 'b-w' || space === 'grey16',
    isCmyk: space === 'cmyk',
    bitDepth: depth === 'ushort' ? 16 : 8,
    iccProfile: icc,
    orientation: frameCount > 1 ? 1 : orientation,
    hasUndecodedFrames: isSequence || pages > frameCount,
    ...readMetadata(image),
  };
}
