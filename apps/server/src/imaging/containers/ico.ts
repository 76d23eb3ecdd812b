import type { Dimensions } from '@pixmill/contract/resize';

import { assertValidFile } from '../task-error';
import { encodeUint16LE, encodeUint32LE } from './integers';

const HEADER_BYTES = 6;
const ENTRY_BYTES = 16;
const ICON_TYPE = 1;
/** The directory stores each side in one byte, with 0 for this value. */
const MAX_SIDE = 256;

export interface IcoEntry extends Dimensions {
  bitsPerPixel: number;
  /** A PNG file, or a bitmap without its file header. */
  data: Buffer;
}

export function readIcoEntries(data: Buffer): IcoEntry[] {
  return Array.from({ length: data.readUInt16LE(4) }, (_, index) => {
    const entry = data.subarray(HEADER_BYTES + index * ENTRY_BYTES);
    const start = entry.readUInt32LE(12);
    const end = start + entry.readUInt32LE(8);
    assertValidFile(start < end && end <= data.length, `ICO entry ${index} is not inside the file`);
    return {
      width: entry.readUInt8(0) || MAX_SIDE,
      height: entry.readUInt8(1) || MAX_SIDE,
      bitsPerPixel: entry.readUInt16LE(6),
      data: data.subarray(start, end),
    };
  });
}

/** Returns an ICO file with `entry` as its only image. */
export function encodeIcoFile({ width, height, bitsPerPixel, data }: IcoEntry): Buffer {
  const entryCount = 1;
  const planeCount = 1;
  return Buffer.concat([
    encodeUint16LE(0, ICON_TYPE, entryCount),
    Buffer.from([width % MAX_SIDE, height % MAX_SIDE, 0, 0]),
    encodeUint16LE(planeCount, bitsPerPixel),
    encodeUint32LE(data.length, HEADER_BYTES + ENTRY_BYTES),
    data,
  ]);
}
