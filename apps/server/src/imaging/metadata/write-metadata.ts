import type { ConvertFormat } from '@pixmill/contract/formats';

import { runParser } from '../task-error';
import type { ImageMetadata } from '../types';
import { writeAvifMetadata } from './avif';
import { writeBmpMetadata } from './bmp';
import { removeGifMetadata } from './gif';
import { writeJpegMetadata } from './jpeg';
import { writePngMetadata } from './png';
import { writeTiffMetadata } from './tiff';
import { writeWebpMetadata } from './webp';

type MetadataWriter = (data: Buffer, metadata: ImageMetadata) => Buffer;

const EXIF_WRITERS: Partial<Record<ConvertFormat, MetadataWriter>> = {
  jpg: writeJpegMetadata,
  png: writePngMetadata,
  webp: writeWebpMetadata,
  avif: writeAvifMetadata,
  tiff: writeTiffMetadata,
};
const WRITERS: typeof EXIF_WRITERS = { ...EXIF_WRITERS, gif: removeGifMetadata, bmp: writeBmpMetadata };

export function canStoreExif(format: ConvertFormat): boolean {
  return format in EXIF_WRITERS;
}

/**
 * Returns the file `data` with its metadata replaced by as much of `metadata` as `format` stores. The image data and
 * the ICC profile are copied unchanged; everything else, such as XMP and appended data, is dropped.
 */
export function writeMetadata(data: Buffer, format: ConvertFormat, metadata: ImageMetadata): Buffer {
  return runParser(`${format} container`, () => WRITERS[format]?.(data, metadata) ?? data);
}
