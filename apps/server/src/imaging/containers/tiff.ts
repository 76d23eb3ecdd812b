import { assertValidFile } from '../task-error';

export const TIFF_HEADER_BYTES = 8;
const TIFF_MAGIC = 42;
const ENTRY_BYTES = 12;
/** A value of at most this size is stored in its entry instead of at an offset. */
const INLINE_BYTES = 4;

export const FIELD_TYPES = { byte: 1, ascii: 2, short: 3, long: 4, rational: 5, undefined: 7 } as const;

export const TAGS = {
  imageWidth: 256,
  imageLength: 257,
  bitsPerSample: 258,
  compression: 259,
  photometricInterpretation: 262,
  make: 271,
  model: 272,
  stripOffsets: 273,
  orientation: 274,
  samplesPerPixel: 277,
  rowsPerStrip: 278,
  stripByteCounts: 279,
  xResolution: 282,
  yResolution: 283,
  resolutionUnit: 296,
  artist: 315,
  tileOffsets: 324,
  tileByteCounts: 325,
  extraSamples: 338,
  copyright: 33432,
  exifDirectory: 34665,
  iccProfile: 34675,
  gpsDirectory: 34853,
  exifVersion: 36864,
  dateTimeOriginal: 36867,
  offsetTimeOriginal: 36881,
} as const;

/** The size in bytes of each integer of the numeric field types. A rational is two integers. */
const INTEGER_BYTES: Record<number, number> = {
  [FIELD_TYPES.short]: 2,
  [FIELD_TYPES.long]: 4,
  [FIELD_TYPES.rational]: 4,
};

/** A field. `values` is a buffer for the byte, ascii and undefined types. */
export interface TiffField {
  tag: number;
  type: number;
  values: number[] | Buffer;
}

/** An entry of an image file directory (IFD): a field, or a pointer to a nested directory. */
export type TiffEntry = TiffField | { tag: number; entries: TiffEntry[] };

export function encodeTiffHeader(directoryOffset: number, isBigEndian: boolean): Buffer {
  return Buffer.concat([
    Buffer.from(isBigEndian ? 'MM' : 'II'),
    encodeIntegers([TIFF_MAGIC], 2, isBigEndian),
    encodeIntegers([directoryOffset], 4, isBigEndian),
  ]);
}

/** Encodes a directory that will start at the even file offset `offset`, followed by its values. */
export function encodeDirectory(entries: TiffEntry[], offset: number, isBigEndian: boolean): Buffer {
  const table = [encodeIntegers([entries.length], 2, isBigEndian)];
  const heap: Buffer[] = [];
  let heapOffset = offset + 2 + entries.length * ENTRY_BYTES + 4;

  for (const entry of entries.toSorted((first, second) => first.tag - second.tag)) {
    const isDirectory = 'entries' in entry;
    const value = isDirectory
      ? encodeDirectory(entry.entries, heapOffset, isBigEndian)
      : encodeValues(entry, isBigEndian);
    const type = isDirectory ? FIELD_TYPES.long : entry.type;
    const count = isDirectory ? 1 : value.length / getValueBytes(type);
    table.push(encodeIntegers([entry.tag, type], 2, isBigEndian), encodeIntegers([count], 4, isBigEndian));
    if (value.length <= INLINE_BYTES) {
      table.push(Buffer.concat([value], INLINE_BYTES));
    } else {
      const paddedValue = Buffer.concat([value], value.length + (value.length % 2));
      table.push(encodeIntegers([heapOffset], 4, isBigEndian));
      heap.push(paddedValue);
      heapOffset += paddedValue.length;
    }
  }
  const nextDirectoryOffset = Buffer.alloc(4);
  return Buffer.concat([...table, nextDirectoryOffset, ...heap]);
}

/** Returns true for a TIFF with 32-bit offsets, as opposed to a BigTIFF. */
export function isClassicTiff(data: Buffer): boolean {
  return ['II*\0', 'MM\0*'].includes(data.toString('latin1', 0, 4));
}

/** Reads the fields of the first directory whose tag is in `tags`. */
export function readFirstDirectory(
  data: Buffer,
  tags: ReadonlySet<number>,
): { fields: TiffField[]; isBigEndian: boolean } {
  assertValidFile(isClassicTiff(data), 'The TIFF signature is invalid');
  const isBigEndian = data.toString('latin1', 0, 2) === 'MM';
  const readInteger = (offset: number, size: number): number =>
    isBigEndian ? data.readUIntBE(offset, size) : data.readUIntLE(offset, size);

  const directoryOffset = readInteger(4, 4);
  const fields = new Map<number, TiffField>();
  for (let index = 0; index < readInteger(directoryOffset, 2); index += 1) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_BYTES;
    const tag = readInteger(entryOffset, 2);
    if (!tags.has(tag) || fields.has(tag)) continue;
    const type = readInteger(entryOffset + 2, 2);
    const length = readInteger(entryOffset + 4, 4) * getValueBytes(type);
    const start = length <= INLINE_BYTES ? entryOffset + 8 : readInteger(entryOffset + 8, 4);
    assertValidFile(start + length <= data.length, `The value of TIFF tag ${tag} ends past the end of the file`);
    const size = INTEGER_BYTES[type];
    const values = size
      ? Array.from({ length: length / size }, (_, valueIndex) => readInteger(start + valueIndex * size, size))
      : data.subarray(start, start + length);
    fields.set(tag, { tag, type, values });
  }
  return { fields: [...fields.values()], isBigEndian };
}

function getValueBytes(type: number): number {
  return type === FIELD_TYPES.rational ? 8 : (INTEGER_BYTES[type] ?? 1);
}

function encodeValues({ type, values }: TiffField, isBigEndian: boolean): Buffer {
  return Buffer.isBuffer(values) ? values : encodeIntegers(values, INTEGER_BYTES[type] ?? 1, isBigEndian);
}

function encodeIntegers(values: number[], size: number, isBigEndian: boolean): Buffer {
  const bytes = Buffer.alloc(values.length * size);
  values.forEach((value, index) => bytes[isBigEndian ? 'writeUIntBE' : 'writeUIntLE'](value, index * size, size));
  return bytes;
}
