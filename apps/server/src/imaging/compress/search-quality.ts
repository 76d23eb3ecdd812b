import type { Range } from '@pixmill/contract/limits';

/** An encoder whose output grows with `quality`. */
export interface QualityEncoder {
  /** Returns the final file, metadata included. */
  encode: (quality: number) => Promise<Buffer>;
  /** Returns roughly the size of `encode(quality)` at a fraction of its cost. */
  estimateBytes: (quality: number) => Promise<number>;
}

export interface Encoding {
  quality: number;
  data: Buffer;
}

/** After this many full encodes the estimates count as misleading, and the search bisects. */
const MAX_GUIDED_PASS_COUNT = 4;
/** A result that fills this share of the limit is final if the next quality is predicted not to fit. */
const SUFFICIENT_FILL_RATIO = 0.9;

/** Returns the highest quality in `range` whose estimate is at most `maxBytes`, or undefined if there is none. */
async function predictQuality(encoder: QualityEncoder, range: Range, maxBytes: number): Promise<number | undefined> {
  let { min, max } = range;
  let prediction: number | undefined;
  // The highest quality is tested first, because a preset usually fits at its own quality.
  for (let quality = max; min <= max; quality = Math.ceil((min + max) / 2)) {
    if ((await encoder.estimateBytes(quality)) <= maxBytes) {
      prediction = quality;
      min = quality + 1;
    } else {
      max = quality - 1;
    }
  }
  return prediction;
}

/**
 * Returns the encoding at the highest quality in `range` that has at most `maxBytes`, or the one at `range.min` if
 * none does. Estimates choose each quality and each full encode corrects them, so two encodes are usually enough.
 */
export async function searchQuality(encoder: QualityEncoder, range: Range, maxBytes: number): Promise<Encoding> {
  let { min, max } = range;
  let bestFit: Encoding | undefined;
  let quality = min === max ? min : ((await predictQuality(encoder, range, maxBytes)) ?? min);

  for (let passCount = 1; ; passCount += 1) {
    const encoding = { quality, data: await encoder.encode(quality) };
    if (encoding.data.length <= maxBytes) {
      bestFit = encoding;
      min = quality + 1;
    } else {
      max = quality - 1;
    }
    if (min > max) return bestFit ?? encoding;

    const correction = encoding.data.length / (await encoder.estimateBytes(quality));
    const prediction = await predictQuality(encoder, { min, max }, maxBytes / correction);
    if (prediction === undefined && bestFit && bestFit.data.length >= maxBytes * SUFFICIENT_FILL_RATIO) return bestFit;
    quality = passCount < MAX_GUIDED_PASS_COUNT ? (prediction ?? min) : Math.ceil((min + max) / 2);
  }
}
