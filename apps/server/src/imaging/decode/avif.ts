import { readFile } from 'node:fs/promises';

import { BOX_HEADER_BYTES } from '../containers/boxes';
import { getSrgbConversionFilter, type NclxColor, needsSrgbConversion } from '../ffmpeg/color-filters';
import { getInputArguments, runFfmpeg } from '../ffmpeg/run-ffmpeg';
import { readFileRange } from '../file-range';
import { readHeifFile } from '../heif/items';
import { getColor } from '../heif/properties';
import { openSharp, renderPipeline } from '../sharp-adapter';
import type { ImageHeader, LoadedImage } from './image-header';
import { addAlphaChannel, createRaster, loadRaster } from './raster';
import { readSharpHeader } from './sharp-formats';

const STILL_BRAND = 'avif';

/** sharp decodes AVIF but ignores the `nclx` primaries and transfer, so wide-gamut and HDR pixels pass through FFmpeg. */
export async function readAvifHeader(path: string, sizeBytes: number): Promise<ImageHeader> {
  const file = await readHeifFile(path, sizeBytes);
  const header = await readSharpHeader(await getStillImageInput(path));
  const { nclx, iccProfile } = getColor(file, file.primaryItem);
  if (!needsSrgbConversion(nclx, iccProfile !== undefined)) return header;
  return { ...header, load: async (signal) => convertToSrgb(await header.load(signal), nclx, signal) };
}

/** libvips refuses the major brand of an image sequence, although such a file holds a still image too. */
async function getStillImageInput(path: string): Promise<string | Buffer> {
  const majorBrand = await readFileRange(path, BOX_HEADER_BYTES, STILL_BRAND.length);
  if (majorBrand.toString('latin1') === STILL_BRAND) return path;
  const data = await readFile(path);
  data.write(STILL_BRAND, BOX_HEADER_BYTES);
  return data;
}

async function convertToSrgb(image: LoadedImage, nclx: NclxColor, signal: AbortSignal): Promise<LoadedImage> {
  const { width, height, hasAlpha, depth } = image.properties;
  const isDeep = depth === 'ushort';
  const rgb = openSharp(image.input, { ignoreIcc: true })
    .removeAlpha()
    .toColorspace(isDeep ? 'rgb16' : 'srgb')
    .raw({ depth: isDeep ? 'ushort' : 'uchar' });
  const filter = getSrgbConversionFilter({ ...nclx, matrix: 0, isFullRange: true });
  const args = [
    ...['-f', 'rawvideo', '-pixel_format', isDeep ? 'rgb48le' : 'rgb24', '-video_size', `${width}x${height}`],
    ...getInputArguments('pipe:0', ['rawvideo']),
    ...['-vf', `format=gbrp16le,${filter}`, '-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'],
  ];
  let raster = createRaster({ width, height, channelCount: 3 });
  (await runFfmpeg(args, { signal, stdin: (await renderPipeline(rgb, signal)).data })).copy(raster.pixels);
  if (hasAlpha) {
    const alpha = await renderPipeline(openSharp(image.input).extractChannel('alpha').raw(), signal);
    raster = await addAlphaChannel(raster, alpha.data, signal);
  }
  return { ...image, ...(await loadRaster(raster)) };
}
