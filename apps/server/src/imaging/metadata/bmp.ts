import { BMP_RESOLUTION_OFFSET, hasInfoHeader } from '../containers/bmp';
import { encodeUint32LE } from '../containers/integers';
import type { ImageMetadata } from '../types';
import { convertToPixelsPerMeter } from './resolution';

/** Writes the DPI, the only metadata that BMP stores. */
export function writeBmpMetadata(data: Buffer, { dpi }: ImageMetadata): Buffer {
  if (dpi === undefined || !hasInfoHeader(data)) return data;
  const resolution = encodeUint32LE(convertToPixelsPerMeter(dpi), convertToPixelsPerMeter(dpi));
  const rest = data.subarray(BMP_RESOLUTION_OFFSET + resolution.length);
  return Buffer.concat([data.subarray(0, BMP_RESOLUTION_OFFSET), resolution, rest]);
}
