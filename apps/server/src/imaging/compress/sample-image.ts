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

/**
 * Samples a still image with a grid of tiles at full resolution; a reduced copy would have more detail per pixel.
 * `source` is read once for each row of tiles, so it must be decoded already.
 */
export async function sampleTiles(source: SourceImage, options: SizedOptions, signal: AbortSignal): Promise<Sample> {
  const { width, height } = source;
  const scale = Math.sqrt(SAMPLE_PIXEL_COUNT / (width * height));
  const columnOffsets = getTileOffsets(width, scale);
  const rowOffsets = getTileOffsets(height, scale);
  const tileWidth = Math.min(TILE_SIDE, width);
  const tileHeight = Math.min(TILE_SIDE, height);

  const lines: Buffer[] = [];
  let channels: CreateRaw['channels'] = 3;
  for (const top of rowOffsets) {
    const strip = createPipeline(source, options).extract({ left: 0, top, width, height: tileHeight });
    const { data, info } = await renderPipeline(strip.raw(), signal);
    channels = info.channels;
    for (let y = 0; y < tileHeight; y += 1) {
      for (const left of columnOffsets) {
        const start = (y * width + left) * channels;
        lines.push(data.subarray(start, start + tileWidth * channels));
      }
    }
  }
  const raw = { width: columnOffsets.length * tileWidth, height: rowOffsets.length * tileHeight, channels };
  return { pixels: Buffer.concat(lines), raw };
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
