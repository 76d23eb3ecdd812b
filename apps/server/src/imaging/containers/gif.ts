import { assertValidFile } from '../task-error';

const HEADER_BYTES = 13;
const IMAGE_DESCRIPTOR_BYTES = 10;
const INTRODUCERS = { extension: 0x21, image: 0x2c, trailer: 0x3b };
const LABELS = { graphicControl: 0xf9, application: 0xff };

export const GIF_TRAILER = Buffer.from([INTRODUCERS.trailer]);

interface GifBlock {
  /** True for the header, a frame and a frame's timing; false for comments, text and application extensions. */
  isImageData: boolean;
  /** The identifier of an application extension. */
  application?: string;
  bytes: Buffer;
}

/** Returns the blocks before the trailer. Throws if the file ends without one. */
export function readGifBlocks(data: Buffer): GifBlock[] {
  let offset = HEADER_BYTES + getColorTableBytes(data.readUInt8(10));
  const blocks: GifBlock[] = [{ isImageData: true, bytes: data.subarray(0, offset) }];
  while (data.readUInt8(offset) !== INTRODUCERS.trailer) {
    const block = readBlock(data.subarray(offset));
    blocks.push(block);
    offset += block.bytes.length;
  }
  return blocks;
}

function readBlock(data: Buffer): GifBlock {
  const isFrame = data[0] === INTRODUCERS.image;
  assertValidFile(isFrame || data[0] === INTRODUCERS.extension, `GIF block introducer ${data[0]} is invalid`);
  // Sub-blocks follow a frame's LZW code size or an extension's label.
  let offset = isFrame ? IMAGE_DESCRIPTOR_BYTES + getColorTableBytes(data.readUInt8(9)) + 1 : 2;
  while (data.readUInt8(offset) > 0) offset += 1 + data.readUInt8(offset);
  return {
    isImageData: isFrame || data[1] === LABELS.graphicControl,
    application: !isFrame && data[1] === LABELS.application ? data.toString('latin1', 3, 14) : undefined,
    bytes: data.subarray(0, offset + 1),
  };
}

function getColorTableBytes(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}
