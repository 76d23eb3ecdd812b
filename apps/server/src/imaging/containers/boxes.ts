import { assertValidFile } from '../task-error';
import { encodeUint32BE } from './integers';

export const BOX_HEADER_BYTES = 8;
/** The size of a header with a 64-bit size. */
export const MAX_BOX_HEADER_BYTES = 16;
/** The version and flags at the start of a full box's payload. */
export const FULL_BOX_PREFIX_BYTES = 4;

/** A box of the ISO base media file format (ISO/IEC 14496-12). */
export interface RawBox {
  type: string;
  bytes: Buffer;
  payload: Buffer;
}

/** Parses the box header at the start of `bytes`; `remainingBytes` is the distance to the end of the box's parent. */
export function readBoxHeader(
  bytes: Buffer,
  remainingBytes: number,
): { type: string; size: number; headerSize: number } {
  assertValidFile(bytes.length >= BOX_HEADER_BYTES, 'A box header is truncated');
  const declaredSize = bytes.readUInt32BE(0);
  const headerSize = declaredSize === 1 ? MAX_BOX_HEADER_BYTES : BOX_HEADER_BYTES;
  const size = declaredSize === 1 ? Number(bytes.readBigUInt64BE(BOX_HEADER_BYTES)) : declaredSize || remainingBytes;
  assertValidFile(
    size >= headerSize && size <= remainingBytes,
    `Box size ${size} does not fit ${remainingBytes} bytes`,
  );
  return { type: bytes.toString('latin1', 4, 8), size, headerSize };
}

/** Yields the consecutive boxes of `data`. */
export function* readBoxes(data: Buffer): Generator<RawBox> {
  for (let rest = data; rest.length >= BOX_HEADER_BYTES;) {
    const { type, size, headerSize } = readBoxHeader(rest, rest.length);
    yield { type, bytes: rest.subarray(0, size), payload: rest.subarray(headerSize, size) };
    rest = rest.subarray(size);
  }
}

export function findBox(data: Buffer, type: string): RawBox {
  for (const box of readBoxes(data)) if (box.type === type) return box;
  assertValidFile(false, `The ${type} box is missing`);
}

export function encodeBox(type: string, parts: Buffer[]): Buffer {
  const payload = Buffer.concat(parts);
  return Buffer.concat([encodeUint32BE(BOX_HEADER_BYTES + payload.length), Buffer.from(type, 'latin1'), payload]);
}

export function encodeFullBox(type: string, version: number, parts: Buffer[]): Buffer {
  return encodeBox(type, [Buffer.from([version, 0, 0, 0]), ...parts]);
}
