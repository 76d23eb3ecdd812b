import type { Dimensions } from '@pixmill/contract/resize';

import { selectMetadata } from '../metadata/select-metadata';
import { writeMetadata } from '../metadata/write-metadata';
import { createPipeline, getOutputIccProfile } from '../pipeline';
import { openSharp, renderPipeline } from '../sharp-adapter';
import type { SourceImage } from '../types';
import { type Codec, encodeLossy } from './encode-lossy';
import { SAMPLE_PIXEL_COUNT, sampleAnimation, sampleTiles, type SizedOptions } from './sample-image';
import type { QualityEncoder } from './search-quality';

/** A sample saves time only if the image is at least this many times larger. */
const MIN_SAMPLING_RATIO = 2;

export interface EncoderSettings {
  codec: Codec;
  keepLocation?: boolean;
  convertToSrgb?: boolean;
  signal: AbortSignal;
}

function memoizeByQuality<Result>(compute: (quality: number) => Promise<Result>): (quality: number) => Promise<Result> {
  const results = new Map<number, Promise<Result>>();
  return (quality) => {
    const result = results.get(quality) ?? compute(quality);
    results.set(quality, result);
    return result;
  };
}

/** Returns the encoder of `source` at the dimensions `size`. */
export async function createQualityEncoder(
  source: SourceImage,
  size: Dimensions,
  { codec, keepLocation, convertToSrgb, signal }: EncoderSettings,
): Promise<QualityEncoder> {
  const { format } = codec;
  const options = { format, convertToSrgb, size };
  const image = await decodeOnce(source, options, signal);
  const metadata = selectMetadata(source, { keepLocation });

  const encode = memoizeByQuality(async (quality) =>
    writeMetadata(await encodeLossy(createPipeline(image, options), codec, quality, signal), format, metadata),
  );
  const pixelCount = size.width * size.height * source.frameCount;
  if (pixelCount < SAMPLE_PIXEL_COUNT * MIN_SAMPLING_RATIO) {
    return { encode, estimateBytes: async (quality) => (await encode(quality)).length };
  }

  const isAnimated = source.frameCount > 1;
  const { pixels, raw } = await (isAnimated ? sampleAnimation : sampleTiles)(image, options, signal);
  const estimateBytes = memoizeByQuality(async (quality) => {
    const { length } = await encodeLossy(openSharp(pixels, { raw, animated: isAnimated }), codec, quality, signal);
    return (length * pixelCount) / (raw.width * raw.height);
  });
  return { encode, estimateBytes };
}

/** Returns a still image as upright pixels in memory, so that no encode has to decode, rotate or resize it again. */
async function decodeOnce(source: SourceImage, options: SizedOptions, signal: AbortSignal): Promise<SourceImage> {
  const image = { ...source, bitDepth: 8 as const };
  const { width, height } = options.size;
  if (source.frameCount > 1) return image;

  const { data, info } = await renderPipeline(createPipeline(image, options).tiff({ compression: 'none' }), signal);
  const iccProfile = getOutputIccProfile(source, options);
  return { ...image, input: data, width, height, iccProfile, hasAlpha: info.hasAlpha, isCmyk: false, orientation: 1 };
}
