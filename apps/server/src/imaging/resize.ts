import { readFile } from 'node:fs/promises';

import { FORMAT_CAPABILITIES } from '@pixmill/contract/formats';
import type { ResizeOptions } from '@pixmill/contract/options';
import { computeResizedDimensions } from '@pixmill/contract/resize';
import type { TaskOutput } from '@pixmill/contract/tasks';

import { isLosslessWebp } from './containers/webp';
import { canCopyImage, copyImage } from './copy-image';
import { encodeImage } from './encode/encode-image';
import { openImage } from './open-image';
import { getDefaultOutputFormat, writeOutput } from './output';
import type { EncodedImage, OperationContext, SourceImage } from './types';

const LOSSY_QUALITY = 90;

export async function resizeImage(
  inputPath: string,
  options: ResizeOptions,
  context: OperationContext,
): Promise<TaskOutput> {
  const source = await openImage(inputPath, context.signal);
  const image = await createResizedImage(source, options, context.signal);
  if (options.dpi !== undefined && !FORMAT_CAPABILITIES[image.format].dpi) image.notices.push('dpi_unsupported');
  return writeOutput(image, context);
}

async function createResizedImage(
  source: SourceImage,
  options: ResizeOptions,
  signal: AbortSignal,
): Promise<EncodedImage> {
  const { dpi, keepLocation } = options;
  const size = computeResizedDimensions(source, options);
  if (size.width === source.width && size.height === source.height && canCopyImage(source)) {
    return copyImage(source, { dpi, keepLocation }, signal);
  }
  const format = getDefaultOutputFormat(source);
  const lossless = format === 'webp' && isLosslessWebp(await readFile(source.path));
  return encodeImage(source, { format, size, quality: LOSSY_QUALITY, lossless, dpi, keepLocation }, signal);
}
