import { assertValidFile } from '../task-error';

const HEADER_BYTES = 13;
const IMAGE_DESCRIPTOR_BYTES = 10;
const INTRODUCERS = { extension: 0x21, image: 0x2c, trailer: 0x3b };
const LABELS = { graphicControl: 0xf9, application: 0xff };
/** The application extensions that hold the loop count and the ICC profile. */
const IMAGE_APPLICATIONS = ['NETSCAPE2.0', 'ANIMEXTS1.0', 'ICCRGBG1012'];

/** Drops comments and application data such as XMP. GIF has no field for any allowlisted metadata. */
export function removeGifMetadata(data: Buffer): Buffer {
  let offset = HEADER_BYTES + getColorTableBytes(data.readUInt8(10));
  const parts = [data.subarray(0, offset)];
  // Some encoders omit the trailer.
  while (offset < data.length && data[offset] !== INTRODUCERS.trailer) {
    const block = readBlock(data.subarray(offset));
    if (isImageBlock(block)) parts.push(block);
    offset += block.length;
  }
  return Buffer.concat([...parts, Buffer.from([INTRODUCERS.trailer])]);
}

function readBlock(data: Buffer): Buffer {
  const isImage = data[0] === INTRODUCERS.image;
  assertValidFile(isImage || data[0] === INTRODUCERS.extension, `GIF block introducer ${data[0]} is invalid`);
  // Sub-blocks follow an image's LZW code size or an extension's label.
  let offset = isImage ? IMAGE_DESCRIPTOR_BYTES + getColorTableBytes(data.readUInt8(9)) + 1 : 2;
  while (data.readUInt8(offset) > 0) offset += 1 + data.readUInt8(offset);
  return data.subarray(0, offset + 1);
}

function isImageBlock(block: Buffer): boolean {
  if (block[0] === INTRODUCERS.image || block[1] === LABELS.graphicControl) return true;
  return block[1] === LABELS.application && IMAGE_APPLICATIONS.includes(block.toString('latin1', 3, 14));
}

function getColorTableBytes(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}
