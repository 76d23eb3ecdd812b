import { availableParallelism } from 'node:os';
import { constants, createDeflate } from 'node:zlib';

import { encodeUint32BE } from '../containers/integers';

const COMPRESSION_LEVEL = 2;
const ZLIB_HEADER = Buffer.from([0x78, 0x5e]);
/** An empty final block with fixed Huffman codes. */
const FINAL_BLOCK = Buffer.from([0x03, 0x00]);
/** Each output chunk is one round trip to the libuv pool. */
const OUTPUT_CHUNK_BYTES = 512 * 1024;
const CHECKSUM_BYTES = 4;
const ADLER_MODULUS = 65_521;

interface DeflatedBlock {
  /** Non-final deflate blocks that end on a byte boundary. */
  data: Buffer;
  inputBytes: number;
  adler32: number;
}

/** Compresses `blocks` concurrently on the libuv pool, as pigz does, and returns the parts of one zlib stream. */
export async function deflateBlocks(blocks: IterableIterator<Buffer>, signal: AbortSignal): Promise<Buffer[]> {
  const results: Promise<DeflatedBlock>[] = [];
  async function consumeBlocks(): Promise<void> {
    for (const block of blocks) {
      signal.throwIfAborted();
      const result = deflateBlock(block);
      results.push(result);
      await result;
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, consumeBlocks));
  const deflatedBlocks = await Promise.all(results);
  const trailer = Buffer.concat([FINAL_BLOCK, encodeUint32BE(deflatedBlocks.reduce(appendChecksum, 1))]);
  return [ZLIB_HEADER, ...deflatedBlocks.map(({ data }) => data), trailer];
}

async function deflateBlock(block: Buffer): Promise<DeflatedBlock> {
  // The flush after the write aligns the data to a byte, so ending the stream adds only FINAL_BLOCK and the checksum.
  const deflate = createDeflate({
    level: COMPRESSION_LEVEL,
    flush: constants.Z_SYNC_FLUSH,
    chunkSize: OUTPUT_CHUNK_BYTES,
  });
  deflate.write(block, () => deflate.end());
  const stream = Buffer.concat(await deflate.toArray());
  return {
    data: stream.subarray(ZLIB_HEADER.length, -(FINAL_BLOCK.length + CHECKSUM_BYTES)),
    inputBytes: block.length,
    adler32: stream.readUInt32BE(stream.length - CHECKSUM_BYTES),
  };
}

/** Returns the Adler-32 checksum of the bytes that `checksum` covers followed by the input of `block`. */
function appendChecksum(checksum: number, { adler32, inputBytes }: DeflatedBlock): number {
  const byteSum = (checksum & 0xffff) + ADLER_MODULUS - 1;
  const low = (byteSum + (adler32 & 0xffff)) % ADLER_MODULUS;
  const high = ((checksum >>> 16) + (adler32 >>> 16) + byteSum * inputBytes) % ADLER_MODULUS;
  return high * 0x10000 + low;
}
