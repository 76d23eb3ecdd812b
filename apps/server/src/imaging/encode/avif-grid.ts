import type { AvifOptions } from 'sharp';

import { encodeBox, encodeFullBox, findBox, FULL_BOX_PREFIX_BYTES, type RawBox, readBoxes } from '../containers/boxes';
import { encodeUint16BE, encodeUint32BE } from '../containers/integers';
import type { Rectangle } from '../heif/geometry';
import { encodeHeifFile, encodeImageBoxes } from '../heif/write-file';
import { openSharp, type RenderedImage, renderPipeline } from '../sharp-adapter';

const GRID_ITEM_ID = 1;
/** AV1's superblock size. Tiles are a multiple of it so that the encoder adds no cropping property. */
const TILE_ALIGNMENT = 64;

interface GridOptions {
  settings: AvifOptions;
  maxTileSide: number;
  iccProfile?: Buffer;
}

/** Encodes RGB pixels as a grid of AV1 tiles, one at a time, so that the encoder's memory is that of one tile. */
export async function encodeAvifGrid(image: RenderedImage, options: GridOptions, signal: AbortSignal): Promise<Buffer> {
  const { width, height } = image.info;
  const columns = divideSide(width, options.maxTileSide);
  const rows = divideSide(height, options.maxTileSide);
  // A grid with subsampled chroma must have even dimensions.
  const settings =
    width % 2 === 0 && height % 2 === 0 ? options.settings : { ...options.settings, chromaSubsampling: '4:4:4' };

  const files: Buffer[] = [];
  for (let index = 0; index < rows.count * columns.count; index += 1) {
    const left = (index % columns.count) * columns.side;
    const top = Math.floor(index / columns.count) * rows.side;
    files.push(await encodeTile(image, { left, top, width: columns.side, height: rows.side }, settings, signal));
  }

  // The tiles have the same size and settings, so they share the first one's properties.
  const [firstFile = Buffer.alloc(0)] = files;
  const tileProperties = readProperties(firstFile);
  const tiles = files.map((file, index) => ({
    id: GRID_ITEM_ID + 1 + index,
    type: 'av01',
    data: findBox(file, 'mdat').payload,
    properties: tileProperties.map(({ bytes }) => bytes),
    references: [],
  }));
  const grid = {
    id: GRID_ITEM_ID,
    type: 'grid',
    data: Buffer.concat([Buffer.from([0, 0, rows.count - 1, columns.count - 1]), encodeUint16BE(width, height)]),
    properties: [
      encodeFullBox('ispe', 0, [encodeUint32BE(width, height)]),
      ...tileProperties.filter(({ type }) => type === 'pixi' || type === 'colr').map(({ bytes }) => bytes),
      ...(options.iccProfile ? [encodeBox('colr', [Buffer.from('prof'), options.iccProfile])] : []),
    ],
    references: tiles.map(({ id }) => ({ type: 'dimg', itemId: id })),
  };
  const items = [grid, ...tiles];
  return encodeHeifFile(findBox(firstFile, 'ftyp').bytes, encodeImageBoxes(items), items);
}

function divideSide(length: number, maxTileSide: number): { count: number; side: number } {
  const side = Math.ceil(length / Math.ceil(length / maxTileSide) / TILE_ALIGNMENT) * TILE_ALIGNMENT;
  return { count: Math.ceil(length / side), side };
}

/** Returns `tile` as an AVIF file. Where it extends past the image, the edge pixels are repeated. */
async function encodeTile(
  { data, info }: RenderedImage,
  tile: Rectangle,
  settings: AvifOptions,
  signal: AbortSignal,
): Promise<Buffer> {
  const width = Math.min(tile.width, info.width - tile.left);
  const height = Math.min(tile.height, info.height - tile.top);
  const pipeline = openSharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
    .extract({ ...tile, width, height })
    .extend({ right: tile.width - width, bottom: tile.height - height, extendWith: 'copy' });
  return (await renderPipeline(pipeline.avif(settings), signal)).data;
}

function readProperties(file: Buffer): RawBox[] {
  const itemProperties = findBox(findBox(file, 'meta').payload.subarray(FULL_BOX_PREFIX_BYTES), 'iprp');
  return [...readBoxes(findBox(itemProperties.payload, 'ipco').payload)];
}
