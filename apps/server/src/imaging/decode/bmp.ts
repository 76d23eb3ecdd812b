import { readFile } from 'node:fs/promises';

import { Transformer } from '@napi-rs/image';
import type { Dimensions } from '@pixmill/contract/resize';

import { BMP_FILE_HEADER_BYTES, BMP_INFO_HEADER_BYTES, BMP_RESOLUTION_OFFSET, hasInfoHeader } from '../containers/bmp';
import { readFileRange } from '../file-range';
import { convertToDpi } from '../metadata/resolution';
import { openSharp, renderPipeline } from '../sharp-adapter';
import { assertValidFile, runParser, TaskError } from '../task-error';
import type { ImageHeader, LoadedImage } from './image-header';
import { addAlphaChannel, createRaster, loadRaster } from './raster';

const WIDTH_OFFSET = 18;

export async function readBmpHeader(path: string): Promise<ImageHeader> {
  const head = await readFileRange(path, 0, BMP_FILE_HEADER_BYTES + BMP_INFO_HEADER_BYTES);
  const { dpi, ...size } = runParser('BMP header', () => parseHeader(head));
  return {
    ...size,
    frameCount: 1,
    load: async (signal) => ({ ...(await decodeBitmap(await readFile(path), size, signal)), dpi }),
  };
}

/** Decodes a BMP, or an ICO with one bitmap entry. An alpha channel that is opaque throughout is dropped. */
export async function decodeBitmap(data: Buffer, size: Dimensions, signal: AbortSignal): Promise<LoadedImage> {
  const pixels = await new Transformer(data).rawPixels().catch((error: unknown) => {
    throw new TaskError('CORRUPT_FILE', 'The bitmap cannot be decoded', { cause: error });
  });
  const channels = pixels.length / (size.width * size.height);
  assertValidFile(channels === 1 || channels === 3 || channels === 4, `The bitmap is not ${size.width}x${size.height}`);
  const raw = { ...size, channels } as const;
  let raster = createRaster({ ...size, channelCount: 3 });
  (await renderPipeline(openSharp(pixels, { raw }).removeAlpha().raw(), signal)).data.copy(raster.pixels);
  if (channels === 4) {
    const alpha = await renderPipeline(openSharp(pixels, { raw }).extractChannel('alpha').raw(), signal);
    raster = await addAlphaChannel(raster, alpha.data, signal);
  }
  return loadRaster(raster);
}

function parseHeader(head: Buffer): Dimensions & { dpi?: number } {
  if (!hasInfoHeader(head)) {
    return { width: head.readUInt16LE(WIDTH_OFFSET), height: head.readUInt16LE(WIDTH_OFFSET + 2) };
  }
  return {
    width: head.readInt32LE(WIDTH_OFFSET),
    // A negative height means that the rows run from the top down.
    height: Math.abs(head.readInt32LE(WIDTH_OFFSET + 4)),
    dpi: convertToDpi(head.readInt32LE(BMP_RESOLUTION_OFFSET)),
  };
}
