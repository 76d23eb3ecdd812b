import {
  BOX_HEADER_BYTES,
  encodeBox,
  encodeFullBox,
  findBox,
  FULL_BOX_PREFIX_BYTES,
  readBoxes,
} from '../containers/boxes';
import { encodeUint16BE, encodeUint32BE } from '../containers/integers';
import { getReferencedIds, type HeifItem, parseMetaBox, readItemData } from '../heif/items';
import { assertValidFile } from '../task-error';
import type { ImageMetadata } from '../types';
import { encodeExif } from './exif';

const IMAGE_ITEM_TYPES = new Set(['av01', 'grid', 'iovl', 'iden', 'tmap', 'sato']);
/** The children of meta that do not depend on where the items' data lies. */
const COPIED_BOX_TYPES = new Set(['hdlr', 'pitm', 'iprp', 'grpl']);
/** The brands of an image sequence, whose tracks are dropped. */
const SEQUENCE_BRANDS = /avis|msf1/;
/** The iloc field sizes: 4-byte offsets and lengths, and no base offset. */
const LOCATION_FIELD_SIZES = Buffer.from([0x44, 0x00]);

/** Encoders number items and entity groups from 1, so the largest 16-bit id is free. */
const EXIF_ITEM_ID = 0xffff;

type OutputItem = Pick<HeifItem, 'id' | 'type' | 'references'> & { data: Buffer };

/** Copies the image items into a new file whose only other item is the Exif block. */
export function writeAvifMetadata(data: Buffer, metadata: ImageMetadata): Buffer {
  const meta = findBox(data, 'meta');
  const file = parseMetaBox(meta.bytes, meta.bytes.byteOffset - data.byteOffset, data.length);
  const imageItems = [...file.items.values()].filter(({ type }) => IMAGE_ITEM_TYPES.has(type));
  const imageBytes = imageItems.flatMap(({ extents }) => extents).reduce((sum, { length }) => sum + length, 0);
  assertValidFile(imageBytes <= 2 * data.length, `imageBytes ${imageBytes} is out of proportion to the file size`);
  const items: OutputItem[] = imageItems.map((item) => ({ ...item, data: readItemData(data, item) }));

  const exif = encodeExif(metadata);
  if (exif) {
    const tiffHeaderOffset = encodeUint32BE(0);
    const references = [{ type: 'cdsc', itemId: file.primaryItem.id }];
    items.push({ id: EXIF_ITEM_ID, type: 'Exif', references, data: Buffer.concat([tiffHeaderOffset, exif]) });
  }

  const fileType = removeSequenceBrands(findBox(data, 'ftyp').payload);
  const copiedBoxes = [...readBoxes(meta.payload.subarray(FULL_BOX_PREFIX_BYTES))]
    .filter(({ type }) => COPIED_BOX_TYPES.has(type))
    .map(({ bytes }) => bytes);
  const encodeMeta = (dataOffset: number): Buffer =>
    encodeFullBox('meta', 0, [
      ...copiedBoxes,
      encodeLocations(items, dataOffset),
      encodeInfos(items),
      ...encodeReferences(items),
    ]);
  // The size of meta does not depend on the offsets in it.
  const dataOffset = fileType.length + encodeMeta(0).length + BOX_HEADER_BYTES;
  return Buffer.concat([
    fileType,
    encodeMeta(dataOffset),
    encodeBox(
      'mdat',
      items.map((item) => item.data),
    ),
  ]);
}

function removeSequenceBrands(payload: Buffer): Buffer {
  const brands = payload.toString('latin1').match(/.{4}/gs) ?? [];
  const stillBrands = brands.map((brand) => brand.replace(SEQUENCE_BRANDS, 'avif'));
  return encodeBox('ftyp', [Buffer.from(stillBrands.join(''), 'latin1')]);
}

function encodeLocations(items: OutputItem[], dataOffset: number): Buffer {
  const dataReferenceIndex = 0;
  const extentCount = 1;
  const parts = [LOCATION_FIELD_SIZES, encodeUint16BE(items.length)];
  let offset = dataOffset;
  for (const { id, data } of items) {
    parts.push(encodeUint16BE(id, dataReferenceIndex, extentCount), encodeUint32BE(offset, data.length));
    offset += data.length;
  }
  return encodeFullBox('iloc', 0, parts);
}

function encodeInfos(items: OutputItem[]): Buffer {
  const protectionIndex = 0;
  const entries = items.map(({ id, type }) =>
    encodeFullBox('infe', 2, [encodeUint16BE(id, protectionIndex), Buffer.from(`${type}\0`, 'latin1')]),
  );
  return encodeFullBox('iinf', 0, [encodeUint16BE(items.length), ...entries]);
}

function encodeReferences(items: OutputItem[]): Buffer[] {
  const boxes = items.flatMap((item) =>
    [...new Set(item.references.map(({ type }) => type))].map((type) => {
      const targetIds = getReferencedIds(item, type);
      return encodeBox(type, [encodeUint16BE(item.id, targetIds.length, ...targetIds)]);
    }),
  );
  return boxes.length > 0 ? [encodeFullBox('iref', 0, boxes)] : [];
}
