import { readFile } from 'node:fs/promises';

import type { Metadata } from 'sharp';

import { readGifBlocks } from '../containers/gif';
import { readSharpMetadata } from '../sharp-adapter';
import { runParser } from '../task-error';
import type { ImageHeader, LoadedImage } from './image-header';

/** What libvips reports for a file without a resolution. */
const FALLBACK_DPI = 72;

/** Reads the header of an image that sharp decodes itself. */
export async function readSharpHeader(input: string | Buffer): Promise<ImageHeader> {
  const properties = await readSharpMetadata(input);
  const frameCount = properties.format === 'gif' || properties.format === 'webp' ? (properties.pages ?? 1) : 1;
  // Viewers ignore the orientation of an animation, and sharp cannot rotate one.
  const { width, height } = frameCount > 1 ? properties : properties.autoOrient;

  async function load(): Promise<LoadedImage> {
    // A TIFF file is itself an EXIF structure, from which sharp extracts nothing.
    const exif = properties.format === 'tiff' && typeof input === 'string' ? await readFile(input) : properties.exif;
    return { input, properties, exif, xmp: properties.xmp, dpi: getDeclaredDpi(properties) };
  }
  return { width, height, frameCount, load };
}

/** libvips decodes the frames before a truncation without an error, and reads no XMP, so the blocks are read here. */
export async function readGifHeader(path: string): Promise<ImageHeader> {
  const header = await readSharpHeader(path);
  async function load(signal: AbortSignal): Promise<LoadedImage> {
    const data = await readFile(path);
    const blocks = runParser('gif container', () => readGifBlocks(data));
    return {
      ...(await header.load(signal)),
      xmp: blocks.find(({ application }) => application === 'XMP DataXMP')?.bytes,
    };
  }
  return { ...header, load };
}

/** An SVG that is opened from memory has no base URL, so librsvg loads no external resource. */
export async function readSvgHeader(path: string): Promise<ImageHeader> {
  return readSharpHeader(await readFile(path));
}

function getDeclaredDpi({ density, resolutionUnit }: Metadata): number | undefined {
  return density === FALLBACK_DPI && resolutionUnit === undefined ? undefined : density;
}
