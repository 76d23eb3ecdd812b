import { readFile } from 'node:fs/promises';

import { encodeImage } from './encode/encode-image';
import { type MetadataOptions, selectMetadata } from './metadata/select-metadata';
import { canRewriteTiff } from './metadata/tiff';
import { writeMetadata } from './metadata/write-metadata';
import { getDefaultOutputFormat, getOutputNotices } from './output';
import { openSharp, renderPipeline } from './sharp-adapter';
import type { EncodedImage, SourceImage } from './types';

/** Returns true if the source's format is also its output format. */
export function canCopyImage(source: SourceImage): boolean {
  return getDefaultOutputFormat(source) === source.format;
}

/** Returns the source's image data, not re-encoded, with the metadata allowlist. Requires `canCopyImage(source)`. */
export async function copyImage(
  source: SourceImage,
  options: MetadataOptions,
  signal: AbortSignal,
): Promise<EncodedImage> {
  const format = getDefaultOutputFormat(source);
  const input = await readFile(source.path);
  if (format === 'tiff' && !canRewriteTiff(input)) return encodeImage(source, { ...options, format }, signal);

  await verifyImageData(source, signal);
  const data = writeMetadata(input, format, { ...selectMetadata(source, options), orientation: source.orientation });
  const notices = getOutputNotices(source, format, options.keepLocation);
  return { data, format, width: source.width, height: source.height, notices };
}

/** Decodes the image once, so that damaged data is `CORRUPT_FILE` although nothing is re-encoded. */
async function verifyImageData(source: SourceImage, signal: AbortSignal): Promise<void> {
  const pipeline = openSharp(source.input, { animated: source.frameCount > 1, ignoreIcc: true });
  await renderPipeline(pipeline.extractChannel(0).raw(), signal);
}
