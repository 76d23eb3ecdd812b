import { ColorMode, type Config, Hierarchical, PathSimplifyMode, vectorizeRaw } from '@neplex/vectorizer';
import { limitLongSide } from '@pixmill/contract/resize';

import { isPhoto } from '../classify-image';
import { createPipeline } from '../pipeline';
import { renderPipeline } from '../sharp-adapter';
import type { SourceImage } from '../types';
import type { EncoderOptions } from './encoder';

const GRAPHIC_CONFIG: Config = {
  colorMode: ColorMode.Color,
  hierarchical: Hierarchical.Stacked,
  mode: PathSimplifyMode.Spline,
  filterSpeckle: 4,
  colorPrecision: 6,
  layerDifference: 16,
  cornerThreshold: 60,
  lengthThreshold: 4,
  maxIterations: 10,
  spliceThreshold: 45,
  pathPrecision: 1,
  // By default VTracer paints transparent pixels unless they are a large share of the image.
  keyingThreshold: 0,
};

/** Tracing time and file size grow much faster than the pixel count of a photo. */
const PROFILES = {
  graphic: { maxSide: 2048, config: GRAPHIC_CONFIG },
  photo: { maxSide: 1024, config: GRAPHIC_CONFIG },
};

/** Traces the image into filled paths. */
export async function encodeSvg(
  source: SourceImage,
  { format, size }: EncoderOptions,
  signal: AbortSignal,
): Promise<Buffer> {
  const { maxSide, config } = PROFILES[(await isPhoto(source, signal)) ? 'photo' : 'graphic'];
  const tracedSize = limitLongSide(size, maxSide);
  const { data } = await renderPipeline(
    createPipeline(source, { format, size: tracedSize }).ensureAlpha().raw(),
    signal,
  );
  thresholdAlpha(data);
  const traced = await vectorizeRaw(data, tracedSize, config);
  signal.throwIfAborted();
  const root =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" ` +
    `viewBox="0 0 ${tracedSize.width} ${tracedSize.height}" preserveAspectRatio="none">`;
  return Buffer.from([root, ...(traced.match(/<path [^>]*>/g) ?? []), '</svg>', ''].join('\n'));
}

/** Paths are opaque, so each pixel is either traced or left out. */
function thresholdAlpha(rgba: Buffer): void {
  for (let offset = 3; offset < rgba.length; offset += 4) rgba[offset] = (rgba[offset] ?? 0) < 128 ? 0 : 255;
}
