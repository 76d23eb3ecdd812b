import type { ImageInputFormat } from '@pixmill/contract/formats';
import { MAX_IMAGE_BYTES } from '@pixmill/contract/limits';

import { assertPixelCount, assertWithinLimit } from '../limits';
import { assertValidFile } from '../task-error';
import { readAvifHeader } from './avif';
import { readBmpHeader } from './bmp';
import { readHeicHeader } from './heic';
import { readIcoHeader } from './ico';
import type { ImageHeader } from './image-header';
import { readJpegHeader } from './jpeg';
import { readGifHeader, readSharpHeader, readSvgHeader } from './sharp-formats';

const HEADER_READERS: Record<ImageInputFormat, (path: string, sizeBytes: number) => Promise<ImageHeader>> = {
  heic: readHeicHeader,
  avif: readAvifHeader,
  bmp: readBmpHeader,
  ico: readIcoHeader,
  svg: readSvgHeader,
  jpg: readJpegHeader,
  png: readSharpHeader,
  gif: readGifHeader,
  webp: readSharpHeader,
  tiff: readSharpHeader,
};

/** Reads the header of an image and checks it against the limits. */
export async function readImageHeader(path: string, format: ImageInputFormat, sizeBytes: number): Promise<ImageHeader> {
  assertWithinLimit('sizeBytes', sizeBytes, MAX_IMAGE_BYTES);
  const header = await HEADER_READERS[format](path, sizeBytes);
  assertValidFile(header.width > 0 && header.height > 0, `Dimensions ${header.width}x${header.height} are invalid`);
  assertPixelCount(header, header.frameCount);
  return header;
}
