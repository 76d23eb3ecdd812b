import { readFile } from 'node:fs/promises';

import { readSegments } from '../metadata/jpeg';
import { runParser } from '../task-error';
import type { ImageHeader, LoadedImage } from './image-header';
import { readSharpHeader } from './sharp-formats';

const SOI = Buffer.from([0xff, 0xd8]);
const SOS_MARKER = 0xda;
/** SOF0 and SOF1. */
const SEQUENTIAL_FRAME_MARKERS = [0xc0, 0xc1];
/** The last three bytes of a sequential scan's header: coefficients 0 to 63 and no successive approximation. */
const SEQUENTIAL_SCAN_PARAMETERS = Buffer.from([0, 63, 0]);

/**
 * libjpeg reports damaged scan data only as a warning, so every warning fails a task. Two warnings are harmless and
 * common in camera files, and their causes are repaired first: padding between segments, and Samsung's scan header.
 */
export async function readJpegHeader(path: string): Promise<ImageHeader> {
  const header = await readSharpHeader(path);
  async function load(signal: AbortSignal): Promise<LoadedImage> {
    const data = await readFile(path);
    return { ...(await header.load(signal)), input: runParser('jpg container', () => repairSegments(data)) };
  }
  return { ...header, load };
}

function repairSegments(data: Buffer): Buffer {
  const segments = [...readSegments(data)];
  if (segments.some(({ marker }) => SEQUENTIAL_FRAME_MARKERS.includes(marker))) {
    for (const { bytes } of segments.filter(({ marker }) => marker === SOS_MARKER)) {
      const headerEnd = 2 + bytes.readUInt16BE(2);
      SEQUENTIAL_SCAN_PARAMETERS.copy(bytes, headerEnd - SEQUENTIAL_SCAN_PARAMETERS.length);
    }
  }
  return Buffer.concat([SOI, ...segments.map(({ bytes }) => bytes)]);
}
