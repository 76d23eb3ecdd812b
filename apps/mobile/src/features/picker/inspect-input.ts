import { type ImageInputFormat, isVideoFormat } from '@pixmill/contract/formats';
import { imageSize } from 'image-size';

import type { Services } from '@/services/services';

import type { InputFile } from './input-file';
import { detectFormat } from './inspect/detect-format';
import { type Header, type ReadRange, readText, tolerateTruncation } from './inspect/header';
import { readHeifHeader } from './inspect/heif-header';
import { readBmpMetadata, readJpegHeader, readPngMetadata, readWebpMetadata } from './inspect/segment-headers';
import { readTiffHeader } from './inspect/tiff-header';

type InputDetails = Pick<InputFile, 'format' | 'sizeBytes' | 'width' | 'height' | 'durationMs' | 'dpi'>;

const PREFIX_BYTES = 8192;
const TRANSPOSED_ORIENTATIONS = [5, 6, 7, 8];

/** Reads what image-size does not: resolution, orientation, a HEIF's primary item and data beyond the prefix. */
const HEADER_READERS: Partial<Record<ImageInputFormat, (readRange: ReadRange) => Promise<Header>>> = {
  heic: readHeifHeader,
  avif: readHeifHeader,
  jpg: readJpegHeader,
  tiff: readTiffHeader,
  png: readPngMetadata,
  webp: readWebpMetadata,
  bmp: readBmpMetadata,
};
const FORMATS_SIZED_BY_PREFIX: ImageInputFormat[] = ['png', 'gif', 'webp', 'bmp', 'ico', 'svg'];

function readPrefixDimensions(prefix: DataView, startOffset: number): Header {
  try {
    const bytes = new Uint8Array(prefix.buffer, prefix.byteOffset + startOffset, prefix.byteLength - startOffset);
    const { width, height } = imageSize(bytes);
    return { width, height };
  } catch {
    // The server decides whether a file with an unreadable header is corrupt.
    return {};
  }
}

function toPositiveInteger(value: number | undefined): number | undefined {
  return value !== undefined && Number.isFinite(value) && value >= 0.5 ? Math.round(value) : undefined;
}

function applyOrientation(header: Header): Pick<InputFile, 'width' | 'height'> {
  const width = toPositiveInteger(header.width);
  const height = toPositiveInteger(header.height);
  if (width === undefined || height === undefined) return {};
  return TRANSPOSED_ORIENTATIONS.includes(header.orientation ?? 1)
    ? { width: height, height: width }
    : { width, height };
}

/**
 * Identifies the file at the storage path `path` from its header, without decoding it. Returns undefined for an empty
 * or unsupported file, omits the values that cannot be determined, and rejects only if the file cannot be read.
 */
export async function inspectInput(
  { files, media }: Pick<Services, 'files' | 'media'>,
  path: string,
): Promise<InputDetails | undefined> {
  const sizeBytes = await files.getSize(path);
  if (sizeBytes === undefined) throw new Error(`path ${path} does not exist`);

  const readRange: ReadRange = async (offset, length) => {
    const availableLength = Math.min(length, sizeBytes - offset);
    const bytes = availableLength > 0 ? await files.readBytes(path, offset, availableLength) : new Uint8Array();
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  };

  const prefix = await readRange(0, PREFIX_BYTES);
  const prefixText = readText(prefix, 0, PREFIX_BYTES);
  const format = detectFormat(prefixText);
  if (!format) return undefined;

  if (isVideoFormat(format)) {
    const videoInfo = await media.getVideoInfo(path).catch(() => undefined);
    return {
      format,
      sizeBytes,
      ...applyOrientation({ ...videoInfo }),
      durationMs: toPositiveInteger(videoInfo?.durationMs),
    };
  }

  const readHeader = HEADER_READERS[format];
  // image-size finds an SVG's root element only near the start, and a licence comment can precede it.
  const startOffset = format === 'svg' ? prefixText.indexOf('<svg') : 0;
  const header: Header = {
    ...(FORMATS_SIZED_BY_PREFIX.includes(format) && readPrefixDimensions(prefix, startOffset)),
    ...(readHeader && (await tolerateTruncation(readHeader(readRange)))),
  };
  return { format, sizeBytes, ...applyOrientation(header), dpi: toPositiveInteger(header.dpi) };
}
