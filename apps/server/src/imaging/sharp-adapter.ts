import { availableParallelism } from 'node:os';

import { PROCESSING_TIMEOUT_MS } from '@pixmill/contract/limits';
import sharp, { type Metadata, type OutputInfo, type Sharp, type SharpOptions } from 'sharp';

import { TaskError } from './task-error';

// On glibc, sharp uses one thread per image unless the concurrency is set.
sharp.concurrency(availableParallelism());
// No input is read twice in the same way, and the cache would hold deleted files open.
sharp.cache(false);

export interface RenderedImage {
  data: Buffer;
  info: OutputInfo;
}

/** Opens `input` with sharp. Callers check the pixel count first, so that the error is `FILE_TOO_LARGE`. */
export function openSharp(input: string | Buffer, options: SharpOptions = {}): Sharp {
  return sharp(input, { limitInputPixels: false, ...options });
}

/** Reads the header of `input` without decoding pixels. */
export async function readSharpMetadata(input: string | Buffer): Promise<Metadata> {
  try {
    return await openSharp(input).metadata();
  } catch (error) {
    throw new TaskError('CORRUPT_FILE', 'The image header cannot be read', { cause: error });
  }
}

/** Runs `pipeline` on the libuv pool. libvips cannot be interrupted, so an abort takes effect when it returns. */
export async function renderPipeline(pipeline: Sharp, signal: AbortSignal): Promise<RenderedImage> {
  signal.throwIfAborted();
  try {
    return await pipeline.timeout({ seconds: PROCESSING_TIMEOUT_MS / 1000 }).toBuffer({ resolveWithObject: true });
  } catch (error) {
    // sharp throws a plain Error for every failure. Limits are checked in advance, which leaves the decoder's errors.
    const isTimeout = error instanceof Error && error.message.includes('timeout');
    throw isTimeout
      ? new TaskError('TIMEOUT', `libvips exceeded PROCESSING_TIMEOUT_MS ${PROCESSING_TIMEOUT_MS}`, { cause: error })
      : new TaskError('CORRUPT_FILE', 'The image data cannot be decoded', { cause: error });
  } finally {
    signal.throwIfAborted();
  }
}
