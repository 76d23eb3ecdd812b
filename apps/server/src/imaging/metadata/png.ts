import { encodeUint32BE } from '../containers/integers';
import { encodePngChunk, PNG_SIGNATURE, readPngChunks } from '../containers/png';
import { assertValidFile } from '../task-error';
import type { ImageMetadata } from '../types';
import { encodeOptionalExif } from './exif';
import { convertToPixelsPerMeter } from './resolution';

/** The chunks after IHDR that affect how the image looks. */
const IMAGE_CHUNK_TYPES = new Set(['PLTE', 'IDAT', 'IEND', 'tRNS', 'iCCP', 'sRGB', 'gAMA', 'cHRM', 'cICP', 'sBIT']);
const UNIT_METER = Buffer.from([1]);

export function writePngMetadata(data: Buffer, metadata: ImageMetadata): Buffer {
  const [header, ...chunks] = readPngChunks(data);
  assertValidFile(header?.type === 'IHDR', 'The first PNG chunk is not IHDR');
  const parts = [PNG_SIGNATURE, header.bytes];
  if (metadata.dpi !== undefined) {
    const resolution = convertToPixelsPerMeter(metadata.dpi);
    parts.push(encodePngChunk('pHYs', Buffer.concat([encodeUint32BE(resolution, resolution), UNIT_METER])));
  }
  const exif = encodeOptionalExif(metadata);
  if (exif) parts.push(encodePngChunk('eXIf', exif));
  return Buffer.concat([
    ...parts,
    ...chunks.filter(({ type }) => IMAGE_CHUNK_TYPES.has(type)).map(({ bytes }) => bytes),
  ]);
}
