import type { Dimensions } from '@pixmill/contract/resize';
import { BoxParser } from 'mp4box';

import { assertValidFile } from '../task-error';
import type { HeifItem } from './items';
import { getCodedSize } from './properties';

/** The EXIF orientation after one more anticlockwise quarter turn or mirroring, indexed by the orientation before. */
const AFTER_QUARTER_TURN = [0, 8, 5, 6, 7, 4, 1, 2, 3];
const AFTER_VERTICAL_FLIP = [0, 4, 3, 2, 1, 8, 7, 6, 5];
const AFTER_HORIZONTAL_FLIP = [0, 2, 1, 4, 3, 6, 5, 8, 7];
/** The orientations in which the coded x or y axis runs backwards. */
const REVERSED_X = [2, 3, 7, 8];
const REVERSED_Y = [3, 4, 6, 7];

export interface Rectangle extends Dimensions {
  left: number;
  top: number;
}

/** The transformations of an item as one crop of its coded pixels, followed by one EXIF orientation. */
export interface Geometry {
  crop: Rectangle;
  orientation: number;
}

/** Combines the `clap`, `irot` and `imir` properties of `item`. */
export function getGeometry(item: HeifItem): Geometry {
  let crop = { left: 0, top: 0, ...getCodedSize(item) };
  let orientation = 1;
  for (const property of item.properties) {
    if (property instanceof BoxParser.box.irot) {
      for (let turn = 0; turn < property.angle; turn += 1) orientation = AFTER_QUARTER_TURN[orientation] ?? 1;
    } else if (property instanceof BoxParser.box.imir) {
      orientation = (property.axis === 0 ? AFTER_VERTICAL_FLIP : AFTER_HORIZONTAL_FLIP)[orientation] ?? 1;
    } else if (property instanceof BoxParser.box.clap) {
      crop = applyCleanAperture({ crop, orientation }, property);
    }
  }
  return { crop, orientation };
}

export function getDisplayedSize({ crop: { width, height }, orientation }: Geometry): Dimensions {
  return isTransposed(orientation) ? { width: height, height: width } : { width, height };
}

function isTransposed(orientation: number): boolean {
  return orientation >= 5;
}

/** `clap` gives a size and the offset of its centre, in the image as the preceding properties left it. */
function applyCleanAperture({ crop, orientation }: Geometry, clap: InstanceType<typeof BoxParser.box.clap>): Rectangle {
  // `| 0` restores the sign of the offsets, which mp4box reads as unsigned.
  const horizontal = {
    size: Math.round(clap.cleanApertureWidthN / clap.cleanApertureWidthD),
    offset: (clap.horizOffN | 0) / clap.horizOffD,
  };
  const vertical = {
    size: Math.round(clap.cleanApertureHeightN / clap.cleanApertureHeightD),
    offset: (clap.vertOffN | 0) / clap.vertOffD,
  };
  const [x, y] = isTransposed(orientation) ? [vertical, horizontal] : [horizontal, vertical];
  const left = Math.floor((crop.width - x.size) / 2 + (REVERSED_X.includes(orientation) ? -x.offset : x.offset));
  const top = Math.floor((crop.height - y.size) / 2 + (REVERSED_Y.includes(orientation) ? -y.offset : y.offset));
  assertValidFile(
    x.size > 0 && y.size > 0 && left >= 0 && top >= 0 && left + x.size <= crop.width && top + y.size <= crop.height,
    `clap ${x.size}x${y.size} at ${left},${top} is outside the ${crop.width}x${crop.height} image`,
  );
  return { left: crop.left + left, top: crop.top + top, width: x.size, height: y.size };
}
