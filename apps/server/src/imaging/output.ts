import { writeFile } from 'node:fs/promises';

import { type ConvertFormat, FORMAT_CAPABILITIES, MIME_TYPES } from '@pixmill/contract/formats';
import type { Notice, TaskOutput } from '@pixmill/contract/tasks';

import { scheduleRefill } from './ffmpeg/process-pool';
import { canStoreExif } from './metadata/write-metadata';
import type { EncodedImage, OperationContext, SourceImage } from './types';

/** Returns the output format of a tool that keeps the input's format where it can. */
export function getDefaultOutputFormat({ format, hasAlpha }: SourceImage): ConvertFormat {
  if (format === 'heic') return hasAlpha ? 'png' : 'jpg';
  return format === 'svg' || format === 'ico' ? 'png' : format;
}

/** Returns the notices about what `source` loses in `format`. */
export function getOutputNotices(source: SourceImage, format: ConvertFormat, keepLocation = false): Notice[] {
  const notices: Notice[] = [];
  if (source.hasUndecodedFrames || (source.frameCount > 1 && !FORMAT_CAPABILITIES[format].animation)) {
    notices.push('animation_dropped');
  }
  const isLocationKept = keepLocation && source.metadata.location !== undefined && canStoreExif(format);
  if (source.hasLocation && !isLocationKept) notices.push('location_removed');
  return notices;
}

/** Writes `image` to the operation's output path. */
export async function writeOutput(image: EncodedImage, { outputPath, signal }: OperationContext): Promise<TaskOutput> {
  const { data, format, width, height, notices } = image;
  signal.throwIfAborted();
  await writeFile(outputPath, data);
  scheduleRefill('finished');
  return { format, mimeType: MIME_TYPES[format], sizeBytes: data.length, width, height, notices };
}
