import { encodeBox, findBox, FULL_BOX_PREFIX_BYTES, readBoxes } from '../containers/boxes';
import { encodeUint32BE } from '../containers/integers';
import { parseMetaBox, readItemData } from '../heif/items';
import { encodeHeifFile, type OutputItem } from '../heif/write-file';
import { assertValidFile } from '../task-error';
import type { ImageMetadata } from '../types';
import { encodeExif } from './exif';

const IMAGE_ITEM_TYPES = new Set(['av01', 'grid', 'iovl', 'iden', 'tmap', 'sato']);
/** The children of meta that do not depend on where the items' data lies. */
const COPIED_BOX_TYPES = new Set(['hdlr', 'pitm', 'iprp', 'grpl']);
/** The brands of an image sequence, whose tracks are dropped. */
const SEQUENCE_BRANDS = /avis|msf1/;
/** Encoders number items and entity groups from 1, so the largest 16-bit id is free. */
const EXIF_ITEM_ID = 0xffff;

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
  return encodeHeifFile(fileType, copiedBoxes, items);
}

function removeSequenceBrands(payload: Buffer): Buffer {
  const brands = payload.toString('latin1').match(/.{4}/gs) ?? [];
  const stillBrands = brands.map((brand) => brand.replace(SEQUENCE_BRANDS, 'avif'));
  return encodeBox('ftyp', [Buffer.from(stillBrands.join(''), 'latin1')]);
}
