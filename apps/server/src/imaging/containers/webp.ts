import { assertValidFile, runParser } from '../task-error';
import { encodeUint32LE } from './integers';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
/** The position, size, duration and flags that precede the chunks of an animation frame. */
const FRAME_HEADER_BYTES = 16;

export interface WebpChunk {
  type: string;
  payload: Buffer;
}

export function readWebpChunks(data: Buffer): WebpChunk[] {
  const end = CHUNK_HEADER_BYTES + data.readUInt32LE(4);
  assertValidFile(end <= data.length, `RIFF size ${end} exceeds the file size ${data.length}`);
  return readChunks(data.subarray(RIFF_HEADER_BYTES, end));
}

export function encodeWebpFile(chunks: WebpChunk[]): Buffer {
  const parts = chunks.flatMap(({ type, payload }) => [
    Buffer.from(type, 'latin1'),
    encodeUint32LE(payload.length),
    payload,
    Buffer.alloc(payload.length % 2),
  ]);
  const riffSize = parts.reduce((sum, part) => sum + part.length, 'WEBP'.length);
  return Buffer.concat([Buffer.from('RIFF'), encodeUint32LE(riffSize), Buffer.from('WEBP'), ...parts]);
}

/** Returns true if no frame of the WEBP file `data` is lossy. */
export function isLosslessWebp(data: Buffer): boolean {
  return runParser('webp container', () =>
    readWebpChunks(data)
      .flatMap((chunk) => (chunk.type === 'ANMF' ? readChunks(chunk.payload.subarray(FRAME_HEADER_BYTES)) : chunk))
      .every(({ type }) => type !== 'VP8 '),
  );
}

function readChunks(data: Buffer): WebpChunk[] {
  const chunks: WebpChunk[] = [];
  for (let rest = data; rest.length >= CHUNK_HEADER_BYTES;) {
    const end = CHUNK_HEADER_BYTES + rest.readUInt32LE(4);
    assertValidFile(end <= rest.length, `WEBP chunk size ${end} exceeds the remaining ${rest.length} bytes`);
    chunks.push({ type: rest.toString('latin1', 0, 4), payload: rest.subarray(CHUNK_HEADER_BYTES, end) });
    rest = rest.subarray(end + (end % 2));
  }
  return chunks;
}
