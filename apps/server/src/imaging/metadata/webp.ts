import { encodeWebpFile, readWebpChunks, type WebpChunk } from '../containers/webp';
import { assertValidFile } from '../task-error';
import type { ImageMetadata } from '../types';
import { encodeExif } from './exif';

const IMAGE_CHUNK_TYPES = new Set(['ICCP', 'ANIM', 'ANMF', 'ALPH', 'VP8 ', 'VP8L']);
const FLAGS = { xmp: 0x04, exif: 0x08, alpha: 0x10 };
const EXTENDED_HEADER_BYTES = 10;
/** Both bitstreams store a side in 14 bits. */
const SIDE_MASK = 0x3fff;

export function writeWebpMetadata(data: Buffer, metadata: ImageMetadata): Buffer {
  const chunks = readWebpChunks(data);
  const [firstChunk] = chunks;
  assertValidFile(firstChunk, 'The WEBP file has no chunk');
  const imageChunks = chunks.filter(({ type }) => IMAGE_CHUNK_TYPES.has(type));
  const exif = encodeExif(metadata);
  if (!exif && firstChunk.type !== 'VP8X') return encodeWebpFile(imageChunks);

  const header = firstChunk.type === 'VP8X' ? Buffer.from(firstChunk.payload) : createExtendedHeader(firstChunk);
  header.writeUInt8((header.readUInt8(0) & ~(FLAGS.xmp | FLAGS.exif)) | (exif ? FLAGS.exif : 0));
  const exifChunks = exif ? [{ type: 'EXIF', payload: exif }] : [];
  return encodeWebpFile([{ type: 'VP8X', payload: header }, ...imageChunks, ...exifChunks]);
}

/** Returns the VP8X payload, which metadata requires, for a file that consists of one VP8 or VP8L bitstream. */
function createExtendedHeader({ type, payload }: WebpChunk): Buffer {
  const header = Buffer.alloc(EXTENDED_HEADER_BYTES);
  // VP8X and VP8L store each side minus one.
  if (type === 'VP8L') {
    const bits = payload.readUInt32LE(1);
    header.writeUInt8((bits >>> 28) & 1 ? FLAGS.alpha : 0);
    header.writeUIntLE(bits & SIDE_MASK, 4, 3);
    header.writeUIntLE((bits >>> 14) & SIDE_MASK, 7, 3);
  } else {
    header.writeUIntLE((payload.readUInt16LE(6) & SIDE_MASK) - 1, 4, 3);
    header.writeUIntLE((payload.readUInt16LE(8) & SIDE_MASK) - 1, 7, 3);
  }
  return header;
}
