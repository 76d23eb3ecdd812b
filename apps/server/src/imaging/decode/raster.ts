import type { Dimensions } from '@pixmill/contract/resize';

import {
  encodeDirectory,
  encodeTiffHeader,
  FIELD_TYPES,
  TAGS,
  TIFF_HEADER_BYTES,
  type TiffEntry,
} from '../containers/tiff';
import { openSharp, readSharpMetadata, renderPipeline } from '../sharp-adapter';
import type { LoadedImage } from './image-header';

const ROWS_PER_STRIP = 16;
const PHOTOMETRIC_RGB = 2;
const EXTRA_SAMPLES = { premultipliedAlpha: 1, straightAlpha: 2 };

export interface RasterLayout extends Dimensions {
  channelCount: 3 | 4;
  isPremultiplied?: boolean;
  iccProfile?: Buffer;
  orientation?: number;
}

/**
 * 8-bit RGB or RGBA pixels inside an uncompressed TIFF file. sharp cannot attach a profile to raw pixels; in a TIFF
 * they are an ordinary input with an ICC profile and an orientation.
 */
export interface Raster {
  layout: RasterLayout;
  tiff: Buffer;
  /** The part of `tiff` that holds the pixels, row by row. */
  pixels: Buffer;
}

/** Allocates a raster whose pixels the caller fills in. */
export function createRaster(layout: RasterLayout): Raster {
  const pixelsEnd = TIFF_HEADER_BYTES + layout.width * layout.height * layout.channelCount;
  const directoryOffset = pixelsEnd + (pixelsEnd % 2);
  const directory = encodeDirectory(createEntries(layout), directoryOffset, false);
  const tiff = Buffer.alloc(directoryOffset + directory.length);
  encodeTiffHeader(directoryOffset, false).copy(tiff);
  directory.copy(tiff, directoryOffset);
  return { layout, tiff, pixels: tiff.subarray(TIFF_HEADER_BYTES, pixelsEnd) };
}

/** Returns `raster` with `alpha`, one byte a pixel, as its fourth channel, unless every pixel is opaque. */
export async function addAlphaChannel(raster: Raster, alpha: Buffer, signal: AbortSignal): Promise<Raster> {
  if (alpha.equals(Buffer.alloc(alpha.length, 0xff))) return raster;
  const { width, height } = raster.layout;
  const pipeline = openSharp(raster.pixels, { raw: { width, height, channels: 3 } }).joinChannel(alpha, {
    raw: { width, height, channels: 1 },
    limitInputPixels: false,
  });
  const { data } = await renderPipeline(pipeline.raw(), signal);
  const result = createRaster({ ...raster.layout, channelCount: 4 });
  data.copy(result.pixels);
  return result;
}

export async function loadRaster({ tiff }: Raster): Promise<LoadedImage> {
  return { input: tiff, properties: await readSharpMetadata(tiff) };
}

function createEntries(layout: RasterLayout): TiffEntry[] {
  const { width, height, channelCount, iccProfile } = layout;
  const rowBytes = width * channelCount;
  const firstRows = Array.from({ length: Math.ceil(height / ROWS_PER_STRIP) }, (_, index) => index * ROWS_PER_STRIP);
  const { short, long, undefined: opaque } = FIELD_TYPES;
  const entries: TiffEntry[] = [
    { tag: TAGS.imageWidth, type: long, values: [width] },
    { tag: TAGS.imageLength, type: long, values: [height] },
    { tag: TAGS.bitsPerSample, type: short, values: Array<number>(channelCount).fill(8) },
    { tag: TAGS.photometricInterpretation, type: short, values: [PHOTOMETRIC_RGB] },
    { tag: TAGS.orientation, type: short, values: [layout.orientation ?? 1] },
    { tag: TAGS.samplesPerPixel, type: short, values: [channelCount] },
    { tag: TAGS.rowsPerStrip, type: long, values: [ROWS_PER_STRIP] },
    { tag: TAGS.stripOffsets, type: long, values: firstRows.map((row) => TIFF_HEADER_BYTES + row * rowBytes) },
    {
      tag: TAGS.stripByteCounts,
      type: long,
      values: firstRows.map((row) => Math.min(ROWS_PER_STRIP, height - row) * rowBytes),
    },
  ];
  if (channelCount === 4) {
    const alphaKind = layout.isPremultiplied ? EXTRA_SAMPLES.premultipliedAlpha : EXTRA_SAMPLES.straightAlpha;
    entries.push({ tag: TAGS.extraSamples, type: short, values: [alphaKind] });
  }
  if (iccProfile) entries.push({ tag: TAGS.iccProfile, type: opaque, values: iccProfile });
  return entries;
}
