import { BoxParser } from 'mp4box';

import { assertValidFile } from '../task-error';
import { type HeifItem, readItemData } from './items';
import { findProperty } from './properties';

const START_CODE = Buffer.from([0, 0, 0, 1]);
/** An end-of-sequence NAL unit. It resets the picture order count, which otherwise collides between tiles. */
const END_OF_SEQUENCE = Buffer.from([0x48, 0x01]);
/** HEVC allows 600 slice segments in a picture. */
const MAX_NAL_UNIT_COUNT = 1024;

/** Returns the `hvc1` items `tiles` as one HEVC byte stream with one frame for each. */
export function createAnnexBStream(data: Buffer, tiles: HeifItem[]): Buffer {
  const nalUnits = tiles.flatMap((tile) => [...readNalUnits(data, tile), END_OF_SEQUENCE]);
  return Buffer.concat(nalUnits.flatMap((nalUnit) => [START_CODE, nalUnit]));
}

function readNalUnits(data: Buffer, tile: HeifItem): Uint8Array[] {
  const configuration = findProperty(tile, BoxParser.box.hvcC);
  assertValidFile(configuration, `Item ${tile.id} has no hvcC property`);
  const nalUnits: Uint8Array[] = configuration.nalu_arrays.flatMap((array) => array.map((nalUnit) => nalUnit.data));
  const lengthSize = configuration.lengthSizeMinusOne + 1;
  for (let rest = readItemData(data, tile); rest.length > 0;) {
    const end = rest.length >= lengthSize ? lengthSize + rest.readUIntBE(0, lengthSize) : Infinity;
    assertValidFile(end <= rest.length, `A NAL unit ends past the end of item ${tile.id}`);
    assertValidFile(nalUnits.length < MAX_NAL_UNIT_COUNT, `Item ${tile.id} has over ${MAX_NAL_UNIT_COUNT} NAL units`);
    nalUnits.push(rest.subarray(lengthSize, end));
    rest = rest.subarray(end);
  }
  return nalUnits;
}
