import { MAX_IMAGE_BYTES } from '@pixmill/contract/limits';

import { assertPixelCount, assertWithinLimit } from '../limits';
import { assertValidFile, TaskError } from '../task-error';
import type { Rectangle } from './geometry';
import { type HeifFile, type HeifItem, readItemData } from './items';
import { getCodedSize, getTiles } from './properties';

/** The offset of `columns_minus_one` in a grid item's data. */
const COLUMN_COUNT_OFFSET = 3;

/** A coded image with its position in the whole image. */
export interface PlacedTile extends Rectangle {
  item: HeifItem;
}

/** Throws unless `item` is an HEVC image, or a grid of them, whose tiles are within the limits. */
export function assertDecodableItem(file: HeifFile, item: HeifItem): void {
  const tiles = getTiles(file, item);
  const unsupportedTile = tiles.find(({ type }) => type !== 'hvc1');
  if (unsupportedTile) {
    throw new TaskError(
      'UNSUPPORTED_FORMAT',
      `HEIF item type ${JSON.stringify(unsupportedTile.type)} is not supported`,
    );
  }
  assertPixelCount(getCodedSize(item), 1);
  // A grid can list one tile many times, so its total can exceed the file's size.
  let tileBytes = 0;
  for (const tile of tiles) {
    assertPixelCount(getCodedSize(tile), 1);
    tileBytes += tile.extents.reduce((sum, { length }) => sum + Math.max(1, length), 0);
    assertWithinLimit('tileBytes', tileBytes, MAX_IMAGE_BYTES);
  }
}

/** Returns the tiles of `item` that intersect `crop`. */
export function placeTiles(data: Buffer, file: HeifFile, item: HeifItem, crop: Rectangle): PlacedTile[] {
  const tiles = getTiles(file, item);
  assertValidFile(tiles[0], `Grid ${item.id} has no tiles`);
  const { width, height } = getCodedSize(tiles[0]);
  const columnCount = item.type === 'grid' ? (readItemData(data, item)[COLUMN_COUNT_OFFSET] ?? 0) + 1 : 1;
  const rowCount = tiles.length / columnCount;
  const right = crop.left + crop.width;
  const bottom = crop.top + crop.height;
  assertValidFile(
    Number.isInteger(rowCount) && columnCount * width >= right && rowCount * height >= bottom,
    `${tiles.length} tiles of ${width}x${height} in ${columnCount} columns do not cover ${right}x${bottom}`,
  );
  return tiles
    .map((tile, index) => {
      const left = (index % columnCount) * width;
      return { item: tile, left, top: Math.floor(index / columnCount) * height, width, height };
    })
    .filter(({ left, top }) => left < right && left + width > crop.left && top < bottom && top + height > crop.top);
}
