import {
  CENTIMETERS_PER_INCH,
  type Header,
  INCHES_PER_METER,
  MAX_SEGMENT_COUNT,
  type ReadRange,
  readText,
} from './header';
import { readExif } from './tiff-header';

const JPEG_MARKERS = { app0: 0xffe0, app1: 0xffe1, startOfScan: 0xffda, fill: 0xffff };
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2, 0xffc3, 0xffc9, 0xffca, 0xffcb];
/** Converts a JFIF density to DPI, by unit code. Unit 0 declares only an aspect ratio. */
const JFIF_DPI_FACTORS = [0, 1, CENTIMETERS_PER_INCH];
const PNG_UNIT_METER = 1;
const BMP_INFO_HEADER_SIZE = 40;

/** Skips from segment to segment, because megabytes of depth maps or profiles can precede the frame header. */
export async function readJpegHeader(readRange: ReadRange): Promise<Header> {
  let exif: Header | undefined;
  let jfifDpi: number | undefined;
  let offset = 2;
  for (let segmentIndex = 0; segmentIndex < MAX_SEGMENT_COUNT; segmentIndex++) {
    const segment = await readRange(offset, 16);
    const marker = segment.getUint16(0);
    if (marker === JPEG_MARKERS.startOfScan) break;
    if (JPEG_FRAME_MARKERS.includes(marker)) {
      return { ...exif, width: segment.getUint16(7), height: segment.getUint16(5), dpi: exif?.dpi || jfifDpi };
    }
    const identifier = readText(segment, 4, 5);
    if (marker === JPEG_MARKERS.app0 && identifier === 'JFIF\0') {
      jfifDpi = segment.getUint16(12) * (JFIF_DPI_FACTORS[segment.getUint8(11)] ?? 0);
    }
    if (marker === JPEG_MARKERS.app1 && identifier === 'Exif\0') exif ??= await readExif(readRange, offset + 4);
    offset += marker === JPEG_MARKERS.fill ? 1 : 2 + segment.getUint16(2);
  }
  return {};
}

/** Reads the orientation and resolution from the chunks that precede the image data. */
export async function readPngMetadata(readRange: ReadRange): Promise<Header> {
  let exif: Header = {};
  let dpi: number | undefined;
  let offset = 8;
  for (let chunkIndex = 0; chunkIndex < MAX_SEGMENT_COUNT; chunkIndex++) {
    const chunk = await readRange(offset, 17);
    const type = readText(chunk, 4, 4);
    if (type === 'IDAT') break;
    if (type === 'pHYs' && chunk.getUint8(16) === PNG_UNIT_METER) dpi = chunk.getUint32(8) / INCHES_PER_METER;
    if (type === 'eXIf') exif = await readExif(readRange, offset + 8);
    offset += 12 + chunk.getUint32(0);
  }
  return { ...exif, dpi: dpi ?? exif.dpi };
}

/** Reads the orientation and resolution from the EXIF chunk, which follows the image data. */
export async function readWebpMetadata(readRange: ReadRange): Promise<Header> {
  let offset = 12;
  for (let chunkIndex = 0; chunkIndex < MAX_SEGMENT_COUNT; chunkIndex++) {
    const chunk = await readRange(offset, 8);
    if (chunk.byteLength < 8) break;
    if (readText(chunk, 0, 4) === 'EXIF') return readExif(readRange, offset + 8);
    const size = chunk.getUint32(4, true);
    offset += 8 + size + (size % 2);
  }
  return {};
}

export async function readBmpMetadata(readRange: ReadRange): Promise<Header> {
  const infoHeader = await readRange(14, BMP_INFO_HEADER_SIZE);
  if (infoHeader.getUint32(0, true) < BMP_INFO_HEADER_SIZE) return {};
  return { dpi: infoHeader.getUint32(24, true) / INCHES_PER_METER };
}
