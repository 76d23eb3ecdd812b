import { BOX_HEADER_BYTES, encodeBox, encodeFullBox } from '../containers/boxes';
import { encodeUint16BE, encodeUint32BE } from '../containers/integers';
import { getReferencedIds, type HeifItem } from './items';

/** The iloc field sizes: 4-byte offsets and lengths, and no base offset. */
const LOCATION_FIELD_SIZES = Buffer.from([0x44, 0x00]);
const ESSENTIAL_FLAG = 0x80;

export type OutputItem = Pick<HeifItem, 'id' | 'type' | 'references'> & { data: Buffer };

/** Returns a HEIF file. `metaBoxes` are the children of meta other than iloc, iinf and iref, starting with hdlr. */
export function encodeHeifFile(fileType: Buffer, metaBoxes: Buffer[], items: OutputItem[]): Buffer {
  const encodeMeta = (dataOffset: number): Buffer =>
    encodeFullBox('meta', 0, [
      ...metaBoxes,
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
      items.map(({ data }) => data),
    ),
  ]);
}

/** Returns the hdlr, pitm and iprp boxes of a still image whose primary item is the first of `items`. */
export function encodeImageBoxes(items: { id: number; properties: Buffer[] }[]): Buffer[] {
  const properties = [...new Set(items.flatMap((item) => item.properties))];
  const associations = items.flatMap((item) => [
    encodeUint16BE(item.id),
    Buffer.from([
      item.properties.length,
      ...item.properties.map((box) => getEssentialFlag(box) | (properties.indexOf(box) + 1)),
    ]),
  ]);
  const reservedAndEmptyName = Buffer.alloc(13);
  return [
    encodeFullBox('hdlr', 0, [encodeUint32BE(0), Buffer.from('pict'), reservedAndEmptyName]),
    encodeFullBox('pitm', 0, [encodeUint16BE(items[0]?.id ?? 0)]),
    encodeBox('iprp', [
      encodeBox('ipco', properties),
      encodeFullBox('ipma', 0, [encodeUint32BE(items.length), ...associations]),
    ]),
  ];
}

/** Codec configurations and transformations must be marked essential; descriptive properties must not. */
function getEssentialFlag(property: Buffer): number {
  return ['av1C', 'hvcC', 'clap', 'irot', 'imir'].includes(property.toString('latin1', 4, 8)) ? ESSENTIAL_FLAG : 0;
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
