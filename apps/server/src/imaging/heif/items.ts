import { debuglog } from 'node:util';

import { type Box, createFile, Log, MP4BoxBuffer } from 'mp4box';

import { findBox, FULL_BOX_PREFIX_BYTES, MAX_BOX_HEADER_BYTES, readBoxes, readBoxHeader } from '../containers/boxes';
import { readFileRange } from '../file-range';
import { assertValidFile, runParser, TaskError } from '../task-error';

/** The meta box of a 200 MP photo has 30 KB. mp4box parses it on the event loop. */
const MAX_META_BYTES = 2_000_000;
const MAX_BOXES_BEFORE_META = 64;
const IDAT_CONSTRUCTION_METHOD = 1;

// mp4box has no level that silences its errors, and it logs harmless ones for every iPhone photo.
const logDebugMessage = debuglog('mp4box');
Log.error = (module, message) => logDebugMessage('%s: %s', module, message);

/** An item of a HEIF file (ISO/IEC 23008-12): a coded image, a grid, or metadata. */
export interface HeifItem {
  id: number;
  type: string;
  contentType?: string;
  /** Byte ranges of the file. */
  extents: { offset: number; length: number }[];
  /** In association order, which is the order in which transformations apply. */
  properties: Box[];
  references: { type: string; itemId: number }[];
}

export interface HeifFile {
  primaryItem: HeifItem;
  items: Map<number, HeifItem>;
}

/** Reads the item table of the file at `path` without reading any item's data. */
export async function readHeifFile(path: string, sizeBytes: number): Promise<HeifFile> {
  for (let offset = 0, boxCount = 0; boxCount < MAX_BOXES_BEFORE_META; boxCount += 1) {
    const bytes = await readFileRange(path, offset, MAX_BOX_HEADER_BYTES);
    const { type, size } = runParser('HEIF box header', () => readBoxHeader(bytes, sizeBytes - offset));
    if (type === 'meta') return parseMetaBox(await readFileRange(path, offset, size), offset, sizeBytes);
    offset += size;
  }
  throw new TaskError('CORRUPT_FILE', 'The meta box is missing');
}

/** Parses `meta`, a whole box that starts at `metaOffset` in a file of `sizeBytes`. */
export function parseMetaBox(meta: Buffer, metaOffset: number, sizeBytes: number): HeifFile {
  return runParser('HEIF meta box', () => {
    assertBoundedMetaBox(meta);
    const file = createFile();
    file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(new Uint8Array(meta).buffer, 0));

    const items = new Map<number, HeifItem>();
    for (const location of file.meta?.iloc?.items ?? []) {
      const id = location.item_ID;
      const item = file.items[id];
      assertValidFile(item?.type && item.extents, `Item ${id} has no item info`);
      // mp4box saw only the meta box, so it resolved the offsets into idat relative to that box.
      const baseOffset = location.construction_method === IDAT_CONSTRUCTION_METHOD ? metaOffset : 0;
      const extents = item.extents.map(({ offset, length }) => ({ offset: baseOffset + offset, length }));
      const isInsideFile = extents.every(({ offset, length }) => offset + length <= sizeBytes);
      assertValidFile(isInsideFile && (item.size ?? 0) <= sizeBytes, `Item ${id} ends past sizeBytes ${sizeBytes}`);
      items.set(id, {
        id,
        type: item.type,
        contentType: item.content_type,
        extents,
        properties: item.properties?.boxes ?? [],
        references: (item.ref_to ?? []).map((reference) => ({ type: reference.type, itemId: reference.id.to_item_ID })),
      });
    }
    const primaryItem = items.get(file.meta?.pitm?.item_id ?? -1);
    assertValidFile(primaryItem, 'The primary item is missing');
    return { primaryItem, items };
  });
}

export function readItemData(data: Buffer, item: HeifItem): Buffer {
  const parts = item.extents.map(({ offset, length }) => data.subarray(offset, offset + length));
  return parts.length === 1 && parts[0] ? parts[0] : Buffer.concat(parts);
}

export function getReferencedIds(item: Pick<HeifItem, 'references'>, referenceType: string): number[] {
  return item.references.filter(({ type }) => type === referenceType).map(({ itemId }) => itemId);
}

/** Refuses the tables for which mp4box would allocate far more memory than the box has bytes. */
function assertBoundedMetaBox(meta: Buffer): void {
  assertValidFile(meta.length <= MAX_META_BYTES, `meta box size ${meta.length} exceeds ${MAX_META_BYTES}`);
  for (const { type, payload } of readBoxes(findBox(meta, 'meta').payload.subarray(FULL_BOX_PREFIX_BYTES))) {
    // With length_size 0, an item can declare 65,535 extents in 6 bytes.
    if (type === 'iloc') assertValidFile(payload.readUInt8(FULL_BOX_PREFIX_BYTES) & 0x0f, 'iloc length_size is 0');
  }
}
