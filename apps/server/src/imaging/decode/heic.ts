import { readFile } from 'node:fs/promises';

import { getRgbConversionFilter, getSrgbConversionFilter, needsSrgbConversion } from '../ffmpeg/color-filters';
import { decodeTiles } from '../heif/decode-tiles';
import { type Geometry, getDisplayedSize, getGeometry, type Rectangle } from '../heif/geometry';
import { getReferencedIds, type HeifFile, type HeifItem, readHeifFile, readItemData } from '../heif/items';
import { findAlphaItem, getCodedSize, getColor } from '../heif/properties';
import { assertDecodableItem, placeTiles } from '../heif/tile-layout';
import { openSharp, renderPipeline } from '../sharp-adapter';
import type { ImageHeader, LoadedImage } from './image-header';
import { addAlphaChannel, createRaster, loadRaster } from './raster';

/** An Exif item starts with the offset of its TIFF header, as 32 bits. */
const EXIF_OFFSET_BYTES = 4;

/** sharp's prebuilt binary has no HEVC decoder, so mp4box reads the container and FFmpeg decodes the tiles. */
export async function readHeicHeader(path: string, sizeBytes: number): Promise<ImageHeader> {
  const file = await readHeifFile(path, sizeBytes);
  assertDecodableItem(file, file.primaryItem);
  const geometry = getGeometry(file.primaryItem);
  return {
    ...getDisplayedSize(geometry),
    frameCount: 1,
    load: async (signal) => decodeHeic(await readFile(path), file, geometry, signal),
  };
}

async function decodeHeic(data: Buffer, file: HeifFile, geometry: Geometry, signal: AbortSignal): Promise<LoadedImage> {
  const { primaryItem } = file;
  const { crop, orientation } = geometry;
  const { nclx, iccProfile } = getColor(file, primaryItem);
  const isConverted = needsSrgbConversion(nclx, iccProfile !== undefined);
  const filter = isConverted ? getSrgbConversionFilter(nclx) : getRgbConversionFilter(nclx);
  const tiles = placeTiles(data, file, primaryItem, crop);

  let raster = createRaster({
    width: crop.width,
    height: crop.height,
    channelCount: 3,
    orientation,
    iccProfile: isConverted ? undefined : iccProfile,
    isPremultiplied: getReferencedIds(primaryItem, 'prem').length > 0,
  });
  await decodeTiles(data, tiles, { pixels: raster.pixels, crop, channelCount: 3, filter }, signal);
  const alphaItem = findAlphaItem(file);
  if (alphaItem) raster = await addAlphaChannel(raster, await decodeAlpha(data, file, alphaItem, crop, signal), signal);
  return { ...(await loadRaster(raster)), ...readMetadataItems(data, file) };
}

/** Returns the part `crop` of the alpha plane, which may be coded at another resolution than the primary item. */
async function decodeAlpha(
  data: Buffer,
  file: HeifFile,
  item: HeifItem,
  crop: Rectangle,
  signal: AbortSignal,
): Promise<Buffer> {
  assertDecodableItem(file, item);
  const size = getCodedSize(item);
  const plane = { left: 0, top: 0, ...size };
  const pixels = Buffer.alloc(size.width * size.height);
  const filter = getRgbConversionFilter(getColor(file, item).nclx);
  await decodeTiles(
    data,
    placeTiles(data, file, item, plane),
    { pixels, crop: plane, channelCount: 1, filter },
    signal,
  );
  const pipeline = openSharp(pixels, { raw: { ...size, channels: 1 } })
    .resize({ ...getCodedSize(file.primaryItem), fit: 'fill' })
    .extract(crop)
    .toColorspace('b-w');
  return (await renderPipeline(pipeline.raw(), signal)).data;
}

function readMetadataItems(data: Buffer, { items, primaryItem }: HeifFile): Pick<LoadedImage, 'exif' | 'xmp'> {
  // Gain maps and depth maps have XMP items of their own.
  const descriptions = [...items.values()].filter((item) => getReferencedIds(item, 'cdsc').includes(primaryItem.id));
  const exifItem = [...descriptions, ...items.values()].find(({ type }) => type === 'Exif');
  const xmpItem = descriptions.find(({ contentType }) => contentType === 'application/rdf+xml');
  const exif = exifItem && readItemData(data, exifItem);
  return {
    exif: exif && exif.length > EXIF_OFFSET_BYTES ? exif.subarray(EXIF_OFFSET_BYTES + exif.readUInt32BE(0)) : undefined,
    xmp: xmpItem && readItemData(data, xmpItem),
  };
}
