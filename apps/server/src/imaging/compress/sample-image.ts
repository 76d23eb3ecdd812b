import { type Dimensions, limitLongSide } from '@pixmill/contract/resize';
import type { CreateRaw } from 'sharp';

import { createPipeline, type PipelineOptions } from '../pipeline';
import { renderPipeline } from '../sharp-adapter';
import type { SourceImage } from '../types';

/** Sizes are estimated from about this many pixels. */
export const SAMPLE_PIXEL_COUNT = 400_000;
/** A multiple of the 16 px blocks of JPEG and WEBP, so that the seams between tiles cost nothing. */
const TILE_SIDE = 64;

export type SizedOptions = PipelineOptions & { size: Dimensions };

/** Raw pixels that compress about as well as the image they come from. */
export interface Sample {
  pixels: Buffer;
  raw: CreateRaw;
}

/** Samples an animation by reducing it, which keeps the similarity of its frames that the encoder exploits. */
export async function sampleAnimation(
  source: SourceImage,
  options: SizedOptions,
  signal: AbortSignal,
): Promise<Sample> {
  const { width, height } = options.size;
  const scale = Math.sqrt(SAMPLE_PIXEL_COUNT / (width * height * source.frameCount));
  const size = limitLongSide(options.size, Math.ceil(Math.max(width, height) * scale));
  const { data, info } = await renderPipeline(createPipeline(source, { ...options, size }).raw(), signal);
  return {
    pixels: data,
    raw: { width: info.width, height: info.height, channels: info.channels, pageHeight: size.height },
  };
}

/** Samples a still image with a grid of tiles at full resolution. A reduced copy would have more detail per pixel. */
export async function sampleTiles(source: SourceImage, options: SizedOptions, signal: AbortSignal): Promise<Sample> {
  const { data, info } = await renderPipeline(createPipeline(source, options).raw(), signal);
  const { channels } = info;
  const scale = Math.sqrt(SAMPLE_PIXEL_COUNT / (info.width * info.height));
  const columnOffsets = getTileOffsets(info.width, scale);
  const rowOffsets = getTileOffsets(info.height, scale);
  const tileWidth = Math.min(TILE_SIDE, info.width);
  const tileHeight = Math.min(TILE_SIDE, info.height);

  const tileRows: Buffer[] = [];
  for (const top of rowOffsets) {
    for (let y = top; y < top + tileHeight; y += 1) {
      for (const left of columnOffsets) {
        const start = (y * info.width + left) * channels;
        tileRows.push(data.subarray(start, start + tileWidth * channels));
      }
    }
  }
  const raw = { width: columnOffsets.length * tileWidth, height: rowOffsets.length * tileHeight, channels };
  return { pixels: Buffer.concat(tileRows), raw };
}

/** Returns the evenly spaced offsets in px of the tiles that cover the fraction `scale` of a side of `length` px. */
function getTileOffsets(length: number, scale: number): number[] {
  const gridCount = Math.max(1, Math.floor(length / TILE_SIDE));
  const tileCount = Math.max(1, Math.round(gridCount * scale));
  return Array.from(
    { length: tileCount },
    (_, index) => Math.floor(((index + 0.5) * gridCount) / tileCount) * TILE_SIDE,
  );
}
