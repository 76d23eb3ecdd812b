import { readFile } from 'node:fs/promises';

import { losslessCompressPng } from '@napi-rs/image';

import { copyImage } from '../copy-image';
import { type MetadataOptions, selectMetadata } from '../metadata/select-metadata';
import { writeMetadata } from '../metadata/write-metadata';
import { TaskError } from '../task-error';
import type { EncodedImage, SourceImage } from '../types';

/** The parts of an SVG or of an ICO's PNG entries that can hold a location, which only re-encoding removes. */
const EMBEDDED_METADATA_PATTERN = /metadata|xmpmeta|data:|eXIf|[iz]TXt|tEXt/;

/**
 * Returns the input's image data with the metadata rule applied, in at most the input's size, or undefined if the
 * input must be re-encoded.
 */
export async function keepImageData(
  source: SourceImage,
  options: MetadataOptions,
  signal: AbortSignal,
): Promise<EncodedImage | undefined> {
  const { format, width, height, sizeBytes, orientation } = source;
  if (format === 'heic' || format === 'bmp') return undefined;
  if (format === 'svg' || format === 'ico') {
    const data = await readFile(source.path);
    const isCompressedSvg = data[0] === 0x1f;
    if (isCompressedSvg || EMBEDDED_METADATA_PATTERN.test(data.toString('latin1'))) return undefined;
    return { data, format, width, height, notices: [] };
  }

  const image = await copyImage(source, options, signal);
  if (image.data.length <= sizeBytes) return image;
  // Our encoding of the allowlist can be a few bytes longer than the input's. It then shrinks to the essential fields.
  const { dpi, captureDate, location } = selectMetadata(source, options);
  const data = [{ orientation, dpi, captureDate, location }, { orientation }]
    .map((metadata) => writeMetadata(image.data, format, metadata))
    .find(({ length }) => length <= sizeBytes);
  return data && { ...image, data };
}

/** Returns the PNG `image` with the same samples and chunks in as few bytes as oxipng finds. */
export async function optimizePng(image: EncodedImage, signal: AbortSignal): Promise<EncodedImage> {
  signal.throwIfAborted();
  try {
    // By default oxipng strips EXIF and the gamma and chromaticity chunks.
    const data = await losslessCompressPng(image.data, { strip: false });
    return data.length < image.data.length ? { ...image, data } : image;
  } catch (error) {
    throw new TaskError('CORRUPT_FILE', 'oxipng cannot read the PNG', { cause: error });
  }
}
