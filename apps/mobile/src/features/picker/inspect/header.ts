/** Returns at most `length` bytes from `offset`. Reading past the end of the view throws `RangeError`. */
export type ReadRange = (offset: number, length: number) => Promise<DataView>;

/** What a header declares. The dimensions are those before the EXIF `orientation` is applied. */
export interface Header {
  width?: number;
  height?: number;
  orientation?: number;
  dpi?: number;
}

/** Bounds the number of reads that a malformed file can cause. */
export const MAX_SEGMENT_COUNT = 256;

export const CENTIMETERS_PER_INCH = 2.54;
export const INCHES_PER_METER = 100 / CENTIMETERS_PER_INCH;

/** Returns at most `length` bytes from `offset` as Latin-1 text. */
export function readText(view: DataView, offset: number, length: number): string {
  let text = '';
  for (let index = offset; index < Math.min(offset + length, view.byteLength); index++) {
    text += String.fromCharCode(view.getUint8(index));
  }
  return text;
}

/** Returns an empty header if `pendingHeader` reads past the end of its data. Storage errors still reject. */
export async function tolerateTruncation(pendingHeader: Promise<Header>): Promise<Header> {
  try {
    return await pendingHeader;
  } catch (error) {
    if (error instanceof RangeError) return {};
    throw error;
  }
}
