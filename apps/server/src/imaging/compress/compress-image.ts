import { computeTargetBytes } from '@pixmill/contract/compress';
import { QUALITY_RANGE } from '@pixmill/contract/limits';
import type { CompressOptions } from '@pixmill/contract/options';
import type { Dimensions } from '@pixmill/contract/resize';
import type { Notice, TaskOutput } from '@pixmill/contract/tasks';

import { copyImage } from '../copy-image';
import { openImage } from '../open-image';
import { getOutputNotices, writeOutput } from '../output';
import { TaskError } from '../task-error';
import type { EncodedImage, OperationContext, SourceImage } from '../types';
import { downscaleToFit } from './downscale';
import { selectCodec } from './encode-lossy';
import { keepImageData } from './keep-image-data';
import { optimizePng } from './optimize-png';
import { createQualityEncoder, type EncoderSettings } from './quality-encoder';
import { ACCEPTABLE_QUALITY_RANGE, PRESETS } from './quality-levels';
import { type Encoding, type QualityEncoder, searchQuality } from './search-quality';

/** An ICC profile that would take more than this share of the output is replaced by a conversion to sRGB. */
const MAX_ICC_SHARE = 0.1;
/** An estimate this many times the limit rules a quality out without a full encode. */
const MAX_ESTIMATE_ERROR_RATIO = 1.5;

/** One image on its way through a lossy mode. */
interface Compression {
  source: SourceImage;
  settings: EncoderSettings;
  encoder: QualityEncoder;
  /** The input's image data with the metadata rule applied, if the output may keep it. */
  original: EncodedImage | undefined;
  /** The largest size that still saves a byte. */
  maxUsefulBytes: number;
}

export async function compressImage(
  inputPath: string,
  options: CompressOptions,
  context: OperationContext,
): Promise<TaskOutput> {
  const source = await openImage(inputPath, context.signal);
  context.onProgress(0.1);
  const compress = options.lossless ? compressLossless : compressLossy;
  return writeOutput(await compress(source, options, context), context);
}

async function compressLossless(
  source: SourceImage,
  { keepLocation }: CompressOptions,
  { signal }: OperationContext,
): Promise<EncodedImage> {
  if (source.format !== 'png') {
    throw new TaskError('UNSUPPORTED_FORMAT', `lossless requires format png, but the input is ${source.format}`);
  }
  const image = await optimizePng(await copyImage(source, { keepLocation }, signal), signal);
  if (image.data.length < source.sizeBytes) return image;
  return addNotices((await keepImageData(source, { keepLocation }, signal)) ?? image, 'already_optimized');
}

async function compressLossy(
  source: SourceImage,
  options: CompressOptions,
  { signal, onProgress }: OperationContext,
): Promise<EncodedImage> {
  const { keepLocation } = options;
  const targetBytes = computeTargetBytes(options, source.sizeBytes);
  const convertToSrgb = (source.iccProfile?.length ?? 0) > (targetBytes ?? source.sizeBytes) * MAX_ICC_SHARE;
  const settings = { codec: await selectCodec(source, signal), keepLocation, convertToSrgb, signal };
  const [original, encoder] = await Promise.all([
    keepImageData(source, { keepLocation }, signal),
    createQualityEncoder(source, source, settings),
  ]);
  onProgress(0.3);

  const maxUsefulBytes = (original?.data.length ?? source.sizeBytes) - 1;
  const compression = { source, settings, encoder, original, maxUsefulBytes };
  return targetBytes === undefined
    ? compressToLevel(compression, options)
    : compressToTarget(compression, targetBytes, options.allowDownscale ?? false);
}

/** The `preset` and `quality` modes. */
async function compressToLevel(compression: Compression, options: CompressOptions): Promise<EncodedImage> {
  const { encoder, original, maxUsefulBytes } = compression;
  let encoding = await encodeAtLevel(compression, options);
  if (encoding.data.length > maxUsefulBytes) {
    if (original) return addNotices(original, 'already_optimized');
    encoding = await searchQuality(encoder, { min: QUALITY_RANGE.min, max: encoding.quality }, maxUsefulBytes);
  }

  const image = createImage(compression, encoding);
  // The headers of the output format alone can exceed an input of a few hundred bytes.
  if (encoding.data.length > compression.source.sizeBytes) return addNotices(image, 'target_not_met');
  if (options.mode === 'quality') {
    return encoding.quality === options.quality ? image : addNotices(image, 'quality_reduced');
  }
  return encoding.quality < ACCEPTABLE_QUALITY_RANGE.min ? addNotices(image, 'low_quality') : image;
}

async function encodeAtLevel(
  { settings, encoder, original, maxUsefulBytes }: Compression,
  { mode, preset = 'medium', quality }: CompressOptions,
): Promise<Encoding> {
  if (mode === 'quality' && quality !== undefined) return { quality, data: await encoder.encode(quality) };
  const level = PRESETS[preset];
  const range = {
    min: original ? level.minQuality : QUALITY_RANGE.min,
    max: settings.codec.format === 'avif' ? level.avifQuality : level.quality,
  };
  return searchQuality(encoder, range, maxUsefulBytes * level.maxSizeRatio);
}

/** The `target` and `percent` modes. */
async function compressToTarget(
  compression: Compression,
  targetBytes: number,
  allowDownscale: boolean,
): Promise<EncodedImage> {
  const { source, settings, encoder, original, maxUsefulBytes } = compression;
  // Dropping metadata, such as the video of a motion photo, can be enough.
  if (original && original.data.length <= targetBytes) {
    return source.sizeBytes <= targetBytes ? addNotices(original, 'already_optimized') : original;
  }

  const maxBytes = Math.min(targetBytes, maxUsefulBytes);
  if (allowDownscale) {
    if ((await encoder.estimateBytes(ACCEPTABLE_QUALITY_RANGE.min)) < maxBytes * MAX_ESTIMATE_ERROR_RATIO) {
      const encoding = await searchQuality(encoder, ACCEPTABLE_QUALITY_RANGE, maxBytes);
      if (encoding.data.length <= maxBytes) return selectBestFit(compression, encoding, maxBytes);
    }
    const downscaled = await downscaleToFit(source, maxBytes, encoder.estimateBytes, settings);
    if (downscaled) return addNotices(createImage(compression, downscaled, downscaled), 'downscaled');
  }

  const encoding = await searchQuality(encoder, QUALITY_RANGE, maxBytes);
  if (encoding.data.length <= maxBytes) return selectBestFit(compression, encoding, maxBytes);
  return original && encoding.data.length > maxUsefulBytes
    ? addNotices(original, 'already_optimized', 'target_not_met')
    : addNotices(createImage(compression, encoding), 'target_not_met');
}

/** Returns `encoding`, which fits in `maxBytes`, or the PNG's own samples if they fit too. */
async function selectBestFit(compression: Compression, encoding: Encoding, maxBytes: number): Promise<EncodedImage> {
  const { original, settings } = compression;
  if (original?.format === 'png' && encoding.quality === QUALITY_RANGE.max) {
    const lossless = await optimizePng(original, settings.signal);
    if (lossless.data.length <= maxBytes) return lossless;
  }
  const image = createImage(compression, encoding);
  return encoding.quality < ACCEPTABLE_QUALITY_RANGE.min ? addNotices(image, 'low_quality') : image;
}

function createImage({ source, settings }: Compression, { data }: Encoding, size: Dimensions = source): EncodedImage {
  const { format } = settings.codec;
  const notices = getOutputNotices(source, format, settings.keepLocation);
  return { data, format, width: size.width, height: size.height, notices };
}

function addNotices(image: EncodedImage, ...notices: Notice[]): EncodedImage {
  return { ...image, notices: [...notices, ...image.notices] };
}
