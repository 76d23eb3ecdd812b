import { limitLongSide } from '@pixmill/contract/resize';

import { openSharp, renderPipeline } from './sharp-adapter';
import type { SourceImage } from './types';

const SAMPLE_SIDE = 256;
/** In logos, charts and screenshots most pixels equal their neighbour; noise and shading make that rare in photos. */
const MAX_PHOTO_FLAT_FRACTION = 0.5;

/** Returns true for continuous-tone content and false for graphics. */
export async function isPhoto(source: SourceImage, signal: AbortSignal): Promise<boolean> {
  const pipeline = openSharp(source.input, { ignoreIcc: true, autoOrient: true })
    .resize({ ...limitLongSide(source, SAMPLE_SIDE), fit: 'fill', kernel: 'nearest' })
    .ensureAlpha();
  const { data } = await renderPipeline(pipeline.raw(), signal);
  const pixels = new Uint32Array(new Uint8Array(data).buffer);
  const flatCount = pixels.filter((pixel, index) => index === 0 || pixel === pixels[index - 1]).length;
  return flatCount / pixels.length < MAX_PHOTO_FLAT_FRACTION;
}
