import { stat } from 'node:fs/promises';

import { readFileRange } from '../file-range';
import { assertValidFile, runParser } from '../task-error';

const EBML_HEADER_ID = 0x1a45dfa3;
/** The EBML header and the segment both have four-byte ids. */
const ID_BYTES = 4;
/** Holds the EBML header, which has about 40 bytes, and the segment's id and size. */
const PREFIX_BYTES = 1024;

/** Returns the offset after the element at `offset`, or undefined if its size is declared as unknown. */
function findElementEnd(data: Buffer, offset: number): number | undefined {
  // The number of leading zeros gives the length of the size field, and the first set bit is not part of the size.
  const sizeOffset = offset + ID_BYTES;
  const length = Math.clz32(data.readUInt8(sizeOffset)) - 23;
  const valueMask = (1n << BigInt(7 * length)) - 1n;
  const size = BigInt(`0x${data.toString('hex', sizeOffset, sizeOffset + length)}`) & valueMask;
  return size === valueMask ? undefined : sizeOffset + length + Number(size);
}

/** Throws `CORRUPT_FILE` if `path` is a WEBM that is shorter than it declares, which FFmpeg takes for a normal end. */
export async function assertWebmComplete(path: string): Promise<void> {
  const [prefix, { size }] = await Promise.all([readFileRange(path, 0, PREFIX_BYTES), stat(path)]);
  const segmentEnd = runParser('WEBM header', () => {
    const headerEnd = prefix.readUInt32BE(0) === EBML_HEADER_ID ? findElementEnd(prefix, 0) : undefined;
    return headerEnd && findElementEnd(prefix, headerEnd);
  });
  assertValidFile((segmentEnd ?? 0) <= size, `The WEBM segment ends at ${segmentEnd}, after the file's ${size} bytes`);
}
