import { type Header, MAX_SEGMENT_COUNT, type ReadRange, readText, tolerateTruncation } from './header';
import { readExif } from './tiff-header';

/** The `meta` box of a 200 MP photo with 768 tiles is under 50 KB. */
const MAX_META_BOX_BYTES = 1_000_000;
const BOX_HEADER_SIZE = 8;
/** The version and flags with which a "full box" starts. */
const FULL_BOX_PREFIX_SIZE = 4;

interface Box {
  type: string;
  body: DataView;
}

function listBoxes(parent: DataView, startOffset: number): Box[] {
  const boxes: Box[] = [];
  for (let offset = startOffset; offset + BOX_HEADER_SIZE <= parent.byteLength;) {
    const size = parent.getUint32(offset);
    if (size < BOX_HEADER_SIZE || offset + size > parent.byteLength) break;
    const body = new DataView(parent.buffer, parent.byteOffset + offset + BOX_HEADER_SIZE, size - BOX_HEADER_SIZE);
    boxes.push({ type: readText(parent, offset + 4, 4), body });
    offset += size;
  }
  return boxes;
}

function getBox(boxes: Box[], type: string): DataView {
  const box = boxes.find((candidate) => candidate.type === type);
  if (!box) throw new RangeError(`the HEIF data ends without a box of type ${type}`);
  return box.body;
}

/** Returns the version of the full box `body`, and a function that reads its next big-endian integer. */
function openFullBox(body: DataView): { version: number; readInteger: (byteCount: number) => number } {
  let offset = FULL_BOX_PREFIX_SIZE;
  function readInteger(byteCount: number): number {
    let value = 0;
    for (let index = 0; index < byteCount; index++) value = value * 256 + body.getUint8(offset++);
    return value;
  }
  return { version: body.getUint8(0), readInteger };
}

async function readMetaBoxes(readRange: ReadRange): Promise<Box[]> {
  let offset = 0;
  for (let boxIndex = 0; boxIndex < MAX_SEGMENT_COUNT; boxIndex++) {
    const header = await readRange(offset, 16);
    // A size of 1 means that a 64-bit size follows; no accepted file needs its upper half.
    const size = header.getUint32(0) === 1 ? header.getUint32(12) : header.getUint32(0);
    if (size < BOX_HEADER_SIZE) break;
    if (readText(header, 4, 4) === 'meta') {
      const meta = await readRange(offset, Math.min(size, MAX_META_BOX_BYTES));
      return listBoxes(meta, BOX_HEADER_SIZE + FULL_BOX_PREFIX_SIZE);
    }
    offset += size;
  }
  return [];
}

/** Returns the properties of the primary item, in the order in which they apply. */
function listPrimaryProperties(metaBoxes: Box[]): Box[] {
  const primaryItem = openFullBox(getBox(metaBoxes, 'pitm'));
  const primaryItemId = primaryItem.readInteger(primaryItem.version === 0 ? 2 : 4);
  const propertyBoxes = listBoxes(getBox(metaBoxes, 'iprp'), 0);
  const properties = listBoxes(getBox(propertyBoxes, 'ipco'), 0);
  const associations = getBox(propertyBoxes, 'ipma');
  const { version, readInteger } = openFullBox(associations);
  const hasWideIndexes = (associations.getUint8(3) & 1) === 1;
  for (let entryCount = readInteger(4); entryCount > 0; entryCount--) {
    const itemId = readInteger(version === 0 ? 2 : 4);
    // The top bit of an index marks the property as essential.
    const indexes = Array.from({ length: readInteger(1) }, () =>
      hasWideIndexes ? readInteger(2) & 0x7fff : readInteger(1) & 0x7f,
    );
    if (itemId === primaryItemId) return indexes.flatMap((index) => properties[index - 1] ?? []);
  }
  return [];
}

function computeDisplayedDimensions(properties: Box[]): Header {
  const extents = getBox(properties, 'ispe');
  let width = extents.getUint32(4);
  let height = extents.getUint32(8);
  for (const { type, body } of properties) {
    if (type === 'clap') {
      width = Math.round(body.getUint32(0) / body.getUint32(4));
      height = Math.round(body.getUint32(8) / body.getUint32(12));
    }
    if (type === 'irot' && body.getUint8(0) % 2 === 1) [width, height] = [height, width];
  }
  return { width, height };
}

function findExifItemId(metaBoxes: Box[]): number | undefined {
  const itemInfo = getBox(metaBoxes, 'iinf');
  const entryCountSize = itemInfo.getUint8(0) === 0 ? 2 : 4;
  for (const { body } of listBoxes(itemInfo, FULL_BOX_PREFIX_SIZE + entryCountSize)) {
    const { version, readInteger } = openFullBox(body);
    const itemIdSize = version === 3 ? 4 : 2;
    if (readText(body, FULL_BOX_PREFIX_SIZE + itemIdSize + 2, 4) === 'Exif') return readInteger(itemIdSize);
  }
  return undefined;
}

/** Returns the file offset of the first extent of an item, or undefined if it is not stored by file offset. */
function findItemOffset(metaBoxes: Box[], expectedItemId: number): number | undefined {
  const { version, readInteger } = openFullBox(getBox(metaBoxes, 'iloc'));
  const fieldSizes = readInteger(2);
  const offsetSize = fieldSizes >> 12;
  const lengthSize = (fieldSizes >> 8) & 15;
  const baseOffsetSize = (fieldSizes >> 4) & 15;
  const indexSize = version === 0 ? 0 : fieldSizes & 15;
  const itemIdSize = version < 2 ? 2 : 4;
  for (let itemCount = readInteger(itemIdSize); itemCount > 0; itemCount--) {
    const itemId = readInteger(itemIdSize);
    const constructionMethod = version === 0 ? 0 : readInteger(2) & 15;
    const dataReferenceIndex = readInteger(2);
    const baseOffset = readInteger(baseOffsetSize);
    const extentCount = readInteger(2);
    if (itemId === expectedItemId) {
      readInteger(indexSize);
      return constructionMethod === 0 && dataReferenceIndex === 0 ? baseOffset + readInteger(offsetSize) : undefined;
    }
    readInteger(extentCount * (indexSize + offsetSize + lengthSize));
  }
  return undefined;
}

async function readResolution(readRange: ReadRange, metaBoxes: Box[]): Promise<Header> {
  const itemId = findExifItemId(metaBoxes);
  const itemOffset = itemId === undefined ? undefined : findItemOffset(metaBoxes, itemId);
  if (itemOffset === undefined) return {};
  const tiffHeaderOffset = (await readRange(itemOffset, 4)).getUint32(0);
  return { dpi: (await readExif(readRange, itemOffset + 4 + tiffHeaderOffset)).dpi };
}

/** Reads the primary item of a HEIC or AVIF file. `irot` and `clap` decide its dimensions; EXIF orientation does not. */
export async function readHeifHeader(readRange: ReadRange): Promise<Header> {
  const metaBoxes = await readMetaBoxes(readRange);
  return {
    ...computeDisplayedDimensions(listPrimaryProperties(metaBoxes)),
    ...(await tolerateTruncation(readResolution(readRange, metaBoxes))),
  };
}
