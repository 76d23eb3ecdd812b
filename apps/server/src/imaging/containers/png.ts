import { crc32 } from 'node:zlib';

import { assertValidFile } from '../task-error';
import { encodeUint32BE } from './integers';

export const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** The length, type and CRC fields around a chunk's payload. */
const CHUNK_OVERHEAD_BYTES = 12;

interface PngChunk {
  type: string;
  /** The whole chunk, from its length to its CRC. */
  bytes: Buffer;
}

/** Yields the chunks up to and including IEND. */
export function* readPngChunks(data: Buffer): Generator<PngChunk> {
  for (let offset = PNG_SIGNATURE.length, type = ''; type !== 'IEND';) {
    const end = offset + CHUNK_OVERHEAD_BYTES + data.readUInt32BE(offset);
    assertValidFile(end <= data.length, `The PNG chunk at offset ${offset} ends past the end of the file`);
    type = data.toString('latin1', offset + 4, offset + 8);
    yield { type, bytes: data.subarray(offset, end) };
    offset = end;
  }
}

export function encodePngChunk(type: string, payload: Buffer): Buffer {
  const typeBytes = Buffer.from(type, 'latin1');
  const checksum = payload.length > 0 ? crc32(payload, crc32(typeBytes)) : crc32(typeBytes);
  return Buffer.concat([encodeUint32BE(payload.length), typeBytes, payload, encodeUint32BE(checksum)]);
}
