import { type Dimensions, limitLongSide } from '@pixmill/contract/resize';

import type { SourceImage } from '../types';
import { createQualityEncoder, type EncoderSettings } from './quality-encoder';
import { ACCEPTABLE_QUALITY_RANGE } from './quality-levels';
import { type Encoding, searchQuality } from './search-quality';

/** For a given file size, more pixels at a lower quality and fewer at a higher one both look worse than this. */
const DOWNSCALED_QUALITY = 55;
/** An estimate at most this far above the limit is close enough for the quality search to take over. */
const MAX_ESTIMATE_RATIO = 1.2;
/** File size grows more slowly than the pixel count: roughly as the side to this power. */
const SIDE_EXPONENT = 1.7;
const MAX_SCALE_PER_STEP = 0.9;

/**
 * Returns `source` at reduced dimensions and an acceptable quality in at most `maxBytes`, or undefined if not even one
 * pixel fits. `estimateFullSizeBytes` estimates the size at the source's dimensions.
 */
export async function downscaleToFit(
  source: SourceImage,
  maxBytes: number,
  estimateFullSizeBytes: (quality: number) => Promise<number>,
  settings: EncoderSettings,
): Promise<(Encoding & Dimensions) | undefined> {
  let longSide = Math.max(source.width, source.height);
  let estimatedBytes = await estimateFullSizeBytes(DOWNSCALED_QUALITY);
  while (longSide > 1) {
    const scale = Math.min(MAX_SCALE_PER_STEP, (maxBytes / estimatedBytes) ** (1 / SIDE_EXPONENT));
    longSide = Math.max(1, Math.floor(longSide * scale));
    const size = limitLongSide(source, longSide);
    const encoder = await createQualityEncoder(source, size, settings);
    estimatedBytes = await encoder.estimateBytes(DOWNSCALED_QUALITY);
    if (estimatedBytes > maxBytes * MAX_ESTIMATE_RATIO && longSide > 1) continue;

    const encoding = await searchQuality(encoder, ACCEPTABLE_QUALITY_RANGE, maxBytes);
    if (encoding.data.length <= maxBytes) return { ...encoding, ...size };
  }
  return undefined;
}
