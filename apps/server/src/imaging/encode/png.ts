import { deflateSync } from 'node:zlib';

import { encodeUint32BE } from '../containers/integers';
import { encodePngChunk, PNG_SIGNATURE } from '../containers/png';
import { createPipeline, getOutputIccProfile } from '../pipeline';
import { type RenderedImage, renderPipeline } from '../sharp-adapter';
import type { SourceImage } from '../types';
import type { EncoderOptions } from './encoder';
import { deflateBlocks } from './parallel-deflate';

/** libvips deflates on one thread, which is fast enough below this pixel count and filters each row adaptively. */
const MIN_PARALLEL_PIXEL_COUNT = 1_000_000;
const BLOCK_BYTES = 1_000_000;
const FILTER_UP = 2;
const HIGH_BITS = 0x80808080 | 0;
/** The PNG colour type for each channel count. */
const COLOR_TYPES = { 1: 0, 2: 4, 3: 2, 4: 6 };

export async function encodePng(source: SourceImage, options: EncoderOptions, signal: AbortSignal): Promise<Buffer> {
  const pipeline = createPipeline(source, options);
  if (source.bitDepth === 16 || options.size.width * options.size.height < MIN_PARALLEL_PIXEL_COUNT) {
    return (await renderPipeline(pipeline.png({ adaptiveFiltering: true }), signal)).data;
  }
  const image = await renderPipeline(pipeline.raw(), signal);
  const { width, height, channels } = image.info;
  const iccProfile = getOutputIccProfile(source, options);
  const stream = await deflateBlocks(filterRows(image), signal);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodePngChunk(
      'IHDR',
      Buffer.concat([encodeUint32BE(width, height), Buffer.from([8, COLOR_TYPES[channels], 0, 0, 0])]),
    ),
    ...(iccProfile ? [encodePngChunk('iCCP', Buffer.concat([Buffer.from('icc\0\0'), deflateSync(iccProfile)]))] : []),
    ...stream.map((part) => encodePngChunk('IDAT', part)),
    encodePngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Yields the scanlines in blocks, each row as its difference from the row above. */
function* filterRows({ data, info }: RenderedImage): Generator<Buffer> {
  const rowBytes = info.width * info.channels;
  const rowsPerBlock = Math.ceil(BLOCK_BYTES / rowBytes);
  let previousRow: Buffer = Buffer.alloc(rowBytes);
  for (let firstRow = 0; firstRow < info.height; firstRow += rowsPerBlock) {
    const rowCount = Math.min(rowsPerBlock, info.height - firstRow);
    const block = Buffer.allocUnsafe(rowCount * (rowBytes + 1));
    for (let index = 0; index < rowCount; index += 1) {
      const row = data.subarray((firstRow + index) * rowBytes, (firstRow + index + 1) * rowBytes);
      block[index * (rowBytes + 1)] = FILTER_UP;
      subtractRow(row, previousRow, block.subarray(index * (rowBytes + 1) + 1));
      previousRow = row;
    }
    yield block;
  }
}

/** Subtracts four bytes at a time; setting each byte's high bit first keeps borrows from crossing bytes. */
function subtractRow(row: Buffer, previousRow: Buffer, target: Buffer): void {
  const [rowView, previousView, targetView] = [createView(row), createView(previousRow), createView(target)];
  const wordBytes = row.length - (row.length % 4);
  for (let offset = 0; offset < wordBytes; offset += 4) {
    const word = rowView.getInt32(offset, true);
    const previousWord = previousView.getInt32(offset, true);
    const difference = ((word | HIGH_BITS) - (previousWord & ~HIGH_BITS)) ^ ((word ^ ~previousWord) & HIGH_BITS);
    targetView.setInt32(offset, difference, true);
  }
  for (let offset = wordBytes; offset < row.length; offset += 1) {
    targetView.setUint8(offset, rowView.getUint8(offset) - previousView.getUint8(offset));
  }
}

function createView(bytes: Buffer): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
