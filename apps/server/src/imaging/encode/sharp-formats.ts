import { FORMAT_CAPABILITIES } from '@pixmill/contract/formats';

import { createPipeline } from '../pipeline';
import { renderPipeline } from '../sharp-adapter';
import type { SourceImage } from '../types';
import type { EncoderOptions } from './encoder';

/** Up to this pixel count an encoder's more thorough setting costs a fraction of a second. */
const MAX_SMALL_PIXEL_COUNT = 1_000_000;
/** From this quality on, chroma subsampling would be the largest remaining error. */
const MIN_FULL_CHROMA_QUALITY = 90;

export async function encodeJpeg(source: SourceImage, options: EncoderOptions, signal: AbortSignal): Promise<Buffer> {
  const quality = options.quality ?? FORMAT_CAPABILITIES.jpg.defaultQuality;
  const pipeline = createPipeline(source, options).jpeg({
    quality,
    chromaSubsampling: getChromaSubsampling(quality),
    optimiseCoding: isSmall(options),
  });
  return (await renderPipeline(pipeline, signal)).data;
}

export async function encodeWebp(source: SourceImage, options: EncoderOptions, signal: AbortSignal): Promise<Buffer> {
  const quality = options.quality ?? FORMAT_CAPABILITIES.webp.defaultQuality;
  const pipeline = createPipeline(source, options).webp({
    quality,
    lossless: options.lossless ?? false,
    // Effort 4 takes more than twice as long as effort 2 and writes about 4% fewer bytes.
    effort: isSmall(options) ? 4 : 2,
  });
  return (await renderPipeline(pipeline, signal)).data;
}

export async function encodeGif(source: SourceImage, options: EncoderOptions, signal: AbortSignal): Promise<Buffer> {
  const pipeline = createPipeline(source, options).gif({ effort: isSmall(options) ? 7 : 1, keepDuplicateFrames: true });
  return (await renderPipeline(pipeline, signal)).data;
}

export async function encodeTiff(source: SourceImage, options: EncoderOptions, signal: AbortSignal): Promise<Buffer> {
  const pipeline = createPipeline(source, options).tiff({ compression: 'lzw', predictor: 'horizontal' });
  return (await renderPipeline(pipeline, signal)).data;
}

export function isSmall({ size }: EncoderOptions): boolean {
  return size.width * size.height <= MAX_SMALL_PIXEL_COUNT;
}

export function getChromaSubsampling(quality = 0): string {
  return quality >= MIN_FULL_CHROMA_QUALITY ? '4:4:4' : '4:2:0';
}
