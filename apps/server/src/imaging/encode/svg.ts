import { ColorMode, type Config, Hierarchical, PathSimplifyMode, vectorizeRaw } from '@neplex/vectorizer';
import { type Dimensions, limitLongSide } from '@pixmill/contract/resize';

import { isPhoto } from '../classify-image';
import { createPipeline } from '../pipeline';
import { renderPipeline } from '../sharp-adapter';
import type { SourceImage } from '../types';
import type { EncoderOptions } from './encoder';

/** Tracing time and file size grow much faster than the pixel count: a photo takes 3 s at 1024 px and 40 s at 2048. */
const MAX_PHOTO_SIDE = 1024;
const MAX_GRAPHIC_SIDE = 2048;
/** VTracer drops strokes of 1 or 2 px, so a small graphic is enlarged first. */
const MAX_GRAPHIC_SCALE = 4;
const COLOR_BITS = 6;

const TRACE_CONFIG: Config = {
  colorMode: ColorMode.Color,
  hierarchical: Hierarchical.Stacked,
  mode: PathSimplifyMode.Spline,
  filterSpeckle: 4,
  colorPrecision: COLOR_BITS,
  layerDifference: 16,
  cornerThreshold: 60,
  lengthThreshold: 4,
  maxIterations: 10,
  spliceThreshold: 45,
  pathPrecision: 1,
  // By default VTracer paints transparent pixels unless they are a large share of the image.
  keyingThreshold: 0,
};

/** Traces the image into filled paths. */
export async function encodeSvg(
  source: SourceImage,
  { format, size }: EncoderOptions,
  signal: AbortSignal,
): Promise<Buffer> {
  const tracedSize = (await isPhoto(source, signal)) ? limitLongSide(size, MAX_PHOTO_SIDE) : getGraphicSize(size);
  const { data } = await renderPipeline(
    createPipeline(source, { format, size: tracedSize }).ensureAlpha().raw(),
    signal,
  );
  if (source.hasAlpha) prepareColorKeying(data);
  // The speckle filter would remove the whole of a very narrow image.
  const isNarrow = Math.min(tracedSize.width, tracedSize.height) <= 2 * TRACE_CONFIG.filterSpeckle;
  const traced = await vectorizeRaw(data, tracedSize, isNarrow ? { ...TRACE_CONFIG, filterSpeckle: 0 } : TRACE_CONFIG);
  signal.throwIfAborted();
  const root =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" ` +
    `viewBox="0 0 ${tracedSize.width} ${tracedSize.height}" preserveAspectRatio="none">`;
  return Buffer.from([root, ...(traced.match(/<path [^>]*>/g) ?? []), '</svg>', ''].join('\n'));
}

function getGraphicSize({ width, height }: Dimensions): Dimensions {
  const scale = Math.min(MAX_GRAPHIC_SCALE, Math.floor(MAX_GRAPHIC_SIDE / Math.max(width, height)));
  return scale >= 1
    ? { width: width * scale, height: height * scale }
    : limitLongSide({ width, height }, MAX_GRAPHIC_SIDE);
}

/**
 * VTracer replaces fully transparent pixels with a colour that the image lacks, such as pure red, and then clusters
 * at COLOR_BITS. Rounding the colours to that precision keeps a nearly pure red from merging with the key.
 */
function prepareColorKeying(rgba: Buffer): void {
  const droppedBits = 8 - COLOR_BITS;
  for (let offset = 0; offset < rgba.length; offset += 1) {
    const level = rgba[offset] ?? 0;
    if (offset % 4 === 3) rgba[offset] = level < 128 ? 0 : 255;
    else rgba[offset] = ((level >> droppedBits) << droppedBits) | (level >> COLOR_BITS);
  }
}
