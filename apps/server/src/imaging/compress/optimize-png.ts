import { promisify } from 'node:util';
import { deflate, inflate } from 'node:zlib';

import { losslessCompressPng } from '@napi-rs/image';

import { encodePngChunk, PNG_SIGNATURE, readPngChunks } from '../containers/png';
import { TaskError } from '../task-error';
import type { EncodedImage } from '../types';

/** zlib's best level is too slow for larger images, where it rarely wins. */
const MAX_RECOMPRESSED_BYTES = 1_000_000;
const MAX_RECOMPRESSED_PIXEL_COUNT = 16_000_000;

/** Returns the PNG `image` with the same samples and metadata in as few bytes as can be found. */
export async function optimizePng(image: EncodedImage, signal: AbortSignal): Promise<EncodedImage> {
  signal.throwIfAborted();
  let data = selectSmaller(image.data, await runOxipng(image.data));
  if (data.length <= MAX_RECOMPRESSED_BYTES && image.width * image.height <= MAX_RECOMPRESSED_PIXEL_COUNT) {
    data = selectSmaller(data, await recompressWithZlib(data));
  }
  return { ...image, data };
}

function selectSmaller(first: Buffer, second: Buffer): Buffer {
  return second.length < first.length ? second : first;
}

async function runOxipng(data: Buffer): Promise<Buffer> {
  try {
    // By default oxipng strips EXIF and the gamma and chromaticity chunks.
    return await losslessCompressPng(data, { strip: false });
  } catch (error) {
    throw new TaskError('CORRUPT_FILE', 'oxipng cannot read the PNG', { cause: error });
  }
}

/** zlib beats oxipng's libdeflate by up to a quarter on long repetitions, as in gradients and flat graphics. */
async function recompressWithZlib(data: Buffer): Promise<Buffer> {
  const chunks = [...readPngChunks(data)];
  // A chunk's payload lies between its length and type, of 8 bytes, and its CRC, of 4.
  const payloads = chunks.filter(({ type }) => type === 'IDAT').map(({ bytes }) => bytes.subarray(8, -4));
  const compressed = await promisify(deflate)(await promisify(inflate)(Buffer.concat(payloads)), { level: 9 });
  const parts = chunks.filter(({ type }) => type !== 'IDAT').map(({ bytes }) => bytes);
  const imageDataIndex = chunks.findIndex(({ type }) => type === 'IDAT');
  return Buffer.concat([PNG_SIGNATURE, ...parts.toSpliced(imageDataIndex, 0, encodePngChunk('IDAT', compressed))]);
}
