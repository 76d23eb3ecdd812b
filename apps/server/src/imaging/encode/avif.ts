import { FORMAT_CAPABILITIES } from '@pixmill/contract/formats';
import type { AvifOptions } from 'sharp';

import { createPipeline, getOutputIccProfile } from '../pipeline';
import { renderPipeline } from '../sharp-adapter';
import type { SourceImage } from '../types';
import { encodeAvifGrid } from './avif-grid';
import type { EncoderOptions } from './encoder';
import { getChromaSubsampling, isSmall } from './sharp-formats';

/** libaom needs about 20 bytes a pixel. Larger images become a grid, which not every browser displays. */
const MAX_SINGLE_FRAME_PIXEL_COUNT = 100_000_000;
const GRID_TILE_SIDE = 4096;

export async function encodeAvif(source: SourceImage, options: EncoderOptions, signal: AbortSignal): Promise<Buffer> {
  const quality = options.quality ?? FORMAT_CAPABILITIES.avif.defaultQuality;
  const settings: AvifOptions = {
    quality,
    chromaSubsampling: getChromaSubsampling(quality),
    // Effort 3 takes 8 times as long as effort 0 and writes up to 20% fewer bytes at the same perceptual score.
    effort: isSmall(options) ? 3 : 0,
    tune: 'ssim',
  };
  const pipeline = createPipeline(source, options);
  if (source.hasAlpha || options.size.width * options.size.height <= MAX_SINGLE_FRAME_PIXEL_COUNT) {
    return (await renderPipeline(pipeline.avif(settings), signal)).data;
  }
  const image = await renderPipeline(pipeline.raw(), signal);
  return encodeAvifGrid(
    image,
    { settings, maxTileSide: GRID_TILE_SIDE, iccProfile: getOutputIccProfile(source, options) },
    signal,
  );
}
