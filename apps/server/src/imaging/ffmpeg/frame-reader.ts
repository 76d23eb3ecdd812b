import type { Dimensions } from '@pixmill/contract/resize';

const HEADER = /^P([56])\n(\d+) (\d+)\n255\n/;
const MAX_HEADER_BYTES = 32;

export interface Frame extends Dimensions {
  pixels: Buffer;
}

/** Returns a consumer of the chunks of FFmpeg's 8-bit PGM or PPM stream. `pixels` is reused for the next frame. */
export function createFrameReader(onFrame: (frame: Frame) => void): (chunk: Buffer) => void {
  let header = '';
  let frame: Frame | undefined;
  let pixels = Buffer.alloc(0);
  let filledBytes = 0;

  /** Returns the number of bytes of `chunk` that belong to the header. */
  function readHeader(chunk: Buffer): number {
    const previousLength = header.length;
    header += chunk.toString('latin1', 0, MAX_HEADER_BYTES);
    const match = HEADER.exec(header);
    if (!match) return chunk.length;
    const [width, height] = [Number(match[2]), Number(match[3])];
    const byteCount = width * height * (match[1] === '6' ? 3 : 1);
    if (pixels.length !== byteCount) pixels = Buffer.allocUnsafe(byteCount);
    frame = { width, height, pixels };
    header = '';
    filledBytes = 0;
    return match[0].length - previousLength;
  }

  /** Returns the number of bytes of `chunk` that belong to `currentFrame`. */
  function readPixels(chunk: Buffer, currentFrame: Frame): number {
    const copiedBytes = chunk.copy(pixels, filledBytes);
    filledBytes += copiedBytes;
    if (filledBytes === pixels.length) {
      frame = undefined;
      onFrame(currentFrame);
    }
    return copiedBytes;
  }

  return (chunk) => {
    for (let rest = chunk; rest.length > 0;) rest = rest.subarray(frame ? readPixels(rest, frame) : readHeader(rest));
  };
}
