import type { Dimensions } from '@pixmill/contract/resize';
import { type Box, BoxParser } from 'mp4box';

import type { NclxColor } from '../ffmpeg/color-filters';
import { assertValidFile } from '../task-error';
import { getReferencedIds, type HeifFile, type HeifItem } from './items';

const ALPHA_URNS = ['urn:mpeg:hevc:2015:auxid:1', 'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha'];

/** Returns the first property of `item` that is an instance of `boxClass`, one of mp4box's `BoxParser.box`. */
export function findProperty<Property extends Box>(item: HeifItem, boxClass: new () => Property): Property | undefined {
  return item.properties.find((property): property is Property => property instanceof boxClass);
}

/** Returns the dimensions of `item` before its transformations. */
export function getCodedSize(item: HeifItem): Dimensions {
  const ispe = findProperty(item, BoxParser.box.ispe);
  assertValidFile(ispe && ispe.image_width > 0 && ispe.image_height > 0, `Item ${item.id} has no dimensions`);
  return { width: ispe.image_width, height: ispe.image_height };
}

/** Returns the coded images that make up `item`: the tiles of a grid in row-major order, or the item itself. */
export function getTiles({ items }: HeifFile, item: HeifItem): HeifItem[] {
  if (item.type !== 'grid') return [item];
  return getReferencedIds(item, 'dimg').map((id) => {
    const tile = items.get(id);
    assertValidFile(tile, `Tile item ${id} is missing`);
    return tile;
  });
}

/** Returns the colour properties of `item`. Cameras often put them on the tiles and not on the grid. */
export function getColor(file: HeifFile, item: HeifItem): { nclx?: NclxColor; iccProfile?: Buffer } {
  const boxes = [item, ...getTiles(file, item).slice(0, 1)]
    .flatMap(({ properties }) => properties)
    .filter((property) => property instanceof BoxParser.box.colr);
  const nclx = boxes.find((box) => box.colour_type === 'nclx');
  const profile = boxes.find((box) => box.ICC_profile);
  return {
    nclx: nclx && {
      primaries: nclx.colour_primaries,
      transfer: nclx.transfer_characteristics,
      matrix: nclx.matrix_coefficients,
      isFullRange: nclx.full_range_flag === 1,
    },
    // mp4box reads past the profile by the size of the box header.
    iccProfile: profile && Buffer.from(profile.ICC_profile.subarray(0, -(profile.hdr_size ?? 0))),
  };
}

/** Returns the alpha plane of the primary item. Depth maps, mattes and gain maps are auxiliary images too. */
export function findAlphaItem({ items, primaryItem }: HeifFile): HeifItem | undefined {
  return [...items.values()].find(
    (item) =>
      getReferencedIds(item, 'auxl').includes(primaryItem.id) &&
      ALPHA_URNS.includes(findProperty(item, BoxParser.box.auxC)?.aux_type ?? ''),
  );
}
