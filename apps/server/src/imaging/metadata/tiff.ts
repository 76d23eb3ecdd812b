import {
  encodeDirectory,
  encodeTiffHeader,
  FIELD_TYPES,
  isClassicTiff,
  readFirstDirectory,
  TAGS,
  TIFF_HEADER_BYTES,
  type TiffField,
} from '../containers/tiff';
import { assertValidFile, runParser } from '../task-error';
import type { ImageMetadata } from '../types';
import { createExifEntries } from './exif';

/** The fields that a decoder needs. */
const IMAGE_TAGS = new Set([
  ...[TAGS.imageWidth, TAGS.imageLength, TAGS.bitsPerSample, TAGS.compression, TAGS.photometricInterpretation],
  ...[TAGS.samplesPerPixel, TAGS.extraSamples, TAGS.iccProfile, TAGS.rowsPerStrip],
  ...[TAGS.stripOffsets, TAGS.stripByteCounts, TAGS.tileOffsets, TAGS.tileByteCounts],
  // FillOrder, PlanarConfiguration, T4Options, T6Options, Predictor, ColorMap, TileWidth, TileLength
  ...[266, 284, 292, 293, 317, 320, 322, 323],
  // InkSet, SampleFormat, JPEGTables, YCbCrCoefficients, YCbCrSubSampling, YCbCrPositioning, ReferenceBlackWhite
  ...[332, 339, 347, 529, 530, 531, 532],
]);
const OLD_JPEG_COMPRESSION = 6;

/** Returns false for BigTIFF and for old-style JPEG compression, whose tables lie outside the strips. */
export function canRewriteTiff(data: Buffer): boolean {
  if (!isClassicTiff(data)) return false;
  const { fields } = runParser('tiff container', () => readFirstDirectory(data, new Set([TAGS.compression])));
  return fields[0]?.values[0] !== OLD_JPEG_COMPRESSION;
}

/** Copies the strips or tiles of the first page into a new file. */
export function writeTiffMetadata(data: Buffer, metadata: ImageMetadata): Buffer {
  const { fields, isBigEndian } = readFirstDirectory(data, IMAGE_TAGS);
  const offsetsField = findField(fields, [TAGS.tileOffsets, TAGS.stripOffsets]);
  const byteCounts = findField(fields, [TAGS.tileByteCounts, TAGS.stripByteCounts]).values;

  const blocks: Buffer[] = [];
  const offsets: number[] = [];
  let end = TIFF_HEADER_BYTES;
  for (const [index, offset] of offsetsField.values.entries()) {
    const byteCount = byteCounts[index] ?? Infinity;
    assertValidFile(Math.max(offset, end) + byteCount <= data.length, `TIFF block ${index} is not inside the file`);
    blocks.push(data.subarray(offset, offset + byteCount));
    offsets.push(end);
    end += byteCount;
  }

  const entries = [
    ...fields.filter((field) => field !== offsetsField),
    { tag: offsetsField.tag, type: FIELD_TYPES.long, values: offsets },
    ...createExifEntries(metadata),
  ];
  const padding = Buffer.alloc(end % 2);
  const directoryOffset = end + padding.length;
  const directory = encodeDirectory(entries, directoryOffset, isBigEndian);
  return Buffer.concat([encodeTiffHeader(directoryOffset, isBigEndian), ...blocks, padding, directory]);
}

function findField(fields: TiffField[], tags: number[]): TiffField {
  const field = fields.find(({ tag }) => tags.includes(tag));
  assertValidFile(field, `The TIFF directory has none of the tags ${tags.join(', ')}`);
  return field;
}
