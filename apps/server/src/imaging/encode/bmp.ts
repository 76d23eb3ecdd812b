import { setImmediate } from 'node:timers/promises';

import { BMP_FILE_HEADER_BYTES, BMP_INFO_HEADER_BYTES } from '../containers/bmp';
import { encodeUint16LE, encodeUint32LE } from '../containers/integers';
import { createPipeline } from '../pipeline';
import { renderPipeline } from '../sharp-adapter';
import type { SourceImage } from '../types';
import type { EncoderOptions } from './encoder';

const PIXELS_OFFSET = BMP_FILE_HEADER_BYTES + BMP_INFO_HEADER_BYTES;
/** The number of rows between yields to the event loop. */
const ROWS_PER_BATCH = 128;

/** Writes an uncompressed 24-bit BMP, the variant that every program reads. */
export async function encodeBmp(source: SourceImage, options: EncoderOptions, signal: AbortSignal): Promise<Buffer> {
  const { data } = await renderPipeline(createPipeline(source, options).raw(), signal);
  const { width, height } = options.size;
  const rowBytes = width * 3;
  const stride = Math.ceil(rowBytes / 4) * 4;
  const file = Buffer.alloc(PIXELS_OFFSET + stride * height);
  const planeCount = 1;
  const bitsPerPixel = 24;
  const compression = 0;
  Buffer.concat([
    Buffer.from('BM'),
    encodeUint32LE(file.length, 0, PIXELS_OFFSET, BMP_INFO_HEADER_BYTES, width, height),
    encodeUint16LE(planeCount, bitsPerPixel),
    encodeUint32LE(compression, stride * height),
  ]).copy(file);

  for (let row = 0; row < height; row += 1) {
    if (row % ROWS_PER_BATCH === 0) await setImmediate();
    // BMP stores the bottom row first.
    const target = file.subarray(PIXELS_OFFSET + (height - 1 - row) * stride);
    copyAsBgr(data.subarray(row * rowBytes, (row + 1) * rowBytes), target);
  }
  return file;
}

function copyAsBgr(rgb: Buffer, target: Buffer): void {
  for (let offset = 0; offset < rgb.length; offset += 3) {
    target[offset] = rgb[offset + 2] ?? 0;
    target[offset + 1] = rgb[offset + 1] ?? 0;
    target[offset + 2] = rgb[offset] ?? 0;
  }
}
