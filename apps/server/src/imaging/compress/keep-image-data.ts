import { readFile } from 'node:fs/promises';

import { copyImage } from '../copy-image';
import { type MetadataOptions, selectMetadata } from '../metadata/select-metadata';
import { writeMetadata } from '../metadata/write-metadata';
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
    if (EMBEDDED_METADATA_PATTERN.test(data.toString('latin1'))) return undefined;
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
